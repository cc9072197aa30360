import { Injectable } from "@nestjs/common";
import type { Role } from "@roundbook/domain/roles";
import type { Actor, Caller, Tenant } from "../access/caller.ts";
import { buildTeamCondition } from "../access/visibility.ts";
import type { PageRequest } from "../common/paging.ts";
import { acquireAdvisoryLock } from "../database/advisory-lock.ts";
import { buildAssignments, joinConditions, preparedSql, type Sql, sql } from "../database/sql.ts";
import type { UserSecurityDto } from "./dto/user-security.dto.ts";
import type { UserDto } from "./dto/user.dto.ts";

export type NewUser = {
  id?: string;
  account: string;
  displayName: string;
  role: Role;
  managerId?: string | null;
  passwordHash: string;
  mustChangePassword?: boolean;
};

export type UserColumns = Partial<Omit<NewUser, "id"> & { active: boolean }>;

export type UserName = { id: string; displayName: string };

export type UserSummary = UserName & { role: Role; active: boolean };

export function buildUserSelect(caller: Caller): Sql {
  return sql`
    SELECT id, company_id, account, display_name, role, manager_id, active, updated_at,
      ${buildTeamCondition(caller, "id")} AS in_team
    FROM app_user`;
}

@Injectable()
export class UsersRepository {
  listUsers(caller: Caller, { after, fetchCount }: PageRequest): Promise<UserDto[]> {
    return caller.db.queryRows(sql`
      ${buildUserSelect(caller)}
      WHERE ${joinConditions([after && sql`(display_name, id) > (${after[0]}, ${after[1]})`])}
      ORDER BY display_name, id LIMIT ${fetchCount}`);
  }

  findUser(caller: Caller, id: string): Promise<UserDto | undefined> {
    return caller.db.queryOptionalRow(preparedSql`${buildUserSelect(caller)} WHERE id = ${id}`);
  }

  findByAccount(tenant: Tenant, account: string): Promise<UserSummary | undefined> {
    return tenant.db.queryOptionalRow(preparedSql`
      SELECT id, display_name, role, active FROM app_user WHERE account = ${account}`);
  }

  getSecurity(tenant: Tenant, id: string): Promise<UserSecurityDto> {
    return tenant.db.queryRow(preparedSql`
      SELECT u.must_change_password, c.requires_two_step, a.user_id IS NOT NULL AS has_two_step,
        coalesce(cardinality(a.recovery_code_hashes), 0) AS recovery_code_count
      FROM app_user u JOIN company c ON c.id = u.company_id
        LEFT JOIN authenticator a ON a.user_id = u.id
      WHERE u.id = ${id}`);
  }

  findAuthor(tenant: Tenant, id: string): Promise<{ createdBy: string | null } | undefined> {
    return tenant.db.queryOptionalRow(
      preparedSql`SELECT created_by FROM app_user WHERE id = ${id}`,
    );
  }

  /** Serializes a company's user changes: the cycle and last-administrator checks span many rows. */
  async lockDirectory(tenant: Tenant): Promise<void> {
    await acquireAdvisoryLock(tenant.db, `users:${tenant.companyId}`);
  }

  /** True when `userId` is `rootId`, or reports to `rootId` at any depth. */
  async isInTeamOf(tenant: Tenant, rootId: string, userId: string): Promise<boolean> {
    const rowCount = await tenant.db.execute(preparedSql`
      SELECT WHERE ${userId}::uuid = ANY(get_team_ids(${rootId}))`);
    return rowCount > 0;
  }

  listActiveAdministratorIds(tenant: Tenant): Promise<string[]> {
    return tenant.db.queryColumn(
      preparedSql`SELECT id FROM app_user WHERE role = 'admin' AND active`,
    );
  }

  /** The share lock makes a concurrent deactivation wait for this transaction. */
  lockActiveUsers(tenant: Tenant, userIds: readonly string[]): Promise<UserName[]> {
    return tenant.db.queryRows(preparedSql`
      SELECT id, display_name FROM app_user WHERE id = ANY(${userIds}::uuid[]) AND active
      ORDER BY id FOR SHARE`);
  }

  /** Returns the id, or undefined when the account is taken. */
  async insertUser(actor: Actor, user: NewUser): Promise<string | undefined> {
    const [id] = await actor.db.queryColumn<string>(preparedSql`
      INSERT INTO app_user (id, account, display_name, role, manager_id, password_hash,
        must_change_password, created_by, created_at)
      VALUES (coalesce(${user.id}, gen_random_uuid()), ${user.account}, ${user.displayName},
        ${user.role}, ${user.managerId}, ${user.passwordHash}, ${user.mustChangePassword ?? false},
        ${actor.userId}, ${actor.now})
      ON CONFLICT DO NOTHING RETURNING id`);
    return id;
  }

  async updateUser(tenant: Tenant, id: string, columns: UserColumns): Promise<void> {
    const assignments = buildAssignments({
      account: columns.account,
      display_name: columns.displayName,
      role: columns.role,
      manager_id: columns.managerId,
      active: columns.active,
      password_hash: columns.passwordHash,
      must_change_password: columns.mustChangePassword,
    });
    await tenant.db.execute(sql`UPDATE app_user SET ${assignments} WHERE id = ${id}`);
  }

  /** Also takes the token from a user who signed out of the same device while offline. */
  async updatePushToken(tenant: Tenant, id: string, pushToken: string | null): Promise<void> {
    await tenant.db.execute(preparedSql`
      UPDATE app_user SET push_token = CASE WHEN id = ${id} THEN ${pushToken} END
      WHERE CASE WHEN id = ${id} THEN push_token IS DISTINCT FROM ${pushToken}
        ELSE push_token = ${pushToken} END`);
  }
}
