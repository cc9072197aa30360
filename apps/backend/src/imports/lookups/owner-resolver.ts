import { POOL_OWNER, UNOWNED_CELL } from "@roundbook/domain/imports";
import type { Caller } from "../../access/caller.ts";
import { isInTeam } from "../../access/visibility.ts";
import { InvalidFieldsError } from "../../common/api-error.ts";
import type { ImportMappingDto } from "../dto/import-request.dto.ts";
import type { UserRecord } from "../records/records.ts";
import type { Row } from "../values/row.ts";
import type { UserDirectory } from "./user-directory.ts";

type PersonOptions = {
  storedId?: string;
  customerOwnerId?: string | null;
  /** A deactivated user keeps closed opportunities and visits. */
  isHistory: boolean;
};

/** Only the caller's team can be given records. A default never takes a stored record from its owner. */
export class OwnerResolver {
  /** The users who were given open work, and so must still be active at the commit. */
  readonly assignedIds = new Set<string>();
  private readonly choicesByValue: Map<string, string>;
  private readonly defaultId: string;

  constructor(
    private readonly caller: Caller,
    private readonly users: UserDirectory,
    { owners = [], defaultOwner = caller.userId }: ImportMappingDto,
  ) {
    this.choicesByValue = new Map(owners.map(({ value, id }) => [value, id]));
    this.defaultId = defaultOwner;
    const chosenIds = [defaultOwner, ...this.choicesByValue.values()];
    if (chosenIds.some((id) => id !== POOL_OWNER && !this.findEligibleUser(id))) {
      throw new InvalidFieldsError({
        mapping: "Choose an active member of your team as the owner",
      });
    }
  }

  /** True when `value` needs no choice. */
  isKnown(value: string, isHistory: boolean): boolean {
    return (
      value === UNOWNED_CELL ||
      this.findEligibleUser(this.users.findUser(value)?.id, isHistory) !== undefined
    );
  }

  /** Returns null for the pool. */
  chooseCustomerOwner(row: Row, stored?: { ownerId: string | null }): string | null {
    const namedId = this.findNamedId(row);
    const named = this.findEligibleUser(namedId);
    if (named) return this.assignTo(named.id);
    if (stored && namedId !== POOL_OWNER) return stored.ownerId;
    if (namedId !== POOL_OWNER && this.defaultId !== POOL_OWNER)
      return this.assignDefault(row, this.defaultId);
    if (stored?.ownerId !== null)
      row.notes.add("Customers go to the pool, which everyone can read");
    return null;
  }

  /** The owner of an opportunity, or the author of a visit. */
  choosePerson(row: Row, { storedId, customerOwnerId, isHistory }: PersonOptions): string {
    const namedId = this.findNamedId(row);
    const named = this.findEligibleUser(namedId, isHistory);
    if (named) return isHistory ? named.id : this.assignTo(named.id);
    if (storedId) return storedId;

    const followsCustomer =
      !row.getChoice("owner") || [namedId, this.defaultId].includes(POOL_OWNER);
    const user =
      (followsCustomer && this.findEligibleUser(customerOwnerId)) ||
      this.findEligibleUser(this.defaultId);
    return this.assignDefault(row, user?.id ?? this.caller.userId);
  }

  private findNamedId(row: Row): string | undefined {
    const value = row.getChoice("owner");
    if (!value) return undefined;
    return (
      this.choicesByValue.get(value) ??
      (value === UNOWNED_CELL ? POOL_OWNER : this.users.findUser(value)?.id)
    );
  }

  private findEligibleUser(
    id: string | null | undefined,
    isHistory = false,
  ): UserRecord | undefined {
    const user = this.users.getUser(id);
    return user && (user.active || isHistory) && isInTeam(this.caller, user.id) ? user : undefined;
  }

  private assignDefault(row: Row, userId: string): string {
    const value = row.getChoice("owner");
    const cause = value ? `“${value}” is not an active member of the team` : "No owner is given";
    row.notes.add(`${cause}: assigned to ${this.users.getUser(userId)?.displayName}`);
    return this.assignTo(userId);
  }

  private assignTo(userId: string): string {
    this.assignedIds.add(userId);
    return userId;
  }
}
