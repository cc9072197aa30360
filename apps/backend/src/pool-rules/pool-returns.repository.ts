import { Injectable } from "@nestjs/common";
import type { Caller, Tenant } from "../access/caller.ts";
import { buildTeamCondition } from "../access/visibility.ts";
import { preparedSql, type Sql, sql } from "../database/sql.ts";

/** Keeps one run within the statement timeout. The next run takes the rest. */
const MAX_BATCH_SIZE = 10_000;

export type IdleCustomer = { id: string; name: string; ownerId: string };

/**
 * `customer c` is owned, and has had no new owner, visit, coming event or open opportunity since the
 * start of the idle period that ends at `returnAt`. Never true while the rule is off.
 */
function buildIdleCondition(returnAt: Sql): Sql {
  const periodStart = sql`(${returnAt} - (SELECT make_interval(days => idle_days) FROM pool_rules))`;
  return sql`c.owner_id IS NOT NULL AND c.deleted_at IS NULL
    AND greatest(c.last_visit_at, c.created_at) <= ${periodStart}
    AND NOT EXISTS (SELECT FROM owner_change WHERE customer_id = c.id AND created_at > ${periodStart})
    AND NOT EXISTS (SELECT FROM event
      WHERE customer_id = c.id AND cancelled_at IS NULL AND end_at > ${periodStart})
    AND NOT EXISTS (SELECT FROM opportunity
      WHERE customer_id = c.id AND deleted_at IS NULL AND (closed_at > ${periodStart}) IS NOT FALSE)`;
}

/** The customer of `pool_warning w` has stayed idle. */
const IS_WARNED_CUSTOMER_IDLE = sql`c.id = w.customer_id AND ${buildIdleCondition(sql`w.return_at`)}`;

@Injectable()
export class PoolReturnsRepository {
  async findReturnTime(caller: Caller, customerId: string): Promise<string | undefined> {
    const [returnAt] = await caller.db.queryColumn<string>(preparedSql`
      SELECT w.return_at FROM pool_warning w JOIN customer c ON ${IS_WARNED_CUSTOMER_IDLE}
      WHERE w.customer_id = ${customerId} AND (${buildTeamCondition(caller, "c.owner_id")}) IS TRUE`);
    return returnAt;
  }

  async deleteObsoleteWarnings(tenant: Tenant): Promise<void> {
    await tenant.db.execute(sql`
      DELETE FROM pool_warning w
      WHERE (SELECT true FROM customer c WHERE ${IS_WARNED_CUSTOMER_IDLE}) IS NULL`);
  }

  /** Records a warning for each customer that will have been idle long enough at `returnAt`. */
  insertWarnings(tenant: Tenant, returnAt: Date): Promise<IdleCustomer[]> {
    return tenant.db.queryRows(sql`
      WITH idle AS (
        SELECT c.id, c.name, c.owner_id FROM customer c
        WHERE ${buildIdleCondition(sql`${returnAt}::timestamptz`)}
          AND NOT EXISTS (SELECT FROM pool_warning WHERE customer_id = c.id)
        LIMIT ${MAX_BATCH_SIZE}
      ), warned AS (
        INSERT INTO pool_warning (customer_id, return_at) SELECT id, ${returnAt} FROM idle
      )
      SELECT * FROM idle`);
  }

  /** Locks the customers whose warning period has ended, and that are still idle. */
  async lockDueCustomers(tenant: Tenant): Promise<IdleCustomer[]> {
    const lockedIds = await tenant.db.queryColumn<string>(sql`
      SELECT id FROM customer WHERE id = ANY(ARRAY(
        SELECT customer_id FROM pool_warning WHERE return_at <= ${tenant.now} LIMIT ${MAX_BATCH_SIZE}))
      FOR NO KEY UPDATE SKIP LOCKED`);
    // A separate statement also sees an event or opportunity that committed just before the lock.
    return tenant.db.queryRows(sql`
      SELECT c.* FROM pool_warning w,
        LATERAL (SELECT c.id, c.name, c.owner_id FROM customer c WHERE ${IS_WARNED_CUSTOMER_IDLE} LIMIT 1) c
      WHERE w.customer_id = ANY(${lockedIds}::uuid[])`);
  }
}
