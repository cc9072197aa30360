import { Injectable } from "@nestjs/common";
import type { Role } from "@roundbook/domain/roles";
import type { Caller, Tenant } from "../access/caller.ts";
import { buildTeamCondition } from "../access/visibility.ts";
import type { PageRequest } from "../common/paging.ts";
import { joinConditions, preparedSql, sql } from "../database/sql.ts";
import type { UserDto } from "./dto/user.dto.ts";

export type NewUser = {
  account: string;
  displayName: string;
  role: Role;
  managerId?: string | null;
  passwordHash: string;
};

export type UserName = { id: string; displayName: string };

@Injectable()
export class UsersRepository {
  listUsers(caller: Caller, { after, fetchCount }: PageRequest): Promise<UserDto[]> {
    return caller.db.queryRows(sql`
      SELECT id, company_id, account, display_name, role, manager_id, active, updated_at,
        ${buildTeamCondition(caller, "id")} AS in_team
      FROM app_user
      WHERE ${joinConditions([after && sql`(display_name, id) > (${after[0]}, ${after[1]})`])}
      ORDER BY display_name, id LIMIT ${fetchCount}`);
  }

  /** The share lock makes a concurrent deactivation wait for this transaction. */
  lockActiveUsers(tenant: Tenant, userIds: readonly string[]): Promise<UserName[]> {
    return tenant.db.queryRows(preparedSql`
      SELECT id, display_name FROM app_user WHERE id = ANY(${userIds}::uuid[]) AND active
      ORDER BY id FOR SHARE`);
  }

  /** Returns the id, or undefined when the account is taken. */
  async insertUser(tenant: Tenant, user: NewUser): Promise<string | undefined> {
    const [id] = await tenant.db.queryColumn<string>(preparedSql`
      INSERT INTO app_user (account, display_name, role, manager_id, password_hash, created_at)
      VALUES (${user.account}, ${user.displayName}, ${user.role}, ${user.managerId},
        ${user.passwordHash}, ${tenant.now})
      ON CONFLICT DO NOTHING RETURNING id`);
    return id;
  }
}
