import { Injectable } from "@nestjs/common";
import { MAX_LEAVER_CUSTOMER_COUNT } from "@roundbook/domain/bulk-changes";
import type { Caller } from "../access/caller.ts";
import { AuditService } from "../audit/audit.service.ts";
import { InvalidFieldsError } from "../common/api-error.ts";
import { EventTransfersService } from "../events/event-transfers.service.ts";
import { FollowUpsService } from "../follow-ups/follow-ups.service.ts";
import { OpportunityOwnershipService } from "../opportunities/opportunity-ownership.service.ts";
import { OwnerChangesService } from "../ownership/owner-changes.service.ts";
import { RealtimeService } from "../realtime/realtime.service.ts";
import type { UserDto } from "../users/dto/user.dto.ts";
import { UserAdminService } from "../users/user-admin.service.ts";
import { UsersService } from "../users/users.service.ts";
import type { WorkTransfer } from "../users/work-transfer.ts";
import type { DeactivateLeaverDto, HeldWorkDto } from "./dto/leaver.dto.ts";
import { LeaversRepository } from "./leavers.repository.ts";

@Injectable()
export class LeaversService {
  constructor(
    private readonly repository: LeaversRepository,
    private readonly users: UsersService,
    private readonly userAdmin: UserAdminService,
    private readonly ownerChanges: OwnerChangesService,
    private readonly opportunities: OpportunityOwnershipService,
    private readonly followUps: FollowUpsService,
    private readonly events: EventTransfersService,
    private readonly audit: AuditService,
    private readonly realtime: RealtimeService,
  ) {}

  async getHeldWork(caller: Caller, userId: string): Promise<HeldWorkDto> {
    await this.users.getUser(caller, userId);
    return this.repository.countHeldWork(caller, userId);
  }

  /** Also accepts a user who is already deactivated. Returns the work that the user still holds. */
  async deactivateLeaver(
    caller: Caller,
    userId: string,
    request: DeactivateLeaverDto,
  ): Promise<HeldWorkDto> {
    const { customerOwnerIds, managerId } = request;
    // Other writers lock a customer before its owner, so this transaction does too.
    if (customerOwnerIds) await this.lockCustomerIds(caller, userId);
    // This waits for every transaction that is giving the leaver work, and refuses later ones.
    const leaver = await this.userAdmin.applyChanges(caller, userId, { active: false });
    if (customerOwnerIds)
      await this.distributeCustomers(caller, userId, [...new Set(customerOwnerIds)]);
    await this.transferOpenWork(caller, leaver, request);
    await this.events.declineFutureInvitations(caller, userId);
    if (managerId) await this.transferReports(caller, leaver, managerId);
    return this.repository.countHeldWork(caller, userId);
  }

  private async lockCustomerIds(caller: Caller, userId: string): Promise<string[]> {
    const ids = await this.repository.lockCustomerIds(
      caller,
      userId,
      MAX_LEAVER_CUSTOMER_COUNT + 1,
    );
    if (ids.length > MAX_LEAVER_CUSTOMER_COUNT) {
      throw new InvalidFieldsError({
        customerOwnerIds: `At most ${MAX_LEAVER_CUSTOMER_COUNT} customers can be shared out at once. Assign some from the customer list first.`,
      });
    }
    return ids;
  }

  private async distributeCustomers(
    caller: Caller,
    userId: string,
    recipientIds: string[],
  ): Promise<void> {
    const customerIds = await this.lockCustomerIds(caller, userId);
    await this.users.requireActiveUsers(caller, recipientIds, "customerOwnerIds");
    const ownerIds = recipientIds.length > 0 ? recipientIds : [null];
    for (const [ownerIndex, ownerId] of ownerIds.entries()) {
      const assignedIds = customerIds.filter(
        (_id, index) => index % ownerIds.length === ownerIndex,
      );
      await this.ownerChanges.assignCustomers(caller, assignedIds, { ownerId });
    }
  }

  private async transferOpenWork(
    caller: Caller,
    leaver: UserDto,
    request: DeactivateLeaverDto,
  ): Promise<void> {
    const { prefersCustomerOwner = false } = request;
    const runTransfer = async (
      field: "opportunityOwnerId" | "eventOrganizerId" | "followUpOwnerId",
      moveRecords: (transfer: WorkTransfer) => Promise<number>,
    ): Promise<number> => {
      const toUserId = request[field];
      if (!toUserId) return 0;
      await this.users.requireActiveUsers(caller, [toUserId], field);
      return moveRecords({ fromUserId: leaver.id, toUserId, prefersCustomerOwner });
    };
    const opportunityCount = await runTransfer("opportunityOwnerId", (transfer) =>
      this.opportunities.transferOwned(caller, transfer),
    );
    const eventCount = await runTransfer("eventOrganizerId", (transfer) =>
      this.events.transferFutureEvents(caller, transfer),
    );
    const followUpCount = await runTransfer("followUpOwnerId", (transfer) =>
      this.followUps.transferOwned(caller, transfer),
    );
    if (opportunityCount + eventCount + followUpCount === 0) return;

    await this.audit.recordEntry(caller, {
      category: "owner_change",
      description: `Shared out the work of ${leaver.displayName} (opportunities: ${opportunityCount}, follow-ups: ${followUpCount}, events: ${eventCount})`,
      recordId: leaver.id,
    });
    // Any customer's owner can be a recipient. The event names no record, so everyone may get it.
    this.realtime.emitAfterCommit(
      caller,
      "customer:owner-changed",
      { customerIds: [] },
      { wholeCompany: true },
    );
  }

  private async transferReports(caller: Caller, leaver: UserDto, managerId: string): Promise<void> {
    await this.users.requireActiveUsers(caller, [managerId], "managerId");
    // A successor from inside the team first moves up to the leaver's position, which avoids a cycle.
    if ((await this.repository.listTeamIds(caller, leaver.id)).includes(managerId)) {
      await this.userAdmin.applyChanges(caller, managerId, {
        managerId: await this.findActiveManagerId(caller, leaver),
      });
    }
    for (const reportId of await this.repository.listReportIds(caller, leaver.id)) {
      await this.userAdmin.applyChanges(caller, reportId, { managerId });
    }
  }

  /** The nearest active user above `user`. */
  private async findActiveManagerId(caller: Caller, user: UserDto): Promise<string | null> {
    if (!user.managerId) return null;
    const manager = await this.users.getUser(caller, user.managerId);
    return manager.active ? manager.id : this.findActiveManagerId(caller, manager);
  }
}
