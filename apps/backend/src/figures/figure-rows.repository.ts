import { Injectable } from "@nestjs/common";
import type { Caller } from "../access/caller.ts";
import type { PageRequest } from "../common/paging.ts";
import { joinConditions, preparedSql, rawSql, type Sql, sql } from "../database/sql.ts";
import type { FigureQueryDto } from "./dto/figure-query.dto.ts";
import type { FigureRowDto, FigureSummaryDto } from "./dto/figure.dto.ts";
import { buildTeamClause, type FigureFilter } from "./figure-filter.ts";
import { ROW_KINDS } from "./figure-row-sql.ts";
import { buildReasonKey, FIGURE_QUERIES, type FigureSource } from "./figure-sql.ts";
import { FigureTotals, type GroupTotal } from "./figure-totals.ts";
import { createRowReader, createTotalReader } from "./rollup-sql.ts";

export type StoredFigureRow = Partial<FigureRowDto> &
  Pick<FigureRowDto, "id" | "value" | "personName"> & { datedAt: string };

function buildFigureQuery(source: FigureSource, { figure, stageId, reason }: FigureQueryDto): Sql {
  return sql`SELECT * FROM (${FIGURE_QUERIES[figure](source)}) figure WHERE ${joinConditions([
    stageId && sql`stage_id = ${stageId}`,
    reason !== undefined &&
      sql`${buildReasonKey(sql`reason`)} = ${buildReasonKey(sql`${reason}::text`)}`,
  ])}`;
}

@Injectable()
export class FigureRowsRepository {
  async getTotals(
    caller: Caller,
    filter: FigureFilter,
    query: FigureQueryDto,
  ): Promise<FigureTotals> {
    const readRollup = createTotalReader(caller, filter, {});
    const groups = await caller.db.queryRows<GroupTotal>(sql`
      ${buildTeamClause(caller)}
      SELECT '' AS key, sum(row_count)::bigint AS row_count, sum(value)::text AS total
      FROM (${buildFigureQuery({ caller, filter, readRollup }, query)}) figure HAVING count(*) > 0`);
    return new FigureTotals(groups);
  }

  getFilterNames(
    caller: Caller,
    { userId, stageId }: FigureQueryDto,
  ): Promise<Pick<FigureSummaryDto, "personName" | "stageName">> {
    return caller.db.queryRow(preparedSql`
      SELECT (SELECT display_name FROM app_user WHERE id = ${userId}) AS person_name,
        (SELECT name FROM stage WHERE id = ${stageId}) AS stage_name`);
  }

  listRows(
    caller: Caller,
    filter: FigureFilter,
    query: FigureQueryDto,
    { after, fetchCount }: PageRequest,
  ): Promise<StoredFigureRow[]> {
    const { describe, datedBy } = ROW_KINDS[query.figure];
    const direction = rawSql(datedBy === "instant" ? "DESC" : "ASC");
    const comparison = rawSql(datedBy === "instant" ? "<" : ">");
    const readRollup = createRowReader(caller, filter);
    return caller.db.queryRows(sql`
      ${buildTeamClause(caller)}
      SELECT page.id, page.dated_at, trim_scale(page.value::numeric) AS value,
        (SELECT display_name FROM app_user WHERE id = page.owner_id) AS person_name, description.*
      FROM (
        SELECT id, dated_at, owner_id, value
        FROM (${buildFigureQuery({ caller, filter, readRollup }, query)}) figure
        WHERE ${joinConditions([after && sql`(dated_at, id) ${comparison} (${after[0]}, ${after[1]})`])}
        ORDER BY dated_at ${direction}, id ${direction} LIMIT ${fetchCount}
      ) page
      LEFT JOIN LATERAL (${describe(caller)} LIMIT 1) description ON true
      ORDER BY page.dated_at ${direction}, page.id ${direction}`);
  }
}
