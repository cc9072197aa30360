import { Injectable } from "@nestjs/common";
import { foldText } from "@roundbook/domain/search";
import type { TransferKind } from "@roundbook/domain/transfer";
import type { Caller } from "../../access/caller.ts";
import { buildCustomerVisibility } from "../../access/visibility.ts";
import { streamRows } from "../../database/cursor.ts";
import { sql } from "../../database/sql.ts";
import { buildBulkInsert } from "../records/bulk-sql.ts";
import type { CustomerKeys } from "./customer-index.ts";
import type { SourceLink } from "./match.ts";

export type LinkScope = { kind: TransferKind; source: string };

@Injectable()
export class MatchingRepository {
  streamVisibleCustomers(caller: Caller): AsyncGenerator<CustomerKeys[]> {
    return streamRows(
      caller.db,
      sql`SELECT c.id, c.name, c.tax_id, c.deleted_at IS NOT NULL AS is_deleted, c.merged_into_id,
          c.merged_into_id IS NOT NULL AND (
            SELECT s.deleted_at IS NULL AND ${buildCustomerVisibility(caller, "s")}
            FROM customer s WHERE s.id = c.merged_into_id) IS TRUE AS is_survivor_visible
        FROM customer c
        WHERE NOT c.is_undone AND (${buildCustomerVisibility(caller, "c")} OR c.merged_into_id IS NOT NULL)`,
    );
  }

  streamLinks(caller: Caller, { kind, source }: LinkScope): AsyncGenerator<SourceLink[]> {
    return streamRows(
      caller.db,
      sql`SELECT source_id, record_id FROM source_link WHERE kind = ${kind} AND source = ${foldText(source)}`,
    );
  }

  async insertLinks(
    caller: Caller,
    importId: string,
    { kind, source }: LinkScope,
    links: readonly SourceLink[],
  ): Promise<void> {
    if (links.length === 0) return;
    await caller.db.execute(
      buildBulkInsert("source_link", { sourceId: "text", recordId: "uuid" }, links, {
        importId,
        kind,
        source: foldText(source),
      }),
    );
  }

  /** After an undo, the same file must import as if for the first time, but not revive a merged duplicate. */
  async deleteUndoneLinks(
    caller: Caller,
    importId: string,
    { deletedIds, keptIds }: { deletedIds: string[]; keptIds: string[] },
  ): Promise<void> {
    await caller.db.execute(sql`
      DELETE FROM source_link WHERE record_id = ANY(${deletedIds}::uuid[])
        OR (import_id = ${importId} AND record_id <> ALL(${keptIds}::uuid[])
          AND record_id NOT IN (SELECT id FROM customer WHERE merged_into_id IS NOT NULL))`);
  }
}
