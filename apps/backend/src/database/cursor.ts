import { rawSql, type Sql, sql } from "./sql.ts";
import type { Transaction } from "./transaction.ts";

const FETCH_ROW_COUNT = 1000;

let cursorCount = 0;

/** Yields the rows of `query` in batches, all from one snapshot. */
export async function* streamRows<Row>(db: Transaction, query: Sql): AsyncGenerator<Row[]> {
  const name = rawSql(`cursor_${cursorCount++}`);
  // By default a cursor's plan is the fastest for a tenth of the rows.
  await db.execute(sql`SET LOCAL cursor_tuple_fraction = 1`);
  await db.execute(sql`DECLARE ${name} NO SCROLL CURSOR FOR ${query}`);
  for (;;) {
    const rows = await db.queryRows<Row>(
      sql`FETCH ${rawSql(String(FETCH_ROW_COUNT))} FROM ${name}`,
    );
    if (rows.length > 0) yield rows;
    if (rows.length < FETCH_ROW_COUNT) break;
  }
  await db.execute(sql`CLOSE ${name}`);
}
