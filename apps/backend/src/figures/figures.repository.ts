import { Injectable } from "@nestjs/common";
import type { DateRange } from "@roundbook/domain/dates";
import type { FigureName } from "@roundbook/domain/figures";
import type { Caller } from "../access/caller.ts";
import { genericSql, joinSql, preparedSql, rawSql, type Sql, sql } from "../database/sql.ts";
import type { PersonDto } from "./dto/dashboard.dto.ts";
import { buildPersonCondition, buildTeamClause, type FigureFilter } from "./figure-filter.ts";
import { buildReasonKey, FIGURE_QUERIES } from "./figure-sql.ts";
import { FigureTotals, type GroupTotal } from "./figure-totals.ts";
import { createTotalReader } from "./rollup-sql.ts";

const MAX_LOST_REASONS = 8;

const GROUPINGS = {
  none: { key: sql`''`, clause: sql`HAVING count(*) > 0` },
  stage: { key: sql`stage_id::text`, clause: sql`GROUP BY stage_id` },
  person: { key: sql`owner_id::text`, clause: sql`GROUP BY owner_id` },
  range: { key: sql`range_index::text`, clause: sql`GROUP BY range_index` },
};

export type TotalRequest = {
  figure: FigureName;
  groupBy?: keyof typeof GROUPINGS | "reason";
  /** Replaces the filter's range. */
  ranges?: DateRange[];
};

export type OpenStage = { stageId: string; name: string; percent: number };

/** The key of each group is its most frequent spelling. */
function buildReasonGroups(rows: Sql): Sql {
  return sql`
    SELECT (array_agg(reason ORDER BY row_count DESC, reason))[1] AS key,
      sum(row_count) AS row_count, sum(row_count) AS total
    FROM (SELECT reason, sum(row_count) AS row_count FROM (${rows}) figure
      GROUP BY reason HAVING sum(row_count) > 0) spellings
    GROUP BY ${buildReasonKey(sql`reason`)} ORDER BY 2 DESC, 1 LIMIT ${MAX_LOST_REASONS}`;
}

function buildGroups(caller: Caller, filter: FigureFilter, request: TotalRequest): Sql {
  const { figure, groupBy = "none", ranges } = request;
  const readRollup = createTotalReader(caller, filter, {
    isPerPerson: groupBy === "person",
    ranges,
  });
  const rows = FIGURE_QUERIES[figure]({ caller, filter, readRollup });
  if (groupBy === "reason") return buildReasonGroups(rows);
  const { key, clause } = GROUPINGS[groupBy];
  return sql`SELECT ${key} AS key, sum(row_count) AS row_count, sum(value) AS total
    FROM (${rows}) figure ${clause}`;
}

@Injectable()
export class FiguresRepository {
  /** One statement, so that all the figures describe the same moment. */
  async getTotals<Name extends string>(
    caller: Caller,
    filter: FigureFilter,
    requests: Record<Name, TotalRequest>,
  ): Promise<Record<Name, FigureTotals>> {
    const names = Object.keys(requests) as Name[];
    const branches = names.map(
      (name) => sql`SELECT '${rawSql(name)}' AS name, key, row_count::bigint, total::text
        FROM (${buildGroups(caller, filter, requests[name])}) groups`,
    );
    const groups = await caller.db.queryRows<GroupTotal & { name: Name }>(
      genericSql`${buildTeamClause(caller)} ${joinSql(branches, " UNION ALL ")}`,
    );
    return Object.fromEntries(
      names.map((name) => [name, new FigureTotals(groups.filter((group) => group.name === name))]),
    ) as Record<Name, FigureTotals>;
  }

  listOpenStages(caller: Caller): Promise<OpenStage[]> {
    return caller.db.queryRows(preparedSql`
      SELECT id AS stage_id, name, percent FROM stage
      WHERE kind = 'open' AND deleted_at IS NULL ORDER BY sort_order`);
  }

  listPeople(caller: Caller, filter: FigureFilter): Promise<PersonDto[]> {
    return caller.db.queryRows(preparedSql`
      ${buildTeamClause(caller)}
      SELECT id AS user_id, display_name, active FROM app_user
      WHERE ${buildPersonCondition(caller, filter, "id")} ORDER BY display_name, id`);
  }
}
