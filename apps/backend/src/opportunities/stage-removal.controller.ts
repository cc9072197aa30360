import { Controller, Delete, HttpCode, Query } from "@nestjs/common";
import { ApiNoContentResponse } from "@nestjs/swagger";
import { CurrentCaller, MinimumRole } from "../access/access.decorators.ts";
import type { Caller } from "../access/caller.ts";
import { IdParam } from "../common/id-param.decorator.ts";
import { RemoveStageQueryDto } from "../stages/dto/save-stage.dto.ts";
import { StageRemovalService } from "./stage-removal.service.ts";

@Controller("stages")
export class StageRemovalController {
  constructor(private readonly removal: StageRemovalService) {}

  @Delete(":id")
  @MinimumRole("manager")
  @HttpCode(204)
  @ApiNoContentResponse()
  removeStage(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Query() query: RemoveStageQueryDto,
  ): Promise<void> {
    return this.removal.removeStage(caller, id, query.targetStageId);
  }
}
