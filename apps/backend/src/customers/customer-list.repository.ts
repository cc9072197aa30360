import { Injectable } from "@nestjs/common";
import { parseSearchTerms } from "@roundbook/domain/search";
import type { Caller } from "../access/caller.ts";
import { buildCustomerVisibility } from "../access/visibility.ts";
import type { PageRequest } from "../common/paging.ts";
import { genericSql, joinSql, type Sql, sql } from "../database/sql.ts";
import {
  buildCursorCondition,
  buildIdScope,
  buildOrderedScan,
  buildSortOrder,
  buildVisibleScopes,
  type CustomerListRequest,
} from "./customer-list-sql.ts";
import {
  buildCustomerColumns,
  buildCustomerFilterCondition,
  buildCustomerMatch,
} from "./customer-sql.ts";
import type { CustomerDto } from "./dto/customer.dto.ts";
import type { TagDto } from "./dto/tag.dto.ts";

// Each match extends the probe, so it continues only while matches are common.
export const INITIAL_PROBE_ROW_COUNT = 120;
const PROBE_ROWS_PER_MATCH = 40;
// The probe reads the table row of each customer that it passes. A scope for each team member spares
// it the customers of other teams.
const PROBE_OWNER_SCOPE_COUNT = 16;

/** Sorts the search index's matches first (OFFSET 0), and reads customers until the page is full. */
function buildSortedSearch(
  caller: Caller,
  { filters, page }: CustomerListRequest,
  terms: string[],
): Sql {
  return sql`
    SELECT found.* FROM (
      SELECT * FROM (SELECT id, name COLLATE "und-x-icu" FROM search_customers(${terms})) c
      WHERE ${buildCursorCondition("name", page)} ORDER BY ${buildSortOrder("name", "c")} OFFSET 0
    ) found
    WHERE (SELECT ${buildCustomerFilterCondition(caller, filters, "c")} FROM customer c WHERE c.id = found.id)
    ORDER BY ${buildSortOrder("name", "found")} LIMIT ${page.fetchCount}`;
}

/** Finds the page through the search and tag indexes. Undefined when neither filter is set. */
function buildIndexedScan(caller: Caller, request: CustomerListRequest): Sql | undefined {
  const { q = "", tag } = request.filters;
  const terms = parseSearchTerms(q);
  if (terms.length === 0 && !tag) return undefined;
  if (request.sort === "name" && !tag) return buildSortedSearch(caller, request, terms);

  const idQueries: Sql[] = [];
  if (terms.length > 0) idQueries.push(sql`SELECT id FROM search_customers(${terms})`);
  if (tag) idQueries.push(sql`SELECT customer_id FROM customer_tag WHERE tag = ${tag}`);
  return buildOrderedScan(caller, request, [
    buildIdScope(caller, joinSql(idQueries, " INTERSECT ")),
  ]);
}

/** No index sorts a group by last visit, so the best plan for that depends on the group's size. */
function chooseSqlTag({ filters, sort }: CustomerListRequest): typeof sql {
  return filters.groupId && sort === "lastVisit" ? sql : genericSql;
}

/** LIMIT keeps this a primary-key lookup for each row of `page`. */
function buildDetailJoin(caller: Caller): Sql {
  return sql`CROSS JOIN LATERAL (
    SELECT ${buildCustomerColumns(caller, "c")} FROM customer c WHERE c.id = page.id LIMIT 1) detail`;
}

@Injectable()
export class CustomerListRepository {
  /**
   * An index lookup costs as much as there are matches in the company, so a search or tag first
   * probes the next rows in sort order, which fills the page whenever matches are common.
   */
  async listCustomers(caller: Caller, request: CustomerListRequest): Promise<CustomerDto[]> {
    const indexedScan = buildIndexedScan(caller, request);
    if (indexedScan) {
      return (
        (await this.probeScopes(caller, request)) ?? this.fetchPage(caller, request, indexedScan)
      );
    }
    const scopes = buildVisibleScopes(caller, request.filters);
    return this.fetchPage(caller, request, buildOrderedScan(caller, request, scopes));
  }

  /** The tags of visible customers. The recursion skips from each distinct tag to the next. */
  listTags(caller: Caller, { after, fetchCount }: PageRequest): Promise<TagDto[]> {
    return caller.db.queryRows(sql`
      WITH RECURSIVE distinct_tag(name) AS (
        (SELECT tag FROM customer_tag WHERE tag > ${after?.[0] ?? ""} ORDER BY tag LIMIT 1)
        UNION ALL
        SELECT following.tag FROM distinct_tag,
          LATERAL (SELECT tag FROM customer_tag WHERE tag > name ORDER BY tag LIMIT 1) following
      )
      SELECT name FROM distinct_tag
      WHERE (SELECT true FROM customer_tag t WHERE t.tag = distinct_tag.name
        AND (SELECT ${buildCustomerVisibility(caller, "c")} FROM customer c WHERE c.id = t.customer_id)
        LIMIT 1)
      LIMIT ${fetchCount}`);
  }

  private fetchPage(
    caller: Caller,
    request: CustomerListRequest,
    scan: Sql,
  ): Promise<CustomerDto[]> {
    return caller.db.queryRows(chooseSqlTag(request)`
      SELECT detail.* FROM (${scan}) page ${buildDetailJoin(caller)}
      ORDER BY ${buildSortOrder(request.sort, "page")}`);
  }

  /**
   * Returns undefined when the probe ends before the page is full. Rows past its end pass the filter,
   * which fills the LIMIT and so stops the scan.
   */
  private async probeScopes(
    caller: Caller,
    { filters: { q, tag, ...filters }, sort, page }: CustomerListRequest,
  ): Promise<CustomerDto[] | undefined> {
    const scopes = buildVisibleScopes(caller, filters, PROBE_OWNER_SCOPE_COUNT);
    const maxRowCount = INITIAL_PROBE_ROW_COUNT + PROBE_ROWS_PER_MATCH * page.fetchCount;
    const probeRequest = { filters, sort, page: { ...page, fetchCount: maxRowCount } };
    const match = buildCustomerMatch(caller, { q, tag }, "c");
    const order = buildSortOrder(sort, "c");
    const rows = await caller.db.queryRows<CustomerDto & { isProbeEnd: boolean }>(chooseSqlTag(
      probeRequest,
    )`
      SELECT detail.*, page.is_probe_end FROM (
        SELECT * FROM (
          SELECT *, row_number() OVER so_far >= ${INITIAL_PROBE_ROW_COUNT}
            + ${PROBE_ROWS_PER_MATCH} * count(*) FILTER (WHERE ${match}) OVER so_far AS is_probe_end
          FROM (${buildOrderedScan(caller, probeRequest, scopes, ["search_text", "tags"])}) c
          WINDOW so_far AS (ORDER BY ${order} ROWS UNBOUNDED PRECEDING)
        ) c
        WHERE is_probe_end OR (${match})
        ORDER BY ${order} LIMIT ${page.fetchCount}
      ) page ${buildDetailJoin(caller)}
      ORDER BY ${buildSortOrder(sort, "page")}`);
    if (rows.some(({ isProbeEnd }) => isProbeEnd)) return undefined;
    return rows.map(({ isProbeEnd, ...customer }) => customer);
  }
}
