import { Injectable } from "@nestjs/common";
import type { Caller } from "../access/caller.ts";
import { buildCustomerColumns } from "../customers/customer-sql.ts";
import type { CustomerDto } from "../customers/dto/customer.dto.ts";
import { acquireAdvisoryLock } from "../database/advisory-lock.ts";
import { preparedSql, sql } from "../database/sql.ts";

@Injectable()
export class ClaimsRepository {
  /** Returns undefined unless the customer was unowned. Of simultaneous claims, one gets the row. */
  claimUnowned(
    caller: Caller,
    id: string,
  ): Promise<(CustomerDto & { claimLimit: number | null }) | undefined> {
    return caller.db.queryOptionalRow(preparedSql`
      WITH claimed AS (
        UPDATE customer SET owner_id = ${caller.userId}
        WHERE id = ${id} AND (owner_id IS NULL AND deleted_at IS NULL) IS TRUE RETURNING *
      ), recorded AS (
        INSERT INTO owner_change (customer_id, to_user_id, by_user_id, created_at, kind)
        SELECT id, owner_id, owner_id, ${caller.now}, 'claim' FROM claimed
      )
      SELECT ${buildCustomerColumns(caller, "c")}, (SELECT claim_limit FROM pool_rules) FROM claimed c`);
  }

  /** Everyone could see such a customer until it got its owner. */
  async hasLeftPool(caller: Caller, id: string): Promise<boolean> {
    const rowCount = await caller.db.execute(preparedSql`
      SELECT FROM owner_change WHERE customer_id = ${id} AND from_user_id IS NULL LIMIT 1`);
    return rowCount > 0;
  }

  /** Serializes one user's claims until the commit, so that each one counts those before it. */
  async lockClaims(caller: Caller): Promise<void> {
    await acquireAdvisoryLock(caller.db, `claims:${caller.companyId}:${caller.userId}`);
  }

  /** The customers that the caller claimed and has owned ever since. */
  async countHeldClaims(caller: Caller): Promise<number> {
    const { count } = await caller.db.queryRow<{ count: number }>(sql`
      SELECT count(*) FROM owner_change claim JOIN customer c ON c.id = claim.customer_id
      WHERE claim.to_user_id = ${caller.userId} AND claim.kind = 'claim'
        AND c.owner_id = ${caller.userId} AND c.deleted_at IS NULL
        AND claim.sequence_number = (SELECT max(sequence_number) FROM owner_change WHERE customer_id = claim.customer_id)`);
    return count;
  }
}
