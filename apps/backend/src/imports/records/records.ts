import type { IsoDate } from "@roundbook/domain/dates";
import type { Role } from "@roundbook/domain/roles";
import type { Caller } from "../../access/caller.ts";

// The columns that an import can write. Decimals have no trailing zeros, so values compare as JSON.

export type ImportRecord = { id: string; customerId?: string };

export type CustomerRecord = {
  id: string;
  name: string;
  phone: string | null;
  address: string | null;
  taxId: string | null;
  tags: string[];
  keyNotes: string;
  ownerId: string | null;
  groupId: string | null;
};

export type ContactRecord = {
  id: string;
  customerId: string;
  name: string;
  title: string | null;
  phone: string | null;
  email: string | null;
};

export type OpportunityRecord = {
  id: string;
  customerId: string;
  title: string;
  amount: string;
  currency: string;
  stageId: string;
  stageEnteredAt: string;
  expectedClose: IsoDate;
  closedAt: string | null;
  closedRate: string | null;
  lostReason: string | null;
  ownerId: string;
};

export type VisitRecord = {
  id: string;
  customerId: string;
  visitedAt: string;
  summary: string;
  authorId: string;
};

export type UserRecord = {
  id: string;
  account: string;
  displayName: string;
  role: Role;
  managerId: string | null;
  active: boolean;
};

export type RecordUpdate<Item> = { before: Item; after: Item };

/** Writes one kind of record together with its history and every value derived from it. */
export type RecordWriter<Item extends ImportRecord> = {
  insertRecords(caller: Caller, records: Item[]): Promise<void>;
  /** `reason` appears in the history, where the kind has one. */
  updateRecords(caller: Caller, updates: RecordUpdate<Item>[], reason: string): Promise<void>;
  /** Leaves a record that another one depends on. Returns the ids of the deleted ones. */
  deleteUnusedRecords(caller: Caller, records: Item[]): Promise<string[]>;
};

export function listCustomerIds(records: readonly { customerId?: string }[]): string[] {
  return [...new Set(records.flatMap(({ customerId }) => customerId ?? []))];
}

export function listUpdatedRecords<Item>(updates: readonly RecordUpdate<Item>[]): Item[] {
  return updates.map(({ after }) => after);
}
