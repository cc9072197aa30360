import { Injectable } from "@nestjs/common";
import { isAttendanceStatus } from "@roundbook/domain/events";
import type { Caller } from "../access/caller.ts";
import { ApiError, InvalidFieldsError } from "../common/api-error.ts";
import { RealtimeService } from "../realtime/realtime.service.ts";
import { AttendeesRepository } from "./attendees.repository.ts";
import type { EventDto } from "./dto/event.dto.ts";
import type { MarkAttendanceDto, RespondDto } from "./dto/update-attendee.dto.ts";
import { assertNotCancelled, EventAccessService } from "./event-access.service.ts";
import { ScheduleService } from "./schedule.service.ts";

/** Changes one attendee's status: the invitee's reply, or the organizer's attendance mark. */
@Injectable()
export class AttendanceService {
  constructor(
    private readonly attendees: AttendeesRepository,
    private readonly access: EventAccessService,
    private readonly schedule: ScheduleService,
    private readonly realtime: RealtimeService,
  ) {}

  async respondToInvitation(
    caller: Caller,
    eventId: string,
    { status }: RespondDto,
  ): Promise<EventDto> {
    const event = await this.access.requireVisible(caller, eventId, "update");
    if (!event.callerStatus || event.organizerId === caller.userId) {
      throw new ApiError("forbidden", "Only an invitee can reply");
    }
    assertNotCancelled(event);
    if (isAttendanceStatus(event.callerStatus)) {
      // An acceptance that was queued offline can arrive after the mark, which supersedes it.
      if (status === "accepted") return this.schedule.getEvent(caller, eventId);
      throw new ApiError("invalid", "The organiser has already marked your attendance");
    }
    await this.attendees.updateReply(caller, eventId, status);
    await this.attendees.refreshSharedCustomer(caller, eventId);
    return this.announceStatus(caller, eventId, caller.userId);
  }

  async markAttendance(
    caller: Caller,
    eventId: string,
    { userId, status }: MarkAttendanceDto,
  ): Promise<EventDto> {
    const event = await this.access.requireOrganized(caller, eventId, "update");
    assertNotCancelled(event);
    if (new Date(event.startAt) > caller.now) {
      throw new ApiError("invalid", "Attendance can be marked once the event has started");
    }
    const attendees = await this.attendees.listAttendees(caller, eventId);
    const attendee = attendees.find((candidate) => candidate.userId === userId);
    if (!attendee) throw new InvalidFieldsError({ userId: "This person is not invited" });
    // A mark would replace the decline, and with it return the access that the decline ended.
    if (attendee.status === "declined") {
      throw new InvalidFieldsError({ userId: "This person declined the invitation" });
    }
    await this.attendees.updateAttendance(caller, eventId, userId, status);
    return this.announceStatus(caller, eventId, userId);
  }

  private async announceStatus(caller: Caller, eventId: string, userId: string): Promise<EventDto> {
    const event = await this.schedule.getEvent(caller, eventId);
    const ownerIds = event.attendees.map((attendee) => attendee.userId);
    this.realtime.emitAfterCommit(caller, "attendee:updated", { eventId, userId }, { ownerIds });
    return event;
  }
}
