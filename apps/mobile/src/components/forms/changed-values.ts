import type { FieldValues, UseFormReturn } from "react-hook-form";

/** The entries of `values` that differ from `baseline`. */
export function diffValues<Values extends FieldValues>(
  values: Values,
  baseline: FieldValues = {},
): Partial<Values> {
  const entries = Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(baseline[name]),
  );
  return Object.fromEntries(entries) as Partial<Values>;
}

export function getChangedValues<Values extends FieldValues>(
  fields: UseFormReturn<Values>,
): Partial<Values> {
  return diffValues(fields.getValues(), fields.formState.defaultValues);
}
