import type { Caller } from "../access/caller.ts";
import { buildCustomerVisibility, buildEventVisibility } from "../access/visibility.ts";
import { rawSql, type Sql, sql } from "../database/sql.ts";

/** Not done, and not hidden together with a deleted customer. */
export function buildOpenFollowUpCondition(alias: string): Sql {
  const followUp = rawSql(alias);
  return sql`(${followUp}.done_at IS NULL
    AND NOT EXISTS (SELECT FROM customer parent
      WHERE parent.id = ${followUp}.customer_id AND parent.deleted_at IS NOT NULL))`;
}

export function buildOverdueCondition(caller: Caller, alias: string): Sql {
  return sql`(${rawSql(alias)}.due_on < ${caller.today} AND ${buildOpenFollowUpCondition(alias)})`;
}

/** Selects FollowUpDto rows from `follow_up f`. The calling query decides which are visible. */
export function buildFollowUpSelect(caller: Caller): Sql {
  return sql`
    SELECT f.id, f.owner_id, u.display_name AS owner_name, c.id AS customer_id,
      c.name AS customer_name, e.id AS event_id, e.title AS event_title, l.next_step, f.due_on,
      scheduled.id AS scheduled_event_id, scheduled.start_at AS scheduled_start_at,
      f.done_at, f.updated_at
    FROM follow_up f
    JOIN work_log l ON l.id = f.id
    JOIN app_user u ON u.id = f.owner_id
    LEFT JOIN customer c ON c.id = f.customer_id AND c.deleted_at IS NULL
      AND ${buildCustomerVisibility(caller, "c")}
    LEFT JOIN event e ON e.id = l.event_id AND ${buildEventVisibility(caller, "e")} IS TRUE
    LEFT JOIN event scheduled ON scheduled.id = f.scheduled_event_id
      AND scheduled.cancelled_at IS NULL AND ${buildEventVisibility(caller, "scheduled")} IS TRUE`;
}
