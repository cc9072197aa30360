import { Injectable } from "@nestjs/common";
import type { Question } from "@roundbook/domain/stage-answers";
import type { Caller } from "../access/caller.ts";
import { buildAssignments, sql } from "../database/sql.ts";

@Injectable()
export class StageFieldsRepository {
  findAuthor(caller: Caller, id: string): Promise<{ createdBy: string | null } | undefined> {
    return caller.db.queryOptionalRow(sql`SELECT created_by FROM stage_field WHERE id = ${id}`);
  }

  async insertField(caller: Caller, stageId: string, field: Question): Promise<void> {
    await caller.db.execute(sql`
      INSERT INTO stage_field (id, stage_id, label, type, options, required, created_by, sort_order)
      VALUES (${field.id}, ${stageId}, ${field.label}, ${field.type}, ${field.options},
        ${field.required}, ${caller.userId},
        (SELECT count(*) FROM stage_field WHERE stage_id = ${stageId}))`);
  }

  async updateField(caller: Caller, id: string, changes: Partial<Question>): Promise<void> {
    const { label, type, options, required } = changes;
    await caller.db.execute(sql`
      UPDATE stage_field SET ${buildAssignments({ label, type, options, required })} WHERE id = ${id}`);
  }

  async updateOrder(caller: Caller, ids: readonly string[]): Promise<void> {
    await caller.db.execute(sql`
      UPDATE stage_field SET sort_order = array_position(${ids}::uuid[], id) - 1
      WHERE id = ANY(${ids}::uuid[])`);
  }

  async deleteField(caller: Caller, id: string): Promise<void> {
    await caller.db.execute(
      sql`UPDATE stage_field SET deleted_at = ${caller.now} WHERE id = ${id}`,
    );
  }
}
