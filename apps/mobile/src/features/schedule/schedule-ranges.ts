import {
  addIsoDays,
  countDaysBetween,
  type DateRange,
  getMonthRange,
  getMonthStart,
  getWeekRange,
  type IsoDate,
} from "@roundbook/domain/dates";

/** From the closest view to the widest. */
export const SCHEDULE_VIEWS = ["day", "week", "month"] as const;

export type ScheduleView = (typeof SCHEDULE_VIEWS)[number];

/** The whole weeks that cover the month of `date`. */
export function getMonthGridRange(date: IsoDate, weekStart: number): DateRange {
  const month = getMonthRange(date);
  return {
    from: getWeekRange(month.from, weekStart).from,
    to: getWeekRange(month.to, weekStart).to,
  };
}

/** The days whose events a view draws. The day view has a strip of its week. */
export function getViewRange(view: ScheduleView, date: IsoDate, weekStart: number): DateRange {
  return view === "month" ? getMonthGridRange(date, weekStart) : getWeekRange(date, weekStart);
}

/** The month grid around the middle of `range`, widened where `range` reaches past it. */
export function getFetchRange({ from, to }: DateRange, weekStart: number): DateRange {
  const middle = addIsoDays(from, Math.floor(countDaysBetween(from, to) / 2));
  const grid = getMonthGridRange(middle, weekStart);
  return { from: from < grid.from ? from : grid.from, to: to > grid.to ? to : grid.to };
}

export function shiftDate(view: ScheduleView, date: IsoDate, stepCount: number): IsoDate {
  if (view === "month") return getMonthStart(date, stepCount);
  return addIsoDays(date, view === "week" ? stepCount * 7 : stepCount);
}

export function listDays({ from, to }: DateRange): IsoDate[] {
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) =>
    addIsoDays(from, index),
  );
}
