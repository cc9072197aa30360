import { Injectable } from "@nestjs/common";
import { addIsoDays } from "@roundbook/domain/dates";
import type { Caller } from "../access/caller.ts";
import { buildEventVisibility, buildTeamCondition } from "../access/visibility.ts";
import type { PageRequest } from "../common/paging.ts";
import { getDayStart } from "../common/periods.ts";
import { joinConditions, preparedSql, type Sql, sql } from "../database/sql.ts";
import type { ListWorkLogsDto } from "./dto/list-work-logs.dto.ts";
import type { WorkLogDto } from "./dto/work-log.dto.ts";
import { buildWorkLogSelect, buildWorkLogVisibility } from "./work-log-sql.ts";

const NEWEST_FIRST = sql`ORDER BY l.occurred_at DESC, l.id DESC`;

function buildPageClauses(filter: Sql, { after, fetchCount }: PageRequest): Sql {
  const condition = joinConditions([
    filter,
    after && sql`(l.occurred_at, l.id) < (${after[0]}, ${after[1]})`,
  ]);
  return sql`WHERE l.deleted_at IS NULL AND ${condition} ${NEWEST_FIRST} LIMIT ${fetchCount}`;
}

@Injectable()
export class WorkLogReadingRepository {
  listTeamLogs(
    caller: Caller,
    { authorId, from, to }: ListWorkLogsDto,
    page: PageRequest,
  ): Promise<WorkLogDto[]> {
    const filter = joinConditions([
      authorId ? sql`l.author_id = ${authorId}` : buildTeamCondition(caller, "l.author_id"),
      from && sql`l.occurred_at >= ${getDayStart(from, caller.timeZone)}`,
      to && sql`l.occurred_at < ${getDayStart(addIsoDays(to, 1), caller.timeZone)}`,
    ]);
    // The page is chosen first, from an index alone. Otherwise PostgreSQL reads every log, then sorts.
    const logs = sql`(SELECT * FROM work_log
      WHERE id = ANY(ARRAY(SELECT id FROM work_log l ${buildPageClauses(filter, page)})))`;
    return caller.db.queryRows(sql`${buildWorkLogSelect(caller, logs)} ${NEWEST_FIRST}`);
  }

  listEventLogs(caller: Caller, eventId: string, page: PageRequest): Promise<WorkLogDto[]> {
    const filter = sql`l.event_id = ${eventId} AND ${buildWorkLogVisibility(caller)}`;
    return caller.db.queryRows(preparedSql`
      ${buildWorkLogSelect(caller)} ${buildPageClauses(filter, page)}`);
  }

  findVisibleLog(caller: Caller, id: string): Promise<WorkLogDto | undefined> {
    return caller.db.queryOptionalRow(preparedSql`
      ${buildWorkLogSelect(caller)}
      WHERE l.id = ${id} AND l.deleted_at IS NULL AND ${buildWorkLogVisibility(caller)}`);
  }

  /** Finds a deleted log too, which is the answer to a repeated create. */
  findOwnLog(caller: Caller, id: string): Promise<WorkLogDto | undefined> {
    return caller.db.queryOptionalRow(preparedSql`
      ${buildWorkLogSelect(caller)} WHERE l.id = ${id} AND l.author_id = ${caller.userId}`);
  }

  async isEventVisible(caller: Caller, eventId: string): Promise<boolean> {
    const ids = await caller.db.queryColumn(preparedSql`
      SELECT e.id FROM event e WHERE e.id = ${eventId} AND ${buildEventVisibility(caller, "e")}`);
    return ids.length > 0;
  }
}
