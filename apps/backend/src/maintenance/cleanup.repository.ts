import { Injectable } from "@nestjs/common";
import type { Tenant } from "../access/caller.ts";
import { sql } from "../database/sql.ts";
import type { Transaction } from "../database/transaction.ts";

@Injectable()
export class CleanupRepository {
  /** Ended sessions stay until they expire, so that their devices learn why they were signed out. */
  async deleteExpiredSessions(tenant: Tenant): Promise<void> {
    await tenant.db.execute(
      sql`DELETE FROM session WHERE last_used_at < get_session_cutoff(${tenant.now})`,
    );
  }

  async deleteIdempotentRequests(tenant: Tenant, before: Date, maxRowCount: number): Promise<void> {
    await tenant.db.execute(sql`
      DELETE FROM idempotent_request WHERE ctid = ANY(ARRAY(
        SELECT ctid FROM idempotent_request WHERE created_at < ${before} LIMIT ${maxRowCount}))`);
  }

  async deleteExpiredThrottles(db: Transaction, now: Date): Promise<void> {
    await db.execute(sql`DELETE FROM sign_in_throttle WHERE expires_at < ${now}`);
  }
}
