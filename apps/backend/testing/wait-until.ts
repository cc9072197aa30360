import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL_MS = 50;

/** Polls `condition` until it returns a truthy value, and returns that value. */
export async function waitUntil<Value>(
  condition: () => Value | Promise<Value>,
  timeoutMs = 30_000,
): Promise<Value> {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    const value = await condition();
    if (value) return value;
    if (Date.now() > deadline)
      throw new Error(`Timed out after ${timeoutMs} ms: ${condition.toString()}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
