import { Injectable } from "@nestjs/common";
import { ROLE_LABELS } from "@roundbook/domain/roles";
import type { Caller } from "../../access/caller.ts";
import { AuditService } from "../../audit/audit.service.ts";
import { generateToken } from "../../common/tokens.ts";
import { PasswordsService } from "../../passwords/passwords.service.ts";
import { UserAdminService } from "../../users/user-admin.service.ts";
import { UsersService } from "../../users/users.service.ts";
import { RecordsRepository } from "./records.repository.ts";
import type { RecordUpdate, RecordWriter, UserRecord } from "./records.ts";

/** Users are few, so each goes through the same services as one who is typed in. */
@Injectable()
export class UserWriterService implements RecordWriter<UserRecord> {
  constructor(
    private readonly records: RecordsRepository,
    private readonly users: UsersService,
    private readonly userAdmin: UserAdminService,
    private readonly passwords: PasswordsService,
    private readonly audit: AuditService,
  ) {}

  async insertRecords(caller: Caller, users: UserRecord[]): Promise<void> {
    // The password is discarded, so nobody can sign in until an administrator resets it.
    const passwordHash = await this.passwords.hashPassword(generateToken());
    for (const user of users) {
      await this.users.addUser(caller, { ...user, passwordHash, mustChangePassword: true });
      await this.audit.recordUserEntry(
        caller,
        user.id,
        `Imported ${user.displayName} as ${ROLE_LABELS[user.role]}`,
      );
      if (!user.active) await this.userAdmin.applyChanges(caller, user.id, { active: false });
    }
  }

  async updateRecords(caller: Caller, updates: RecordUpdate<UserRecord>[]): Promise<void> {
    for (const { after } of updates) await this.userAdmin.applyChanges(caller, after.id, after);
  }

  deleteUnusedRecords(caller: Caller, users: UserRecord[]): Promise<string[]> {
    return this.records.deleteUnusedUsers(caller, users);
  }
}
