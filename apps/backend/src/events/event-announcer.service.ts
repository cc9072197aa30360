import { Injectable } from "@nestjs/common";
import type { Caller } from "../access/caller.ts";
import type { NewNotice } from "../notices/notices.repository.ts";
import { NoticesService } from "../notices/notices.service.ts";
import { RealtimeService } from "../realtime/realtime.service.ts";
import type { EventDto } from "./dto/event.dto.ts";
import { type EventEdit, hasNewTime } from "./event-edit.ts";

type EventSummary = Pick<EventDto, "id" | "title" | "startAt">;

/** The invitees who have not declined. */
function listParticipantIds(event: EventDto): string[] {
  return event.attendees
    .filter(({ userId, status }) => userId !== event.organizerId && status !== "declined")
    .map(({ userId }) => userId);
}

/** Tells invitees of the organizer's changes, and refreshes the screens of all who can see them. */
@Injectable()
export class EventAnnouncerService {
  constructor(
    private readonly notices: NoticesService,
    private readonly realtime: RealtimeService,
  ) {}

  announceCreation(caller: Caller, event: EventDto): void {
    this.emitInvitations(caller, event, listParticipantIds(event));
    this.emitChange(caller, event, []);
  }

  /** Removed invitees read of `previousEvent`: they may not see its new title or time. */
  async announceEdit(
    caller: Caller,
    previousEvent: EventSummary,
    event: EventDto,
    edit: EventEdit,
  ): Promise<void> {
    const { changes, addedIds, removedIds } = edit;
    const unansweredIds = event.attendees
      .filter(({ status }) => status === "invited")
      .map(({ userId }) => userId);
    this.emitInvitations(caller, event, hasNewTime(edit) ? unansweredIds : addedIds);
    this.emitChange(caller, event, removedIds);

    // Someone invited again must not still read that the invitation was withdrawn.
    if (addedIds.length > 0) await this.notices.dismissEventNotices(caller, event.id, addedIds);
    await this.sendNotices(
      caller,
      previousEvent,
      removedIds,
      "invitation_withdrawn",
      "withdrew your invitation",
    );
    if (Object.keys(changes).length > 0) {
      const keptIds = listParticipantIds(event).filter((userId) => !addedIds.includes(userId));
      const action = hasNewTime(edit) ? "changed the time" : "changed the details";
      await this.sendNotices(caller, event, keptIds, "event_changed", action);
    }
  }

  async announceCancellation(caller: Caller, event: EventDto): Promise<void> {
    this.emitChange(caller, event, []);
    await this.sendNotices(
      caller,
      event,
      listParticipantIds(event),
      "event_cancelled",
      "cancelled this event",
    );
  }

  private emitInvitations(caller: Caller, event: EventDto, userIds: string[]): void {
    // An ended event is in nobody's inbox.
    if (new Date(event.endAt) <= caller.now) return;
    this.realtime.emitAfterCommit(caller, "invitation:new", { eventId: event.id }, { userIds });
  }

  private emitChange(caller: Caller, event: EventDto, removedIds: string[]): void {
    const ownerIds = [...event.attendees.map(({ userId }) => userId), ...removedIds];
    this.realtime.emitAfterCommit(caller, "event:changed", { eventId: event.id }, { ownerIds });
  }

  private sendNotices(
    caller: Caller,
    event: EventSummary,
    userIds: string[],
    kind: NewNotice["kind"],
    action: string,
  ): Promise<void> {
    const notice = {
      kind,
      title: event.title,
      message: `${caller.displayName} ${action}`,
      eventId: event.id,
      eventStartAt: event.startAt,
    };
    return this.notices.createNotices(
      caller,
      userIds.map((userId) => ({ ...notice, userId })),
    );
  }
}
