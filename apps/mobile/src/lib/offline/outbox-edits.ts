import { isUnsent, type OutboxItem, type QueuedWrite, type WrittenRecord } from "./outbox-item";

/** The unsent edits of `item`'s record that are queued behind it. */
export function findLaterEdits(items: readonly OutboxItem[], item: OutboxItem): OutboxItem[] {
  if (!item.record) return [];
  return items.filter(
    (other) =>
      isUnsent(other) &&
      other.method === "PATCH" &&
      other.recordId === item.recordId &&
      other.sequence > item.sequence,
  );
}

function applyEdit(record: WrittenRecord, { previews }: QueuedWrite): WrittenRecord {
  const changes = previews.find(
    ({ resource, recordId }) => resource === record.resource && recordId === record.fields.id,
  );
  return { ...record, fields: { ...record.fields, ...changes?.fields } } as WrittenRecord;
}

/** One write with the effect of `write` followed by `edit`, at `write`'s version. */
export function combineWrites(write: QueuedWrite, edit: QueuedWrite): QueuedWrite {
  const { method, path, resource, recordId, title } = write;
  return {
    method,
    path,
    resource,
    recordId,
    title,
    body: { ...write.body, ...edit.body, updatedAt: write.body?.updatedAt },
    dependsOn: edit.dependsOn ?? write.dependsOn,
    text: edit.text,
    record: write.record && applyEdit(write.record, edit),
    previews: [...write.previews, ...edit.previews],
  };
}

/** `item` with every mention of one record id, in its path, body and previews, replaced. */
export function replaceRecordId(item: OutboxItem, oldId: string, newId: string): OutboxItem {
  return JSON.parse(JSON.stringify(item).replaceAll(oldId, newId)) as OutboxItem;
}
