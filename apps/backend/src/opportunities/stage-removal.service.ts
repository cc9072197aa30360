import { Injectable } from "@nestjs/common";
import type { Caller } from "../access/caller.ts";
import { ApiError, InvalidFieldsError } from "../common/api-error.ts";
import { isOpenStage, requireById } from "../stages/stage-checks.ts";
import { StagesService } from "../stages/stages.service.ts";
import { StageMovesRepository } from "./stage-moves.repository.ts";

/** In this area, not in stages/, because removing a stage moves its opportunities. */
@Injectable()
export class StageRemovalService {
  constructor(
    private readonly moves: StageMovesRepository,
    private readonly stages: StagesService,
  ) {}

  async removeStage(caller: Caller, id: string, targetStageId?: string): Promise<void> {
    const stages = await this.stages.lockStages(caller, "update");
    const stage = requireById(stages, id);
    if (!isOpenStage(stage)) throw new ApiError("invalid", `${stage.name} cannot be removed`);
    const remainingStages = stages.filter((other) => isOpenStage(other) && other !== stage);
    const [firstStage] = remainingStages;
    if (!firstStage) throw new ApiError("invalid", "At least one open stage must remain");

    const lacksTarget = targetStageId
      ? !remainingStages.some((other) => other.id === targetStageId)
      : await this.moves.isStageInUse(caller, id);
    if (lacksTarget) {
      throw new InvalidFieldsError({
        targetStageId: `Choose an open stage for the opportunities in ${stage.name}`,
      });
    }
    await this.moves.moveAllOpportunities(caller, id, targetStageId ?? firstStage.id);
    await this.stages.deleteEmptyStage(caller, stage);
  }
}
