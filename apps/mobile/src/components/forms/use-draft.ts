import { useEffect, useState } from "react";
import type { FieldValues, Path, UseFormReturn } from "react-hook-form";
import { useAccount } from "@/lib/session/account-context";
import { getChangedValues } from "./changed-values";

export type Draft = { isRestored: boolean; discard: () => Promise<void> };

/** Stores the changed fields on every keystroke, and puts them back when the form opens again. */
export function useDraft<Values extends FieldValues>(
  fields: UseFormReturn<Values>,
  draftKey: string | undefined,
): Draft {
  const { drafts } = useAccount();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    if (!draftKey) return;
    void drafts.readValue(draftKey).then((draft = {}) => {
      for (const [name, value] of Object.entries(draft)) {
        fields.setValue(name as Path<Values>, value as never, { shouldDirty: true });
        setIsRestored(true);
      }
    });
    return fields.subscribe({
      formState: { values: true },
      callback: ({ name }) => {
        // A reset has no field name, and must not overwrite a draft that is still being read.
        if (!name) return;
        // A full device must not interrupt typing; saving the form reports it.
        drafts.saveValue(draftKey, getChangedValues(fields)).catch(() => undefined);
      },
    });
  }, [drafts, draftKey, fields]);

  return { isRestored, discard: () => drafts.removeValues(draftKey ? [draftKey] : []) };
}
