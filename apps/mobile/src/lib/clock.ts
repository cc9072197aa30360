import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { Store } from "./store";

const TICK_INTERVAL_MS = 30_000;

/** The device's time at the last tick. */
export const clockStore = new Store(new Date());

/** Timers stop in the background, so the clock also ticks when the app returns. */
export function startClock(): void {
  const updateClock = (): void => clockStore.setValue(new Date());
  setInterval(updateClock, TICK_INTERVAL_MS);
  AppState.addEventListener("change", updateClock);
}

export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => clockStore.subscribe(() => setNow(clockStore.getValue())), []);
  return now;
}
