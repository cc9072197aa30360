import { Injectable } from "@nestjs/common";
import type { StageKind } from "@roundbook/domain/stages";
import type { Tenant } from "../access/caller.ts";
import { preparedSql } from "../database/sql.ts";

type NewStage = { name: string; percent: number; kind: StageKind; sortOrder: number };

@Injectable()
export class StagesRepository {
  async insertStage(tenant: Tenant, stage: NewStage): Promise<void> {
    await tenant.db.execute(preparedSql`
      INSERT INTO stage (name, percent, kind, sort_order)
      VALUES (${stage.name}, ${stage.percent}, ${stage.kind}, ${stage.sortOrder})`);
  }
}
