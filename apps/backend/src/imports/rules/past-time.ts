import { getZonedDate } from "@roundbook/domain/dates";
import type { Caller } from "../../access/caller.ts";
import { convertToInstant, type ParsedDate } from "../values/dates.ts";

export function getCompanyDate(date: ParsedDate, { timeZone }: Caller): string {
  return date.offset ? getZonedDate(convertToInstant(date, timeZone), timeZone) : date.date;
}

/**
 * The timestamp of something that has happened, so never later than now. A bare date keeps a
 * `storedTime` on that day, which is more precise.
 */
export function resolvePastTime(
  date: ParsedDate,
  storedTime: string | null | undefined,
  caller: Caller,
): string {
  const instant = convertToInstant(date, caller.timeZone);
  if (
    storedTime &&
    !date.time &&
    getZonedDate(new Date(storedTime), caller.timeZone) === date.date
  ) {
    return storedTime;
  }
  return (instant > caller.now ? caller.now : instant).toISOString();
}

export function isFuture(date: ParsedDate, caller: Caller): boolean {
  return date.time
    ? convertToInstant(date, caller.timeZone) > caller.now
    : date.date > caller.today;
}
