import type { IsoDate } from "@roundbook/domain/dates";
import { EVENT_RULES, type TimeSpan } from "@roundbook/domain/events";
import { parseISO } from "date-fns/parseISO";
import { formatTime } from "../../lib/format/dates";
import { getFollowUpTitle } from "./follow-up-writes";

/** The next step on one line, within the limit of an event's title. The log keeps the whole text. */
export function getFollowUpEventTitle(followUp: { nextStep: string | null }): string {
  const characters = [...getFollowUpTitle(followUp).replace(/\s+/g, " ")];
  const { maxLength } = EVENT_RULES.title;
  return characters.length > maxLength
    ? `${characters.slice(0, maxLength - 1).join("")}…`
    : characters.join("");
}

/** The logged event's time of day on this device, also across a daylight-saving change. */
export function getFollowUpStart(loggedEvent: TimeSpan, dueOn: IsoDate): string {
  return parseISO(`${dueOn}T${formatTime(loggedEvent.startAt)}`).toISOString();
}

/** A span of the same duration that begins at `startAt`. */
export function moveSpan(span: TimeSpan, startAt: string): TimeSpan {
  const durationMs = Date.parse(span.endAt) - Date.parse(span.startAt);
  return { startAt, endAt: new Date(Date.parse(startAt) + durationMs).toISOString() };
}
