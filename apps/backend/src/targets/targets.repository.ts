import { Injectable } from "@nestjs/common";
import { getMonthStart } from "@roundbook/domain/dates";
import type { Caller } from "../access/caller.ts";
import { buildTeamCondition } from "../access/visibility.ts";
import type { PageRequest } from "../common/paging.ts";
import { joinConditions, preparedSql, type Sql, sql } from "../database/sql.ts";
import type { SetTargetDto, TargetDto } from "./dto/target.dto.ts";

function selectTargets(month: string): Sql {
  return sql`
    SELECT u.id AS user_id, u.display_name, u.active, ${month}::text AS month, target.won_value,
      target.visit_count AS visits, target.updated_at
    FROM app_user u LEFT JOIN target ON target.user_id = u.id AND target.month = ${getMonthStart(month)}`;
}

@Injectable()
export class TargetsRepository {
  /** One row for each active team member, and for each leaver who has a target. */
  listTargets(
    caller: Caller,
    month: string,
    { after, fetchCount }: PageRequest,
  ): Promise<TargetDto[]> {
    return caller.db.queryRows(sql`
      ${selectTargets(month)}
      WHERE ${joinConditions([
        buildTeamCondition(caller, "u.id"),
        sql`u.active OR num_nonnulls(target.won_value, target.visit_count) > 0`,
        after && sql`(u.display_name, u.id) > (${after[0]}, ${after[1]})`,
      ])}
      ORDER BY u.display_name, u.id LIMIT ${fetchCount}`);
  }

  findTarget(caller: Caller, userId: string, month: string): Promise<TargetDto | undefined> {
    return caller.db.queryOptionalRow(preparedSql`${selectTargets(month)} WHERE u.id = ${userId}`);
  }

  /** Returns false when the stored version is not `target.updatedAt`. */
  async upsertTarget(caller: Caller, target: SetTargetDto): Promise<boolean> {
    const rowCount = await caller.db.execute(preparedSql`
      INSERT INTO target (user_id, month, won_value, visit_count)
      VALUES (${target.userId}, ${getMonthStart(target.month)}, ${target.wonValue}, ${target.visits})
      ON CONFLICT (company_id, month, user_id) DO UPDATE
      SET won_value = excluded.won_value, visit_count = excluded.visit_count
      WHERE target.updated_at = ${target.updatedAt}`);
    return rowCount === 1;
  }

  /** Returns the number of people who got the previous month's target. */
  copyPreviousMonth(caller: Caller, month: string): Promise<number> {
    return caller.db.execute(sql`
      INSERT INTO target (user_id, month, won_value, visit_count)
      SELECT u.id, ${getMonthStart(month)}, previous.won_value, previous.visit_count
      FROM target previous JOIN app_user u ON u.id = previous.user_id
      WHERE previous.month = ${getMonthStart(month, -1)} AND u.active AND ${buildTeamCondition(caller, "u.id")}
        AND num_nonnulls(previous.won_value, previous.visit_count) > 0
      ORDER BY u.id
      ON CONFLICT (company_id, month, user_id) DO UPDATE
      SET won_value = excluded.won_value, visit_count = excluded.visit_count
      WHERE num_nonnulls(target.won_value, target.visit_count) = 0`);
  }
}
