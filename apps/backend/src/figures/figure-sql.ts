import { getMonthStart } from "@roundbook/domain/dates";
import type { FigureName } from "@roundbook/domain/figures";
import type { Caller } from "../access/caller.ts";
import { getInstantRange } from "../common/periods.ts";
import { rawSql, type Sql, sql } from "../database/sql.ts";
import { buildOverdueCondition } from "../follow-ups/follow-up-sql.ts";
import { buildOpenValue } from "../opportunities/opportunity-sql.ts";
import { buildPersonCondition, type FigureFilter } from "./figure-filter.ts";
import type { RollupReader } from "./rollup-sql.ts";

export type FigureSource = { caller: Caller; filter: FigureFilter; readRollup: RollupReader };

const IS_WON = sql`stage_id = (SELECT id FROM stage WHERE kind = 'won')`;
const IS_LOST = sql`stage_id = (SELECT id FROM stage WHERE kind = 'lost')`;

/** Lost reasons that differ only in case or in surrounding spaces are one reason. */
export function buildReasonKey(reason: Sql): Sql {
  return sql`lower(btrim(${reason}) COLLATE "und-x-icu")`;
}

function selectValue(value: Sql, rows: Sql): Sql {
  return sql`SELECT fact.*, ${value} AS value FROM (${rows}) fact`;
}

function selectOpenValue(rows: Sql): Sql {
  return sql`
    SELECT o.*, ${buildOpenValue()} AS value FROM (SELECT *, quantity AS amount FROM (${rows}) fact) o`;
}

// Multiplying by 0.01 is exact, while PostgreSQL rounds the result of a division.
function selectWeightedValue(rows: Sql): Sql {
  return sql`
    SELECT id, dated_at, owner_id, stage_id, row_count,
      value * ((SELECT jsonb_object_agg(id, percent * 0.01) FROM stage) -> fact.stage_id::text)::numeric AS value
    FROM (${selectOpenValue(rows)}) fact`;
}

/** An opportunity counts once per stage: by its first entry in the period. */
function selectStageEntries({ caller, filter, readRollup }: FigureSource): Sql {
  const { start, end } = getInstantRange(filter.range, caller.timeZone);
  return sql`
    SELECT id, dated_at, owner_id, stage_id, row_count, quantity AS value
    FROM (${readRollup("stage_entry")}) fact
    UNION ALL
    SELECT id, entered_at, owner_id, stage_id, 1, is_converted::integer FROM stage_stay
    WHERE NOT is_deleted AND entered_at >= ${start} AND entered_at < ${end}
      AND previous_entered_at < ${start} AND ${buildPersonCondition(caller, filter, "owner_id")}`;
}

function selectTargets({ caller, filter }: FigureSource, column: string): Sql {
  const { from, to } = filter.range;
  return sql`
    SELECT user_id AS id, month AS dated_at, user_id AS owner_id, 1 AS row_count,
      CASE WHEN covered_days = month_days THEN ${rawSql(column)}
        ELSE ${rawSql(column)}::numeric(32, 20) * covered_days / month_days END AS value
    FROM target,
      LATERAL (SELECT (month + interval '1 month')::date AS next_month) bounds,
      LATERAL (SELECT next_month - month AS month_days,
        least(next_month, ${to}::date + 1) - greatest(month, ${from}::date) AS covered_days) days
    WHERE month BETWEEN ${getMonthStart(from)} AND ${to} AND ${rawSql(column)} IS NOT NULL
      AND ${buildPersonCondition(caller, filter, "user_id")}`;
}

/**
 * The one definition of each figure, for its totals and for its rows alike. Every query has the
 * columns id, dated_at, owner_id, row_count and value, which is not rounded.
 */
export const FIGURE_QUERIES: Record<FigureName, (source: FigureSource) => Sql> = {
  openOpportunities: ({ readRollup }) => selectValue(sql`row_count`, readRollup("pipeline")),
  pipeline: ({ readRollup }) => selectOpenValue(readRollup("pipeline")),
  weightedPipeline: ({ readRollup }) => selectWeightedValue(readRollup("pipeline")),
  closingPipeline: ({ readRollup }) => selectWeightedValue(readRollup("forecast")),
  wonValue: ({ readRollup }) => selectValue(sql`quantity`, readRollup("closed", IS_WON)),
  winRate: ({ readRollup }) => sql`
    ${selectValue(sql`row_count`, readRollup("closed", IS_WON))}
    UNION ALL ${selectValue(sql`0`, readRollup("closed", IS_LOST))}`,
  lostOpportunities: ({ readRollup }) => selectValue(sql`row_count`, readRollup("closed", IS_LOST)),
  visits: ({ readRollup }) => selectValue(sql`row_count`, readRollup("visit")),
  overdueFollowUps: ({ caller, filter }) => sql`
    SELECT id, due_on AS dated_at, owner_id, 1 AS row_count, 1 AS value FROM follow_up
    WHERE ${buildOverdueCondition(caller, "follow_up")}
      AND ${buildPersonCondition(caller, filter, "owner_id")}`,
  stageConversion: selectStageEntries,
  stageDays: ({ readRollup }) => selectValue(sql`quantity / 86400000.0`, readRollup("stage_exit")),
  wonTarget: (source) => selectTargets(source, "won_value"),
  visitTarget: (source) => selectTargets(source, "visit_count"),
};
