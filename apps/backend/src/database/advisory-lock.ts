import { preparedSql, sql } from "./sql.ts";
import type { Transaction } from "./transaction.ts";

const LOCK_FUNCTIONS = {
  share: sql`pg_advisory_xact_lock_shared`,
  update: sql`pg_advisory_xact_lock`,
};

export type AdvisoryLockMode = keyof typeof LOCK_FUNCTIONS;

/** Holds a lock until the transaction ends. Every company shares the namespace of `lockName`. */
export async function acquireAdvisoryLock(
  db: Transaction,
  lockName: string,
  mode: AdvisoryLockMode = "update",
): Promise<void> {
  await db.execute(preparedSql`SELECT ${LOCK_FUNCTIONS[mode]}(hashtextextended(${lockName}, 0))`);
}
