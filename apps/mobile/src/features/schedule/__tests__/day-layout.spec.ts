import fc from "fast-check";
import { layOutDay, MINUTES_PER_DAY } from "../day-layout";

const DAY = "2027-06-10";

const toTimestamp = (minute) => new Date(2027, 5, 10, 0, minute).toISOString();
const buildSpan = (startHour, endHour) => ({
  startAt: toTimestamp(startHour * 60),
  endAt: toTimestamp(endHour * 60),
});
const listColumns = (spans) =>
  layOutDay(spans, DAY, 30).map(
    ({ columnIndex, columnCount }) => `${columnIndex + 1}/${columnCount}`,
  );

test("back-to-back events each take the full width", () => {
  expect(listColumns([buildSpan(9, 9.5), buildSpan(9.5, 10)])).toEqual(["1/1", "1/1"]);
});

test("a freed column is used again", () => {
  expect(listColumns([buildSpan(9, 12), buildSpan(9, 10), buildSpan(10, 11)])).toEqual([
    "1/2",
    "2/2",
    "2/2",
  ]);
});

test("an overnight event is cut at midnight on both of its days", () => {
  const placements = [DAY, "2027-06-11"].flatMap((day) => layOutDay([buildSpan(22, 26)], day, 30));
  expect(placements).toMatchObject([
    { startMinute: 22 * 60, endMinute: MINUTES_PER_DAY },
    { startMinute: 0, endMinute: 120 },
  ]);
});

test("no block covers another", () => {
  const spanArbitrary = fc
    .tuple(fc.integer({ min: -120, max: MINUTES_PER_DAY }), fc.integer({ min: 1, max: 400 }))
    .map(([start, duration]) => ({
      startAt: toTimestamp(start),
      endAt: toTimestamp(start + duration),
    }));
  const property = fc.property(fc.array(spanArbitrary, { maxLength: 12 }), (spans) => {
    const placements = layOutDay(spans, DAY, 30);
    return placements.every((a) =>
      placements
        .filter((b) => b !== a && a.startMinute < b.endMinute && b.startMinute < a.endMinute)
        .every((b) => a.columnCount === b.columnCount && a.columnIndex !== b.columnIndex),
    );
  });
  fc.assert(property, { seed: 1 });
});
