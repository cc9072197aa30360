import { isIsoDate } from "@roundbook/domain/dates";
import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { formatFullDate } from "@/lib/format/dates";
import { DateInput } from "../controls/DateInput";
import { FieldFrame } from "./FieldFrame";
import { type LabelledFieldProps, useLabelledField } from "./use-form-field";

/** The form's value is "YYYY-MM-DD", or "". */
export function DateField<Values extends FieldValues>(
  props: LabelledFieldProps<Values>,
): ReactNode {
  const { label, isRequired, hint, validate } = props;
  const { value, onChange, error, theirValue } = useLabelledField({
    ...props,
    validate: (date, values) =>
      isIsoDate(date) ? validate?.(date, values) : `${label} is not a valid date`,
  });
  return (
    <FieldFrame
      label={label}
      isRequired={isRequired}
      hint={hint}
      error={error}
      theirValue={theirValue && formatFullDate(theirValue)}
    >
      <DateInput
        mode="date"
        label={label}
        value={value ?? ""}
        onChange={onChange}
        isClearable={!isRequired}
        hasError={Boolean(error)}
      />
    </FieldFrame>
  );
}
