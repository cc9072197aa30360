import type { ReactNode } from "react";
import { View } from "react-native";
import { Chip } from "@/components/controls/Chip";
import type { Option } from "@/components/controls/options";
import { Select } from "@/components/controls/Select";
import { FieldFrame } from "@/components/forms/FieldFrame";
import type { AppForm } from "@/components/forms/use-app-form";
import { useFormField } from "@/components/forms/use-form-field";
import { useTheme } from "@/components/theme/use-theme";
import { POOL_OPTION } from "../bulk-changes/pool-option";
import { type LeaverValues, UNDECIDED_OPTION } from "./leaver-values";

type CustomerRecipientsFieldProps = {
  form: AppForm<LeaverValues>;
  label: string;
  colleagues: Option[];
};

export function CustomerRecipientsField({
  form,
  label,
  colleagues,
}: CustomerRecipientsFieldProps): ReactNode {
  const { tw } = useTheme();
  const {
    value: ids,
    onChange,
    error,
  } = useFormField<LeaverValues, string[]>({ form, name: "customerOwnerIds" });
  const options = [POOL_OPTION, ...colleagues];
  const userIds = ids.filter((id) => id !== POOL_OPTION.value);
  return (
    <FieldFrame
      label={label}
      error={error}
      hint={
        userIds.length > 1
          ? `Spread evenly over ${userIds.length} people.`
          : "Choose one person, several to spread them evenly, or no owner."
      }
    >
      {ids.length > 0 && (
        <View style={tw`flex-row flex-wrap gap-x-2`}>
          {ids.map((id) => (
            <Chip
              key={id}
              label={options.find(({ value }) => value === id)?.label ?? "Deactivated colleague"}
              action="remove"
              isActive
              onPress={() => onChange(ids.filter((otherId) => otherId !== id))}
            />
          ))}
        </View>
      )}
      <Select
        label={label}
        options={options.filter(({ value }) => !ids.includes(value))}
        value=""
        placeholder={ids.length > 0 ? "Add a person" : UNDECIDED_OPTION.label}
        hasError={Boolean(error)}
        onChange={(id) => onChange(id === POOL_OPTION.value ? [id] : [...userIds, id])}
      />
    </FieldFrame>
  );
}
