import assert from "node:assert/strict";
import { test } from "node:test";
import { getPeriodRange, getRecentMonths, splitIntoTrend } from "../figure-periods.ts";

test("a quarter is a calendar quarter", () => {
  assert.deepEqual(getPeriodRange("quarter", "2027-12-31"), {
    from: "2027-10-01",
    to: "2027-12-31",
  });
});

test("a month ends on its last day, also in a leap year", () => {
  assert.deepEqual(getPeriodRange("month", "2028-02-10"), { from: "2028-02-01", to: "2028-02-29" });
});

test("the recent months of a 31st skip no short month", () => {
  assert.deepEqual(
    getRecentMonths("2027-03-31").map(({ from }) => from.slice(0, 7)),
    ["2026-10", "2026-11", "2026-12", "2027-01", "2027-02", "2027-03"],
  );
});

test("a trend's first and last points are cut to the period", () => {
  assert.deepEqual(splitIntoTrend({ from: "2027-01-20", to: "2027-03-05" }).ranges, [
    { from: "2027-01-20", to: "2027-01-31" },
    { from: "2027-02-01", to: "2027-02-28" },
    { from: "2027-03-01", to: "2027-03-05" },
  ]);
});

test("a longer period has longer points", () => {
  const getMonthsPerPoint = (to: string) =>
    splitIntoTrend({ from: "2018-01-01", to }).monthsPerPoint;
  assert.deepEqual(
    ["2018-12-31", "2019-01-01", "2024-12-31", "2040-01-01"].map(getMonthsPerPoint),
    [1, 3, 12, 60],
  );
});
