import { addIsoDays, isIsoDate } from "@roundbook/domain/dates";
import { MAX_EVENT_RANGE_DAYS } from "@roundbook/domain/events";
import { addDays } from "date-fns/addDays";
import type { Caller } from "../access/caller.ts";
import { InvalidFieldsError } from "../common/api-error.ts";
import { getDayStart, type InstantRange } from "../common/periods.ts";
import type { ListEventsDto } from "./dto/list-events.dto.ts";

const DEFAULT_RANGE_DAYS = 366;

export function parseEventRange({ now, timeZone }: Caller, query: ListEventsDto): InstantRange {
  const parseBound = (bound: string, dayOffset: number): Date =>
    isIsoDate(bound) ? getDayStart(addIsoDays(bound, dayOffset), timeZone) : new Date(bound);
  const from = query.from ? parseBound(query.from, 0) : undefined;
  const to = query.to ? parseBound(query.to, 1) : undefined;
  const start = from ?? addDays(to ?? now, -DEFAULT_RANGE_DAYS);
  const end = to ?? addDays(from ?? now, DEFAULT_RANGE_DAYS);

  if (end <= start) throw new InvalidFieldsError({ to: "The range must end after it starts" });
  if (end > addDays(start, MAX_EVENT_RANGE_DAYS)) {
    throw new InvalidFieldsError({ to: `A range can cover at most ${MAX_EVENT_RANGE_DAYS} days` });
  }
  return { start, end };
}
