import { TZDate } from "@date-fns/tz";
import { addIsoDays, type DateRange, type IsoDate } from "@roundbook/domain/dates";
import { validatePeriod } from "@roundbook/domain/figure-periods";
import { InvalidFieldsError } from "./api-error.ts";

/** A half-open interval. Under row-level security, only timestamptz bounds reach a timestamptz index. */
export type InstantRange = { start: Date; end: Date };

const MAX_MEMOIZED_DAY_COUNT = 10_000;

// A TZDate takes several Intl calls to construct, and a Dashboard needs dozens of the same few days.
const startTimesByDay = new Map<string, number>();

export function getDayStart(date: IsoDate, timeZone: string): Date {
  const key = `${date} ${timeZone}`;
  let startTime = startTimesByDay.get(key);
  if (startTime === undefined) {
    const [year = 0, month = 0, day = 0] = date.split("-").map(Number);
    startTime = new TZDate(year, month - 1, day, timeZone).getTime();
    if (startTimesByDay.size >= MAX_MEMOIZED_DAY_COUNT) startTimesByDay.clear();
    startTimesByDay.set(key, startTime);
  }
  return new Date(startTime);
}

export function getInstantRange({ from, to }: DateRange, timeZone: string): InstantRange {
  return { start: getDayStart(from, timeZone), end: getDayStart(addIsoDays(to, 1), timeZone) };
}

/** A period with an absent end is open on that side. */
export function assertValidPeriod({ from, to }: Partial<DateRange>): void {
  const message = from && to && validatePeriod({ from, to });
  if (message) throw new InvalidFieldsError({ to: message });
}
