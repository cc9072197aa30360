import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { type AppForm, useAppForm } from "@/components/forms/use-app-form";
import { generateId } from "@/lib/ids";
import { combineWrites } from "@/lib/offline/outbox-edits";
import { isCreation, type QueuedWrite } from "@/lib/offline/outbox-item";
import { isTargetUnavailable, type RefusedChange } from "../refused-change";
import { useOutboxActions } from "../use-outbox-actions";

export type CorrectionProps = { change: RefusedChange; onClose: () => void };

type CorrectionFormOptions<Values> = {
  values: Values;
  buildCreation: (id: string, values: Values) => QueuedWrite;
  /** Absent for a kind of record whose edits are never queued. */
  buildEdit?: (values: Values, changedValues: Partial<Values>) => QueuedWrite;
};

/** An edit of a record that can no longer be changed is saved as a new record. */
export function isSavedAsCreation({ item }: RefusedChange): boolean {
  return isCreation(item) || isTargetUnavailable(item);
}

/** A form whose result takes a refused change's position in the queue. */
export function useCorrectionForm<Values extends FieldValues>(
  change: RefusedChange,
  { values, buildCreation, buildEdit }: CorrectionFormOptions<Values>,
): AppForm<Values> {
  const { item, write } = change;
  const { replaceChange } = useOutboxActions();
  const [recordId] = useState(() => (isTargetUnavailable(item) ? generateId() : item.recordId));
  return useAppForm({
    values,
    onSubmit: (newValues, changedValues) =>
      replaceChange(
        change,
        buildEdit && !isSavedAsCreation(change)
          ? combineWrites(write, buildEdit(newValues, changedValues))
          : buildCreation(recordId, newValues),
      ),
  });
}
