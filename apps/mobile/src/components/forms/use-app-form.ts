import { useEffect, useState } from "react";
import {
  type DefaultValues,
  type FieldValues,
  get,
  type Path,
  useForm,
  type UseFormReturn,
} from "react-hook-form";
import { ApiError, getErrorMessage, hasErrorCode } from "@/lib/api/api-error";
import { diffValues, getChangedValues } from "./changed-values";

export type AppFormOptions<Values extends FieldValues> = {
  /**
   * The initial values, as plain JSON. An edit form includes the record's `updatedAt`. The form
   * follows these until the user changes a field, then keeps the version that they started from.
   */
  values: Values;
  /** Performs the write. A thrown error shows beside its field, or above the form. */
  onSubmit: (values: Values, changedValues: Partial<Values>) => Promise<unknown>;
  /** Fetches the record's current values, for Reload after "Changed by someone else". */
  fetchLatestValues?: () => Promise<Values>;
};

export type AppForm<Values extends FieldValues> = {
  fields: UseFormReturn<Values>;
  /** The names of the fields on screen, which can show an error of their own. */
  visibleFieldNames: Set<string>;
  /** The text fields on screen, from which a draft gets its readable text. */
  textLabelsByName: Map<string, string>;
  isDirty: boolean;
  isSubmitting: boolean;
  error?: { message: string; isConflict: boolean };
  /** After Reload: the other person's values of the fields that both people changed. */
  theirValues: Partial<Values>;
  /** Resolves to true when the write succeeded. */
  submitValues: () => Promise<boolean>;
  reloadValues: () => Promise<void>;
};

export function useAppForm<Values extends FieldValues>({
  values,
  onSubmit,
  fetchLatestValues,
}: AppFormOptions<Values>): AppForm<Values> {
  const fields = useForm<Values>({ defaultValues: values as DefaultValues<Values> });
  const { isDirty, isSubmitting } = fields.formState;
  const [visibleFieldNames] = useState(() => new Set<string>());
  const [textLabelsByName] = useState(() => new Map<string, string>());
  const [error, setError] = useState<AppForm<Values>["error"]>();
  const [theirValues, setTheirValues] = useState<Partial<Values>>({});

  const valuesJson = JSON.stringify(values);
  useEffect(() => {
    const { isDirty, defaultValues } = fields.formState;
    if (!isDirty && valuesJson !== JSON.stringify(defaultValues))
      fields.reset(JSON.parse(valuesJson) as Values);
  }, [fields, valuesJson]);

  const showError = (cause: unknown): void => {
    const fieldErrors = Object.entries((cause instanceof ApiError && cause.details.fields) || {});
    const visibleErrors = fieldErrors.filter(([name]) => visibleFieldNames.has(name));
    for (const [name, message] of visibleErrors)
      fields.setError(name as Path<Values>, { message }, { shouldFocus: true });
    if (visibleErrors.length === 0)
      setError({ message: getErrorMessage(cause), isConflict: hasErrorCode(cause, "conflict") });
  };

  const submitValues = async (): Promise<boolean> => {
    let isSaved = false;
    setError(undefined);
    await fields.handleSubmit(async (submittedValues) => {
      try {
        await onSubmit(submittedValues, getChangedValues(fields));
        isSaved = true;
      } catch (cause) {
        showError(cause);
      }
    })();
    return isSaved;
  };

  const reloadValues = async (): Promise<void> => {
    const latestValues = (await fetchLatestValues?.()) ?? values;
    const theirChanges = diffValues(latestValues, fields.formState.defaultValues);
    const myChanges = getChangedValues(fields);
    fields.reset(latestValues);
    for (const [name, value] of Object.entries(myChanges)) {
      fields.setValue(name as Path<Values>, value as never, { shouldDirty: true });
    }
    const sharedChanges = Object.entries(theirChanges).filter(
      ([name]) => get(myChanges, name) !== undefined,
    );
    setTheirValues(Object.fromEntries(sharedChanges) as Partial<Values>);
    setError(undefined);
  };

  return {
    fields,
    visibleFieldNames,
    textLabelsByName,
    isDirty,
    isSubmitting,
    error,
    theirValues,
    submitValues,
    reloadValues: () => reloadValues().catch(showError),
  };
}
