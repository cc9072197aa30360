import { addDays } from "date-fns/addDays";
import { addMinutes } from "date-fns/addMinutes";
import { format } from "date-fns/format";
import { startOfToday } from "date-fns/startOfToday";
import type { AdjustableClock } from "../../apps/backend/testing/adjustable-clock.ts";
import type { TestUser } from "../../apps/backend/testing/test-company.ts";
import { SeededRandom } from "../seeded-random.ts";

const TOKEN_REFRESH_INTERVAL_MS = 7 * 24 * 60 * 60_000;

export function getDemoTime(dayOffset: number, hour = 9): Date {
  return addMinutes(addDays(startOfToday(), dayOffset), hour * 60);
}

export function getDemoDate(dayOffset: number): string {
  return format(getDemoTime(dayOffset), "yyyy-MM-dd");
}

/** API calls, replayed in order with the server's clock set to the time of each. */
export class DemoTimeline {
  readonly random = new SeededRandom(7);
  private readonly steps: { time: number; run: () => Promise<unknown> }[] = [];

  constructor(
    private readonly clock: AdjustableClock,
    private readonly usersByAccount: Map<string, TestUser>,
  ) {}

  getUser(account: string): TestUser {
    const user = this.usersByAccount.get(account);
    if (!user) throw new Error(`No demo user has the account "${account}"`);
    return user;
  }

  /** A step whose time is still to come runs now. */
  addStep(time: Date, run: () => Promise<unknown>): void {
    this.steps.push({ time: Math.min(time.getTime(), Date.now()), run });
  }

  async runSteps(): Promise<void> {
    let lastRefreshTime = 0;
    for (const { time, run } of this.steps.toSorted((a, b) => a.time - b.time)) {
      this.clock.setTime(new Date(time));
      if (time - lastRefreshTime > TOKEN_REFRESH_INTERVAL_MS) {
        for (const user of this.usersByAccount.values()) await user.get("/auth/session");
        lastRefreshTime = time;
      }
      await run();
    }
    this.clock.resetTime();
  }
}
