import { Injectable } from "@nestjs/common";
import { DEFAULT_STAGES } from "@roundbook/domain/stages";
import type { Tenant } from "../access/caller.ts";
import { StagesRepository } from "./stages.repository.ts";

@Injectable()
export class StagesService {
  constructor(private readonly repository: StagesRepository) {}

  async createDefaultStages(tenant: Tenant): Promise<void> {
    for (const [sortOrder, stage] of DEFAULT_STAGES.entries()) {
      await this.repository.insertStage(tenant, { ...stage, sortOrder });
    }
  }
}
