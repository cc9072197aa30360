import type { Caller } from "../access/caller.ts";
import { buildEventVisibility } from "../access/visibility.ts";
import { type Sql, sql } from "../database/sql.ts";

/** Selects VisitDto rows from `visit v`. The calling query decides which are visible. */
export function buildVisitSelect(caller: Caller): Sql {
  return sql`
    SELECT v.id, v.customer_id, v.work_log_id, e.id AS event_id, e.title AS event_title,
      v.author_id, u.display_name AS author_name, v.visited_at, v.summary,
      l.outcome, l.next_step, l.next_step_at, coalesce(l.updated_at, v.updated_at) AS updated_at
    FROM visit v
    JOIN app_user u ON u.id = v.author_id
    LEFT JOIN work_log l ON l.id = v.work_log_id
    LEFT JOIN event e ON e.id = l.event_id AND ${buildEventVisibility(caller, "e")} IS TRUE`;
}
