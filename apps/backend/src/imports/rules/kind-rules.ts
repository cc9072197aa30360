import type { Lookups } from "../lookups/lookups.service.ts";
import type { ImportRecord } from "../records/records.ts";
import type { Row } from "../values/row.ts";

/** What identifies a record, within its customer, when no source id does. */
export type Signature = {
  key: string;
  /** Chooses among records with one key, most significant first. */
  details: (string | undefined)[];
  /** With a different first detail, it is a different record. A row without one must agree on the others. */
  requiresFirstDetail?: boolean;
};

export type RowTarget<Item> = { id: string; stored?: Item; customerOwnerId?: string | null };

export type KindRules<Item extends ImportRecord> = {
  noun: string;
  belongsToCustomer?: boolean;
  maxPerCustomer?: number;
  /** Absent for customers, which CustomerIndex identifies. */
  signatures?: {
    readRow(row: Row, lookups: Lookups): Signature;
    readRecord(record: Item, lookups: Lookups): Signature;
  };
  getLabel(record: Item): string;
  /** The record after the row is applied. An empty cell keeps the stored value. */
  buildValues(row: Row, target: RowTarget<Item>, lookups: Lookups): Omit<Item, keyof ImportRecord>;
};
