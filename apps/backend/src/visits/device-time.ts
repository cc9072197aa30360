import { getEarlierTimestamp } from "@roundbook/domain/work-logs";
import type { Tenant } from "../access/caller.ts";

/** A fast device clock is clamped, not refused: a queued write could never correct it. */
export function clampToNow({ now }: Tenant, timestamp: string = now.toISOString()): string {
  return getEarlierTimestamp(timestamp, now.toISOString());
}
