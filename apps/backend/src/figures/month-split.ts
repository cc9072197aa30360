import type { InstantRange } from "../common/periods.ts";

export type MonthSplit = {
  /** Whole UTC months. Empty when its start equals its end. */
  months: InstantRange;
  /** What to add to `months` (sign 1) or subtract from them (sign -1). Each is at most half a month. */
  corrections: (InstantRange & { sign: 1 | -1 })[];
};

function roundToMonthStart(instant: Date): Date {
  const previous = Date.UTC(instant.getUTCFullYear(), instant.getUTCMonth());
  const next = Date.UTC(instant.getUTCFullYear(), instant.getUTCMonth() + 1);
  return new Date(instant.getTime() < (previous + next) / 2 ? previous : next);
}

/** Expresses a range as the nearest whole UTC months, which rollups hold, and two corrections. */
export function splitAtMonths({ start, end }: InstantRange): MonthSplit {
  const months = { start: roundToMonthStart(start), end: roundToMonthStart(end) };
  if (months.start >= months.end) return { months, corrections: [{ start, end, sign: 1 }] };

  const corrections: MonthSplit["corrections"] = [
    { start, end: months.start, sign: 1 },
    { start: months.start, end: start, sign: -1 },
    { start: months.end, end, sign: 1 },
    { start: end, end: months.end, sign: -1 },
  ];
  return { months, corrections: corrections.filter((range) => range.start < range.end) };
}
