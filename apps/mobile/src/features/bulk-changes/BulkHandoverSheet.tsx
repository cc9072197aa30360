import { HANDOVER_NOTE_RULE } from "@roundbook/domain/ownership";
import type { ReactNode } from "react";
import { Text } from "@/components/display/Text";
import { FormSheet } from "@/components/forms/FormSheet";
import { SelectField } from "@/components/forms/SelectField";
import { TextField } from "@/components/forms/TextField";
import { useAppForm } from "@/components/forms/use-app-form";
import { useUserOptions } from "../users/user-queries";
import { useBulkHandoverMutation } from "./bulk-change-queries";
import type { BulkSheetProps } from "./bulk-sheet-props";

export function BulkHandoverSheet({ selection, onChanged, ...sheet }: BulkSheetProps): ReactNode {
  const ownerOptions = useUserOptions("active");
  const { mutateAsync: handOverCustomers } = useBulkHandoverMutation();
  const form = useAppForm({
    values: { toUserId: "", note: "" },
    onSubmit: (values) => handOverCustomers({ ...selection, ...values }).then(onChanged),
  });
  return (
    <FormSheet
      {...sheet}
      form={form}
      title="Handover"
      submitLabel="Hand over"
      draftKey="handover:bulk"
      needsConnection
    >
      <Text>
        The customers move to the new owner, with their open opportunities and follow-ups.
      </Text>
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
        hint={`Opens each customer's briefing. At least ${HANDOVER_NOTE_RULE.minLength} characters.`}
        multiline
      />
    </FormSheet>
  );
}
