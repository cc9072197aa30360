import type { DateRange } from "@roundbook/domain/dates";
import type { Caller } from "../access/caller.ts";
import { getInstantRange, type InstantRange } from "../common/periods.ts";
import { joinConditions, rawSql, type Sql, sql } from "../database/sql.ts";
import { buildPersonCondition, type FigureFilter } from "./figure-filter.ts";
import { splitAtMonths } from "./month-split.ts";

/** The calls of create_rollup in the migrations: their keys besides month and owner, and dated_at's type. */
const ROLLUPS = {
  pipeline: { keys: ["stage_id", "currency"], dateType: undefined },
  forecast: { keys: ["stage_id", "currency"], dateType: "date" },
  closed: { keys: ["stage_id", "reason"], dateType: "timestamptz" },
  visit: { keys: [], dateType: "timestamptz" },
  stage_entry: { keys: ["stage_id"], dateType: "timestamptz" },
  stage_exit: { keys: ["stage_id"], dateType: "timestamptz" },
} as const;

type RollupName = keyof typeof ROLLUPS;

/** Builds a query with the columns id, dated_at, owner_id, row_count, quantity and the rollup's keys. */
export type RollupReader = (name: RollupName, condition?: Sql) => Sql;

/** A date has no time zone. PostgreSQL reads a UTC midnight in ISO form as that date. */
function getBounds(caller: Caller, name: RollupName, range: DateRange): InstantRange {
  return getInstantRange(range, ROLLUPS[name].dateType === "date" ? "UTC" : caller.timeZone);
}

/** Reads the individual rows behind a rollup. */
export function createRowReader(caller: Caller, filter: FigureFilter): RollupReader {
  return (name, condition) => {
    const { start, end } = getBounds(caller, name, filter.range);
    return sql`SELECT *, 1 AS row_count FROM ${rawSql(name)}_fact WHERE ${joinConditions([
      buildPersonCondition(caller, filter, "owner_id"),
      ROLLUPS[name].dateType &&
        sql`dated_at >= ${start.toISOString()} AND dated_at < ${end.toISOString()}`,
      condition,
    ])}`;
  };
}

type Span = InstantRange & { rangeIndex: number; sign: number };

function buildSpanTable(spans: Span[], dateType: string): Sql {
  return sql`unnest(
    ${spans.map(({ rangeIndex }) => rangeIndex)}::integer[],
    ${spans.map(({ sign }) => sign)}::integer[],
    ${spans.map(({ start }) => start.toISOString())}::${rawSql(dateType)}[],
    ${spans.map(({ end }) => end.toISOString())}::${rawSql(dateType)}[]
  ) span (range_index, sign, start_at, end_at)`;
}

export type TotalOptions = {
  /** Keeps owner_id, which is otherwise null. */
  isPerPerson?: boolean;
  /** Replaces the filter's range. The column range_index tells these apart. */
  ranges?: DateRange[];
};

/** Reads sums that equal those of createRowReader's rows. Their id and dated_at are null. */
export function createTotalReader(
  caller: Caller,
  filter: FigureFilter,
  { isPerPerson = false, ranges = [filter.range] }: TotalOptions,
): RollupReader {
  return (name, extraCondition) => {
    const { keys, dateType } = ROLLUPS[name];
    const table = rawSql(name);
    const columns = rawSql(
      ["range_index", ...(isPerPerson ? ["owner_id"] : []), ...keys].join(", "),
    );
    const nullColumns = rawSql(
      `NULL::uuid AS id, NULL::timestamptz AS dated_at${isPerPerson ? "" : ", NULL::uuid AS owner_id"}`,
    );
    const condition = joinConditions([
      buildPersonCondition(caller, filter, "owner_id"),
      extraCondition,
    ]);
    const storedSums = sql`${columns}, sum(row_count) AS row_count, sum(quantity) AS quantity`;
    if (!dateType) {
      return sql`SELECT ${nullColumns}, ${storedSums}
        FROM ${table}_total, (SELECT 0 AS range_index) span WHERE ${condition} GROUP BY ${columns}`;
    }

    const splits = ranges.map((range) => splitAtMonths(getBounds(caller, name, range)));
    const months = splits.map((split, rangeIndex) => ({ ...split.months, rangeIndex, sign: 1 }));
    const corrections = splits.flatMap((split, rangeIndex) =>
      split.corrections.map((correction) => ({ ...correction, rangeIndex })),
    );
    return sql`
      SELECT ${nullColumns}, sums.* FROM ${buildSpanTable(months, "date")}, LATERAL (
        SELECT ${storedSums} FROM ${table}_total
        WHERE month >= start_at AND month < end_at AND ${condition} GROUP BY ${columns}) sums
      UNION ALL
      SELECT ${nullColumns}, sums.* FROM ${buildSpanTable(corrections, dateType)}, LATERAL (
        SELECT ${columns}, sign * count(*), sign * sum(quantity) FROM ${table}_fact
        WHERE dated_at >= start_at AND dated_at < end_at AND ${condition} GROUP BY ${columns}) sums`;
  };
}
