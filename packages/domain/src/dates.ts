/** A calendar date as YYYY-MM-DD. It has no time zone, so it never shifts. */
export type IsoDate = string;

const MILLISECONDS_PER_DAY = 86_400_000;
const MIN_DATE = "1900-01-01";
const MAX_DATE = "2199-12-31";

export function isIsoDate(value: unknown): value is IsoDate {
  if (typeof value !== "string" || !/^\d{4}-\d{2}-\d{2}$/.test(value)) return false;
  if (value < MIN_DATE || value > MAX_DATE || Number.isNaN(Date.parse(value))) return false;
  // Date.parse rolls 30 February over into March, which the round trip detects.
  return addIsoDays(value, 0) === value;
}

export function addIsoDays(date: IsoDate, dayCount: number): IsoDate {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function countDaysBetween(from: IsoDate, to: IsoDate): number {
  return (Date.parse(to) - Date.parse(from)) / MILLISECONDS_PER_DAY;
}

// Constructing an Intl.DateTimeFormat costs far more than using one.
const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** The calendar date of `instant` in `timeZone`. */
export function getZonedDate(instant: Date, timeZone: string): IsoDate {
  const format =
    formatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
    });
  formatsByTimeZone.set(timeZone, format);
  const [month, day, year] = format.format(instant).split("/");
  return `${year}-${month}-${day}`;
}

/** Includes both end days. */
export type DateRange = { from: IsoDate; to: IsoDate };

/** The first day of the month that lies `monthOffset` months after `date`'s month. */
export function getMonthStart(date: IsoDate, monthOffset = 0): IsoDate {
  const monthStart = new Date(`${date.slice(0, 7)}-01`);
  monthStart.setUTCMonth(monthStart.getUTCMonth() + monthOffset);
  return monthStart.toISOString().slice(0, 10);
}

export function getMonthRange(date: IsoDate): DateRange {
  return { from: getMonthStart(date), to: addIsoDays(getMonthStart(date, 1), -1) };
}

/** `weekStart` is 0 for Sunday and 1 for Monday. */
export function getWeekRange(date: IsoDate, weekStart: number): DateRange {
  const from = addIsoDays(date, -((new Date(date).getUTCDay() - weekStart + 7) % 7));
  return { from, to: addIsoDays(from, 6) };
}
