import { Injectable } from "@nestjs/common";
import { normalizeIdentifier } from "@roundbook/domain/accounts";
import type { Actor, Caller, Tenant } from "../access/caller.ts";
import { InvalidFieldsError, requireFound } from "../common/api-error.ts";
import type { PageQueryDto } from "../common/dto/page.dto.ts";
import { IdType, StringType } from "../common/fields/index.ts";
import { buildPage, parsePageRequest } from "../common/paging.ts";
import type { UserDto, UserPageDto } from "./dto/user.dto.ts";
import {
  type NewUser,
  type UserName,
  UsersRepository,
  type UserSummary,
} from "./users.repository.ts";

export const ACCOUNT_IN_USE = { account: "This account is already in use" };

@Injectable()
export class UsersService {
  constructor(private readonly repository: UsersRepository) {}

  async listUsers(caller: Caller, query: PageQueryDto): Promise<UserPageDto> {
    const page = parsePageRequest(query, [StringType, IdType]);
    const users = await this.repository.listUsers(caller, page);
    return buildPage(users, page, (user) => [user.displayName, user.id]);
  }

  async getUser(caller: Caller, id: string): Promise<UserDto> {
    return requireFound(await this.repository.findUser(caller, id));
  }

  findByAccount(tenant: Tenant, account: string): Promise<UserSummary | undefined> {
    return this.repository.findByAccount(tenant, normalizeIdentifier(account));
  }

  /** Checks the users who are about to be given something. `field` is the request field to blame. */
  async requireActiveUsers(
    tenant: Tenant,
    userIds: readonly string[],
    field: string,
  ): Promise<UserName[]> {
    const users = await this.repository.lockActiveUsers(tenant, userIds);
    if (users.length < new Set(userIds).size) {
      throw new InvalidFieldsError({ [field]: "Choose an active colleague" });
    }
    return users;
  }

  /** Returns false for a deactivated user. Otherwise a concurrent deactivation waits for the commit. */
  async lockActiveUser(tenant: Tenant, userId: string): Promise<boolean> {
    return (await this.repository.lockActiveUsers(tenant, [userId])).length > 0;
  }

  async addUser(actor: Actor, user: NewUser): Promise<string> {
    await this.repository.lockDirectory(actor);
    const id = await this.repository.insertUser(actor, {
      ...user,
      account: normalizeIdentifier(user.account),
    });
    if (!id) throw new InvalidFieldsError(ACCOUNT_IN_USE);
    return id;
  }

  setPushToken(caller: Caller, pushToken: string | null): Promise<void> {
    return this.repository.updatePushToken(caller, caller.userId, pushToken);
  }
}
