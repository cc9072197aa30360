import { addIsoDays, type DateRange } from "@roundbook/domain/dates";
import type { TimeSpan } from "@roundbook/domain/events";
import { isSameDay } from "date-fns/isSameDay";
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
