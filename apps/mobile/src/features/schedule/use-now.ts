import { useEffect, useState } from "react";
import { AppState } from "react-native";

const TICK_INTERVAL_MS = 30_000;

/** The device's time. Timers stop in the background, so it also updates when the app returns. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const updateNow = (): void => setNow(new Date());
    const timer = setInterval(updateNow, TICK_INTERVAL_MS);
    const subscription = AppState.addEventListener("change", updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
  return now;
}
