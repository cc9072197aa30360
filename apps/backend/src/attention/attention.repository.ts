import { Injectable } from "@nestjs/common";
import { MAX_URGENCY_DAYS, URGENCY_STEP_DAYS } from "@roundbook/domain/attention";
import type { Caller } from "../access/caller.ts";
import { buildCustomerVisibility, buildEventVisibility } from "../access/visibility.ts";
import type { PageRequest } from "../common/paging.ts";
import { buildVisitDueDate, buildVisitOverdueCondition } from "../customers/customer-sql.ts";
import { genericSql, joinConditions, type Sql, sql } from "../database/sql.ts";
import {
  buildIdleDays,
  buildOpenValue,
  buildPastCloseCondition,
  buildQuietCondition,
} from "../opportunities/opportunity-sql.ts";
import type { AttentionItemDto } from "./dto/attention.dto.ts";

function selectOpenOpportunities(caller: Caller): Sql {
  return sql`
    SELECT o.id, o.customer_id, o.title, ${buildOpenValue()} AS open_value,
      ${buildOpenValue()} * s.percent * 0.01 AS weighted_value, ${buildIdleDays(caller)} AS idle_days,
      CASE WHEN ${buildPastCloseCondition(caller)} THEN ${caller.today}::date - o.expected_close END AS days_past_close,
      CASE WHEN ${buildQuietCondition(caller)} THEN ${buildIdleDays(caller)} - s.quiet_days END AS days_past_quiet
    FROM opportunity o JOIN stage s ON s.id = o.stage_id JOIN customer c ON c.id = o.customer_id
    WHERE o.owner_id = ${caller.userId} AND o.deleted_at IS NULL AND o.closed_at IS NULL`;
}

/**
 * Reads the common table expression open_opportunity. Customers get their values by grouping, not
 * by a join, which PostgreSQL plans as a nested loop because it underestimates one owner's rows.
 */
function selectCandidates(caller: Caller): Sql {
  return sql`
    SELECT id, customer_id, id AS opportunity_id, title AS opportunity_title, open_value, weighted_value,
      CASE WHEN days_past_close IS NULL THEN 'quiet' ELSE 'past_close' END AS reason,
      coalesce(days_past_close, idle_days) AS days, greatest(days_past_close, days_past_quiet) AS days_late
    FROM open_opportunity WHERE days_past_close IS NOT NULL OR days_past_quiet IS NOT NULL
    UNION ALL
    SELECT id, id, NULL, NULL, sum(open_value), sum(weighted_value), 'visit_overdue', NULL, max(days_late)
    FROM (
      SELECT c.id, 0 AS open_value, 0 AS weighted_value,
        ${caller.today}::date - ${buildVisitDueDate(caller, "c")} AS days_late
      FROM customer c
      WHERE c.owner_id = ${caller.userId} AND c.deleted_at IS NULL AND ${buildVisitOverdueCondition(caller, "c")}
      UNION ALL SELECT customer_id, open_value, weighted_value, NULL FROM open_opportunity
    ) parts GROUP BY id HAVING max(days_late) IS NOT NULL`;
}

// An event about one opportunity does not take care of the customer's other opportunities.
function buildScheduledCondition(caller: Caller): Sql {
  return sql`EXISTS (SELECT FROM event e
    WHERE e.customer_id = item.customer_id AND e.end_at > ${caller.now} AND e.cancelled_at IS NULL
      AND (e.opportunity_id = item.opportunity_id) IS NOT FALSE
      AND ${buildEventVisibility(caller, "e")} IS TRUE)`;
}

@Injectable()
export class AttentionRepository {
  listItems(caller: Caller, { after, fetchCount }: PageRequest): Promise<AttentionItemDto[]> {
    // OFFSET 0 sorts first, so that events are looked up only until the page is full.
    return caller.db.queryRows(genericSql`
      WITH open_opportunity AS (${selectOpenOpportunities(caller)}),
      item AS (
        SELECT * FROM (
          SELECT *, (weighted_value * (${URGENCY_STEP_DAYS} + least(days_late, ${MAX_URGENCY_DAYS})))::float AS priority
          FROM (${selectCandidates(caller)}) candidate
        ) ranked
        WHERE ${joinConditions([after && sql`(priority, days_late, id) < (${after[0]}, ${after[1]}, ${after[2]})`])}
        ORDER BY priority DESC, days_late DESC, id DESC OFFSET 0
      ),
      page AS (
        SELECT * FROM item WHERE ${buildScheduledCondition(caller)} IS FALSE
        ORDER BY priority DESC, days_late DESC, id DESC LIMIT ${fetchCount}
      )
      SELECT page.id, reason, customer_id, c.name AS customer_name, opportunity_id, opportunity_title,
        coalesce(days, days_late + (SELECT visit_interval_days FROM customer_group WHERE id = c.group_id)) AS days,
        days_late, round(open_value, 2) AS open_value, priority, can_plan_visit,
        CASE WHEN can_plan_visit THEN c.address END AS customer_address
      FROM page JOIN customer c ON c.id = page.customer_id,
        LATERAL (SELECT ${buildCustomerVisibility(caller, "c")} IS TRUE AS can_plan_visit) access
      ORDER BY priority DESC, days_late DESC, page.id DESC`);
  }
}
