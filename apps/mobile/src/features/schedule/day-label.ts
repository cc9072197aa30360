import type { IsoDate } from "@roundbook/domain/dates";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { formatCount } from "@/lib/format/numbers";

/** "Thu 7 January, 3 events". It starts with the day button's visible text, for voice control. */
export function describeDay(day: IsoDate, eventCount: number): string {
  return `${format(parseISO(day), "EEE d MMMM")}, ${formatCount(eventCount, "event")}`;
}
