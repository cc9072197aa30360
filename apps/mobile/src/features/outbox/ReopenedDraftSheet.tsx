import type { ReactNode } from "react";
import { Sheet } from "@/components/overlays/Sheet";
import { QueryFallback, type QueryState } from "@/components/states/QueryFallback";
import type { DraftSheet } from "@/lib/offline/draft";
import { useCustomerQuery } from "../customers/customer-queries";
import { MoveSheet } from "../opportunities/MoveSheet";
import { useOpportunityQuery } from "../opportunities/opportunity-queries";
import { HandoverSheet } from "../ownership/HandoverSheet";
import { useVisitsQuery } from "../visits/visit-queries";
import { VisitFormSheet } from "../visits/VisitFormSheet";
import { useVisitQuery } from "./outbox-queries";

type SheetProps<Name = DraftSheet["name"]> = Extract<DraftSheet, { name: Name }> & {
  onClose: () => void;
};

function LoadingSheet({ query, onClose }: { query: QueryState; onClose: () => void }): ReactNode {
  return (
    <Sheet title="Draft" onClose={onClose}>
      <QueryFallback query={query} />
    </Sheet>
  );
}

function VisitEditDraft({ customer, visitId, onClose }: Required<SheetProps<"visit">>): ReactNode {
  const query = useVisitQuery(visitId);
  // The list works offline and holds unsent visits, but lacks the older ones.
  const visit = useVisitsQuery(customer.id).visits?.find(({ id }) => id === visitId) ?? query.data;
  if (!visit) return <LoadingSheet query={query} onClose={onClose} />;
  return <VisitFormSheet customer={customer} visit={visit} onClose={onClose} />;
}

function StageReportDraft({
  opportunityId,
  stageId,
  onClose,
}: SheetProps<"stageReport">): ReactNode {
  const query = useOpportunityQuery(opportunityId);
  if (!query.data) return <LoadingSheet query={query} onClose={onClose} />;
  return <MoveSheet opportunity={query.data} stageId={stageId} onClose={onClose} />;
}

function HandoverDraft({ customerId, onClose }: SheetProps<"handover">): ReactNode {
  const { query, customer } = useCustomerQuery(customerId);
  if (!customer) return <LoadingSheet query={query} onClose={onClose} />;
  return <HandoverSheet customer={customer} onClose={onClose} />;
}

/** Opens a draft's own form over the Outbox screen. The form restores the draft. */
export function ReopenedDraftSheet(props: SheetProps): ReactNode {
  switch (props.name) {
    case "visit":
      return props.visitId ? (
        <VisitEditDraft {...props} visitId={props.visitId} />
      ) : (
        <VisitFormSheet customer={props.customer} onClose={props.onClose} />
      );
    case "stageReport":
      return <StageReportDraft {...props} />;
    case "handover":
      return <HandoverDraft {...props} />;
  }
}
