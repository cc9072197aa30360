import type { ApiErrorDetails } from "../api/api-error";

/** The updatedAt of a record that the server has not stored yet. */
export const UNSENT_VERSION = "1970-01-01T00:00:00.000Z";

export type Resource = "customer" | "contact" | "event" | "workLog" | "visit" | "followUp";

/** How one record looks once the write is applied. */
export type RecordPreview = {
  resource: Resource;
  recordId: string;
  /** The whole DTO when `isNew`, otherwise only the changed fields. */
  fields: object;
  isNew?: boolean;
};

export type QueuedWrite = {
  method: "POST" | "PUT" | "PATCH" | "DELETE";
  path: string;
  body?: Record<string, unknown>;
  resource: Resource;
  /** The record that the write creates or changes. Writes to one record are sent in order. */
  recordId: string;
  /** Other records that the write names. It waits while the creation of one is unsent. */
  dependsOn?: string[];
  /** For the Outbox screen: "Work log: Site survey". */
  title: string;
  /** Everything that the user typed, for reading and copying. */
  text?: string;
  previews: RecordPreview[];
};

export type OutboxItem = QueuedWrite & {
  /** Also the Idempotency-Key. */
  id: string;
  /** The sending order: the device's time in milliseconds, made strictly increasing. */
  sequence: number;
  /** A sent item stays for a while, to bridge until refetch and to update its successors' versions. */
  status: "waiting" | "refused" | "sent";
  error?: ApiErrorDetails;
  sentAt?: number;
  /** The record's updatedAt before and after this write. */
  versions?: { before: string; after: string };
};

export function compareItems(a: OutboxItem, b: OutboxItem): number {
  return a.sequence - b.sequence || a.id.localeCompare(b.id);
}

function getCreatedRecordIds(item: OutboxItem): string[] {
  return item.previews.filter((preview) => preview.isNew).map((preview) => preview.recordId);
}

/** The waiting items that no refused item blocks, directly or through another waiting item. */
export function findSendableItems(items: readonly OutboxItem[]): OutboxItem[] {
  const blockedRecordIds = new Set<string>();
  const uncreatedRecordIds = new Set<string>();
  const sendableItems: OutboxItem[] = [];
  for (const item of items.filter(({ status }) => status !== "sent")) {
    const isBlocked =
      blockedRecordIds.has(item.recordId) ||
      item.dependsOn?.some((id) => uncreatedRecordIds.has(id));
    if (item.status === "waiting" && !isBlocked) {
      sendableItems.push(item);
    } else {
      blockedRecordIds.add(item.recordId);
      for (const id of getCreatedRecordIds(item)) uncreatedRecordIds.add(id);
    }
  }
  return sendableItems;
}

/**
 * The item's updatedAt, advanced past this device's own earlier writes to the record.
 * Anyone else's change breaks the chain, so it still causes a conflict.
 */
export function resolveVersion(item: OutboxItem, items: readonly OutboxItem[]): string {
  let version = (item.body?.updatedAt as string | undefined) ?? UNSENT_VERSION;
  for (const { resource, recordId, versions } of items) {
    if (resource === item.resource && recordId === item.recordId && versions?.before === version) {
      version = versions.after;
    }
  }
  return version;
}
