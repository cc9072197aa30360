import type { OutboxItem, Resource } from "./outbox-item";

export type SyncStatus = "waiting" | "refused";

export type WithSyncStatus<Item> = Item & { syncStatus?: SyncStatus };

export type PendingRecordOptions<Item> = {
  resource: Resource;
  /** When `records` were fetched. A write sent before then is already in them. */
  fetchedAt: number;
  /** Whether a record created on this device belongs in this list. By default none does. */
  includesNewRecord?: (record: Item) => boolean;
};

/** `records` with the outbox's writes applied. New records come first, newest first. */
export function applyPendingWrites<Item extends { id: string }>(
  records: readonly Item[],
  items: readonly OutboxItem[],
  { resource, fetchedAt, includesNewRecord }: PendingRecordOptions<Item>,
): WithSyncStatus<Item>[] {
  let result: WithSyncStatus<Item>[] = [...records];
  for (const { status, sentAt = Infinity, previews } of items) {
    if (sentAt <= fetchedAt) continue;
    const syncStatus = status === "sent" ? undefined : status;
    for (const { recordId, fields, isNew } of previews.filter(
      (preview) => preview.resource === resource,
    )) {
      if (result.some(({ id }) => id === recordId)) {
        result = result.map((record) =>
          record.id === recordId ? { ...record, ...fields, syncStatus } : record,
        );
      } else if (isNew && includesNewRecord?.(fields as Item)) {
        result.unshift({ ...(fields as Item), syncStatus });
      }
    }
  }
  return result;
}
