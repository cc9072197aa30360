import type { PoolReturnsService } from "../../apps/backend/src/pool-rules/pool-returns.service.ts";
import type { AdjustableClock } from "../../apps/backend/testing/adjustable-clock.ts";
import type { TestUser } from "../../apps/backend/testing/test-company.ts";
import { getDemoTime } from "./demo-timeline.ts";

async function setIdleDays(admin: TestUser, idleDays: number): Promise<void> {
  const { updatedAt } = await admin.get("/pool-rules");
  await admin.patch("/pool-rules", { claimLimit: 40, idleDays, updatedAt });
}

/** Last week's rule has returned some customers, and today's stricter one warns about others. */
export async function applyDemoPoolRules(
  admin: TestUser,
  clock: AdjustableClock,
  poolReturns: PoolReturnsService,
): Promise<void> {
  clock.setTime(getDemoTime(-8));
  await setIdleDays(admin, 180);
  clock.resetTime();
  await poolReturns.runScheduledJob();
  await setIdleDays(admin, 120);
}
