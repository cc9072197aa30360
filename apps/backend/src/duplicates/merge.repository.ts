import { Injectable } from "@nestjs/common";
import type { Caller } from "../access/caller.ts";
import { rawSql, sql } from "../database/sql.ts";

/** Tables whose rows move to the survivor unchanged, deleted rows included. */
const MOVED_TABLES = [
  "opportunity",
  "contact",
  "visit",
  "follow_up",
  "owner_change",
  "customer_field_change",
];

/** Tables that only warn of the duplicate's return to the pool. */
const CLEARED_TABLES = ["pool_warning", "notice"];

export type MergeIds = { survivorId: string; duplicateId: string };

/** Both customers must be locked for update. */
@Injectable()
export class MergeRepository {
  async countContacts(caller: Caller, { survivorId, duplicateId }: MergeIds): Promise<number> {
    const { count } = await caller.db.queryRow<{ count: number }>(sql`
      SELECT count(*) FROM contact
      WHERE customer_id IN (${survivorId}, ${duplicateId}) AND deleted_at IS NULL`);
    return count;
  }

  /**
   * source_link and former_attendee keep the duplicate's id. An import follows merged_into_id, and
   * so knows not to overwrite the survivor; a queued visit still names the duplicate.
   */
  async moveDependents(caller: Caller, { survivorId, duplicateId }: MergeIds): Promise<void> {
    for (const table of MOVED_TABLES) {
      await caller.db.execute(sql`
        UPDATE ${rawSql(table)} SET customer_id = ${survivorId} WHERE customer_id = ${duplicateId}`);
    }
    for (const table of CLEARED_TABLES) {
      await caller.db.execute(sql`DELETE FROM ${rawSql(table)} WHERE customer_id = ${duplicateId}`);
    }
    await caller.db.execute(sql`
      WITH removed AS (DELETE FROM watch WHERE customer_id = ${duplicateId} RETURNING *)
      INSERT INTO watch (user_id, customer_id, created_at)
      SELECT user_id, ${survivorId}, created_at FROM removed ON CONFLICT DO NOTHING`);
    await caller.db.execute(sql`
      WITH removed AS (
        DELETE FROM distinct_customer_pair
        WHERE lower_customer_id = ${duplicateId} OR higher_customer_id = ${duplicateId}
        RETURNING coalesce(nullif(lower_customer_id, ${duplicateId}), higher_customer_id) AS other_id)
      INSERT INTO distinct_customer_pair (lower_customer_id, higher_customer_id)
      SELECT least(other_id, ${survivorId}), greatest(other_id, ${survivorId})
      FROM removed WHERE other_id <> ${survivorId} ON CONFLICT DO NOTHING`);
  }

  /** Also redirects the customers that were merged into the duplicate earlier. */
  async markMerged(caller: Caller, { survivorId, duplicateId }: MergeIds): Promise<void> {
    await caller.db.execute(sql`
      WITH recorded AS (
        INSERT INTO customer_field_change (customer_id, by_user_id, created_at, field, old_value)
        SELECT ${survivorId}, ${caller.userId}, ${caller.now}, 'merge', name
        FROM customer WHERE id = ${duplicateId})
      UPDATE customer SET merged_into_id = ${survivorId}, deleted_at = coalesce(deleted_at, ${caller.now})
      WHERE id = ${duplicateId} OR merged_into_id = ${duplicateId}`);
  }
}
