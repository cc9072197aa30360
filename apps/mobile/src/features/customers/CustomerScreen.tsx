import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { Screen } from "@/components/layout/Screen";
import { QueryFallback } from "@/components/states/QueryFallback";
import { useContactsQuery } from "../contacts/contact-queries";
import { useCustomerEventsQuery } from "../events/event-queries";
import { useHistoryQuery } from "../history/history-queries";
import { useCustomerOpportunitiesQuery } from "../opportunities/opportunity-queries";
import { AssignSheet } from "../ownership/AssignSheet";
import { HandoverSheet } from "../ownership/HandoverSheet";
import { useBriefingQuery } from "../ownership/ownership-queries";
import { usePoolReturnQuery } from "../pool-rules/pool-rule-queries";
import { useVisitsQuery } from "../visits/visit-queries";
import { VisitFormSheet } from "../visits/VisitFormSheet";
import { WatchButton } from "../watch/WatchButton";
import { useCustomerQuery } from "./customer-queries";
import { CustomerDetail } from "./CustomerDetail";
import { CustomerMenu } from "./CustomerMenu";

type OpenSheet = { name: "visit" | "assign" | "handover"; toUserId?: string };

/**
 * Starts every tab's requests together with the customer's, not after it. As a hook, it would render
 * the whole screen again for each answer.
 */
function TabRequests({ customerId }: { customerId: string }): ReactNode {
  useBriefingQuery(customerId);
  useContactsQuery(customerId);
  useCustomerEventsQuery(customerId);
  useHistoryQuery(customerId);
  usePoolReturnQuery(customerId);
  useCustomerOpportunitiesQuery(customerId, "open");
  useCustomerOpportunitiesQuery(customerId, "closed");
  useVisitsQuery(customerId);
  return null;
}

export function CustomerScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { query, customer } = useCustomerQuery(id);
  const [sheet, setSheet] = useState<OpenSheet>();
  // An open sheet outlives a loss of access, so that it keeps what was typed.
  const sheetCustomer = customer ?? query.data;
  const sheetProps = sheetCustomer && {
    customer: sheetCustomer,
    onClose: () => setSheet(undefined),
  };

  const showVisits = (): void => {
    setSheet(undefined);
    router.setParams({ tab: "visits" });
  };
  const actions = customer && (
    <>
      <WatchButton customer={customer} />
      <CustomerMenu customer={customer} onOpenSheet={(name) => setSheet({ name })} />
    </>
  );

  return (
    <Screen backTo="/customers" actions={actions}>
      <TabRequests customerId={id} />
      {customer ? (
        <CustomerDetail customer={customer} onLogVisit={() => setSheet({ name: "visit" })} />
      ) : (
        <QueryFallback query={query} />
      )}
      {sheetProps && sheet?.name === "visit" && (
        <VisitFormSheet {...sheetProps} onSaved={showVisits} />
      )}
      {sheetProps && sheet?.name === "assign" && (
        <AssignSheet
          {...sheetProps}
          onChooseHandover={(toUserId) => setSheet({ name: "handover", toUserId })}
        />
      )}
      {sheetProps && sheet?.name === "handover" && (
        <HandoverSheet {...sheetProps} toUserId={sheet.toUserId} />
      )}
    </Screen>
  );
}
