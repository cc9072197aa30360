import { type TextRule, validateText } from "@roundbook/domain/text-rules";
import { type ReactNode, useEffect } from "react";
import type { FieldValues } from "react-hook-form";
import { Input, type InputProps } from "../controls/Input";
import { FieldFrame } from "./FieldFrame";
import { type FieldProps, useFormField } from "./use-form-field";

export type TextFieldProps<Values extends FieldValues> = FieldProps<Values> &
  Omit<InputProps, "label"> & { rule: TextRule; hidesRequiredMark?: boolean };

/** Sets no maxLength: a long paste gets the rule's message and is not cut. */
export function TextField<Values extends FieldValues>({
  form,
  name,
  hint,
  rule,
  hidesRequiredMark,
  ...inputProps
}: TextFieldProps<Values>): ReactNode {
  const { value, onChange, error, theirValue, registerInput } = useFormField(
    { form, name },
    (text) => validateText(rule, text),
  );
  const { textLabelsByName } = form;
  useEffect(() => {
    textLabelsByName.set(name, rule.label);
    return () => void textLabelsByName.delete(name);
  }, [textLabelsByName, name, rule.label]);

  return (
    <FieldFrame
      label={rule.label}
      isRequired={rule.required && !hidesRequiredMark}
      hint={hint}
      error={error}
      theirValue={theirValue}
    >
      <Input
        ref={registerInput}
        label={rule.label}
        value={value ?? ""}
        onChangeText={onChange}
        hasError={Boolean(error)}
        {...inputProps}
      />
    </FieldFrame>
  );
}
