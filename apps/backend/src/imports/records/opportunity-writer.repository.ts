import { Injectable } from "@nestjs/common";
import type { StageMoveKind } from "@roundbook/domain/opportunities";
import { getMoveDirection } from "@roundbook/domain/stage-order";
import type { StageKind } from "@roundbook/domain/stages";
import type { Caller } from "../../access/caller.ts";
import { requireFound } from "../../common/api-error.ts";
import { sql } from "../../database/sql.ts";
import { buildBulkInsert } from "./bulk-sql.ts";
import { RECORD_TABLES } from "./record-tables.ts";
import { RecordsRepository } from "./records.repository.ts";
import {
  listUpdatedRecords,
  type OpportunityRecord,
  type RecordUpdate,
  type RecordWriter,
} from "./records.ts";

type Stage = { id: string; kind: StageKind; sortOrder: number };

type StageMove = {
  opportunityId: string;
  fromStageId?: string;
  toStageId: string;
  createdAt: string;
  kind: StageMoveKind;
  reason: string | null;
};

const STAGE_MOVE_TYPES = {
  opportunityId: "uuid",
  fromStageId: "uuid",
  toStageId: "uuid",
  createdAt: "timestamptz",
  kind: "text",
  reason: "text",
};

@Injectable()
export class OpportunityWriterRepository implements RecordWriter<OpportunityRecord> {
  constructor(private readonly records: RecordsRepository) {}

  /** History starts in the imported stage: a file does not say which stages came before. */
  async insertRecords(caller: Caller, opportunities: OpportunityRecord[]): Promise<void> {
    await caller.db.execute(
      buildBulkInsert(
        "opportunity",
        { ...RECORD_TABLES.opportunities.columnTypes, createdAt: "timestamptz" },
        opportunities.map((record) => ({ ...record, createdAt: record.stageEnteredAt })),
        { createdBy: caller.userId },
      ),
    );
    const moves = opportunities.map((record): StageMove => ({
      opportunityId: record.id,
      toStageId: record.stageId,
      createdAt: record.stageEnteredAt,
      kind: "create",
      reason: record.lostReason,
    }));
    await this.insertMoves(caller, moves);
  }

  async updateRecords(
    caller: Caller,
    updates: RecordUpdate<OpportunityRecord>[],
    reason: string,
  ): Promise<void> {
    await this.records.updateRecords(caller, "opportunities", listUpdatedRecords(updates));
    const stages = await caller.db.queryRows<Stage>(sql`SELECT id, kind, sort_order FROM stage`);
    const getStage = (stageId: string): Stage =>
      requireFound(stages.find(({ id }) => id === stageId));
    const moves = updates
      .filter(({ before, after }) => before.stageId !== after.stageId)
      .map(({ before, after }): StageMove => ({
        opportunityId: after.id,
        fromStageId: before.stageId,
        toStageId: after.stageId,
        createdAt: caller.now.toISOString(),
        kind: getMoveDirection(getStage(before.stageId), getStage(after.stageId)),
        reason: after.lostReason ?? reason,
      }));
    await this.insertMoves(caller, moves);
  }

  deleteUnusedRecords(caller: Caller, opportunities: OpportunityRecord[]): Promise<string[]> {
    return this.records.markUnusedDeleted(caller, "opportunities", opportunities);
  }

  private async insertMoves(caller: Caller, moves: StageMove[]): Promise<void> {
    await caller.db.execute(
      buildBulkInsert("stage_move", STAGE_MOVE_TYPES, moves, { byUserId: caller.userId }),
    );
  }
}
