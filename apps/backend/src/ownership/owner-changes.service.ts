import { Injectable } from "@nestjs/common";
import { MAX_PAGE_SIZE } from "@roundbook/domain/request-limits";
import type { Actor, Caller, Tenant } from "../access/caller.ts";
import { AuditService } from "../audit/audit.service.ts";
import { FollowUpsService } from "../follow-ups/follow-ups.service.ts";
import { OpportunityOwnershipService } from "../opportunities/opportunity-ownership.service.ts";
import { RealtimeService } from "../realtime/realtime.service.ts";
import { UsersService } from "../users/users.service.ts";
import type { AssignCustomerDto, HandOverCustomerDto } from "./dto/change-owner.dto.ts";
import {
  type LockedCustomer,
  type OwnerChange,
  OwnerChangesRepository,
} from "./owner-changes.repository.ts";

const AUDIT_VERBS = { assign: "Assigned", handover: "Handed over", pool_return: "Returned" };

/**
 * Changes the owner of any number of customers in a fixed number of statements. The route must
 * require a manager. Customers that the caller may not edit are skipped.
 */
@Injectable()
export class OwnerChangesService {
  constructor(
    private readonly repository: OwnerChangesRepository,
    private readonly users: UsersService,
    private readonly opportunities: OpportunityOwnershipService,
    private readonly followUps: FollowUpsService,
    private readonly audit: AuditService,
    private readonly realtime: RealtimeService,
  ) {}

  /** Moves the customers alone. Returns how many changed owner. */
  async assignCustomers(
    caller: Caller,
    customerIds: readonly string[],
    { ownerId }: AssignCustomerDto,
  ): Promise<number> {
    const lockedCustomers = await this.repository.lockEditableCustomers(caller, customerIds);
    const [owner] = ownerId
      ? await this.users.requireActiveUsers(caller, [ownerId], "ownerId")
      : [];
    const customers = lockedCustomers.filter((customer) => customer.ownerId !== ownerId);
    await this.changeOwners(
      caller,
      customers,
      { kind: "assign", toUserId: ownerId },
      owner?.displayName,
    );
    return customers.length;
  }

  /**
   * Also moves open opportunities and follow-ups, and returns the number of customers. A handover to
   * the current owner is allowed: it collects what an earlier assignment left behind.
   */
  async handOverCustomers(
    caller: Caller,
    customerIds: readonly string[],
    { toUserId, note }: HandOverCustomerDto,
  ): Promise<number> {
    const customers = await this.repository.lockEditableCustomers(caller, customerIds);
    const [owner] = await this.users.requireActiveUsers(caller, [toUserId], "toUserId");
    const ids = customers.map(({ id }) => id);
    await this.changeOwners(
      caller,
      customers,
      { kind: "handover", toUserId, note },
      owner?.displayName,
    );
    await this.opportunities.transferOpen(caller, ids, toUserId);
    await this.followUps.transferOpen(caller, ids, toUserId);
    this.realtime.emitAfterCommit(caller, "notice:new", {}, { userIds: [toUserId] });
    return customers.length;
  }

  /** For the pool rules' job, which has locked `customers`. */
  returnToPool(tenant: Tenant, customers: LockedCustomer[]): Promise<void> {
    return this.changeOwners(tenant, customers, { kind: "pool_return", toUserId: null });
  }

  private async changeOwners(
    actor: Actor,
    customers: LockedCustomer[],
    change: OwnerChange & { kind: keyof typeof AUDIT_VERBS },
    ownerName = "the pool",
  ): Promise<void> {
    if (customers.length === 0) return;
    const ids = customers.map(({ id }) => id);
    await this.repository.updateOwners(actor, ids, change);
    const onlyCustomer = customers.length === 1 ? customers[0] : undefined;
    const subject = onlyCustomer
      ? `customer ${onlyCustomer.name}`
      : `${customers.length} customers`;
    await this.audit.recordEntry(actor, {
      category: "owner_change",
      description: `${AUDIT_VERBS[change.kind]} ${subject} to ${ownerName}`,
      recordId: onlyCustomer?.id,
    });
    this.emitOwnerChanges(actor, customers, change.toUserId);
  }

  /** One event per previous owner, so that nobody learns the ids of another team's customers. */
  private emitOwnerChanges(
    tenant: Tenant,
    customers: LockedCustomer[],
    toUserId: string | null,
  ): void {
    const idsByOwner = new Map<string | null, string[]>();
    for (const { id, ownerId } of customers) {
      const ids = idsByOwner.get(ownerId) ?? [];
      // The app refreshes whole lists, so a bulk change need not name every customer.
      if (ids.length < MAX_PAGE_SIZE) idsByOwner.set(ownerId, [...ids, id]);
    }
    for (const [fromUserId, customerIds] of idsByOwner) {
      const audience =
        fromUserId && toUserId ? { ownerIds: [fromUserId, toUserId] } : { wholeCompany: true };
      this.realtime.emitAfterCommit(tenant, "customer:owner-changed", { customerIds }, audience);
    }
  }
}
