import { Injectable } from "@nestjs/common";
import type { Caller, Tenant } from "../access/caller.ts";
import { preparedSql } from "../database/sql.ts";
import type { SessionDto } from "./dto/session.dto.ts";

export type Credentials = { userId: string; passwordHash: string; isKnownAddress: boolean };

@Injectable()
export class AuthRepository {
  findCredentials(
    tenant: Tenant,
    account: string,
    address: string,
  ): Promise<Credentials | undefined> {
    return tenant.db.queryOptionalRow(preparedSql`
      SELECT u.id AS user_id, u.password_hash,
        EXISTS (SELECT FROM session s
          WHERE s.user_id = u.id AND s.address <<= get_client_network(${address})
            AND s.last_used_at >= get_session_cutoff(${tenant.now})) AS is_known_address
      FROM app_user u WHERE u.account = ${account}`);
  }

  /** The share lock makes a concurrent reset or deactivation wait, and then end the new session. */
  lockUser(caller: Caller): Promise<{ passwordHash: string; active: boolean }> {
    return caller.db.queryRow(preparedSql`
      SELECT password_hash, active FROM app_user WHERE id = ${caller.userId} FOR SHARE`);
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
}
