import type { ApiErrorDetails } from "../../lib/api/api-error";
import { combineWrites, findLaterEdits } from "../../lib/offline/outbox-edits";
import type { OutboxItem, QueuedWrite } from "../../lib/offline/outbox-item";

/** A refused item and the edits queued behind it, which the user corrects as one change. */
export type RefusedChange = {
  item: OutboxItem;
  laterEdits: OutboxItem[];
  /** The item and its later edits combined. */
  write: QueuedWrite;
  /** After a conflict: the stored values of the fields that `write` sets. */
  theirText?: string;
};

// The server's message about a linked record does not name the field.
const LINK_FIELD_LABELS: Partial<Record<string, string>> = {
  customerId: "Customer",
  opportunityId: "Opportunity",
  groupId: "Group",
  ownerId: "Owner",
  inviteeIds: "Invitees",
};

export function buildRefusedChange(items: readonly OutboxItem[], item: OutboxItem): RefusedChange {
  const laterEdits = findLaterEdits(items, item);
  return { item, laterEdits, write: laterEdits.reduce<QueuedWrite>(combineWrites, item) };
}

/** The change as an edit of the version `updatedAt`, which the user has now seen. */
export function rebaseChange(change: RefusedChange, updatedAt: string): RefusedChange {
  return { ...change, write: { ...change.write, body: { ...change.write.body, updatedAt } } };
}

/** No field is at fault: the record in the item's path is deleted, cancelled or no longer writable. */
export function isTargetUnavailable({ error }: OutboxItem): boolean {
  return ["not_found", "forbidden", "invalid"].includes(error?.code ?? "") && !error?.fields;
}

export function formatRefusal({ message, fields = {} }: ApiErrorDetails): string {
  const fieldMessages = Object.entries(fields).map(([name, fieldMessage]) =>
    [LINK_FIELD_LABELS[name], fieldMessage].filter(Boolean).join(": "),
  );
  return fieldMessages.join("\n") || message;
}
