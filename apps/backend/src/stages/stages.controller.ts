import { Body, Controller, Get, Patch, Post, Put, Query } from "@nestjs/common";
import { ApiCreatedResponse, ApiOkResponse } from "@nestjs/swagger";
import { CurrentCaller, MinimumRole } from "../access/access.decorators.ts";
import type { Caller } from "../access/caller.ts";
import { PageQueryDto } from "../common/dto/page.dto.ts";
import { IdParam } from "../common/id-param.decorator.ts";
import { CreateStageDto, ReorderStagesDto, UpdateStageDto } from "./dto/save-stage.dto.ts";
import { StageDto, StagePageDto } from "./dto/stage.dto.ts";
import { StagesService } from "./stages.service.ts";

@Controller("stages")
export class StagesController {
  constructor(private readonly stages: StagesService) {}

  @Get()
  @ApiOkResponse({ type: StagePageDto })
  listStages(@CurrentCaller() caller: Caller, @Query() query: PageQueryDto): Promise<StagePageDto> {
    return this.stages.listStagePage(caller, query);
  }

  @Post()
  @MinimumRole("manager")
  @ApiCreatedResponse({ type: StageDto })
  createStage(@CurrentCaller() caller: Caller, @Body() body: CreateStageDto): Promise<StageDto> {
    return this.stages.createStage(caller, body);
  }

  @Put("order")
  @MinimumRole("manager")
  @ApiOkResponse({ type: StagePageDto })
  async reorderStages(
    @CurrentCaller() caller: Caller,
    @Body() body: ReorderStagesDto,
  ): Promise<StagePageDto> {
    return { items: await this.stages.reorderStages(caller, body), nextCursor: null };
  }

  @Patch(":id")
  @MinimumRole("manager")
  @ApiOkResponse({ type: StageDto })
  updateStage(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body() body: UpdateStageDto,
  ): Promise<StageDto> {
    return this.stages.updateStage(caller, id, body);
  }
}
