import { Injectable } from "@nestjs/common";
import type { Caller } from "../access/caller.ts";
import type { PageRequest } from "../common/paging.ts";
import { genericSql, joinConditions, type Sql, sql } from "../database/sql.ts";
import type { StageDto } from "../stages/dto/stage.dto.ts";
import {
  buildClosedCardCondition,
  buildOpenCardCondition,
  buildOwnerCondition,
} from "./board-conditions.ts";
import type { BoardColumnDto, BoardFiltersDto } from "./dto/board.dto.ts";
import type { OpportunityCardDto } from "./dto/opportunity.dto.ts";
import { buildCardColumns } from "./opportunity-columns.ts";
import { buildClosedValue, buildOpenValue } from "./opportunity-sql.ts";

type ColumnTotal = Omit<BoardColumnDto, "items" | "nextCursor">;

// A page of stage `s` is first found as an array of ids, which needs only the index.

function buildOpenPageIds(
  caller: Caller,
  filters: BoardFiltersDto,
  { after, fetchCount }: PageRequest,
): Sql {
  const condition = joinConditions([
    buildOpenCardCondition(caller, filters),
    after && sql`(o.expected_close, o.id) > (${after[0]}, ${after[1]})`,
  ]);
  return sql`ARRAY(SELECT o.id FROM opportunity o WHERE o.stage_id = s.id AND ${condition}
    ORDER BY o.expected_close, o.id LIMIT ${fetchCount})`;
}

function buildClosedPageIds(
  caller: Caller,
  filters: BoardFiltersDto,
  { after, fetchCount }: PageRequest,
): Sql {
  const condition = joinConditions([
    buildClosedCardCondition(caller, filters),
    after && sql`(o.closed_at, o.id) < (${after[0]}, ${after[1]})`,
  ]);
  return sql`ARRAY(SELECT o.id FROM opportunity o WHERE o.stage_id = s.id AND ${condition}
    ORDER BY o.closed_at DESC, o.id DESC LIMIT ${fetchCount})`;
}

function buildCardsQuery(caller: Caller, stageCondition: Sql, pageIds: Sql): Sql {
  return genericSql`
    SELECT ${buildCardColumns(caller)}
    FROM stage s CROSS JOIN unnest(${pageIds}) WITH ORDINALITY page(id, position)
      JOIN opportunity o ON o.id = page.id JOIN customer c ON c.id = o.customer_id
    WHERE ${stageCondition} ORDER BY page.position`;
}

/** The count and amount of stage `s` per currency, from the rollups unless a flag needs the rows. */
function buildOpenSums(caller: Caller, filters: BoardFiltersDto): Sql {
  if (filters.flag) {
    return sql`SELECT o.currency, count(*), sum(o.amount) AS amount FROM opportunity o
      WHERE o.stage_id = s.id AND ${buildOpenCardCondition(caller, filters)} GROUP BY o.currency`;
  }
  const monthStart = filters.closeMonth && `${filters.closeMonth}-01`;
  const condition = joinConditions([
    buildOwnerCondition(caller, filters),
    monthStart && sql`o.month = ${monthStart}`,
  ]);
  return sql`SELECT o.currency, sum(o.row_count) AS count, sum(o.quantity) AS amount
    FROM ${monthStart ? sql`forecast_total` : sql`pipeline_total`} o
    WHERE o.stage_id = s.id AND ${condition} GROUP BY o.currency`;
}

@Injectable()
export class BoardRepository {
  listColumnTotals(caller: Caller, filters: BoardFiltersDto): Promise<ColumnTotal[]> {
    return caller.db.queryRows(genericSql`
      SELECT s.id AS stage_id, s.name, s.percent, s.kind,
        coalesce(sum(part.count), 0)::bigint AS count, round(coalesce(sum(part.value), 0), 2) AS total
      FROM stage s LEFT JOIN LATERAL (
        SELECT o.count, ${buildOpenValue()} AS value FROM (${buildOpenSums(caller, filters)}) o
        WHERE s.kind = 'open'
        UNION ALL
        SELECT count(*), sum(${buildClosedValue()}) FROM opportunity o
        WHERE s.kind <> 'open' AND o.stage_id = s.id AND ${buildClosedCardCondition(caller, filters)}
      ) part ON true
      WHERE s.deleted_at IS NULL GROUP BY s.company_id, s.id ORDER BY s.sort_order`);
  }

  /** The first page of every column. Cards of one column keep their order. */
  listFirstCards(
    caller: Caller,
    filters: BoardFiltersDto,
    page: PageRequest,
  ): Promise<OpportunityCardDto[]> {
    const pageIds = sql`CASE s.kind WHEN 'open' THEN ${buildOpenPageIds(caller, filters, page)}
      ELSE ${buildClosedPageIds(caller, filters, page)} END`;
    return caller.db.queryRows(buildCardsQuery(caller, sql`s.deleted_at IS NULL`, pageIds));
  }

  listColumnCards(
    caller: Caller,
    stage: StageDto,
    filters: BoardFiltersDto,
    page: PageRequest,
  ): Promise<OpportunityCardDto[]> {
    const buildPageIds = stage.kind === "open" ? buildOpenPageIds : buildClosedPageIds;
    return caller.db.queryRows(
      buildCardsQuery(caller, sql`s.id = ${stage.id}`, buildPageIds(caller, filters, page)),
    );
  }
}
