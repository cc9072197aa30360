import type { Tenant } from "../access/caller.ts";
import { rawSql, sql, type Sql } from "../database/sql.ts";

/** The event is on the schedule of `userId`, has not started, and is not cancelled. */
export function buildFutureEventCondition(tenant: Tenant, userId: string, alias: string): Sql {
  const event = rawSql(alias);
  return sql`${event}.cancelled_at IS NULL AND ${event}.id = ANY(ARRAY(
    SELECT event_id FROM attendee WHERE user_id = ${userId} AND event_start_at > ${tenant.now}))`;
}
