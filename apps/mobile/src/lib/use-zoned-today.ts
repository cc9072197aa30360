import { getZonedDate, type IsoDate } from "@roundbook/domain/dates";
import { useSyncExternalStore } from "react";
import { clockStore } from "./clock";

const MINUTE_MS = 60_000;

let latest = { minute: 0, timeZone: "", today: "" };

// Every row asks on every render, and formatting with Intl is slow. A date changes on a whole minute.
function getToday(timeZone: string): IsoDate {
  const minute = Math.floor(Date.now() / MINUTE_MS);
  if (latest.minute !== minute || latest.timeZone !== timeZone) {
    latest = { minute, timeZone, today: getZonedDate(new Date(), timeZone) };
  }
  return latest.today;
}

/** Renders again, also in a memoized row, when the date changes. */
export function useZonedToday(timeZone: string): IsoDate {
  return useSyncExternalStore(clockStore.subscribe, () => getToday(timeZone));
}
