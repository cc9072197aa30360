import { addIsoDays, type DateRange, getMonthRange, getMonthStart, type IsoDate } from "./dates.ts";

export const NAMED_PERIODS = ["month", "quarter"] as const;

export type NamedPeriod = (typeof NAMED_PERIODS)[number];

const RECENT_MONTH_COUNT = 6;
const MAX_TREND_POINTS = 12;

function getMonthIndex(date: IsoDate): number {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;
}

/** The calendar block of `monthCount` months that contains `date`: 3 is a quarter, 12 a year. */
function getBlockRange(date: IsoDate, monthCount: number): DateRange {
  const from = getMonthStart(date, -(getMonthIndex(date) % monthCount));
  return { from, to: addIsoDays(getMonthStart(from, monthCount), -1) };
}

export function getPeriodRange(period: NamedPeriod, today: IsoDate): DateRange {
  return getBlockRange(today, period === "quarter" ? 3 : 1);
}

/** Returns the error message for the range's `to`, or undefined when the range is valid. */
export function validatePeriod({ from, to }: DateRange): string | undefined {
  return to < from ? "The period cannot end before it starts" : undefined;
}

/** The month of `date` and the five before it, oldest first. */
export function getRecentMonths(date: IsoDate): DateRange[] {
  return Array.from({ length: RECENT_MONTH_COUNT }, (_value, index) =>
    getMonthRange(getMonthStart(date, index + 1 - RECENT_MONTH_COUNT)),
  );
}

export type Trend = { monthsPerPoint: number; ranges: DateRange[] };

/** Cuts `range` into at most twelve calendar months, quarters, years or blocks of years. */
export function splitIntoTrend({ from, to }: DateRange): Trend {
  const countPoints = (monthCount: number): number =>
    Math.floor(getMonthIndex(to) / monthCount) - Math.floor(getMonthIndex(from) / monthCount) + 1;
  const monthsPerPoint =
    [1, 3, 12, 60, 120].find((monthCount) => countPoints(monthCount) <= MAX_TREND_POINTS) ?? 300;

  const ranges = Array.from({ length: countPoints(monthsPerPoint) }, (_value, index) => {
    const block = getBlockRange(getMonthStart(from, index * monthsPerPoint), monthsPerPoint);
    return { from: block.from < from ? from : block.from, to: block.to > to ? to : block.to };
  });
  return { monthsPerPoint, ranges };
}
