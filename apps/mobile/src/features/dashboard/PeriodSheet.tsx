import type { DateRange } from "@roundbook/domain/dates";
import { validatePeriod } from "@roundbook/domain/figure-periods";
import type { ReactNode } from "react";
import { DateField } from "@/components/forms/DateField";
import { FormSheet } from "@/components/forms/FormSheet";
import { useAppForm } from "@/components/forms/use-app-form";

type PeriodSheetProps = {
  range: DateRange;
  onApply: (range: DateRange) => void;
  onClose: () => void;
};

export function PeriodSheet({ range, onApply, onClose }: PeriodSheetProps): ReactNode {
  const form = useAppForm({
    values: range,
    onSubmit: (values) => Promise.resolve(onApply(values)),
  });
  return (
    <FormSheet
      form={form}
      title="Custom period"
      subtitle="Both days are included."
      submitLabel="Apply"
      onClose={onClose}
    >
      <DateField form={form} name="from" label="From" isRequired />
      <DateField
        form={form}
        name="to"
        label="To"
        isRequired
        validate={(_to, values) => validatePeriod(values)}
      />
    </FormSheet>
  );
}
