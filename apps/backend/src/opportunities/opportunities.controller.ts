import { Body, Controller, Delete, Get, HttpCode, Patch, Post, Put, Query } from "@nestjs/common";
import { ApiCreatedResponse, ApiNoContentResponse, ApiOkResponse } from "@nestjs/swagger";
import { CurrentCaller } from "../access/access.decorators.ts";
import type { Caller } from "../access/caller.ts";
import { PageQueryDto } from "../common/dto/page.dto.ts";
import { IdParam } from "../common/id-param.decorator.ts";
import { ChecklistTicksService } from "./checklist-ticks.service.ts";
import { ListOpportunitiesDto } from "./dto/list-opportunities.dto.ts";
import { MoveOpportunityDto } from "./dto/move-opportunity.dto.ts";
import { OpportunityDto, OpportunityPageDto } from "./dto/opportunity.dto.ts";
import { CreateOpportunityDto, UpdateOpportunityDto } from "./dto/save-opportunity.dto.ts";
import { SetTickDto } from "./dto/set-tick.dto.ts";
import { StageMovePageDto } from "./dto/stage-move.dto.ts";
import { OpportunitiesService } from "./opportunities.service.ts";
import { StageMovesService } from "./stage-moves.service.ts";

@Controller("opportunities")
export class OpportunitiesController {
  constructor(
    private readonly opportunities: OpportunitiesService,
    private readonly moves: StageMovesService,
    private readonly ticks: ChecklistTicksService,
  ) {}

  @Get()
  @ApiOkResponse({ type: OpportunityPageDto })
  listOpportunities(
    @CurrentCaller() caller: Caller,
    @Query() query: ListOpportunitiesDto,
  ): Promise<OpportunityPageDto> {
    return this.opportunities.listOpportunities(caller, query);
  }

  @Post()
  @ApiCreatedResponse({ type: OpportunityDto })
  createOpportunity(
    @CurrentCaller() caller: Caller,
    @Body() body: CreateOpportunityDto,
  ): Promise<OpportunityDto> {
    return this.opportunities.createOpportunity(caller, body);
  }

  @Get(":id")
  @ApiOkResponse({ type: OpportunityDto })
  getOpportunity(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<OpportunityDto> {
    return this.opportunities.getOpportunity(caller, id);
  }

  @Patch(":id")
  @ApiOkResponse({ type: OpportunityDto })
  updateOpportunity(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body() body: UpdateOpportunityDto,
  ): Promise<OpportunityDto> {
    return this.opportunities.updateOpportunity(caller, id, body);
  }

  @Delete(":id")
  @HttpCode(204)
  @ApiNoContentResponse()
  deleteOpportunity(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<void> {
    return this.opportunities.deleteOpportunity(caller, id);
  }

  @Post(":id/move")
  @HttpCode(200)
  @ApiOkResponse({ type: OpportunityDto })
  moveOpportunity(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body() body: MoveOpportunityDto,
  ): Promise<OpportunityDto> {
    return this.moves.moveOpportunity(caller, id, body);
  }

  @Get(":id/history")
  @ApiOkResponse({ type: StageMovePageDto })
  listMoves(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Query() query: PageQueryDto,
  ): Promise<StageMovePageDto> {
    return this.moves.listMoves(caller, id, query);
  }

  @Put(":id/ticks")
  @ApiOkResponse({ type: OpportunityDto })
  setTick(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body() body: SetTickDto,
  ): Promise<OpportunityDto> {
    return this.ticks.setTick(caller, id, body);
  }
}
