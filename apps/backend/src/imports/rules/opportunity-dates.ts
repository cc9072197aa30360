import { addIsoDays, type IsoDate } from "@roundbook/domain/dates";
import type { Caller } from "../../access/caller.ts";
import type { OpportunityRecord } from "../records/records.ts";
import type { Row } from "../values/row.ts";
import { isFuture, resolvePastTime } from "./past-time.ts";

const DEFAULT_DAYS_TO_CLOSE = 30;

export function readExpectedClose(
  row: Row,
  stored: OpportunityRecord | undefined,
  isClosed: boolean,
  { today }: Caller,
): IsoDate {
  const date =
    row.getDate("expectedClose")?.date ?? stored?.expectedClose ?? row.getDate("closedAt")?.date;
  if (date) return date;
  if (isClosed) return today;
  row.notes.add(
    `No expected close is given: set to ${DEFAULT_DAYS_TO_CLOSE} days after the import`,
  );
  return addIsoDays(today, DEFAULT_DAYS_TO_CLOSE);
}

/** Most CRMs keep one date, which is the real closing date once the opportunity is closed. */
export function readClosedAt(
  row: Row,
  stored: OpportunityRecord | undefined,
  caller: Caller,
): string {
  const expectedClose = row.getDate("expectedClose");
  const isAlreadyDated = stored?.closedAt && stored.expectedClose === expectedClose?.date;
  const date = row.getDate("closedAt") ?? (isAlreadyDated ? undefined : expectedClose);
  if (date && !isFuture(date, caller)) return resolvePastTime(date, stored?.closedAt, caller);
  if (stored?.closedAt) return stored.closedAt;
  const cause = date ? "The closing date is in the future" : "No closing date is given";
  row.notes.add(`${cause}: counted as won or lost on the day of the import`);
  return caller.now.toISOString();
}
