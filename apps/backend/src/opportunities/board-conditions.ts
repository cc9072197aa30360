import { getMonthRange } from "@roundbook/domain/dates";
import type { Caller } from "../access/caller.ts";
import { assertInTeam, buildTeamCondition } from "../access/visibility.ts";
import { getInstantRange } from "../common/periods.ts";
import { joinConditions, type Sql, sql } from "../database/sql.ts";
import type { BoardFiltersDto } from "./dto/board.dto.ts";
import { buildPastCloseCondition, buildQuietCondition } from "./opportunity-sql.ts";

// Which rows of `opportunity o` the board shows. Each condition includes visibility and deleted_at.

export function buildOwnerCondition(caller: Caller, { ownerId }: BoardFiltersDto): Sql {
  if (!ownerId) return buildTeamCondition(caller, "o.owner_id");
  assertInTeam(caller, ownerId);
  return sql`o.owner_id = ${ownerId}`;
}

export function buildOpenCardCondition(caller: Caller, filters: BoardFiltersDto): Sql {
  const month = filters.closeMonth && getMonthRange(`${filters.closeMonth}-01`);
  return joinConditions([
    sql`o.deleted_at IS NULL AND o.closed_at IS NULL`,
    buildOwnerCondition(caller, filters),
    month && sql`o.expected_close BETWEEN ${month.from} AND ${month.to}`,
    filters.flag === "pastClose" && buildPastCloseCondition(caller),
    // A scalar subquery, because a join would read the customer of every open opportunity.
    filters.flag === "quiet" &&
      sql`EXISTS (SELECT FROM stage s WHERE s.id = o.stage_id AND (
        SELECT true FROM customer c WHERE c.id = o.customer_id AND ${buildQuietCondition(caller)}))`,
  ]);
}

export function buildClosedCardCondition(caller: Caller, filters: BoardFiltersDto): Sql {
  const month = getMonthRange(filters.closeMonth ? `${filters.closeMonth}-01` : caller.today);
  const { start, end } = getInstantRange(month, caller.timeZone);
  return joinConditions([
    sql`o.deleted_at IS NULL AND o.closed_at >= ${start} AND o.closed_at < ${end}`,
    buildOwnerCondition(caller, filters),
    // Only an open opportunity can be flagged.
    filters.flag && sql`false`,
  ]);
}
