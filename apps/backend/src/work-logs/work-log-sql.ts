import type { Caller } from "../access/caller.ts";
import {
  buildCustomerVisibility,
  buildEventVisibility,
  buildTeamCondition,
} from "../access/visibility.ts";
import { type Sql, sql } from "../database/sql.ts";

/** Selects WorkLogDto rows from `logs`, aliased `l`. The calling query decides which are visible. */
export function buildWorkLogSelect(caller: Caller, logs: Sql = sql`work_log`): Sql {
  return sql`
    SELECT l.id, l.event_id,
      CASE WHEN ${buildEventVisibility(caller, "e")} THEN e.title END AS event_title,
      c.id AS customer_id, c.name AS customer_name, l.author_id, u.display_name AS author_name,
      l.summary, l.outcome, l.next_step, l.next_step_at, l.written_at, l.occurred_at,
      l.created_at, l.updated_at
    FROM ${logs} l
    JOIN app_user u ON u.id = l.author_id
    JOIN event e ON e.id = l.event_id
    LEFT JOIN customer c ON c.id = e.customer_id AND c.deleted_at IS NULL
      AND ${buildCustomerVisibility(caller, "c")}`;
}

/**
 * A condition for buildWorkLogSelect. A log is readable by its author and the author's managers,
 * and by whoever sees both its event and that event's customer.
 */
export function buildWorkLogVisibility(caller: Caller): Sql {
  return sql`(${buildTeamCondition(caller, "l.author_id")}
    OR ((e.customer_id IS NULL OR c.id IS NOT NULL) AND ${buildEventVisibility(caller, "e")}))`;
}
