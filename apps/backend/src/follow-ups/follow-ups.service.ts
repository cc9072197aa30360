import { Injectable } from "@nestjs/common";
import type { IsoDate } from "@roundbook/domain/dates";
import type { Caller, Tenant } from "../access/caller.ts";
import { assertInTeam } from "../access/visibility.ts";
import { ApiError } from "../common/api-error.ts";
import { DateType, IdType } from "../common/fields/index.ts";
import { buildPage, parsePageRequest } from "../common/paging.ts";
import { CustomerAccessService } from "../customers/customer-access.service.ts";
import type { WorkTransfer } from "../users/work-transfer.ts";
import type { FollowUpDto, FollowUpPageDto } from "./dto/follow-up.dto.ts";
import type { ListFollowUpsDto } from "./dto/list-follow-ups.dto.ts";
import {
  type FollowUpChanges,
  FollowUpsRepository,
  type NextStep,
} from "./follow-ups.repository.ts";
import { type ActivityScope, FulfilmentRepository } from "./fulfilment.repository.ts";

@Injectable()
export class FollowUpsService {
  constructor(
    private readonly repository: FollowUpsRepository,
    private readonly fulfilment: FulfilmentRepository,
    private readonly customerAccess: CustomerAccessService,
  ) {}

  async listOpen(caller: Caller, query: ListFollowUpsDto): Promise<FollowUpPageDto> {
    const page = parsePageRequest(query, [DateType, IdType]);
    const ownerId = query.ownerId ?? (query.customerId ? undefined : caller.userId);
    if (ownerId) assertInTeam(caller, ownerId);
    if (query.customerId)
      await this.customerAccess.requireVisible(caller, query.customerId, "none");
    const followUps = await this.repository.listOpen(caller, { ...query, ownerId }, page);
    return buildPage(followUps, page, (followUp) => [followUp.dueOn, followUp.id]);
  }

  tickFollowUp(caller: Caller, id: string): Promise<FollowUpDto> {
    return this.changeFollowUp(caller, id, { isTicked: true, doneAt: caller.now });
  }

  /** Undoes a tick. A follow-up that a log or visit has fulfilled stays done. */
  reopenFollowUp(caller: Caller, id: string): Promise<FollowUpDto> {
    return this.changeFollowUp(caller, id, { isTicked: false });
  }

  /** Leaves the work log as it was written, so a queued edit of the log cannot conflict. */
  postponeFollowUp(caller: Caller, id: string, dueOn: IsoDate): Promise<FollowUpDto> {
    return this.changeFollowUp(caller, id, { dueOn });
  }

  /** Ignores a follow-up that is gone or was handed over: the queued event must still be saved. */
  async linkEvent(caller: Caller, followUpId: string, eventId: string): Promise<void> {
    await this.repository.updateTeamFollowUp(caller, followUpId, { scheduledEventId: eventId });
  }

  /** Returns the number moved. The customers must be locked. */
  transferOpen(tenant: Tenant, customerIds: readonly string[], toUserId: string): Promise<number> {
    return this.repository.transferOpen(tenant, customerIds, toUserId);
  }

  /** Moves a leaver's open follow-ups, and returns their number. */
  transferOwned(tenant: Tenant, transfer: WorkTransfer): Promise<number> {
    return this.repository.transferOwned(tenant, transfer);
  }

  /** Creates a log's follow-up, or gives it a new date and reopens it. */
  saveNextStep(caller: Caller, step: NextStep): void {
    this.repository.upsertFollowUp(caller, step);
  }

  removeNextStep(caller: Caller, workLogId: string): Promise<void> {
    return this.repository.deleteFollowUp(caller, workLogId);
  }

  /** Moves the follow-ups of an event's logs to the event's current customer. */
  syncWithEvent(caller: Caller, eventId: string): Promise<void> {
    return this.repository.copyEventCustomer(caller, eventId);
  }

  /** Call after changing one follow-up's date. */
  refreshFollowUp(caller: Caller, id: string): void {
    this.fulfilment.refreshFollowUp(caller, id);
  }

  /** Call after adding logs or visits. */
  completeFulfilled(caller: Caller, scope: ActivityScope): void {
    this.fulfilment.refreshOpen(caller, scope);
  }

  /** Call after moving or deleting logs or visits, which can also reopen follow-ups. */
  refreshFulfilment(caller: Caller, scope: ActivityScope): void {
    this.fulfilment.refreshAll(caller, scope);
  }

  private async changeFollowUp(
    caller: Caller,
    id: string,
    changes: FollowUpChanges,
  ): Promise<FollowUpDto> {
    const isUpdated = await this.repository.updateTeamFollowUp(caller, id, changes);
    if (!isUpdated) throw new ApiError("not_found");
    this.refreshFollowUp(caller, id);
    return this.repository.getFollowUp(caller, id);
  }
}
