import { Injectable } from "@nestjs/common";
import type { Caller } from "../access/caller.ts";
import { buildOpportunityVisibility } from "../access/visibility.ts";
import type { PageRequest } from "../common/paging.ts";
import { joinConditions, joinSql, type Sql, sql } from "../database/sql.ts";
import { buildChangeLogVisibility } from "./customer-sql.ts";
import type { HistoryCategory, HistoryEntryDto } from "./dto/history-entry.dto.ts";

const ENTRY_COLUMNS = sql`id, kind, occurred_at, actor_id, subject, old_value, new_value, note, opportunity_id`;

/** Each query selects ENTRY_COLUMNS for `customer c`. */
function buildSourceQueries(caller: Caller): Record<HistoryCategory, Sql> {
  const canReadChanges = buildChangeLogVisibility(caller, "c");
  return {
    visits: sql`
      SELECT id, 'visit', visited_at, author_id, NULL, NULL, NULL, summary, NULL::uuid
      FROM visit WHERE customer_id = c.id AND deleted_at IS NULL`,
    stages: sql`
      SELECT m.id, 'stage_move', m.created_at, m.by_user_id, o.title,
        (SELECT name FROM stage WHERE id = m.from_stage_id),
        (SELECT name FROM stage WHERE id = m.to_stage_id), m.reason, o.id
      FROM opportunity o JOIN stage_move m ON m.opportunity_id = o.id
      WHERE o.customer_id = c.id AND (o.deleted_at IS NULL AND ${buildOpportunityVisibility(caller, "o")}) IS TRUE`,
    owners: sql`
      SELECT id, kind, created_at, by_user_id, NULL,
        (SELECT display_name FROM app_user WHERE id = from_user_id),
        (SELECT display_name FROM app_user WHERE id = to_user_id), note, NULL::uuid
      FROM owner_change WHERE customer_id = c.id AND ${canReadChanges}`,
    fields: sql`
      SELECT id, CASE field WHEN 'merge' THEN 'merge' ELSE 'field_change' END,
        created_at, by_user_id, field, old_value, new_value, NULL, NULL::uuid
      FROM customer_field_change WHERE customer_id = c.id AND ${canReadChanges}
      UNION ALL SELECT c.id, 'created', c.created_at, c.created_by, NULL, NULL, NULL, NULL, NULL`,
  };
}

@Injectable()
export class HistoryRepository {
  /** Up to `fetchCount` entries of each customer, newest first. The customers must be visible. */
  listEntries(
    caller: Caller,
    customerIds: string[],
    { after, fetchCount }: Pick<PageRequest, "after" | "fetchCount">,
    category?: HistoryCategory,
  ): Promise<HistoryEntryDto[]> {
    const queries = buildSourceQueries(caller);
    const source = category ? queries[category] : joinSql(Object.values(queries), " UNION ALL ");
    return caller.db.queryRows(sql`
      SELECT entry.id, c.id AS customer_id, kind, occurred_at, subject, old_value, new_value, note,
        opportunity_id, (SELECT display_name FROM app_user WHERE id = actor_id) AS actor_name
      FROM customer c CROSS JOIN LATERAL (
        SELECT * FROM (${source}) entry(${ENTRY_COLUMNS})
        WHERE ${joinConditions([after && sql`(occurred_at, id) < (${after[0]}, ${after[1]})`])}
        ORDER BY occurred_at DESC, id DESC LIMIT ${fetchCount}
      ) entry
      WHERE c.id = ANY(${customerIds}::uuid[])
      ORDER BY occurred_at DESC, entry.id DESC`);
  }
}
