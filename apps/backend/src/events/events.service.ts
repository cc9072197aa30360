import { randomUUID } from "node:crypto";
import { Injectable } from "@nestjs/common";
import { type TimeSpan, validateEventSpan } from "@roundbook/domain/events";
import type { Caller } from "../access/caller.ts";
import { AuditService } from "../audit/audit.service.ts";
import {
  assertRepeatedByAuthor,
  assertUnchanged,
  InvalidFieldsError,
  requireFound,
} from "../common/api-error.ts";
import { FollowUpsService } from "../follow-ups/follow-ups.service.ts";
import { UsersService } from "../users/users.service.ts";
import { WorkLogsService } from "../work-logs/work-logs.service.ts";
import { AttendeesRepository } from "./attendees.repository.ts";
import type { EventDto } from "./dto/event.dto.ts";
import type { CreateEventDto, UpdateEventDto } from "./dto/write-event.dto.ts";
import { assertNotCancelled, EventAccessService } from "./event-access.service.ts";
import { EventAnnouncerService } from "./event-announcer.service.ts";
import {
  diffEvent,
  type EventEdit,
  hasNewCustomerChoice,
  hasNewTime,
  isEmptyEdit,
} from "./event-edit.ts";
import { type EventLinks, EventLinksService, NO_LINKS } from "./event-links.service.ts";
import { EventsRepository } from "./events.repository.ts";
import { ScheduleService } from "./schedule.service.ts";

function assertValidSpan(span: TimeSpan): void {
  const message = validateEventSpan(span);
  if (message) throw new InvalidFieldsError({ endAt: message });
}

function normalizeInviteeIds(organizer: Caller, userIds: readonly string[]): string[] {
  return [...new Set(userIds)].filter((userId) => userId !== organizer.userId);
}

/** The organizer's writes. */
@Injectable()
export class EventsService {
  constructor(
    private readonly repository: EventsRepository,
    private readonly attendees: AttendeesRepository,
    private readonly access: EventAccessService,
    private readonly links: EventLinksService,
    private readonly announcer: EventAnnouncerService,
    private readonly schedule: ScheduleService,
    private readonly users: UsersService,
    private readonly workLogs: WorkLogsService,
    private readonly followUps: FollowUpsService,
    private readonly audit: AuditService,
  ) {}

  async createEvent(caller: Caller, body: CreateEventDto): Promise<EventDto> {
    // A repeat must succeed even if its customer or an invitee could no longer be chosen.
    const repeatedEvent = body.id && (await this.findRepeatedEvent(caller, body.id));
    if (repeatedEvent) return repeatedEvent;

    const { id = randomUUID(), location = null } = body;
    assertValidSpan(body);
    const links = await this.links.resolveLinks(caller, NO_LINKS, body);
    if (!(await this.repository.insertEvent(caller, id, { ...body, ...links, location }))) {
      return requireFound(await this.findRepeatedEvent(caller, id));
    }
    await this.attendees.insertOrganizer(caller, id);
    const inviteeIds = normalizeInviteeIds(caller, body.inviteeIds ?? []);
    if (inviteeIds.length > 0) {
      await this.inviteUsers(caller, id, inviteeIds, links.canShareCustomer);
      await this.attendees.refreshSharedCustomer(caller, id);
    }
    if (body.followUpId) await this.followUps.linkEvent(caller, body.followUpId, id);

    const event = await this.schedule.getEvent(caller, id);
    this.announcer.announceCreation(caller, event);
    return event;
  }

  async updateEvent(caller: Caller, id: string, body: UpdateEventDto): Promise<EventDto> {
    // Customers are locked before events. The second version check proves that none changed between.
    const unlockedEvent = await this.access.requireOrganized(caller, id, "none");
    assertNotCancelled(unlockedEvent);
    assertUnchanged(unlockedEvent, body);
    await this.links.lockCustomers(caller, unlockedEvent, body);
    const stored = await this.access.requireOrganized(caller, id, "update");
    assertUnchanged(stored, body);

    const requestedLinks = await this.getRequestedLinks(caller, id, body);
    const links = await this.links.resolveLinks(caller, stored, requestedLinks);
    const attendees = await this.attendees.listAttendees(caller, id);
    const attendeeIds = attendees.map(({ userId }) => userId);
    const edit = diffEvent(
      { ...stored, inviteeIds: normalizeInviteeIds(caller, attendeeIds) },
      {
        ...body,
        ...links,
        inviteeIds: body.inviteeIds && normalizeInviteeIds(caller, body.inviteeIds),
      },
    );
    if (isEmptyEdit(edit)) return this.schedule.getEvent(caller, id);
    assertValidSpan({ ...stored, ...edit.changes });
    await this.applyEdit(caller, id, edit, links.canShareCustomer);

    const event = await this.schedule.getEvent(caller, id);
    await this.announcer.announceEdit(caller, stored, event, edit);
    return event;
  }

  async cancelEvent(caller: Caller, id: string): Promise<void> {
    const { cancelledAt, title } = await this.access.requireOrganized(caller, id, "update");
    if (cancelledAt) return;
    await this.repository.cancelEvent(caller, id);
    await this.attendees.refreshSharedCustomer(caller, id);
    await this.audit.recordEntry(caller, {
      category: "deletion",
      description: `Cancelled event ${title}`,
      recordId: id,
    });
    await this.announcer.announceCancellation(caller, await this.schedule.getEvent(caller, id));
  }

  private async findRepeatedEvent(caller: Caller, id: string): Promise<EventDto | undefined> {
    const stored = await this.access.findAccess(caller, id);
    if (!stored) return undefined;
    assertRepeatedByAuthor(caller, stored.organizerId);
    return this.schedule.getEvent(caller, id);
  }

  /** A hidden link reads as null. Sending the links back as they were read must not clear it. */
  private async getRequestedLinks(
    caller: Caller,
    id: string,
    body: UpdateEventDto,
  ): Promise<Partial<EventLinks>> {
    if (body.customerId !== null && body.opportunityId !== null) return body;
    const shown = await this.schedule.getEvent(caller, id);
    const { customerId = shown.customerId, opportunityId = shown.opportunityId } = body;
    return customerId === shown.customerId && opportunityId === shown.opportunityId ? {} : body;
  }

  private async applyEdit(
    caller: Caller,
    id: string,
    edit: EventEdit,
    canShareCustomer: boolean,
  ): Promise<void> {
    const { changes, addedIds, removedIds } = edit;
    if (removedIds.length > 0) await this.attendees.deleteInvitees(caller, id, removedIds);
    await this.repository.updateEvent(caller, id, changes);
    if (hasNewTime(edit)) await this.attendees.resetReplies(caller, id);
    if (hasNewCustomerChoice(edit))
      await this.attendees.updateCustomerGrants(caller, id, canShareCustomer);
    if (addedIds.length > 0) await this.inviteUsers(caller, id, addedIds, canShareCustomer);
    await this.attendees.refreshSharedCustomer(caller, id);
    if (changes.startAt !== undefined || changes.customerId !== undefined) {
      await this.workLogs.syncWithEvent(caller, id);
    }
  }

  private async inviteUsers(
    caller: Caller,
    id: string,
    userIds: string[],
    canShareCustomer: boolean,
  ): Promise<void> {
    await this.users.requireActiveUsers(caller, userIds, "inviteeIds");
    await this.attendees.insertInvitees(caller, id, userIds, canShareCustomer);
  }
}
