import { Injectable } from "@nestjs/common";
import { normalizeIdentifier } from "@roundbook/domain/accounts";
import { ROLE_LABELS } from "@roundbook/domain/roles";
import type { Caller } from "../access/caller.ts";
import { AuditService } from "../audit/audit.service.ts";
import {
  assertRepeatedByAuthor,
  assertUnchanged,
  InvalidFieldsError,
} from "../common/api-error.ts";
import { PasswordsService } from "../passwords/passwords.service.ts";
import type { UserDto } from "./dto/user.dto.ts";
import type { CreateUserDto, UpdateUserDto } from "./dto/write-user.dto.ts";
import { UserAccessService } from "./user-access.service.ts";
import { UsersRepository } from "./users.repository.ts";
import { ACCOUNT_IN_USE, UsersService } from "./users.service.ts";

/** Creates and edits users on behalf of an administrator. */
@Injectable()
export class UserAdminService {
  constructor(
    private readonly repository: UsersRepository,
    private readonly users: UsersService,
    private readonly access: UserAccessService,
    private readonly passwords: PasswordsService,
    private readonly audit: AuditService,
  ) {}

  async createUser(caller: Caller, { password, ...user }: CreateUserDto): Promise<UserDto> {
    const passwordHash = await this.passwords.hashPassword(password);
    await this.repository.lockDirectory(caller);
    const existing = user.id && (await this.repository.findAuthor(caller, user.id));
    if (user.id && existing) {
      assertRepeatedByAuthor(caller, existing.createdBy);
      return this.users.getUser(caller, user.id);
    }

    if (user.managerId) await this.users.requireActiveUsers(caller, [user.managerId], "managerId");
    const id = await this.users.addUser(caller, { ...user, passwordHash });
    await this.audit.recordUserEntry(
      caller,
      id,
      `Added ${user.displayName} as ${ROLE_LABELS[user.role]}`,
    );
    return this.users.getUser(caller, id);
  }

  /** Without `changes.updatedAt` there is no version check, as in an import. */
  async applyChanges(
    caller: Caller,
    id: string,
    changes: Partial<UpdateUserDto>,
  ): Promise<UserDto> {
    const { updatedAt, password, active } = changes;
    if (password && id === caller.userId) {
      throw new InvalidFieldsError({ password: "Change your own password in Profile" });
    }
    const passwordHash = password && (await this.passwords.hashPassword(password));
    await this.repository.lockDirectory(caller);
    const user = await this.users.getUser(caller, id);
    if (updatedAt) assertUnchanged(user, { updatedAt });

    await this.updateDetails(caller, user, changes);
    if (changes.managerId !== undefined) await this.updateManager(caller, user, changes.managerId);
    if (passwordHash) await this.access.setPassword(caller, user, passwordHash);
    if (active === false && user.active) await this.access.deactivateUser(caller, user);
    if (active === true && !user.active) await this.access.reactivateUser(caller, user);
    return this.users.getUser(caller, id);
  }

  private async updateDetails(
    caller: Caller,
    user: UserDto,
    changes: Partial<UpdateUserDto>,
  ): Promise<void> {
    const { displayName = user.displayName, role = user.role } = changes;
    const account = changes.account ? normalizeIdentifier(changes.account) : user.account;
    const descriptions: string[] = [];
    if (displayName !== user.displayName) {
      descriptions.push(`Renamed ${user.displayName} to ${displayName}`);
    }
    if (account !== user.account) {
      if (await this.repository.findByAccount(caller, account)) {
        throw new InvalidFieldsError(ACCOUNT_IN_USE);
      }
      descriptions.push(`Changed the account of ${displayName} from ${user.account} to ${account}`);
    }
    if (role !== user.role) {
      await this.access.assertNotLastAdministrator(caller, user.id, "role");
      descriptions.push(
        `Changed the role of ${displayName} from ${ROLE_LABELS[user.role]} to ${ROLE_LABELS[role]}`,
      );
    }
    if (descriptions.length === 0) return;
    await this.repository.updateUser(caller, user.id, { account, displayName, role });
    await this.audit.recordUserEntry(caller, user.id, descriptions.join(". "));
  }

  private async updateManager(
    caller: Caller,
    user: UserDto,
    managerId: string | null,
  ): Promise<void> {
    if (managerId === user.managerId) return;
    const [manager] = managerId
      ? await this.users.requireActiveUsers(caller, [managerId], "managerId")
      : [];
    if (manager && (await this.repository.isInTeamOf(caller, user.id, manager.id))) {
      throw new InvalidFieldsError({
        managerId: "Nobody can report to themselves or to someone in their own team",
      });
    }
    await this.repository.updateUser(caller, user.id, { managerId });
    const description = manager
      ? `Made ${manager.displayName} the manager of ${user.displayName}`
      : `Removed the manager of ${user.displayName}`;
    await this.audit.recordUserEntry(caller, user.id, description);
  }
}
