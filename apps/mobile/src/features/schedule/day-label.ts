import type { IsoDate } from "@roundbook/domain/dates";
import { formatCount } from "@/lib/format/numbers";
import { formatDayName } from "../events/event-times";

/** The accessible name of a day's button: "Thursday 7 January, 3 events". */
export function describeDay(day: IsoDate, eventCount: number): string {
  return `${formatDayName(day)}, ${formatCount(eventCount, "event")}`;
}
