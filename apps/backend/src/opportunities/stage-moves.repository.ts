import { Injectable } from "@nestjs/common";
import type { Caller } from "../access/caller.ts";
import type { PageRequest } from "../common/paging.ts";
import { formatJsonTimestamp, joinConditions, preparedSql, sql } from "../database/sql.ts";
import type { StageMoveDto } from "./dto/stage-move.dto.ts";
import type { MoveContent } from "./move-content.ts";

type NewMove = MoveContent & {
  opportunityId: string;
  updatedAt: string;
  fromStageId: string;
  toStageId: string;
  ownerId: string;
  /** Null when the target stage is open. */
  closedRate: string | null;
};

@Injectable()
export class StageMovesRepository {
  /** Moves the opportunity and stores the report. Returns false when `updatedAt` is outdated. */
  async insertMove(caller: Caller, move: NewMove): Promise<boolean> {
    const rowCount = await caller.db.execute(preparedSql`
      WITH moved AS (
        UPDATE opportunity SET stage_id = ${move.toStageId}, stage_entered_at = ${caller.now},
          closed_at = ${move.closedRate === null ? null : caller.now},
          closed_rate = ${move.closedRate}, lost_reason = ${move.lostReason},
          owner_id = ${move.ownerId}
        WHERE id = ${move.opportunityId} AND updated_at = ${move.updatedAt}
        RETURNING id, stage_id, stage_entered_at
      ), report AS (
        INSERT INTO stage_report (opportunity_id, stage_id, created_at, author_id, fields, answers)
        SELECT id, stage_id, stage_entered_at, ${caller.userId},
          ${JSON.stringify(move.report?.fields)}, ${JSON.stringify(move.report?.answers)}
        FROM moved WHERE ${move.report !== null}
        RETURNING id
      )
      INSERT INTO stage_move (opportunity_id, to_stage_id, created_at, from_stage_id, by_user_id,
        kind, reason, report_id)
      SELECT id, stage_id, stage_entered_at, ${move.fromStageId}, ${caller.userId},
        ${move.direction}, ${move.lostReason ?? move.reason}, (SELECT id FROM report)
      FROM moved`);
    return rowCount === 1;
  }

  /** The cursor holds a move's id, since sequence_number counts the moves of all companies. */
  listMoves(
    caller: Caller,
    opportunityId: string,
    { after, fetchCount }: PageRequest,
  ): Promise<StageMoveDto[]> {
    const condition = joinConditions([
      sql`m.opportunity_id = ${opportunityId}`,
      after &&
        sql`m.sequence_number < (SELECT sequence_number FROM stage_move WHERE id = ${after[0]})`,
    ]);
    return caller.db.queryRows(preparedSql`
      SELECT m.id, m.kind, m.from_stage_id, m.to_stage_id, m.by_user_id, m.reason, m.created_at,
        (SELECT name FROM stage WHERE id = m.from_stage_id) AS from_stage_name,
        (SELECT name FROM stage WHERE id = m.to_stage_id) AS to_stage_name,
        (SELECT display_name FROM app_user WHERE id = m.by_user_id) AS by_user_name,
        (SELECT json_build_object('id', r.id, 'opportunityId', r.opportunity_id,
            'stageId', r.stage_id, 'authorId', r.author_id, 'fields', r.fields,
            'answers', r.answers, 'createdAt', ${formatJsonTimestamp("r.created_at")})
          FROM stage_report r WHERE r.id = m.report_id) AS report
      FROM stage_move m WHERE ${condition} ORDER BY m.sequence_number DESC LIMIT ${fetchCount}`);
  }

  async isStageInUse(caller: Caller, stageId: string): Promise<boolean> {
    const ids = await caller.db.queryColumn(sql`
      SELECT id FROM opportunity
      WHERE stage_id = ${stageId} AND deleted_at IS NULL AND closed_at IS NULL LIMIT 1`);
    return ids.length > 0;
  }

  /** Includes deleted opportunities, so that a restored one is in a stage that exists. */
  async moveAllOpportunities(
    caller: Caller,
    fromStageId: string,
    toStageId: string,
  ): Promise<void> {
    await caller.db.execute(sql`
      WITH moved AS (
        UPDATE opportunity SET stage_id = ${toStageId}, stage_entered_at = ${caller.now}
        WHERE stage_id = ${fromStageId} RETURNING id, stage_id, stage_entered_at)
      INSERT INTO stage_move (opportunity_id, to_stage_id, created_at, from_stage_id, by_user_id, kind)
      SELECT id, stage_id, stage_entered_at, ${fromStageId}, ${caller.userId}, 'stage_removed'
      FROM moved`);
  }
}
