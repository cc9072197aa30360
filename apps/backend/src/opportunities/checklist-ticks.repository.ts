import { Injectable } from "@nestjs/common";
import type { Caller } from "../access/caller.ts";
import { preparedSql } from "../database/sql.ts";
import type { SetTickDto } from "./dto/set-tick.dto.ts";

@Injectable()
export class ChecklistTicksRepository {
  /** An item that is already ticked keeps its first user and time. */
  async insertTick(caller: Caller, opportunityId: string, tick: SetTickDto): Promise<void> {
    await caller.db.execute(preparedSql`
      INSERT INTO checklist_tick (opportunity_id, tool_id, item, user_id, created_at)
      VALUES (${opportunityId}, ${tick.toolId}, ${tick.item}, ${caller.userId}, ${caller.now})
      ON CONFLICT DO NOTHING`);
  }

  async deleteTick(caller: Caller, opportunityId: string, tick: SetTickDto): Promise<void> {
    await caller.db.execute(preparedSql`
      DELETE FROM checklist_tick
      WHERE opportunity_id = ${opportunityId} AND tool_id = ${tick.toolId} AND item = ${tick.item}`);
  }
}
