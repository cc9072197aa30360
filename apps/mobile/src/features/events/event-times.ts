import { addIsoDays, type DateRange } from "@roundbook/domain/dates";
import type { TimeSpan } from "@roundbook/domain/events";
import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import { isThisYear } from "date-fns/isThisYear";
import { parseISO } from "date-fns/parseISO";
import { formatDateTime, formatTime } from "@/lib/format/dates";

/** From the device's midnight before `from` to its midnight after `to`. */
export function toLocalSpan({ from, to }: DateRange): TimeSpan {
  return {
    startAt: parseISO(from).toISOString(),
    endAt: parseISO(addIsoDays(to, 1)).toISOString(),
  };
}

/** "Today, 09:00 – 10:00", or "Today, 22:00 – Tomorrow, 02:00". */
export function formatEventSpan({ startAt, endAt }: TimeSpan): string {
  const end = isSameDay(startAt, endAt) ? formatTime(endAt) : formatDateTime(endAt);
  return `${formatDateTime(startAt)} – ${end}`;
}

/** "Thursday 7 January", with the year when it is not this one. */
export function formatDayName(value: string): string {
  const date = parseISO(value);
  return format(date, isThisYear(date) ? "EEEE d MMMM" : "EEEE d MMMM yyyy");
}

/** "09:00 – 10:00". An event that crosses midnight also names its dates. */
export function formatEventHours({ startAt, endAt }: TimeSpan): string {
  if (isSameDay(startAt, endAt)) return `${formatTime(startAt)} – ${formatTime(endAt)}`;
  return `${format(startAt, "d MMM HH:mm")} – ${format(endAt, "d MMM HH:mm")}`;
}
