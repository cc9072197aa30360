import { Injectable } from "@nestjs/common";
import type { Caller } from "../access/caller.ts";
import { joinSql, preparedSql, sql } from "../database/sql.ts";
import type { BookIds } from "./book-scope.repository.ts";
import { buildRecordQueries } from "./book-sql.ts";
import type { RecordKind } from "./dto/bucket.dto.ts";

/** A DTO with its sync columns. */
export type BookRow = { bucketIndex: number; rowDigest: number };

@Injectable()
export class BookRepository {
  /** Leaves out empty buckets. bit_xor is the SQL form of combineDigests. */
  listDigests(caller: Caller, ids: BookIds): Promise<{ bucketIndex: number; digest: number }[]> {
    const branches = Object.values(buildRecordQueries(caller, ids)).map(
      (query) => sql`SELECT bucket_index, row_digest FROM (${query}) r`,
    );
    return caller.db.queryRows(preparedSql`
      SELECT bucket_index, bit_xor(row_digest) AS digest
      FROM (${joinSql(branches, " UNION ALL ")}) r GROUP BY bucket_index`);
  }

  async listRows(
    caller: Caller,
    ids: BookIds,
    bucketIndexes: number[],
  ): Promise<Map<RecordKind, BookRow[]>> {
    const rowsByKind = new Map<RecordKind, BookRow[]>();
    for (const [kind, query] of Object.entries(buildRecordQueries(caller, ids))) {
      const rows = await caller.db.queryRows<BookRow>(preparedSql`
        SELECT * FROM (${query}) r WHERE bucket_index = ANY(${bucketIndexes}::integer[])`);
      rowsByKind.set(kind as RecordKind, rows);
    }
    return rowsByKind;
  }
}
