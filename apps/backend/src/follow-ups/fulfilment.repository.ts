import { Injectable } from "@nestjs/common";
import type { Caller } from "../access/caller.ts";
import { preparedSql, type Sql, sql } from "../database/sql.ts";

/** Where logs or visits changed: at these customers, and on this event. */
export type ActivityScope = { customerIds: readonly string[]; eventId?: string };

/**
 * When follow-up `f` was fulfilled, or NULL: its own event was logged, or its owner logged another
 * visit to the customer on or after its date. A visit that was already stored counts only if it
 * took place after the promise, as when the promise was queued on another device.
 */
function buildFulfilmentTime(caller: Caller): Sql {
  // GROUP BY and IS TRUE keep the lookups on the event's and the customer's indexes.
  return sql`least(
    (SELECT min(l.occurred_at) FROM work_log l
      WHERE l.event_id = f.scheduled_event_id AND l.deleted_at IS NULL GROUP BY l.event_id),
    (SELECT min(v.visited_at) FROM visit v JOIN work_log origin ON origin.id = f.id
      WHERE v.customer_id = f.customer_id AND (v.author_id = f.owner_id) IS TRUE
        AND v.id <> f.id AND v.deleted_at IS NULL
        AND v.visited_at >= f.due_on::timestamp AT TIME ZONE ${caller.timeZone}
        AND (v.created_at > f.assigned_at
          OR (v.author_id = origin.author_id AND v.visited_at > origin.occurred_at))))`;
}

function buildScopeCondition({ customerIds, eventId }: ActivityScope): Sql {
  return sql`(f.customer_id = ANY(${customerIds}::uuid[]) OR f.scheduled_event_id = ${eventId})`;
}

/** Derives done_at of the follow-ups that nobody ticked. */
@Injectable()
export class FulfilmentRepository {
  refreshFollowUp(caller: Caller, id: string): void {
    this.refreshMatching(caller, sql`f.id = ${id}`);
  }

  refreshOpen(caller: Caller, scope: ActivityScope): void {
    this.refreshMatching(caller, sql`${buildScopeCondition(scope)} AND f.done_at IS NULL`);
  }

  refreshAll(caller: Caller, scope: ActivityScope): void {
    this.refreshMatching(caller, buildScopeCondition(scope));
  }

  private refreshMatching(caller: Caller, condition: Sql): void {
    const fulfilmentTime = buildFulfilmentTime(caller);
    caller.db.enqueue(preparedSql`
      UPDATE follow_up f SET done_at = ${fulfilmentTime}
      WHERE ${condition} AND NOT f.is_ticked AND f.done_at IS DISTINCT FROM ${fulfilmentTime}`);
  }
}
