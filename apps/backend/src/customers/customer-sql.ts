import { parseSearchTerms } from "@roundbook/domain/search";
import type { Caller } from "../access/caller.ts";
import {
  buildCustomerEditability,
  buildCustomerVisibility,
  buildTeamCondition,
} from "../access/visibility.ts";
import { joinConditions, rawSql, type Sql, sql } from "../database/sql.ts";
import type { CustomerFiltersDto } from "./dto/customer-filters.dto.ts";

// `alias` is the customer table's alias in the calling query.

/**
 * The last day of the group's visit interval, or NULL without one. A customer that was never visited
 * counts from its creation. The sub-select is uncorrelated, so it runs once per statement.
 */
export function buildVisitDueDate(caller: Caller, alias: string): Sql {
  const customer = rawSql(alias);
  return sql`((coalesce(${customer}.last_visit_at, ${customer}.created_at) AT TIME ZONE ${caller.timeZone})::date
    + ((SELECT jsonb_object_agg(id, visit_interval_days) FROM customer_group) ->> ${customer}.group_id::text)::integer)`;
}

/** The customer is past its group's visit interval. */
export function buildVisitOverdueCondition(caller: Caller, alias: string): Sql {
  return sql`(EXISTS (SELECT FROM customer_group WHERE visit_interval_days IS NOT NULL)
    AND ${buildVisitDueDate(caller, alias)} < ${caller.today}::date)`;
}

/** The columns of CustomerDto. */
export function buildCustomerColumns(caller: Caller, alias: string): Sql {
  const c = rawSql(alias);
  return sql`${c}.id, ${c}.company_id, ${c}.name, ${c}.group_id, ${c}.owner_id, ${c}.phone, ${c}.address,
    ${c}.tax_id, ${c}.tags, ${c}.key_notes, ${c}.last_visit_at, ${c}.created_at, ${c}.updated_at,
    (SELECT name FROM customer_group WHERE id = ${c}.group_id) AS group_name,
    (SELECT display_name FROM app_user WHERE id = ${c}.owner_id) AS owner_name,
    (SELECT true FROM watch WHERE user_id = ${caller.userId} AND customer_id = ${c}.id) IS TRUE AS watched,
    (${buildCustomerEditability(caller, alias)}) IS TRUE AS can_edit,
    ${buildVisitDueDate(caller, alias)} AS visit_due_on`;
}

/** An invitation shares a customer as it is now, without its handover notes or former values. */
export function buildChangeLogVisibility(caller: Caller, alias: string): Sql {
  return sql`(${rawSql(alias)}.owner_id IS NULL OR ${buildTeamCondition(caller, `${alias}.owner_id`)})`;
}

export function buildWatchedIdsQuery(caller: Caller): Sql {
  return sql`SELECT customer_id FROM watch WHERE user_id = ${caller.userId}`;
}

/** The filters alone, for a query that handles visibility and deletion itself. */
export function buildCustomerMatch(
  caller: Caller,
  filters: CustomerFiltersDto,
  alias: string,
): Sql {
  const customer = rawSql(alias);
  return joinConditions([
    filters.groupId && sql`${customer}.group_id = ${filters.groupId}`,
    filters.ownerId && sql`${customer}.owner_id = ${filters.ownerId}`,
    filters.unowned && sql`${customer}.owner_id IS NULL`,
    filters.watched && sql`${customer}.id IN (${buildWatchedIdsQuery(caller)})`,
    filters.tag && sql`${filters.tag} = ANY(${customer}.tags)`,
    filters.visitOverdue && buildVisitOverdueCondition(caller, alias),
    ...parseSearchTerms(filters.q ?? "").map(
      (term) => sql`strpos(${customer}.search_text, ${term}) > 0`,
    ),
  ]);
}

/** Exactly the customers that the caller's list shows: visible, not deleted, and matching. */
export function buildCustomerFilterCondition(
  caller: Caller,
  filters: CustomerFiltersDto,
  alias: string,
): Sql {
  return joinConditions([
    sql`${rawSql(alias)}.deleted_at IS NULL`,
    buildCustomerVisibility(caller, alias),
    buildCustomerMatch(caller, filters, alias),
  ]);
}
