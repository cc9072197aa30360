import { type ReactNode, useEffect } from "react";
import { Button } from "@/components/controls/Button";
import { Notice } from "@/components/display/Notice";
import { FormSheet } from "@/components/forms/FormSheet";
import { SelectField } from "@/components/forms/SelectField";
import { useAppForm } from "@/components/forms/use-app-form";
import { formatCount } from "@/lib/format/numbers";
import type { Customer } from "../customers/customer-queries";
import { useCustomerOpportunitiesQuery } from "../opportunities/opportunity-queries";
import { useUserOptions } from "../users/user-queries";
import { NO_OWNER_OPTION } from "./owner-options";
import { useAssignMutation } from "./ownership-queries";
import { useAnnounceOwner } from "./use-announce-owner";

type AssignSheetProps = {
  customer: Customer;
  onClose: () => void;
  onChooseHandover: (toUserId: string) => void;
};

/** The number of the customer's open opportunities that `ownerId` does not own. */
function useRemainingOpportunityCount(customerId: string, ownerId: string): number {
  const { query, opportunities = [] } = useCustomerOpportunitiesQuery(customerId, "open");
  const { hasNextPage, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage) void fetchNextPage();
  }, [hasNextPage, fetchNextPage, opportunities.length]);
  return opportunities.filter((opportunity) => opportunity.ownerId !== ownerId).length;
}

export function AssignSheet({ customer, onClose, onChooseHandover }: AssignSheetProps): ReactNode {
  const ownerOptions = [NO_OWNER_OPTION, ...useUserOptions("active")];
  const announceOwner = useAnnounceOwner();
  const { mutateAsync: assignCustomer } = useAssignMutation(customer.id);
  const form = useAppForm({
    values: { ownerId: customer.ownerId ?? "" },
    onSubmit: (values) => assignCustomer({ ownerId: values.ownerId || null }).then(announceOwner),
  });
  const ownerId = form.fields.watch("ownerId");
  const remainingCount = useRemainingOpportunityCount(customer.id, ownerId);

  return (
    <FormSheet
      form={form}
      title="Assign"
      subtitle={customer.name}
      submitLabel="Assign"
      needsConnection
      onClose={onClose}
    >
      <SelectField
        form={form}
        name="ownerId"
        label="Owner"
        options={ownerOptions}
        hint="Changes the owner of the customer only."
      />
      {remainingCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(remainingCount, "open opportunity", "open opportunities")} would stay behind`}
          detail="A handover also moves open opportunities and follow-ups."
        >
          <Button variant="secondary" label="Handover" onPress={() => onChooseHandover(ownerId)} />
        </Notice>
      )}
    </FormSheet>
  );
}
