import type { ReactNode } from "react";
import { FormSheet } from "@/components/forms/FormSheet";
import { SelectField } from "@/components/forms/SelectField";
import { useAppForm } from "@/components/forms/use-app-form";
import { useUserOptions } from "../users/user-queries";
import { useBulkAssignMutation } from "./bulk-change-queries";
import type { BulkSheetProps } from "./bulk-sheet-props";
import { POOL_OPTION } from "./pool-option";

export function BulkAssignSheet({ selection, onChanged, ...sheet }: BulkSheetProps): ReactNode {
  const ownerOptions = [POOL_OPTION, ...useUserOptions("active")];
  const { mutateAsync: assignCustomers } = useBulkAssignMutation();
  const form = useAppForm({
    values: { ownerId: "" },
    onSubmit: ({ ownerId }) =>
      assignCustomers({
        ...selection,
        ownerId: ownerId === POOL_OPTION.value ? null : ownerId,
      }).then(onChanged),
  });
  return (
    <FormSheet {...sheet} form={form} title="Assign" submitLabel="Assign" needsConnection>
      <SelectField
        form={form}
        name="ownerId"
        label="New owner"
        options={ownerOptions}
        hint="Open opportunities and follow-ups stay behind. A handover moves them too."
        isRequired
      />
    </FormSheet>
  );
}
