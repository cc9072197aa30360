import type { ContactDto } from "@roundbook/backend/contacts/dto/contact.dto";
import type { CustomerDto } from "@roundbook/backend/customers/dto/customer.dto";
import type { EventDto } from "@roundbook/backend/events/dto/event.dto";
import type { VisitDto } from "@roundbook/backend/visits/dto/visit.dto";
import type { WorkLogDto } from "@roundbook/backend/work-logs/dto/work-log.dto";
import type { ApiErrorDetails } from "../api/api-error";
import { parseJson } from "./json-storage";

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
  /** The server computes these fields, so the record itself is not marked as waiting. */
  isDerived?: boolean;
};

export type WrittenRecord =
  | { resource: "customer"; fields: CustomerDto }
  | { resource: "contact"; fields: ContactDto }
  | { resource: "event"; fields: EventDto }
  | { resource: "workLog"; fields: WorkLogDto }
  | { resource: "visit"; fields: VisitDto & { customerName: string } };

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
  /** The whole record after the write. It fills the Outbox screen's Edit form. */
  record?: WrittenRecord;
  /** The draft that the write was made from. */
  draft?: { id: string; savedAt: string };
  previews: RecordPreview[];
};

export type OutboxItem = QueuedWrite & {
  /** Also the Idempotency-Key. */
  id: string;
  /** The sending order: the device's time in milliseconds, made strictly increasing. */
  sequence: number;
  queuedAt: string;
  /** A sent item stays for a while, to bridge until refetch and to update its successors' versions. */
  status: "waiting" | "refused" | "sent";
  /** The refusal, or a waiting item's latest failure. */
  error?: ApiErrorDetails;
  /** A waiting item's failures since the app started, where the item itself may be the cause. */
  failureCount?: number;
  sentAt?: number;
  /** The record's updatedAt before and after this write. */
  versions?: { before: string; after: string };
  /** The stored entry cannot be parsed. `text` holds it verbatim. */
  isCorrupt?: boolean;
};

export function compareItems(a: OutboxItem, b: OutboxItem): number {
  return a.sequence - b.sequence || a.id.localeCompare(b.id);
}

export function isUnsent({ status }: OutboxItem): boolean {
  return status !== "sent";
}

export function isCreation({ body, recordId }: QueuedWrite): boolean {
  return body?.id === recordId;
}

/** A corrupt entry becomes a refused item, so that its text can still be copied. */
export function parseOutboxItem(json: string, id: string): OutboxItem {
  const item = parseJson<OutboxItem>(json);
  if (item?.id === id && Array.isArray(item.previews)) return item;
  return {
    id,
    method: "POST",
    path: "",
    resource: "workLog",
    recordId: id,
    title: "Damaged entry",
    text: json,
    previews: [],
    sequence: 0,
    queuedAt: new Date().toISOString(),
    status: "refused",
    error: { code: "invalid", message: "This cannot be read any more. Copy what you need." },
    isCorrupt: true,
  };
}
