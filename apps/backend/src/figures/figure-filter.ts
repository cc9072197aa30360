import type { DateRange } from "@roundbook/domain/dates";
import { getPeriodRange } from "@roundbook/domain/figure-periods";
import { hasRole } from "@roundbook/domain/roles";
import type { Caller } from "../access/caller.ts";
import { assertInTeam } from "../access/visibility.ts";
import { ApiError, InvalidFieldsError } from "../common/api-error.ts";
import { assertValidPeriod } from "../common/periods.ts";
import { rawSql, type Sql, sql } from "../database/sql.ts";
import type { DashboardQueryDto } from "./dto/figure-query.dto.ts";

/** Whose figures, for which days. Without `userId` they are those of the caller's whole team. */
export type FigureFilter = { userId?: string; range: DateRange };

function resolveRange(caller: Caller, { period, from, to }: DashboardQueryDto): DateRange {
  if (!from && !to) return getPeriodRange(period ?? "month", caller.today);
  if (period) throw new InvalidFieldsError({ period: "Give either a period or from and to" });
  if (!from) throw new InvalidFieldsError({ from: "From is required" });
  if (!to) throw new InvalidFieldsError({ to: "To is required" });
  assertValidPeriod({ from, to });
  return { from, to };
}

export function resolveFilter(
  caller: Caller,
  query: DashboardQueryDto & { userId?: string },
): FigureFilter {
  const isTeam = query.scope === "team";
  if (isTeam && !hasRole(caller, "manager")) throw new ApiError("forbidden");
  if (query.userId) assertInTeam(caller, query.userId);
  return {
    userId: query.userId ?? (isTeam ? undefined : caller.userId),
    range: resolveRange(caller, query),
  };
}

/** Starts a statement that uses buildPersonCondition. It binds the team's ids once for all uses. */
export function buildTeamClause(caller: Caller): Sql {
  return sql`WITH team AS MATERIALIZED (SELECT unnest(${caller.teamIds}::uuid[]) AS id)`;
}

/** `column` names a person whose figures `filter` asks for. */
export function buildPersonCondition(
  caller: Caller,
  { userId }: FigureFilter,
  column: string,
): Sql {
  if (userId) return sql`${rawSql(column)} = ${userId}`;
  if (caller.teamIds === null) return sql`true`;
  // IS TRUE makes the team one hashed filter over an index range, not one scan of it per member.
  return sql`(${rawSql(column)} IN (SELECT id FROM team)) IS TRUE`;
}
