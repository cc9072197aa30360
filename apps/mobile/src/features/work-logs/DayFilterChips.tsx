import { addIsoDays, type IsoDate } from "@roundbook/domain/dates";
import { type ReactNode, useState } from "react";
import { Chip } from "@/components/controls/Chip";
import { DateField } from "@/components/forms/DateField";
import { FormSheet } from "@/components/forms/FormSheet";
import { useAppForm } from "@/components/forms/use-app-form";
import { formatDate } from "@/lib/format/dates";
import { useCompanyToday } from "@/lib/session/account-context";

/** `day` is "" for every day. */
type DayFilterProps = { day: IsoDate; onChange: (day: IsoDate) => void };

function DaySheet({ day, onChange, onClose }: DayFilterProps & { onClose: () => void }): ReactNode {
  const form = useAppForm({ values: { day }, onSubmit: async (values) => onChange(values.day) });
  return (
    <FormSheet form={form} title="Logs of one day" submitLabel="Show logs" onClose={onClose}>
      <DateField form={form} name="day" label="Day" isRequired />
    </FormSheet>
  );
}

export function DayFilterChips({ day, onChange }: DayFilterProps): ReactNode {
  const today = useCompanyToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const shortcuts = [
    { label: "Today", date: today },
    { label: "Yesterday", date: addIsoDays(today, -1) },
  ];
  const isOtherDay = day !== "" && shortcuts.every(({ date }) => date !== day);
  return (
    <>
      {shortcuts.map(({ label, date }) => (
        <Chip
          key={label}
          action="toggle"
          label={label}
          isActive={day === date}
          onPress={() => onChange(day === date ? "" : date)}
        />
      ))}
      {isOtherDay ? (
        <Chip action="remove" label={formatDate(day)} isActive onPress={() => onChange("")} />
      ) : (
        <Chip label="Other day" onPress={() => setIsSheetOpen(true)} />
      )}
      {isSheetOpen && (
        <DaySheet day={day} onChange={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
