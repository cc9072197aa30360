import type { EventDto } from "@roundbook/backend/events/dto/event.dto";
import { type AttendeeStatus, EVENT_TYPE_LABELS } from "@roundbook/domain/events";
import type { Tone } from "@/components/display/tones";
import { formatCount } from "@/lib/format/numbers";
import { joinDetails } from "@/lib/format/text";

export type StatusBadge = { label: string; tone: Tone };

export const STATUS_BADGES: Record<AttendeeStatus, StatusBadge> = {
  invited: { label: "Invited", tone: "warning" },
  accepted: { label: "Accepted", tone: "info" },
  declined: { label: "Declined", tone: "danger" },
  attended: { label: "Attended", tone: "success" },
  absent: { label: "Absent", tone: "neutral" },
};

/** Undefined when the user is not an attendee. */
export function getAttendeeStatus(event: EventDto, userId: string): AttendeeStatus | undefined {
  return event.attendees.find((attendee) => attendee.userId === userId)?.status;
}

/** The organizer, or an invitee who has not declined. */
export function isParticipant(event: EventDto, userId: string): boolean {
  const status = getAttendeeStatus(event, userId);
  return status !== undefined && status !== "declined";
}

/** "Visit · Acme Tiles", or "Meeting · 5 attendees". */
export function describeEvent({ type, customerName, attendees, location }: EventDto): string {
  const attendeeCount = attendees.length > 1 ? formatCount(attendees.length, "attendee") : null;
  return joinDetails([EVENT_TYPE_LABELS[type], customerName ?? attendeeCount ?? location]);
}
