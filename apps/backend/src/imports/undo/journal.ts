import { hash } from "node:crypto";
import type { TransferKind } from "@roundbook/domain/transfer";
import type { BatchPlan } from "../planning/batch-planner.ts";
import { RECORD_TABLES } from "../records/record-tables.ts";
import type { ImportRecord } from "../records/records.ts";

export type JournalEntry = ImportRecord & {
  /** Of the values that the import left. */
  fingerprint: string;
  /** Absent when the import created the record. */
  before?: ImportRecord;
};

export type JournalBatch = {
  groupIds: string[];
  missingCustomers: JournalEntry[];
  records: JournalEntry[];
};

/** Values, not updatedAt, show a later change, so that undoing a later import clears the way for an earlier one. */
export function calculateFingerprint(kind: TransferKind, record: Record<string, unknown>): string {
  const values = Object.keys(RECORD_TABLES[kind].columnTypes).map((property) => record[property]);
  return hash("sha1", JSON.stringify(values), "base64");
}

function buildEntry(kind: TransferKind, after: ImportRecord, before?: ImportRecord): JournalEntry {
  return {
    id: after.id,
    customerId: after.customerId,
    fingerprint: calculateFingerprint(kind, after),
    before,
  };
}

export function buildJournalBatch(kind: TransferKind, plan: BatchPlan): JournalBatch {
  return {
    groupIds: plan.groups.map(({ id }) => id),
    missingCustomers: plan.missingCustomers.map((customer) => buildEntry("customers", customer)),
    records: [
      ...plan.inserts.map((record) => buildEntry(kind, record)),
      ...plan.updates.map(({ before, after }) => buildEntry(kind, after, before)),
    ],
  };
}
