import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { Checkbox } from "../controls/Checkbox";
import { FieldFrame } from "./FieldFrame";
import { type LabelledFieldProps, useFormField } from "./use-form-field";

export function CheckboxField<Values extends FieldValues>(
  props: LabelledFieldProps<Values, boolean>,
): ReactNode {
  const { label, isRequired, hint, validate } = props;
  const { value, onChange, error } = useFormField<Values, boolean>(props, validate);
  return (
    <FieldFrame error={error}>
      <Checkbox
        label={isRequired ? `${label} *` : label}
        detail={hint}
        isChecked={value === true}
        onChange={onChange}
      />
    </FieldFrame>
  );
}
