import { isCreation, isUnsent, type OutboxItem } from "./outbox-item";

export const MAX_SENT_ITEM_COUNT = 200;
const SENT_ITEM_RETENTION_MS = 24 * 60 * 60_000;

/** What remains of an item that the server accepted at version `before`: previews and versions. */
export function toSentItem(item: OutboxItem, before: string, response: unknown): OutboxItem {
  const { body, text, record, error, failureCount, ...keptFields } = item;
  const after = (response as { updatedAt?: string } | undefined)?.updatedAt;
  // Only a create or a version-checked edit proves that nobody else changed the record.
  const extendsVersionChain = Boolean(body?.updatedAt) || isCreation(item);
  const versions = extendsVersionChain && after ? { before, after } : undefined;
  return { ...keptFields, status: "sent", sentAt: Date.now(), versions };
}

/** The records of the latest sent items. An open form may still hold one of their old versions. */
export function findRecentRecordIds(items: readonly OutboxItem[]): string[] {
  const now = Date.now();
  return items
    .filter(({ sentAt }) => sentAt && Math.abs(now - sentAt) < SENT_ITEM_RETENTION_MS)
    .sort((a, b) => (a.sentAt ?? 0) - (b.sentAt ?? 0))
    .slice(-MAX_SENT_ITEM_COUNT)
    .map(({ recordId }) => recordId);
}

/** A record's sent items form one version chain, so they are kept or removed together. */
export function findPrunableIds(
  items: readonly OutboxItem[],
  keptRecordIds: readonly string[],
): string[] {
  const unsentRecordIds = items.filter(isUnsent).map(({ recordId }) => recordId);
  const neededRecordIds = new Set([...keptRecordIds, ...unsentRecordIds]);
  return items.filter(({ recordId }) => !neededRecordIds.has(recordId)).map(({ id }) => id);
}
