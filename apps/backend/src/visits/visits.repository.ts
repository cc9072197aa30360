import { Injectable } from "@nestjs/common";
import type { Caller } from "../access/caller.ts";
import type { PageRequest } from "../common/paging.ts";
import { buildAssignments, joinConditions, preparedSql, sql } from "../database/sql.ts";
import type { VisitDto } from "./dto/visit.dto.ts";
import type { VisitFieldsDto } from "./dto/write-visit.dto.ts";
import { buildFormerCustomerAccess } from "./former-access.ts";
import { buildVisitSelect } from "./visit-sql.ts";

export type NewVisit = VisitFieldsDto & { id: string; customerId: string };

export type StoredVisit = {
  customerId: string;
  authorId: string;
  workLogId: string | null;
  visitedAt: string;
  updatedAt: string;
};

@Injectable()
export class VisitsRepository {
  listVisits(
    caller: Caller,
    customerId: string,
    { after, fetchCount }: PageRequest,
  ): Promise<VisitDto[]> {
    const condition = joinConditions([
      sql`v.customer_id = ${customerId} AND v.deleted_at IS NULL`,
      after && sql`(v.visited_at, v.id) < (${after[0]}, ${after[1]})`,
    ]);
    return caller.db.queryRows(preparedSql`
      ${buildVisitSelect(caller)} WHERE ${condition}
      ORDER BY v.visited_at DESC, v.id DESC LIMIT ${fetchCount}`);
  }

  /** Finds deleted visits too. */
  findVisit(caller: Caller, id: string): Promise<VisitDto | undefined> {
    return caller.db.queryOptionalRow(preparedSql`${buildVisitSelect(caller)} WHERE v.id = ${id}`);
  }

  findStoredVisit(caller: Caller, id: string): Promise<StoredVisit | undefined> {
    return caller.db.queryOptionalRow(preparedSql`
      SELECT customer_id, author_id, work_log_id, visited_at, updated_at FROM visit
      WHERE id = ${id} AND deleted_at IS NULL`);
  }

  async hasFormerAccess(
    caller: Caller,
    customerIds: readonly string[],
    visitedAt: string,
  ): Promise<boolean> {
    const { hasAccess } = await caller.db.queryRow<{ hasAccess: boolean }>(preparedSql`
      SELECT ${buildFormerCustomerAccess(caller, customerIds, visitedAt)} AS has_access`);
    return hasAccess;
  }

  /** Returns false when the id is taken, by a visit or by a work log that may yet get one. */
  async insertVisit(caller: Caller, visit: NewVisit): Promise<boolean> {
    const rowCount = await caller.db.execute(preparedSql`
      INSERT INTO visit (id, customer_id, author_id, visited_at, summary, created_at)
      SELECT ${visit.id}, ${visit.customerId}, ${caller.userId}, ${visit.visitedAt},
        ${visit.summary}, ${caller.now}
      WHERE NOT EXISTS (SELECT FROM work_log WHERE id = ${visit.id})
      ON CONFLICT DO NOTHING`);
    return rowCount > 0;
  }

  async updateVisit(
    caller: Caller,
    id: string,
    changes: Partial<VisitFieldsDto> & { deletedAt?: Date },
  ): Promise<void> {
    const assignments = buildAssignments({
      visited_at: changes.visitedAt,
      summary: changes.summary,
      deleted_at: changes.deletedAt,
    });
    await caller.db.execute(preparedSql`UPDATE visit SET ${assignments} WHERE id = ${id}`);
  }
}
