import { TZDate } from "@date-fns/tz";
import { addIsoDays, type DateRange, type IsoDate } from "@roundbook/domain/dates";
import { validatePeriod } from "@roundbook/domain/figure-periods";
import { InvalidFieldsError } from "./api-error.ts";

/** A half-open interval. Under row-level security, only timestamptz bounds reach a timestamptz index. */
export type InstantRange = { start: Date; end: Date };

export function getDayStart(date: IsoDate, timeZone: string): Date {
  const [year = 0, month = 0, day = 0] = date.split("-").map(Number);
  return new Date(new TZDate(year, month - 1, day, timeZone).getTime());
}

export function getInstantRange({ from, to }: DateRange, timeZone: string): InstantRange {
  return { start: getDayStart(from, timeZone), end: getDayStart(addIsoDays(to, 1), timeZone) };
}

/** A period with an absent end is open on that side. */
export function assertValidPeriod({ from, to }: Partial<DateRange>): void {
  const message = from && to && validatePeriod({ from, to });
  if (message) throw new InvalidFieldsError({ to: message });
}
