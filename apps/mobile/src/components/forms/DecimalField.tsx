import { type ReactNode, useState } from "react";
import type { FieldValues } from "react-hook-form";
import { Platform } from "react-native";
import { fromDecimalInput, toDecimalInput } from "@/lib/format/numbers";
import { Input } from "../controls/Input";
import { FieldFrame } from "./FieldFrame";
import { type LabelledFieldProps, useLabelledField } from "./use-form-field";

const DECIMAL_PATTERN = /^-?\d+(\.\d+)?$/;
// The decimal pad has no minus key.
const SIGNED_KEYBOARD = Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";

/** Typed with the device's separators. The form's value is a plain decimal string, or "". */
export function DecimalField<Values extends FieldValues>(
  props: LabelledFieldProps<Values> & { allowsNegative?: boolean },
): ReactNode {
  const { label, isRequired, hint, validate, allowsNegative } = props;
  const { value, onChange, error, theirValue, registerInput } = useLabelledField({
    ...props,
    validate: (decimal, values) =>
      DECIMAL_PATTERN.test(decimal) ? validate?.(decimal, values) : `${label} must be a number`,
  });
  const [typed, setTyped] = useState<{ text: string; value: string }>();

  const handleChange = (text: string): void => {
    const parsedValue = fromDecimalInput(text) ?? text.trim();
    setTyped({ text, value: parsedValue });
    onChange(parsedValue);
  };

  return (
    <FieldFrame
      label={label}
      isRequired={isRequired}
      hint={hint}
      error={error}
      theirValue={theirValue && toDecimalInput(theirValue)}
    >
      <Input
        ref={registerInput}
        label={label}
        keyboardType={allowsNegative ? SIGNED_KEYBOARD : "decimal-pad"}
        value={typed && typed.value === value ? typed.text : toDecimalInput(value ?? "")}
        onChangeText={handleChange}
        hasError={Boolean(error)}
      />
    </FieldFrame>
  );
}
