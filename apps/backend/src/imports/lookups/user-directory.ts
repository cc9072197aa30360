import { normalizeIdentifier } from "@roundbook/domain/accounts";
import { foldText } from "@roundbook/domain/search";
import { normalizeSourceId } from "../mapping/sources.ts";
import type { UserRecord } from "../records/records.ts";

/** The company's users as they will be after the rows that were read so far. */
export class UserDirectory {
  private readonly usersById = new Map<string, UserRecord>();
  private readonly idsByAccount = new Map<string, string>();
  private readonly idsBySourceId = new Map<string, string>();
  private readonly idsByName = new Map<string, Set<string>>();

  setUser(user: UserRecord, sourceId?: string): void {
    const name = foldText(user.displayName);
    this.usersById.set(user.id, user);
    this.idsByAccount.set(user.account, user.id);
    this.idsByName.set(name, (this.idsByName.get(name) ?? new Set<string>()).add(user.id));
    if (sourceId) this.idsBySourceId.set(sourceId, user.id);
  }

  getUser(id: string | null | undefined): UserRecord | undefined {
    return id ? this.usersById.get(id) : undefined;
  }

  hasAccount(account: string): boolean {
    return this.idsByAccount.has(account);
  }

  /** `text` is an account, a source id, or a name that only one user has. */
  findUser(text: string): UserRecord | undefined {
    const [namedId, otherNamedId] = this.idsByName.get(foldText(text)) ?? [];
    return this.getUser(
      this.idsByAccount.get(normalizeIdentifier(text)) ??
        this.idsBySourceId.get(normalizeSourceId(text)) ??
        (otherNamedId ? undefined : namedId),
    );
  }

  isInTeamOf(rootId: string, user: UserRecord | undefined): boolean {
    while (user && user.id !== rootId) user = this.getUser(user.managerId);
    return user !== undefined;
  }
}
