import { hasOverlap, type TimeSpan } from "@roundbook/domain/events";
import { addBusinessDays } from "date-fns/addBusinessDays";
import { setHours } from "date-fns/setHours";
import { startOfDay } from "date-fns/startOfDay";

const FIRST_HOUR = 9;
const END_HOUR = 17;
const WORKING_DAY_COUNT = 5;

function buildSlot(now: Date, workingDayOffset: number, hour: number): TimeSpan {
  const day = addBusinessDays(startOfDay(now), workingDayOffset);
  return {
    startAt: setHours(day, hour).toISOString(),
    endAt: setHours(day, hour + 1).toISOString(),
  };
}

/** The first free office hour of the next five working days, or their first hour when none is free. */
export function findVisitSlot(now: Date, busySpans: readonly TimeSpan[]): TimeSpan {
  for (let dayOffset = 1; dayOffset <= WORKING_DAY_COUNT; dayOffset++) {
    for (let hour = FIRST_HOUR; hour < END_HOUR; hour++) {
      const slot = buildSlot(now, dayOffset, hour);
      if (!busySpans.some((span) => hasOverlap(span, slot))) return slot;
    }
  }
  return buildSlot(now, 1, FIRST_HOUR);
}
