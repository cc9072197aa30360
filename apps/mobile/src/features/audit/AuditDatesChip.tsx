import { type ReactNode, useState } from "react";
import { Chip } from "@/components/controls/Chip";
import { DateField } from "@/components/forms/DateField";
import { FormSheet } from "@/components/forms/FormSheet";
import { useAppForm } from "@/components/forms/use-app-form";
import { formatDate } from "@/lib/format/dates";
import { useSession } from "@/lib/session/account-context";
import type { AuditFilters } from "./audit-queries";

type AuditDates = Pick<AuditFilters, "from" | "to">;

type AuditDatesProps = { dates: AuditDates; onChange: (dates: AuditDates) => void };

function formatDates({ from, to }: AuditDates): string {
  if (from && to) return `${formatDate(from)} – ${formatDate(to)}`;
  if (from) return `From ${formatDate(from)}`;
  return to ? `Until ${formatDate(to)}` : "Dates";
}

function DatesSheet({
  dates,
  onChange,
  onClose,
}: AuditDatesProps & { onClose: () => void }): ReactNode {
  const { timeZone } = useSession().company;
  const form = useAppForm({
    values: { from: dates.from ?? "", to: dates.to ?? "" },
    onSubmit: async ({ from, to }) => onChange({ from: from || undefined, to: to || undefined }),
  });
  return (
    <FormSheet
      form={form}
      title="Dates"
      subtitle={`In the company's time zone, ${timeZone}`}
      submitLabel="Apply"
      onClose={onClose}
    >
      <DateField form={form} name="from" label="First day" />
      <DateField
        form={form}
        name="to"
        label="Last day"
        validate={(to, { from }) =>
          to < from ? "The last day cannot be before the first day" : undefined
        }
      />
    </FormSheet>
  );
}

export function AuditDatesChip({ dates, onChange }: AuditDatesProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={formatDates(dates)}
        isActive={Boolean(dates.from ?? dates.to)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DatesSheet dates={dates} onChange={onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}
