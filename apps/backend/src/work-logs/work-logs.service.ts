import { randomUUID } from "node:crypto";
import { Injectable } from "@nestjs/common";
import type { IsoDate } from "@roundbook/domain/dates";
import { getEarlierTimestamp } from "@roundbook/domain/work-logs";
import type { Caller } from "../access/caller.ts";
import { AuditService } from "../audit/audit.service.ts";
import { ApiError, assertUnchanged, requireFound } from "../common/api-error.ts";
import { FollowUpsService } from "../follow-ups/follow-ups.service.ts";
import type { ActivityScope } from "../follow-ups/fulfilment.repository.ts";
import { clampToNow } from "../visits/device-time.ts";
import { LastVisitsService } from "../visits/last-visits.service.ts";
import type { WorkLogDto } from "./dto/work-log.dto.ts";
import type { CreateWorkLogDto, UpdateWorkLogDto } from "./dto/write-work-log.dto.ts";
import { type LoggedEvent, LoggedEventsRepository } from "./logged-events.repository.ts";
import { WorkLogReadingRepository } from "./work-log-reading.repository.ts";
import { type LockedWorkLog, WorkLogsRepository } from "./work-logs.repository.ts";

function getActivityScope({ id, customerId }: LoggedEvent): ActivityScope {
  return { eventId: id, customerIds: customerId ? [customerId] : [] };
}

@Injectable()
export class WorkLogsService {
  constructor(
    private readonly repository: WorkLogsRepository,
    private readonly reading: WorkLogReadingRepository,
    private readonly events: LoggedEventsRepository,
    private readonly lastVisits: LastVisitsService,
    private readonly followUps: FollowUpsService,
    private readonly audit: AuditService,
  ) {}

  /** Accepts an event that was cancelled, or whose customer was lost, while the log was queued. */
  async createWorkLog(
    caller: Caller,
    eventId: string,
    body: CreateWorkLogDto,
  ): Promise<WorkLogDto> {
    const id = body.id ?? randomUUID();
    const writtenAt = clampToNow(caller, body.writtenAt);
    const event = requireFound(await this.events.lockEvent(caller, eventId));
    if (!event.isAttending && !(await this.events.wasAttending(caller, eventId, writtenAt))) {
      const repeatedLog = await this.reading.findOwnLog(caller, id);
      if (repeatedLog) return repeatedLog;
      throw event.isVisible
        ? new ApiError(
            "forbidden",
            "Only the organiser and invitees who have not declined can write a log",
          )
        : new ApiError("not_found");
    }

    const occurredAt = getEarlierTimestamp(event.startAt, writtenAt);
    const newLog = { ...body, id, eventId, writtenAt, occurredAt };
    if (!(await this.repository.insertLog(caller, newLog))) {
      return this.resolveRepeatedCreate(caller, id, eventId);
    }
    if (body.nextStepAt)
      this.saveNextStep(caller, event, { id, dueOn: body.nextStepAt, writtenAt });
    const scope = getActivityScope(event);
    this.lastVisits.refreshLastVisits(caller, scope.customerIds);
    this.followUps.completeFulfilled(caller, scope);
    return requireFound(await this.reading.findOwnLog(caller, id));
  }

  async updateWorkLog(caller: Caller, id: string, body: UpdateWorkLogDto): Promise<WorkLogDto> {
    const { log, event } = await this.lockOwnLog(caller, id);
    assertUnchanged(log, body);
    await this.repository.updateLog(caller, id, body);
    if (body.nextStepAt === null) {
      await this.followUps.removeNextStep(caller, id);
    } else if (body.nextStepAt && body.nextStepAt !== log.nextStepAt) {
      const writtenAt = caller.now.toISOString();
      this.saveNextStep(caller, event, { id, dueOn: body.nextStepAt, writtenAt });
      this.followUps.refreshFollowUp(caller, id);
    }
    return requireFound(await this.reading.findOwnLog(caller, id));
  }

  /** Deletes the log with its visit and its follow-up. */
  async deleteWorkLog(caller: Caller, id: string): Promise<void> {
    const { event } = await this.lockOwnLog(caller, id);
    await this.repository.updateLog(caller, id, { deletedAt: caller.now });
    await this.followUps.removeNextStep(caller, id);
    this.refreshScope(caller, getActivityScope(event));
    await this.audit.recordEntry(caller, {
      category: "deletion",
      description: `Deleted a work log of ${event.title}`,
      recordId: id,
    });
  }

  /** Call after an event's start or customer changed, with both customers locked for update. */
  async syncWithEvent(caller: Caller, eventId: string): Promise<void> {
    const customerIds = await this.repository.syncWithEvent(caller, eventId);
    if (!customerIds) return;
    await this.followUps.syncWithEvent(caller, eventId);
    this.refreshScope(caller, { eventId, customerIds });
  }

  private async resolveRepeatedCreate(
    caller: Caller,
    id: string,
    eventId: string,
  ): Promise<WorkLogDto> {
    const log = await this.reading.findOwnLog(caller, id);
    if (log) return log;
    const hasOwnLog = await this.repository.hasOwnLog(caller, eventId);
    throw new ApiError(hasOwnLog ? "already_logged" : "not_found");
  }

  /** Authorship is enough, so queued edits arrive after the author has lost access. */
  private async lockOwnLog(
    caller: Caller,
    id: string,
  ): Promise<{ log: LockedWorkLog; event: LoggedEvent }> {
    const { authorId, eventId } = requireFound(await this.reading.findVisibleLog(caller, id));
    if (authorId !== caller.userId) {
      throw new ApiError("forbidden", "Only its author can change a work log");
    }
    const event = requireFound(await this.events.lockEvent(caller, eventId));
    return { event, log: requireFound(await this.repository.lockLog(caller, id)) };
  }

  private saveNextStep(
    caller: Caller,
    event: LoggedEvent,
    { id, dueOn, writtenAt }: { id: string; dueOn: IsoDate; writtenAt: string },
  ): void {
    this.followUps.saveNextStep(caller, {
      workLogId: id,
      dueOn,
      customerId: event.customerId,
      isCustomerVisible: event.isCustomerVisible,
      writtenAt,
    });
  }

  private refreshScope(caller: Caller, scope: ActivityScope): void {
    this.lastVisits.refreshLastVisits(caller, scope.customerIds);
    this.followUps.refreshFulfilment(caller, scope);
  }
}
