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

/** The same duration and the same time of day on this device, also across a clock change. */
export function moveSpanToDate({ startAt, endAt }: TimeSpan, date: IsoDate): TimeSpan {
  const start = parseISO(`${date}T${formatTime(startAt)}`);
  const end = new Date(start.getTime() + Date.parse(endAt) - Date.parse(startAt));
  return { startAt: start.toISOString(), endAt: end.toISOString() };
}
