import type { Caller } from "../access/caller.ts";
import { type Sql, sql } from "../database/sql.ts";

// The calling query names the opportunity `o`, its stage `s` and its customer `c`.
// Values are in the company's currency and unrounded: round once, after summing.

/** At today's rate. The company's own currency has no currency_rate row. */
export function buildOpenValue(): Sql {
  // The sub-select is uncorrelated, so it runs once per statement.
  return sql`(o.amount * coalesce(
    ((SELECT jsonb_object_agg(currency, rate) FROM currency_rate) -> o.currency)::numeric, 1))`;
}

/** At the closing day's rate. */
export function buildClosedValue(): Sql {
  return sql`(o.amount * o.closed_rate)`;
}

function buildDaysSince(caller: Caller, timestamp: Sql): Sql {
  return sql`(${caller.today}::date - (${timestamp} AT TIME ZONE ${caller.timeZone})::date)`;
}

/** Calendar days since the last stage move or the last visit to the customer, whichever is later. */
export function buildIdleDays(caller: Caller): Sql {
  return buildDaysSince(caller, sql`greatest(o.stage_entered_at, c.last_visit_at)`);
}

/** False in a stage without quiet days, which includes Won and Lost. */
export function buildQuietCondition(caller: Caller): Sql {
  // The last test implies the second, which lets PostgreSQL skip the customer of a recent move.
  return sql`(s.quiet_days IS NOT NULL
    AND ${buildDaysSince(caller, sql`o.stage_entered_at`)} >= s.quiet_days
    AND ${buildIdleDays(caller)} >= s.quiet_days)`;
}

export function buildPastCloseCondition(caller: Caller): Sql {
  return sql`(o.closed_at IS NULL AND o.expected_close < ${caller.today})`;
}
