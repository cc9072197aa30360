import { Injectable } from "@nestjs/common";
import type { Caller, Tenant } from "../../access/caller.ts";
import { buildTeamCondition } from "../../access/visibility.ts";
import type { PageRequest } from "../../common/paging.ts";
import { joinConditions, type Sql, sql } from "../../database/sql.ts";
import type { ImportDto, ImportSummaryDto } from "../dto/import.dto.ts";
import type { ImportOutcome } from "../planning/tally.ts";
import type { UndoOutcome } from "../undo/undo.service.ts";

export type NewJob = Pick<ImportDto, "kind" | "fileName" | "dryRun" | "rowCount"> & {
  lockKey: number;
};

const SUMMARY_COLUMNS = sql`j.id, j.kind, j.file_name, j.dry_run, j.created_at, j.status, j.undo_status,
  j.failure, j.progress, j.row_count, j.created, j.updated, j.unchanged + j.refused AS skipped,
  j.unchanged, j.refused, j.customers_created, j.undone, j.kept,
  (SELECT display_name FROM app_user WHERE id = j.created_by) AS author_name`;

/** An import is visible to its author and the author's managers; one of users, only to administrators. */
function buildVisibility(caller: Caller): Sql {
  return joinConditions([
    buildTeamCondition(caller, "j.created_by"),
    caller.role !== "admin" && sql`j.kind <> 'users'`,
  ]);
}

@Injectable()
export class JobsRepository {
  findJob(caller: Caller, id: string): Promise<Omit<ImportDto, "problems"> | undefined> {
    return caller.db.queryOptionalRow(sql`
      SELECT ${SUMMARY_COLUMNS}, j.notes, j.samples FROM import_job j
      WHERE j.id = ${id} AND ${buildVisibility(caller)}`);
  }

  listImports(caller: Caller, { after, fetchCount }: PageRequest): Promise<ImportSummaryDto[]> {
    const condition = joinConditions([
      sql`NOT j.dry_run`,
      buildVisibility(caller),
      after && sql`(j.created_at, j.id) < (${after[0]}, ${after[1]})`,
    ]);
    return caller.db.queryRows(sql`
      SELECT ${SUMMARY_COLUMNS} FROM import_job j WHERE ${condition}
      ORDER BY j.created_at DESC, j.id DESC LIMIT ${fetchCount}`);
  }

  async insertJob(caller: Caller, job: NewJob): Promise<string> {
    const { id } = await caller.db.queryRow<{ id: string }>(sql`
      INSERT INTO import_job (kind, file_name, dry_run, row_count, lock_key, created_by, created_at)
      VALUES (${job.kind}, ${job.fileName}, ${job.dryRun}, ${job.rowCount}, ${job.lockKey},
        ${caller.userId}, ${caller.now})
      RETURNING id`);
    return id;
  }

  async finishImport(caller: Caller, id: string, outcome: ImportOutcome): Promise<void> {
    await caller.db.execute(sql`
      UPDATE import_job SET status = 'done', progress = 1, created = ${outcome.created},
        updated = ${outcome.updated}, unchanged = ${outcome.unchanged}, refused = ${outcome.refused},
        customers_created = ${outcome.customersCreated}, notes = ${JSON.stringify(outcome.notes)},
        samples = ${JSON.stringify(outcome.samples)}
      WHERE id = ${id}`);
  }

  async startUndo(caller: Caller, id: string, lockKey: number): Promise<void> {
    await caller.db.execute(sql`
      UPDATE import_job SET undo_status = 'running', progress = 0, failure = NULL, lock_key = ${lockKey}
      WHERE id = ${id}`);
  }

  async finishUndo(caller: Caller, id: string, { undone, kept }: UndoOutcome): Promise<void> {
    await caller.db.execute(sql`
      UPDATE import_job SET undo_status = 'done', progress = 1, undone = ${undone}, kept = ${kept}
      WHERE id = ${id}`);
  }

  async deleteDryRuns(tenant: Tenant, createdBefore: Date): Promise<void> {
    await tenant.db.execute(
      sql`DELETE FROM import_job WHERE dry_run AND created_at < ${createdBefore}`,
    );
  }
}
