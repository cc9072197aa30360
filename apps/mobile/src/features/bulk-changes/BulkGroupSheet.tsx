import type { ReactNode } from "react";
import type { Option } from "@/components/controls/options";
import { FormSheet } from "@/components/forms/FormSheet";
import { SelectField } from "@/components/forms/SelectField";
import { useAppForm } from "@/components/forms/use-app-form";
import { useGroupOptions } from "../groups/group-queries";
import { useBulkGroupMutation } from "./bulk-change-queries";
import type { BulkSheetProps } from "./bulk-sheet-props";

const NO_GROUP_OPTION: Option = { value: "none", label: "No group" };

export function BulkGroupSheet({ selection, onChanged, ...sheet }: BulkSheetProps): ReactNode {
  const groupOptions = [...useGroupOptions(), NO_GROUP_OPTION];
  const { mutateAsync: groupCustomers } = useBulkGroupMutation();
  const form = useAppForm({
    values: { groupId: "" },
    onSubmit: ({ groupId }) =>
      groupCustomers({
        ...selection,
        groupId: groupId === NO_GROUP_OPTION.value ? null : groupId,
      }).then(onChanged),
  });
  return (
    <FormSheet {...sheet} form={form} title="Set group" needsConnection>
      <SelectField form={form} name="groupId" label="New group" options={groupOptions} isRequired />
    </FormSheet>
  );
}
