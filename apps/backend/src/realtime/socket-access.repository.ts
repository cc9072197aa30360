import { Injectable } from "@nestjs/common";
import type { ErrorCode } from "@roundbook/domain/errors";
import type { Identity, Tenant } from "../access/caller.ts";
import { sql } from "../database/sql.ts";

@Injectable()
export class SocketAccessRepository {
  /** The identities of the sessions that would pass authentication now. */
  async listValidIdentities(tenant: Tenant, sessionIds: (string | null)[]): Promise<Identity[]> {
    // enter_session records a use of the session, but an idle socket must not prolong one.
    await tenant.db.execute(sql`SAVEPOINT before_use`);
    const rows = await tenant.db.queryRows<Identity & { denial: ErrorCode | null }>(sql`
      SELECT i.* FROM session s, enter_session(s.token_hash, ${tenant.now}) i
      WHERE s.id = ANY(${sessionIds}::uuid[])`);
    await tenant.db.execute(sql`ROLLBACK TO before_use`);
    return rows.filter(({ denial }) => denial === null);
  }
}
