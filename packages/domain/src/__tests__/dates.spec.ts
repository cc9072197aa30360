import assert from "node:assert/strict";
import { test } from "node:test";
import { getMonthRange, getMonthStart, getWeekRange, getZonedDate, isIsoDate } from "../dates.ts";

test("isIsoDate refuses days that do not exist", () => {
  assert.deepEqual(["2028-02-29", "2027-02-29", "2027-13-01"].map(isIsoDate), [true, false, false]);
});

test("getZonedDate uses the zone's calendar day", () => {
  assert.equal(getZonedDate(new Date("2027-04-01T03:00Z"), "America/Chicago"), "2027-03-31");
});

test("getMonthStart crosses a year boundary", () => {
  assert.equal(getMonthStart("2027-01-31", -5), "2026-08-01");
});

test("getMonthRange ends on a leap day", () => {
  assert.deepEqual(getMonthRange("2028-02-10"), { from: "2028-02-01", to: "2028-02-29" });
});

test("getWeekRange places a Sunday by the week's first day", () => {
  assert.deepEqual(
    [getWeekRange("2027-01-10", 0).from, getWeekRange("2027-01-10", 1).from],
    ["2027-01-10", "2027-01-04"],
  );
});
