import { Injectable } from "@nestjs/common";
import type { StageKind } from "@roundbook/domain/stages";
import type { Tenant } from "../access/caller.ts";
import { acquireAdvisoryLock, type AdvisoryLockMode } from "../database/advisory-lock.ts";
import { buildAssignments, formatJsonTimestamp, preparedSql, sql } from "../database/sql.ts";
import type { CreateStageDto, UpdateStageDto } from "./dto/save-stage.dto.ts";
import type { StageDto } from "./dto/stage.dto.ts";

type NewStage = CreateStageDto & {
  id: string;
  kind: StageKind;
  sortOrder: number;
  createdBy?: string;
};

/** Selects StageDto rows. */
export const STAGE_SELECT = sql`
  SELECT s.id, s.company_id, s.name, s.percent, s.sort_order, s.kind, s.quiet_days, s.updated_at,
    to_json(ARRAY(
      SELECT json_build_object('id', f.id, 'stageId', f.stage_id, 'label', f.label,
        'type', f.type, 'options', f.options, 'required', f.required, 'sortOrder', f.sort_order,
        'updatedAt', ${formatJsonTimestamp("f.updated_at")})
      FROM stage_field f WHERE f.stage_id = s.id AND f.deleted_at IS NULL
      ORDER BY f.sort_order)) AS fields,
    to_json(ARRAY(
      SELECT json_build_object('id', t.id, 'stageId', t.stage_id, 'title', t.title,
        'kind', t.kind, 'url', t.url, 'checklistItems', t.checklist_items,
        'updatedAt', ${formatJsonTimestamp("t.updated_at")})
      FROM stage_tool t WHERE t.stage_id = s.id AND t.deleted_at IS NULL
      ORDER BY t.sort_order)) AS tools
  FROM stage s WHERE s.deleted_at IS NULL`;

@Injectable()
export class StagesRepository {
  /** An advisory lock, because the ordering rules span rows, including ones not yet inserted. */
  async lockStages(tenant: Tenant, lock: AdvisoryLockMode): Promise<void> {
    await acquireAdvisoryLock(tenant.db, `stages:${tenant.companyId}`, lock);
  }

  listStages(tenant: Tenant): Promise<StageDto[]> {
    return tenant.db.queryRows(preparedSql`${STAGE_SELECT} ORDER BY s.sort_order`);
  }

  findAuthor(tenant: Tenant, id: string): Promise<{ createdBy: string | null } | undefined> {
    return tenant.db.queryOptionalRow(sql`SELECT created_by FROM stage WHERE id = ${id}`);
  }

  async insertStage(tenant: Tenant, stage: NewStage): Promise<void> {
    await tenant.db.execute(preparedSql`
      INSERT INTO stage (id, name, percent, kind, sort_order, quiet_days, created_by)
      VALUES (${stage.id}, ${stage.name}, ${stage.percent}, ${stage.kind}, ${stage.sortOrder},
        ${stage.quietDays}, ${stage.createdBy})`);
  }

  async updateStage(tenant: Tenant, id: string, changes: UpdateStageDto): Promise<void> {
    const { name, percent, quietDays } = changes;
    await tenant.db.execute(sql`
      UPDATE stage SET ${buildAssignments({ name, percent, quiet_days: quietDays })} WHERE id = ${id}`);
  }

  async updateOrder(tenant: Tenant, ids: readonly string[]): Promise<void> {
    await tenant.db.execute(sql`
      UPDATE stage SET sort_order = array_position(${ids}::uuid[], id) - 1
      WHERE id = ANY(${ids}::uuid[])`);
  }

  async deleteStage(tenant: Tenant, id: string): Promise<void> {
    await tenant.db.execute(sql`UPDATE stage SET deleted_at = ${tenant.now} WHERE id = ${id}`);
  }
}
