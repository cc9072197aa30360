import { Injectable } from "@nestjs/common";
import type { Caller } from "../access/caller.ts";
import { sql } from "../database/sql.ts";
import type { StageToolDto } from "./dto/stage.dto.ts";

export type ToolValues = Pick<StageToolDto, "title" | "kind" | "url" | "checklistItems">;

@Injectable()
export class StageToolsRepository {
  findAuthor(caller: Caller, id: string): Promise<{ createdBy: string | null } | undefined> {
    return caller.db.queryOptionalRow(sql`SELECT created_by FROM stage_tool WHERE id = ${id}`);
  }

  async insertTool(caller: Caller, stageId: string, id: string, tool: ToolValues): Promise<void> {
    await caller.db.execute(sql`
      INSERT INTO stage_tool (id, stage_id, title, kind, url, checklist_items, created_by, sort_order)
      VALUES (${id}, ${stageId}, ${tool.title}, ${tool.kind}, ${tool.url}, ${tool.checklistItems},
        ${caller.userId}, (SELECT count(*) FROM stage_tool WHERE stage_id = ${stageId}))`);
  }

  async updateTool(caller: Caller, id: string, tool: ToolValues): Promise<void> {
    await caller.db.execute(sql`
      UPDATE stage_tool SET title = ${tool.title}, kind = ${tool.kind}, url = ${tool.url},
        checklist_items = ${tool.checklistItems}
      WHERE id = ${id}`);
  }

  async deleteTool(caller: Caller, id: string): Promise<void> {
    await caller.db.execute(sql`UPDATE stage_tool SET deleted_at = ${caller.now} WHERE id = ${id}`);
  }
}
