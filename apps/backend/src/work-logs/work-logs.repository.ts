import { Injectable } from "@nestjs/common";
import type { IsoDate } from "@roundbook/domain/dates";
import type { Caller } from "../access/caller.ts";
import { buildAssignments, preparedSql, type Sql, sql } from "../database/sql.ts";
import type { WorkLogFieldsDto } from "./dto/write-work-log.dto.ts";

export type NewWorkLog = WorkLogFieldsDto & {
  id: string;
  eventId: string;
  writtenAt: string;
  occurredAt: string;
};

export type LockedWorkLog = { nextStepAt: IsoDate | null; updatedAt: string };

/** Writes work logs. Each write updates the logs' visits in the same statement. */
@Injectable()
export class WorkLogsRepository {
  lockLog(caller: Caller, id: string): Promise<LockedWorkLog | undefined> {
    return caller.db.queryOptionalRow(preparedSql`
      SELECT next_step_at, updated_at FROM work_log
      WHERE id = ${id} AND deleted_at IS NULL FOR NO KEY UPDATE`);
  }

  async hasOwnLog(caller: Caller, eventId: string): Promise<boolean> {
    const ids = await caller.db.queryColumn(preparedSql`
      SELECT id FROM work_log
      WHERE event_id = ${eventId} AND author_id = ${caller.userId} AND deleted_at IS NULL`);
    return ids.length > 0;
  }

  /** Returns false when the id is taken, or the caller already has a log for the event. */
  async insertLog(caller: Caller, log: NewWorkLog): Promise<boolean> {
    const customerIds = await this.writeLogs(
      caller,
      sql`
      INSERT INTO work_log AS l (id, event_id, author_id, written_at, occurred_at, created_at,
        summary, outcome, next_step, next_step_at)
      SELECT ${log.id}, ${log.eventId}, ${caller.userId}, ${log.writtenAt}, ${log.occurredAt},
        ${caller.now}, ${log.summary}, ${log.outcome}, ${log.nextStep}, ${log.nextStepAt}
      WHERE NOT EXISTS (SELECT FROM visit WHERE id = ${log.id})
      ON CONFLICT DO NOTHING`,
    );
    return customerIds !== null;
  }

  async updateLog(
    caller: Caller,
    id: string,
    changes: Partial<WorkLogFieldsDto> & { deletedAt?: Date },
  ): Promise<void> {
    const assignments = buildAssignments({
      summary: changes.summary,
      outcome: changes.outcome,
      next_step: changes.nextStep,
      next_step_at: changes.nextStepAt,
      deleted_at: changes.deletedAt,
    });
    await this.writeLogs(caller, sql`UPDATE work_log l SET ${assignments} WHERE id = ${id}`);
  }

  /** Returns the customers that the visits left and joined, or null when the event has no logs. */
  syncWithEvent(caller: Caller, eventId: string): Promise<string[] | null> {
    return this.writeLogs(
      caller,
      sql`
      UPDATE work_log l SET occurred_at = least(e.start_at, l.written_at) FROM event e
      WHERE e.id = l.event_id AND l.event_id = ${eventId} AND l.deleted_at IS NULL`,
    );
  }

  /**
   * Runs `logWrite`, an INSERT or UPDATE of `work_log l`. A log has a visit while its event has a
   * customer. Returns the visits' former and current customers, or null when no log was written.
   */
  private async writeLogs(caller: Caller, logWrite: Sql): Promise<string[] | null> {
    const customerIdsByLog = await caller.db.queryColumn<string[]>(preparedSql`
      WITH written AS (
        ${logWrite} RETURNING l.*, (SELECT customer_id FROM event WHERE id = l.event_id)),
      saved_visit AS (
        INSERT INTO visit (id, work_log_id, customer_id, author_id, visited_at, summary,
          created_at, deleted_at)
        SELECT id, id, customer_id, author_id, occurred_at, summary, created_at, deleted_at
        FROM written WHERE customer_id IS NOT NULL
        ON CONFLICT (company_id, id) DO UPDATE SET (customer_id, visited_at, summary, deleted_at) =
          (excluded.customer_id, excluded.visited_at, excluded.summary, excluded.deleted_at)
        WHERE visit.work_log_id = excluded.id),
      removed_visit AS (
        UPDATE visit v SET deleted_at = ${caller.now} FROM written
        WHERE v.work_log_id = written.id AND written.customer_id IS NULL AND v.deleted_at IS NULL)
      SELECT array_remove(ARRAY[written.customer_id,
        (SELECT customer_id FROM visit WHERE id = written.id)], NULL)
      FROM written`);
    return customerIdsByLog.length > 0 ? [...new Set(customerIdsByLog.flat())] : null;
  }
}
