import { Injectable } from "@nestjs/common";
import type { Caller, Tenant } from "../access/caller.ts";
import type { PageRequest } from "../common/paging.ts";
import { joinConditions, preparedSql, type Sql, sql } from "../database/sql.ts";
import type { DeviceDto } from "./dto/device.dto.ts";
import type { RequestSource } from "./request-source.ts";

export type SessionFilter = { userId: string; onlyId?: string | null; exceptId?: string | null };

function buildLiveCondition(tenant: Tenant, { userId, onlyId, exceptId }: SessionFilter): Sql {
  return joinConditions([
    sql`user_id = ${userId} AND ended_at IS NULL AND last_used_at >= get_session_cutoff(${tenant.now})`,
    onlyId !== undefined && sql`id = ${onlyId}`,
    exceptId && sql`id <> ${exceptId}`,
  ]);
}

@Injectable()
export class SessionsRepository {
  async insertSession(caller: Caller, tokenHash: string, source?: RequestSource): Promise<void> {
    await caller.db.execute(preparedSql`
      INSERT INTO session (user_id, token_hash, device_name, address, created_at, last_used_at)
      VALUES (${caller.userId}, ${tokenHash}, ${source?.deviceName}, ${source?.address},
        ${caller.now}, ${caller.now})`);
  }

  listDevices(
    caller: Caller,
    userId: string,
    { after, fetchCount }: PageRequest,
  ): Promise<DeviceDto[]> {
    const condition = joinConditions([
      buildLiveCondition(caller, { userId }),
      after && sql`(created_at, id) < (${after[0]}, ${after[1]})`,
    ]);
    return caller.db.queryRows(sql`
      SELECT id, device_name AS name, host(address) AS address, created_at, last_used_at,
        id = ${caller.sessionId} AS is_current
      FROM session WHERE ${condition} ORDER BY created_at DESC, id DESC LIMIT ${fetchCount}`);
  }

  async hasLiveSession(tenant: Tenant, filter: SessionFilter): Promise<boolean> {
    const rowCount = await tenant.db.execute(sql`
      SELECT FROM session WHERE ${buildLiveCondition(tenant, filter)}`);
    return rowCount > 0;
  }

  async findPendingSecret(caller: Caller): Promise<string | null> {
    const { secret } = await caller.db.queryRow<{ secret: string | null }>(sql`
      SELECT pending_totp_secret AS secret FROM session WHERE id = ${caller.sessionId}`);
    return secret;
  }

  async updatePendingSecret(caller: Caller, secret: string | null): Promise<void> {
    await caller.db.execute(sql`
      UPDATE session SET pending_totp_secret = ${secret} WHERE id = ${caller.sessionId}`);
  }

  /** Returns the number ended. The user's one push token may belong to any of them, so it is cleared. */
  endSessions(tenant: Tenant, filter: SessionFilter): Promise<number> {
    return tenant.db.execute(sql`
      WITH ended AS (
        UPDATE session SET ended_at = ${tenant.now}, pending_totp_secret = NULL
        WHERE ${buildLiveCondition(tenant, filter)} RETURNING user_id
      ), cleared AS (
        UPDATE app_user SET push_token = NULL
        WHERE id IN (SELECT user_id FROM ended) AND push_token IS NOT NULL
      )
      SELECT FROM ended`);
  }
}
