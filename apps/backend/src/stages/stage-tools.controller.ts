import { Body, Controller, Delete, HttpCode, Patch, Post } from "@nestjs/common";
import { ApiCreatedResponse, ApiNoContentResponse, ApiOkResponse } from "@nestjs/swagger";
import { CurrentCaller, MinimumRole } from "../access/access.decorators.ts";
import type { Caller } from "../access/caller.ts";
import { IdParam } from "../common/id-param.decorator.ts";
import { CreateStageToolDto, UpdateStageToolDto } from "./dto/save-stage-tool.dto.ts";
import { StageToolDto } from "./dto/stage.dto.ts";
import { StageToolsService } from "./stage-tools.service.ts";

@Controller("stages/:id/tools")
@MinimumRole("manager")
export class StageToolsController {
  constructor(private readonly tools: StageToolsService) {}

  @Post()
  @ApiCreatedResponse({ type: StageToolDto })
  createTool(
    @CurrentCaller() caller: Caller,
    @IdParam() stageId: string,
    @Body() body: CreateStageToolDto,
  ): Promise<StageToolDto> {
    return this.tools.createTool(caller, stageId, body);
  }

  @Patch(":toolId")
  @ApiOkResponse({ type: StageToolDto })
  updateTool(
    @CurrentCaller() caller: Caller,
    @IdParam() stageId: string,
    @IdParam("toolId") toolId: string,
    @Body() body: UpdateStageToolDto,
  ): Promise<StageToolDto> {
    return this.tools.updateTool(caller, stageId, toolId, body);
  }

  @Delete(":toolId")
  @HttpCode(204)
  @ApiNoContentResponse()
  deleteTool(
    @CurrentCaller() caller: Caller,
    @IdParam() stageId: string,
    @IdParam("toolId") toolId: string,
  ): Promise<void> {
    return this.tools.deleteTool(caller, stageId, toolId);
  }
}
