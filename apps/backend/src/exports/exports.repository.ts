import { Injectable } from "@nestjs/common";
import type { TransferKind } from "@roundbook/domain/transfer";
import type { Caller } from "../access/caller.ts";
import { buildOpportunityVisibility } from "../access/visibility.ts";
import { buildCustomerFilterCondition } from "../customers/customer-sql.ts";
import { streamRows } from "../database/cursor.ts";
import { joinConditions, type Sql, sql } from "../database/sql.ts";
import {
  buildClosedCardCondition,
  buildOpenCardCondition,
  buildOwnerCondition,
} from "../opportunities/board-conditions.ts";
import type { ExportQueryDto } from "./dto/export-query.dto.ts";
import type { ExportRow } from "./export-columns.ts";

type QueryBuilder = (caller: Caller, filters: ExportQueryDto) => Sql;

const buildCustomerCondition: QueryBuilder = (caller, filters) =>
  joinConditions([
    buildCustomerFilterCondition(caller, filters, "c"),
    filters.customerId && sql`c.id = ${filters.customerId}`,
  ]);

const buildOpportunityCondition: QueryBuilder = (caller, filters) =>
  joinConditions([
    sql`o.deleted_at IS NULL`,
    buildOpportunityVisibility(caller, "o"),
    filters.ownerId && buildOwnerCondition(caller, filters),
    filters.customerId && sql`o.customer_id = ${filters.customerId}`,
    filters.status && sql`(o.closed_at IS NULL) = ${filters.status === "open"}`,
    (filters.closeMonth || filters.flag) &&
      sql`(${buildOpenCardCondition(caller, filters)}) OR (${buildClosedCardCondition(caller, filters)})`,
  ]);

// Each LATERAL is one index lookup per row. A plain join could become quadratic just after an
// import, while the statistics still describe an empty table.
const QUERY_BUILDERS: Record<TransferKind, QueryBuilder> = {
  users: () => sql`
    SELECT u.id, u.account, u.display_name AS name, u.role, u.active,
      (SELECT account FROM app_user WHERE id = u.manager_id) AS manager_account
    FROM app_user u ORDER BY u.display_name, u.id`,

  customers: (caller, filters) => sql`
    SELECT c.id, c.name, c.phone, c.address, c.tax_id, c.tags, c.key_notes, c.last_visit_at, u.*,
      (SELECT name FROM customer_group WHERE id = c.group_id) AS group_name
    FROM customer c LEFT JOIN ${buildUserLookup(sql`c.owner_id`)} ON true
    WHERE ${buildCustomerCondition(caller, filters)}
    ORDER BY ${filters.sort === "lastVisit" ? sql`c.visit_key DESC, c.id DESC` : sql`c.name, c.id`}`,

  contacts: (caller, filters) => sql`
    SELECT t.id, t.name, t.title, t.phone, t.email, t.customer_id, c.name AS customer_name
    FROM customer c, LATERAL (SELECT * FROM contact WHERE customer_id = c.id OFFSET 0) t
    WHERE t.deleted_at IS NULL AND ${buildCustomerCondition(caller, filters)}
    ORDER BY c.name, c.id, t.name, t.id`,

  opportunities: (caller, filters) => sql`
    SELECT o.id, o.title, o.amount, o.currency, o.expected_close, o.closed_at, o.lost_reason,
      o.closed_rate, o.customer_id, u.*,
      (SELECT name FROM customer WHERE id = o.customer_id) AS customer_name,
      (SELECT name FROM stage WHERE id = o.stage_id) AS stage_name,
      (SELECT initcap(kind) FROM stage WHERE id = o.stage_id) AS status
    FROM opportunity o, ${buildUserLookup(sql`o.owner_id`)}
    WHERE ${buildOpportunityCondition(caller, filters)}
    ORDER BY o.created_at, o.id`,

  visits: (caller, filters) => sql`
    SELECT v.id, v.visited_at, v.summary, v.customer_id, c.name AS customer_name, u.*
    FROM customer c, LATERAL (SELECT * FROM visit WHERE customer_id = c.id OFFSET 0) v,
      ${buildUserLookup(sql`v.author_id`)}
    WHERE v.deleted_at IS NULL AND ${buildCustomerCondition(caller, filters)}
    ORDER BY c.name, c.id, v.visited_at DESC, v.id`,
};

function buildUserLookup(userId: Sql): Sql {
  return sql`LATERAL (SELECT display_name AS user_name, account FROM app_user WHERE id = ${userId} LIMIT 1) u`;
}

@Injectable()
export class ExportsRepository {
  /** A sort of the whole book can outlast the usual statement timeout. */
  async extendStatementTimeout(caller: Caller): Promise<void> {
    await caller.db.extendStatementTimeout();
  }

  async countRows(caller: Caller, kind: TransferKind, filters: ExportQueryDto): Promise<number> {
    const { count } = await caller.db.queryRow<{ count: number }>(sql`
      SELECT count(*) FROM (${QUERY_BUILDERS[kind](caller, filters)}) exported`);
    return count;
  }

  streamRecords(
    caller: Caller,
    kind: TransferKind,
    filters: ExportQueryDto,
  ): AsyncGenerator<ExportRow[]> {
    return streamRows(caller.db, QUERY_BUILDERS[kind](caller, filters));
  }
}
