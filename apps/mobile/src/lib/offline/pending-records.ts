import type { OutboxItem, RecordPreview, Resource } from "./outbox-item";

export type SyncStatus = "waiting" | "refused";

export type WithSyncStatus<Item> = Item & { syncStatus?: SyncStatus };

export type PendingRecordOptions<Item> = {
  resource: Resource;
  /** When `records` were fetched. A write sent before then is already in them. */
  fetchedAt: number;
  /** Whether a record created on this device belongs in this list. By default none does. */
  includesNewRecord?: (record: Item) => boolean;
};

/**
 * A refused write keeps its typed text on its own record, and has no effect on other records.
 * A refused star, reply or tick only marks its record.
 */
function selectPreviews(item: OutboxItem): RecordPreview[] {
  if (item.status !== "refused") return item.previews;
  return item.text
    ? item.previews.filter(({ recordId }) => recordId === item.recordId)
    : item.previews.map((preview) => ({ ...preview, fields: {} }));
}

/** `records` with the outbox's writes applied. New records come first, newest first. */
export function applyPendingWrites<Item extends { id: string }>(
  records: readonly Item[],
  items: readonly OutboxItem[],
  { resource, fetchedAt, includesNewRecord }: PendingRecordOptions<Item>,
): WithSyncStatus<Item>[] {
  const now = Date.now();
  const recordsById = new Map<string, WithSyncStatus<Item>>(
    records.map((record) => [record.id, record]),
  );
  const fetchedCount = recordsById.size;
  for (const item of items) {
    // A sentAt in the future means that the clock was set back. It would outrank every later fetch.
    if (item.sentAt !== undefined && (item.sentAt <= fetchedAt || item.sentAt > now)) continue;
    for (const preview of selectPreviews(item)) {
      if (preview.resource !== resource) continue;
      const fields = preview.fields as Item;
      const record = recordsById.get(preview.recordId);
      if (!record && !(preview.isNew && includesNewRecord?.(fields))) continue;
      const itemStatus = item.status === "sent" || preview.isDerived ? undefined : item.status;
      const syncStatus =
        record?.syncStatus === "refused" ? "refused" : (itemStatus ?? record?.syncStatus);
      recordsById.set(preview.recordId, { ...record, ...fields, syncStatus });
    }
  }
  const result = [...recordsById.values()];
  return [...result.slice(fetchedCount).reverse(), ...result.slice(0, fetchedCount)];
}
