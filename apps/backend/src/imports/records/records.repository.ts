import { Injectable } from "@nestjs/common";
import type { TransferKind } from "@roundbook/domain/transfer";
import type { Caller } from "../../access/caller.ts";
import { streamRows } from "../../database/cursor.ts";
import { EMPTY_SQL, joinConditions, rawSql, sql } from "../../database/sql.ts";
import { buildBulkInsert, buildBulkUpdate, buildSelectList } from "./bulk-sql.ts";
import { RECORD_TABLES } from "./record-tables.ts";
import type { ImportRecord } from "./records.ts";

export type StoredRecord<Item = ImportRecord> = {
  record: Item;
  isDeleted: boolean;
  isEditable: boolean;
};

export type RecordLock = "none" | "update";

/** Set-based reads and writes that are the same for every kind of record. */
@Injectable()
export class RecordsRepository {
  /** Omits hidden records. LATERAL makes it one index lookup per id, whatever the statistics say. */
  async loadRecords<Item extends ImportRecord>(
    caller: Caller,
    kind: TransferKind,
    ids: readonly string[],
    lock: RecordLock,
  ): Promise<Map<string, StoredRecord<Item>>> {
    if (ids.length === 0) return new Map();
    const table = RECORD_TABLES[kind];
    const rows = await caller.db.queryRows<ImportRecord & Omit<StoredRecord, "record">>(sql`
      SELECT found.* FROM unnest(${[...new Set(ids)].sort()}::uuid[]) requested(id), LATERAL (
        SELECT ${buildSelectList(table.columnTypes)}, ${table.isDeleted} AS is_deleted,
          (${table.buildEditability(caller)}) IS TRUE AS is_editable
        FROM ${rawSql(table.name)} r
        WHERE r.id = requested.id AND (${table.buildVisibility(caller)}) IS TRUE
        LIMIT 1 ${lock === "update" ? sql`FOR NO KEY UPDATE OF r` : EMPTY_SQL}) found`);
    return new Map(
      rows.map(({ isDeleted, isEditable, ...record }) => [
        record.id,
        { record: record as Item, isDeleted, isEditable },
      ]),
    );
  }

  /** The visible records that are not deleted: all of them, or those of `customerIds`. */
  streamRecords<Item extends ImportRecord>(
    caller: Caller,
    kind: TransferKind,
    customerIds?: readonly string[],
  ): AsyncGenerator<Item[]> {
    const table = RECORD_TABLES[kind];
    const condition = joinConditions([
      customerIds && sql`r.customer_id = ANY(${customerIds}::uuid[])`,
      sql`NOT (${table.isDeleted})`,
      table.buildVisibility(caller),
    ]);
    return streamRows(
      caller.db,
      sql`SELECT ${buildSelectList(table.columnTypes)} FROM ${rawSql(table.name)} r WHERE ${condition}`,
    );
  }

  async insertRecords(
    caller: Caller,
    kind: TransferKind,
    records: readonly ImportRecord[],
    constants: Record<string, unknown>,
  ): Promise<void> {
    const { name, columnTypes } = RECORD_TABLES[kind];
    await caller.db.execute(buildBulkInsert(name, columnTypes, records, constants));
  }

  async updateRecords(
    caller: Caller,
    kind: TransferKind,
    records: readonly ImportRecord[],
  ): Promise<void> {
    const { name, columnTypes } = RECORD_TABLES[kind];
    await caller.db.execute(buildBulkUpdate(name, columnTypes, records));
  }

  /** Returns the ids of the records that were marked. */
  markUnusedDeleted(
    caller: Caller,
    kind: TransferKind,
    records: readonly ImportRecord[],
  ): Promise<string[]> {
    const table = RECORD_TABLES[kind];
    const undoneFlag = table.hasUndoneFlag ? sql`, is_undone = true` : EMPTY_SQL;
    return caller.db.queryColumn(sql`
      UPDATE ${rawSql(table.name)} r SET deleted_at = ${caller.now} ${undoneFlag}
      WHERE r.id = ANY(${records.map(({ id }) => id)}::uuid[]) AND (${table.isUsed}) IS FALSE
      RETURNING r.id`);
  }

  /** Returns the ids of the users that were deleted. */
  deleteUnusedUsers(caller: Caller, users: readonly ImportRecord[]): Promise<string[]> {
    return caller.db.queryColumn(sql`SELECT delete_unused_users(${users.map(({ id }) => id)})`);
  }
}
