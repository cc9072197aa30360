import { usePathname } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import type { FieldValues, Path } from "react-hook-form";
import type { Draft, DraftSheet } from "@/lib/offline/draft";
import { useAccount } from "@/lib/session/account-context";
import { getChangedValues } from "./changed-values";
import type { AppForm } from "./use-app-form";

export type DraftOptions<Values extends FieldValues> = {
  form: AppForm<Values>;
  title: string;
  subtitle?: string;
  /** Makes half-written text survive the app being killed. Unique per record: `work-log:${eventId}`. */
  draftKey?: string;
  /** Required with `draftKey` in a sheet, which has no route to reopen it by. */
  draftSheet?: DraftSheet;
};

type DraftState = { isRestored: boolean; hasSaveFailed: boolean; discard: () => Promise<void> };

function formatTypedText<Values extends FieldValues>(form: AppForm<Values>): string {
  const values: Partial<Record<string, string>> = form.fields.getValues();
  const filledFields = [...form.textLabelsByName].filter(([name]) => values[name]);
  return filledFields
    .map(([name, label]) => (filledFields.length > 1 ? `${label}: ${values[name]}` : values[name]))
    .join("\n");
}

/** Stores the changed fields on every keystroke, and puts them back when the form opens again. */
export function useDraft<Values extends FieldValues>(options: DraftOptions<Values>): DraftState {
  const { form, title, subtitle, draftKey, draftSheet } = options;
  const { fields } = form;
  const { drafts } = useAccount();
  const pathname = usePathname();
  const [isRestored, setIsRestored] = useState(false);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  const saveDraft = useEffectEvent((id: string): Promise<void> => {
    const changedValues = getChangedValues(fields);
    if (Object.keys(changedValues).length === 0) return drafts.removeEntries([id]);
    const originalEntries = Object.entries(fields.formState.defaultValues ?? {}).filter(
      ([name]) => name in changedValues || name === "updatedAt",
    );
    return drafts.saveEntry({
      id,
      title,
      subtitle,
      text: formatTypedText(form),
      savedAt: new Date().toISOString(),
      pathname,
      sheet: draftSheet,
      changedValues,
      originalValues: Object.fromEntries(originalEntries),
    });
  });

  useEffect(() => {
    if (!draftKey) return;
    let isRestoring = false;
    const restoreDraft = ({ originalValues, changedValues }: Draft): void => {
      isRestoring = true;
      // With the draft's own updatedAt, an edit made elsewhere since then causes a conflict.
      fields.reset({ ...fields.getValues(), ...originalValues });
      for (const [name, value] of Object.entries(changedValues)) {
        fields.setValue(name as Path<Values>, value as never, { shouldDirty: true });
      }
      isRestoring = false;
      setIsRestored(true);
    };
    drafts.reloadEntry(draftKey).then(
      (draft) => draft && restoreDraft(draft),
      // The form works without a draft that the device cannot read.
      () => undefined,
    );
    return fields.subscribe({
      formState: { values: true },
      callback: ({ name }) => {
        // A reset has no field name, and must not overwrite a draft that is still being read.
        if (!name || isRestoring) return;
        saveDraft(draftKey).then(
          () => setHasSaveFailed(false),
          () => setHasSaveFailed(true),
        );
      },
    });
  }, [drafts, draftKey, fields]);

  return {
    isRestored,
    hasSaveFailed,
    discard: () => drafts.removeEntries(draftKey ? [draftKey] : []),
  };
}
