import { Injectable } from "@nestjs/common";
import type { Caller, Tenant } from "../access/caller.ts";
import { preparedSql } from "../database/sql.ts";
import type { SessionDto } from "./dto/session.dto.ts";

type Credentials = { userId: string; passwordHash: string };

@Injectable()
export class AuthRepository {
  findCredentials(tenant: Tenant, account: string): Promise<Credentials | undefined> {
    return tenant.db.queryOptionalRow(preparedSql`
      SELECT id AS user_id, password_hash FROM app_user WHERE account = ${account}`);
  }

  async insertSession(caller: Caller, tokenHash: string): Promise<void> {
    await caller.db.execute(preparedSql`
      INSERT INTO session (user_id, token_hash, created_at, last_used_at)
      VALUES (${caller.userId}, ${tokenHash}, ${caller.now}, ${caller.now})`);
  }

  getSession(caller: Caller): Promise<SessionDto> {
    return caller.db.queryRow(preparedSql`
      SELECT c.subscription_status,
        json_build_object('id', u.id, 'companyId', c.id, 'account', u.account, 'role', u.role,
          'displayName', u.display_name, 'mustChangePassword', u.must_change_password,
          'mustSetUpTwoStep', ${caller.mustSetUpTwoStep}::boolean) AS user,
        json_build_object('code', c.code, 'name', c.name, 'timeZone', c.time_zone,
          'weekStart', c.week_start, 'currency', c.currency) AS company
      FROM app_user u JOIN company c ON c.id = u.company_id
      WHERE u.id = ${caller.userId}`);
  }

  async endCurrentSession(caller: Caller): Promise<void> {
    await caller.db.execute(preparedSql`
      WITH cleared AS (UPDATE app_user SET push_token = NULL WHERE id = ${caller.userId})
      UPDATE session SET ended_at = ${caller.now} WHERE id = ${caller.sessionId}`);
  }
}
