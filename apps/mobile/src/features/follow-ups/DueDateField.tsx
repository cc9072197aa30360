import { addIsoDays } from "@roundbook/domain/dates";
import type { ReactNode } from "react";
import { type FieldValues, useWatch } from "react-hook-form";
import { View } from "react-native";
import { Chip } from "@/components/controls/Chip";
import { DateField } from "@/components/forms/DateField";
import type { LabelledFieldProps } from "@/components/forms/use-form-field";
import { useTheme } from "@/components/theme/use-theme";
import { useCompanyToday } from "@/lib/session/account-context";

const SHORTCUTS = [
  { label: "Tomorrow", dayCount: 1 },
  { label: "In a week", dayCount: 7 },
  { label: "In 2 weeks", dayCount: 14 },
];

/** A DateField with the usual follow-up dates one tap away. */
export function DueDateField<Values extends FieldValues>(
  props: LabelledFieldProps<Values>,
): ReactNode {
  const { form, name } = props;
  const { tw } = useTheme();
  const today = useCompanyToday();
  const value: unknown = useWatch({ control: form.fields.control, name });

  const toggleDate = (date: string): void => {
    const newValue = value === date ? "" : date;
    form.fields.setValue(name, newValue as never, { shouldDirty: true, shouldValidate: true });
  };

  return (
    <View>
      <DateField {...props} />
      <View style={tw`flex-row flex-wrap gap-x-2`}>
        {SHORTCUTS.map(({ label, dayCount }) => {
          const date = addIsoDays(today, dayCount);
          return (
            <Chip
              key={label}
              action="toggle"
              label={label}
              isActive={value === date}
              onPress={() => toggleDate(date)}
            />
          );
        })}
      </View>
    </View>
  );
}
