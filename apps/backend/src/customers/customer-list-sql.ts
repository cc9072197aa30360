import type { CustomerSort } from "@roundbook/domain/customers";
import type { Caller } from "../access/caller.ts";
import {
  buildCustomerVisibility,
  buildSharedCustomerIdsQuery,
  buildTeamCondition,
  isInTeam,
} from "../access/visibility.ts";
import type { PageRequest } from "../common/paging.ts";
import { joinConditions, joinSql, rawSql, type Sql, sql } from "../database/sql.ts";
import { buildCustomerMatch, buildWatchedIdsQuery } from "./customer-sql.ts";
import type { CustomerFiltersDto } from "./dto/customer-filters.dto.ts";

export type CustomerListRequest = {
  filters: CustomerFiltersDto;
  sort: CustomerSort;
  page: PageRequest;
};

/** Each scope adds to the start-up time of the statement. */
const OWNER_SCOPE_COUNT = 4;

const SORT_KEYS = {
  name: { column: "name", direction: "ASC", comparison: ">" },
  lastVisit: { column: "visit_key", direction: "DESC", comparison: "<" },
};

export function buildSortOrder(sort: CustomerSort, alias: string): Sql {
  const { column, direction } = SORT_KEYS[sort];
  return rawSql(`${alias}.${column} ${direction}, ${alias}.id ${direction}`);
}

/** The rows of `c` that follow the previous page. */
export function buildCursorCondition(sort: CustomerSort, { after }: PageRequest): Sql {
  if (!after) return sql`true`;
  const { column, comparison } = SORT_KEYS[sort];
  return sql`(c.${rawSql(column)}, c.id) ${rawSql(comparison)} (${after[0]}, ${after[1]})`;
}

/**
 * Customers that one index serves. A generic plan knows no values, so each scope must rule the other
 * indexes out: IS TRUE hides a condition from the planner, and OFFSET 0 keeps conditions out of a subquery.
 */
type Scope = {
  /** On the alias `c`. */
  condition: Sql;
  /** Replaces the customer table. */
  source?: Sql;
  /** The scope also has an index by group. */
  hasGroupIndex?: boolean;
};

function selectByIds(idsQuery: Sql): Sql {
  return sql`(SELECT * FROM customer WHERE id = ANY(ARRAY(${idsQuery})) OFFSET 0)`;
}

/** The visible customers among those that `idsQuery` returns. */
export function buildIdScope(caller: Caller, idsQuery: Sql): Scope {
  return { source: selectByIds(idsQuery), condition: buildCustomerVisibility(caller, "c") };
}

/**
 * Disjoint scopes that hold every visible customer that `filters` can match, and no hidden one. A
 * team larger than `maxOwnerScopeCount` shares one scan of the company's sort index.
 */
export function buildVisibleScopes(
  caller: Caller,
  filters: CustomerFiltersDto,
  maxOwnerScopeCount = OWNER_SCOPE_COUNT,
): Scope[] {
  const { teamIds } = caller;
  const poolScope = { condition: sql`c.owner_id IS NULL`, hasGroupIndex: true };
  const buildOwnerScope = (ownerId?: string): Scope => ({
    condition: sql`c.owner_id = ${ownerId}`,
  });
  const guestScope = {
    source: selectByIds(buildSharedCustomerIdsQuery(caller)),
    condition: sql`(${buildTeamCondition(caller, "c.owner_id")}) IS FALSE`,
  };

  if (filters.watched) return [buildIdScope(caller, buildWatchedIdsQuery(caller))];
  if (filters.unowned) return [poolScope];
  if (filters.ownerId) {
    return [isInTeam(caller, filters.ownerId) ? buildOwnerScope(filters.ownerId) : guestScope];
  }
  if (teamIds && teamIds.length <= maxOwnerScopeCount) {
    // Spare scopes compare with NULL and match nothing, so teams of all sizes share one statement.
    const length = teamIds.length === 1 ? 1 : maxOwnerScopeCount;
    const ownerScopes = Array.from({ length }, (_scope, index) => buildOwnerScope(teamIds[index]));
    return [...ownerScopes, poolScope, guestScope];
  }
  return [{ condition: sql`${buildCustomerVisibility(caller, "c")} IS TRUE`, hasGroupIndex: true }];
}

/** The id, sort key and `extraColumns` of the next `page.fetchCount` matches in `scopes`, in order. */
export function buildOrderedScan(
  caller: Caller,
  { filters: { groupId, ...filters }, sort, page }: CustomerListRequest,
  scopes: Scope[],
  extraColumns: string[] = [],
): Sql {
  const columns = rawSql(["id", SORT_KEYS[sort].column, ...extraColumns].join(", "));
  const condition = joinConditions([
    sql`c.deleted_at IS NULL`,
    buildCustomerMatch(caller, filters, "c"),
    buildCursorCondition(sort, page),
  ]);
  const orderAndLimit = sql`ORDER BY ${buildSortOrder(sort, "c")} LIMIT ${page.fetchCount}`;
  const groupMatch = buildCustomerMatch(caller, { groupId }, "c");
  const branches = scopes.map(
    (scope) => sql`(SELECT ${columns} FROM ${scope.source ?? sql`customer`} c
      WHERE ${scope.condition} AND ${condition}
        AND ${scope.hasGroupIndex ? groupMatch : sql`${groupMatch} IS TRUE`} ${orderAndLimit})`,
  );
  return sql`SELECT * FROM (${joinSql(branches, " UNION ALL ")}) c ${orderAndLimit}`;
}
