import { HANDOVER_NOTE_RULE } from "@roundbook/domain/ownership";
import type { ReactNode } from "react";
import { Text } from "@/components/display/Text";
import { FormSheet } from "@/components/forms/FormSheet";
import { SelectField } from "@/components/forms/SelectField";
import { TextField } from "@/components/forms/TextField";
import { useAppForm } from "@/components/forms/use-app-form";
import type { Customer } from "../customers/customer-queries";
import { useUserOptions } from "../users/user-queries";
import { useHandoverMutation } from "./ownership-queries";
import { useAnnounceOwner } from "./use-announce-owner";

type HandoverSheetProps = { customer: Customer; toUserId?: string; onClose: () => void };

export function HandoverSheet({ customer, toUserId = "", onClose }: HandoverSheetProps): ReactNode {
  const ownerOptions = useUserOptions("active");
  const announceOwner = useAnnounceOwner();
  const { mutateAsync: handOverCustomer } = useHandoverMutation(customer.id);
  const form = useAppForm({
    values: { toUserId, note: "" },
    onSubmit: (values) => handOverCustomer(values).then(announceOwner),
  });
  return (
    <FormSheet
      form={form}
      title="Handover"
      subtitle={customer.name}
      submitLabel="Hand over"
      draftKey={`handover:${customer.id}`}
      draftSheet={{ name: "handover", customerId: customer.id }}
      needsConnection
      onClose={onClose}
    >
      <Text>The customer moves to the new owner, with its open opportunities and follow-ups.</Text>
      <SelectField
        form={form}
        name="toUserId"
        label="New owner"
        options={ownerOptions}
        isRequired
      />
      <TextField
        form={form}
        name="note"
        rule={HANDOVER_NOTE_RULE}
        hint={`Opens the new owner's briefing. At least ${HANDOVER_NOTE_RULE.minLength} characters.`}
        multiline
      />
    </FormSheet>
  );
}
