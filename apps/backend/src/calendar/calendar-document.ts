import { addIsoDays } from "@roundbook/domain/dates";
import { EVENT_TYPE_LABELS } from "@roundbook/domain/events";
import {
  ICalAlarmType,
  ICalCalendar,
  type ICalEventData,
  ICalEventStatus,
  ICalEventTransparency,
} from "ical-generator";
import type { EventDto } from "../events/dto/event.dto.ts";
import type { FollowUpDto } from "../follow-ups/dto/follow-up.dto.ts";

const HOUR_SECONDS = 3600;
const EVENT_ALARM_LEAD_SECONDS = 15 * 60;
// An all-day entry starts at the device's midnight, so this is 09:00 there.
const FOLLOW_UP_ALARM_DELAY_SECONDS = 9 * HOUR_SECONDS;
const SEQUENCE_EPOCH = Date.parse("2020-01-01");
const PRODUCT_ID = { company: "Roundbook", product: "Schedule", language: "EN" };

/** iCalendar text allows no control characters but tabs and line breaks; the library keeps them. */
function replaceControlCharacters(text: string): string {
  return text.replace(/[^\P{Cc}\t\r\n]/gu, " ");
}

function formatDescription(valuesByLabel: Record<string, string | null>): string {
  const lines = Object.entries(valuesByLabel).flatMap(([label, value]) =>
    value ? `${label}: ${value}` : [],
  );
  return replaceControlCharacters(lines.join("\n"));
}

/** Calendar apps replace an entry only when its SEQUENCE, a 32-bit integer, has grown. */
function buildIdentity({ id, updatedAt }: EventDto | FollowUpDto): Partial<ICalEventData> {
  const sequence = Math.floor((Date.parse(updatedAt) - SEQUENCE_EPOCH) / 1000);
  return { id, sequence, stamp: updatedAt };
}

function buildEventEntry(event: EventDto, userId: string): ICalEventData {
  const isUnanswered = event.attendees.some(
    (attendee) => attendee.userId === userId && attendee.status === "invited",
  );
  const activeStatus = isUnanswered ? ICalEventStatus.TENTATIVE : ICalEventStatus.CONFIRMED;
  return {
    ...buildIdentity(event),
    start: event.startAt,
    end: event.endAt,
    status: event.cancelledAt ? ICalEventStatus.CANCELLED : activeStatus,
    summary: replaceControlCharacters(event.title),
    location: event.location && replaceControlCharacters(event.location),
    description: formatDescription({
      Type: EVENT_TYPE_LABELS[event.type],
      Customer: event.customerName,
      Organiser: event.organizerName,
    }),
    alarms: [{ type: ICalAlarmType.display, triggerBefore: EVENT_ALARM_LEAD_SECONDS }],
  };
}

function buildFollowUpEntry(followUp: FollowUpDto): ICalEventData {
  const subject = followUp.nextStep ?? followUp.customerName ?? followUp.eventTitle;
  return {
    ...buildIdentity(followUp),
    allDay: true,
    start: followUp.dueOn,
    end: addIsoDays(followUp.dueOn, 1),
    transparency: ICalEventTransparency.TRANSPARENT,
    summary: replaceControlCharacters(subject ? `Follow up: ${subject}` : "Follow up"),
    description:
      formatDescription({ Customer: followUp.customerName, After: followUp.eventTitle }) || null,
    alarms: [{ type: ICalAlarmType.display, triggerBefore: -FOLLOW_UP_ALARM_DELAY_SECONDS }],
  };
}

export function renderFeed(
  events: readonly EventDto[],
  followUps: readonly FollowUpDto[],
  userId: string,
): string {
  const entries = [
    ...events.map((event) => buildEventEntry(event, userId)),
    ...followUps.map(buildFollowUpEntry),
  ];
  // The library does not escape `name`, so it must never hold text from a user.
  return new ICalCalendar({
    prodId: PRODUCT_ID,
    name: "Roundbook",
    ttl: HOUR_SECONDS,
    events: entries,
  }).toString();
}

/** Has no calendar name, which would make some apps import it as a new calendar. */
export function renderEventFile(event: EventDto, userId: string): string {
  return new ICalCalendar({
    prodId: PRODUCT_ID,
    events: [buildEventEntry(event, userId)],
  }).toString();
}
