import { Injectable } from "@nestjs/common";
import type { OwnerChangeKind } from "@roundbook/domain/ownership";
import type { Actor, Caller } from "../access/caller.ts";
import { buildCustomerEditability, buildOpportunityVisibility } from "../access/visibility.ts";
import { preparedSql, sql } from "../database/sql.ts";

export type LockedCustomer = { id: string; name: string; ownerId: string | null };

export type OwnerChange = { kind: OwnerChangeKind; toUserId: string | null; note?: string };

@Injectable()
export class OwnerChangesRepository {
  /** Locks in id order, so that two overlapping sets cannot deadlock. */
  lockEditableCustomers(caller: Caller, customerIds: readonly string[]): Promise<LockedCustomer[]> {
    return caller.db.queryRows(sql`
      SELECT c.id, c.name, c.owner_id FROM customer c
      WHERE c.id = ANY(${customerIds}::uuid[])
        AND (c.deleted_at IS NULL AND ${buildCustomerEditability(caller, "c")}) IS TRUE
      ORDER BY c.id FOR NO KEY UPDATE`);
  }

  /** The INSERT reads the statement's snapshot, in which owner_id is still the previous owner. */
  async updateOwners(
    actor: Actor,
    customerIds: string[],
    { kind, toUserId, note }: OwnerChange,
  ): Promise<void> {
    await actor.db.execute(sql`
      WITH recorded AS (
        INSERT INTO owner_change (customer_id, from_user_id, to_user_id, by_user_id, created_at, kind, note)
        SELECT id, owner_id, ${toUserId}, ${actor.userId}, ${actor.now}, ${kind}, ${note}
        FROM customer WHERE id = ANY(${customerIds}::uuid[])
      )
      UPDATE customer SET owner_id = ${toUserId} WHERE id = ANY(${customerIds}::uuid[])`);
  }

  /** The customer's visible open opportunities that `ownerId` does not own. */
  async countOtherOwnersOpportunities(
    caller: Caller,
    customerId: string,
    ownerId: string | null,
  ): Promise<number> {
    const { count } = await caller.db.queryRow<{ count: number }>(preparedSql`
      SELECT count(*) FILTER (WHERE o.closed_at IS NULL AND o.deleted_at IS NULL
        AND o.owner_id IS DISTINCT FROM ${ownerId} AND ${buildOpportunityVisibility(caller, "o")})
      FROM opportunity o WHERE o.customer_id = ${customerId}`);
    return count;
  }
}
