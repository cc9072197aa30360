import type { Caller } from "../access/caller.ts";
import { buildCustomerVisibility, buildTeamCondition } from "../access/visibility.ts";
import { type Sql, sql } from "../database/sql.ts";

// A device that is offline does not learn that its user lost access. These conditions accept what
// it wrote meanwhile. They never make anything readable.

/** A sign-in ends after 30 idle days, so the device's copy was at most that old at `writtenAt`. */
function buildOldestSyncTime(writtenAt: string): Sql {
  return sql`(${writtenAt}::timestamptz - interval '30 days')`;
}

export function buildFormerEventAccess(caller: Caller, eventId: string, writtenAt: string): Sql {
  return sql`EXISTS (SELECT FROM former_attendee former
    WHERE former.user_id = ${caller.userId} AND former.event_id = ${eventId}
      AND former.ended_at >= ${buildOldestSyncTime(writtenAt)})`;
}

/** The caller saw one of the customers until a merge, an owner change or the end of an invitation. */
export function buildFormerCustomerAccess(
  caller: Caller,
  customerIds: readonly string[],
  writtenAt: string,
): Sql {
  const oldestSyncTime = buildOldestSyncTime(writtenAt);
  return sql`(
    EXISTS (SELECT FROM customer merged
      WHERE merged.id = ANY(${customerIds}::uuid[]) AND merged.deleted_at >= ${oldestSyncTime}
        AND ${buildCustomerVisibility(caller, "merged")})
    OR EXISTS (SELECT FROM owner_change h
      WHERE h.customer_id = ANY(${customerIds}::uuid[]) AND h.created_at >= ${oldestSyncTime}
        AND (h.from_user_id IS NULL OR ${buildTeamCondition(caller, "h.from_user_id")}))
    OR EXISTS (SELECT FROM former_attendee former
      WHERE former.user_id = ${caller.userId} AND former.shared_customer_id = ANY(${customerIds}::uuid[])
        AND former.ended_at >= ${oldestSyncTime}))`;
}
