import type { Caller } from "../access/caller.ts";
import { buildCustomerVisibility, buildTeamCondition } from "../access/visibility.ts";
import { formatJsonTimestamp, type Sql, sql } from "../database/sql.ts";
import { buildIdleDays, buildQuietCondition } from "./opportunity-sql.ts";

/** Follows `opportunity o` in a query that selects the columns below. */
export const OPPORTUNITY_JOINS = sql`
  JOIN stage s ON s.id = o.stage_id JOIN customer c ON c.id = o.customer_id`;

/** The columns of OpportunityCardDto. */
export function buildCardColumns(caller: Caller): Sql {
  return sql`o.id, o.customer_id, c.name AS customer_name, o.owner_id,
    (SELECT display_name FROM app_user WHERE id = o.owner_id) AS owner_name,
    o.title, o.amount, o.currency, o.stage_id, o.expected_close, o.closed_at, o.updated_at,
    CASE WHEN ${buildQuietCondition(caller)} THEN ${buildIdleDays(caller)} END AS quiet_days`;
}

/** The columns of OpportunityDto. */
export function buildOpportunityColumns(caller: Caller): Sql {
  return sql`${buildCardColumns(caller)}, o.company_id, o.lost_reason, o.created_at,
    s.name AS stage_name, s.percent AS stage_percent, s.kind AS stage_kind,
    ${buildTeamCondition(caller, "o.owner_id")} AS can_edit,
    c.deleted_at IS NULL AND ${buildCustomerVisibility(caller, "c")} AS can_open_customer,
    to_json(ARRAY(
      SELECT json_build_object('toolId', t.tool_id, 'item', t.item, 'userId', t.user_id,
        'userName', (SELECT display_name FROM app_user WHERE id = t.user_id),
        'createdAt', ${formatJsonTimestamp("t.created_at")})
      FROM checklist_tick t WHERE t.opportunity_id = o.id)) AS ticks`;
}
