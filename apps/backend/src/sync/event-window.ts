import { BOOK_LIMITS } from "@roundbook/domain/book";
import { addIsoDays, getMonthRange } from "@roundbook/domain/dates";
import type { Caller } from "../access/caller.ts";
import { getInstantRange, type InstantRange } from "../common/periods.ts";

const WEEK_DAYS = 7;

/** The schedule reads whole month grids, so the window holds the grid of every week that it touches. */
export function getEventWindow({ today, timeZone }: Caller): InstantRange {
  const dayCount = BOOK_LIMITS.eventDays + Math.ceil(WEEK_DAYS / 2);
  const { from } = getMonthRange(addIsoDays(today, -dayCount));
  const { to } = getMonthRange(addIsoDays(today, dayCount));
  const range = { from: addIsoDays(from, -WEEK_DAYS), to: addIsoDays(to, WEEK_DAYS) };
  return getInstantRange(range, timeZone);
}
