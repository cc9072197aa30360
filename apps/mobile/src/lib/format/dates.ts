import type { IsoDate } from "@roundbook/domain/dates";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isThisYear } from "date-fns/isThisYear";
import { parseISO } from "date-fns/parseISO";

// Each function takes a timestamp, shown in device time, or a date-only value. parseISO reads the
// latter as local midnight, so it never shifts.

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: "Yesterday", 0: "Today", 1: "Tomorrow" };

/** The device's calendar date of `date`. */
export function toLocalDate(date: Date): IsoDate {
  return format(date, "yyyy-MM-dd");
}

/** "7 Jan 2027" */
export function formatFullDate(value: string): string {
  return format(parseISO(value), "d MMM yyyy");
}

/** "7 Jan", with the year when it is not this one. */
export function formatDate(value: string): string {
  return isThisYear(parseISO(value)) ? format(parseISO(value), "d MMM") : formatFullDate(value);
}

/** "Today", "Yesterday", "Tomorrow" or "7 Jan" */
export function formatRelativeDate(value: string): string {
  return (
    RELATIVE_DAY_NAMES[differenceInCalendarDays(parseISO(value), new Date())] ?? formatDate(value)
  );
}

/** "09:00" */
export function formatTime(timestamp: string): string {
  return format(parseISO(timestamp), "HH:mm");
}

/** "Today, 09:00" */
export function formatDateTime(timestamp: string): string {
  return `${formatRelativeDate(timestamp)}, ${formatTime(timestamp)}`;
}
