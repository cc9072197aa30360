import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import type { Option } from "../controls/options";
import { Select, type SelectProps } from "../controls/Select";
import { FieldFrame } from "./FieldFrame";
import { type LabelledFieldProps, useLabelledField } from "./use-form-field";

export type SelectFieldProps<Values extends FieldValues> = LabelledFieldProps<Values> &
  Omit<SelectProps, "value" | "onChange" | "hasError"> & { onSelect?: (option: Option) => void };

export function SelectField<Values extends FieldValues>(
  props: SelectFieldProps<Values>,
): ReactNode {
  const { label, isRequired, hint, options, onSelect } = props;
  const { value, onChange, error, theirValue } = useLabelledField(props);
  const theirOption = options.find((option) => option.value === theirValue);
  const handleChange = (newValue: string, option: Option): void => {
    onChange(newValue);
    onSelect?.(option);
  };
  return (
    <FieldFrame
      label={label}
      isRequired={isRequired}
      hint={hint}
      error={error}
      theirValue={theirOption?.label}
    >
      <Select {...props} value={value ?? ""} onChange={handleChange} hasError={Boolean(error)} />
    </FieldFrame>
  );
}
