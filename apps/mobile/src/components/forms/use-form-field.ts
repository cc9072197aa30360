import { useEffect } from "react";
import { type FieldValues, type Path, type RefCallBack, useController } from "react-hook-form";
import type { AppForm } from "./use-app-form";

export type FieldProps<Values extends FieldValues> = {
  form: AppForm<Values>;
  /** The same as the request's field, so that the server's message shows here. */
  name: Path<Values>;
  hint?: string;
};

export type LabelledFieldProps<Values extends FieldValues, Value = string> = FieldProps<Values> & {
  label: string;
  isRequired?: boolean;
  /** Returns the error message. */
  validate?: (value: Value, values: Values) => string | undefined;
};

export type FormField<Value> = {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
  /** The other person's value, after a conflict in this field. */
  theirValue?: Value;
  registerInput: RefCallBack;
};

/** Binds one control to a form. The base of the kit's fields and of a feature's own. */
export function useFormField<Values extends FieldValues, Value = string>(
  { form, name }: FieldProps<Values>,
  validate?: (value: Value, values: Values) => string | undefined,
): FormField<Value> {
  const { field, fieldState } = useController({
    control: form.fields.control,
    name,
    rules: { validate },
  });
  const { visibleFieldNames } = form;
  useEffect(() => {
    visibleFieldNames.add(name);
    return () => void visibleFieldNames.delete(name);
  }, [visibleFieldNames, name]);

  return {
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error?.message,
    theirValue: form.theirValues[name],
    registerInput: field.ref,
  };
}

/** useFormField for a string value, where "" means "not answered". */
export function useLabelledField<Values extends FieldValues>(
  props: LabelledFieldProps<Values>,
): FormField<string> {
  return useFormField<Values>(props, (value, values) => {
    if (value) return props.validate?.(value, values);
    return props.isRequired ? `${props.label} is required` : undefined;
  });
}
