import type { IsoDate } from "@roundbook/domain/dates";
import { hasOverlap, type TimeSpan } from "@roundbook/domain/events";
import { toLocalSpan } from "../events/event-times";

export const MINUTES_PER_DAY = 24 * 60;

/** Where an event sits in one day's grid. Minutes are read off the clock, as the hour labels are. */
export type EventPlacement<Event> = {
  event: Event;
  startMinute: number;
  endMinute: number;
  columnIndex: number;
  columnCount: number;
};

export function getClockMinute(time: Date): number {
  return time.getHours() * 60 + time.getMinutes();
}

export function filterEventsOnDay<Event extends TimeSpan>(
  events: readonly Event[],
  day: IsoDate,
): Event[] {
  const daySpan = toLocalSpan({ from: day, to: day });
  return events.filter((event) => hasOverlap(event, daySpan));
}

/** Cuts events to the day, stretches short ones to `minMinutes`, and sets overlaps side by side. */
export function layOutDay<Event extends TimeSpan>(
  events: readonly Event[],
  day: IsoDate,
  minMinutes: number,
): EventPlacement<Event>[] {
  const daySpan = toLocalSpan({ from: day, to: day });
  const placements = filterEventsOnDay(events, day).map((event) => {
    const start = event.startAt <= daySpan.startAt ? 0 : getClockMinute(new Date(event.startAt));
    const end =
      event.endAt >= daySpan.endAt ? MINUTES_PER_DAY : getClockMinute(new Date(event.endAt));
    const startMinute = Math.min(start, MINUTES_PER_DAY - minMinutes);
    const endMinute = Math.max(end, startMinute + minMinutes);
    return { event, startMinute, endMinute, columnIndex: 0, columnCount: 1 };
  });
  placements.sort((a, b) => a.startMinute - b.startMinute || b.endMinute - a.endMinute);

  // A cluster is a run of transitively overlapping events, which share one column count.
  let cluster: EventPlacement<Event>[] = [];
  let columnEnds: number[] = [];
  for (const placement of placements) {
    if (columnEnds.every((end) => end <= placement.startMinute)) {
      cluster = [];
      columnEnds = [];
    }
    const freeIndex = columnEnds.findIndex((end) => end <= placement.startMinute);
    placement.columnIndex = freeIndex === -1 ? columnEnds.length : freeIndex;
    columnEnds[placement.columnIndex] = placement.endMinute;
    cluster.push(placement);
    for (const member of cluster) member.columnCount = columnEnds.length;
  }
  return placements;
}
