import { Body, Controller, Get, HttpCode, Post, Put, Query } from "@nestjs/common";
import { ApiOkResponse } from "@nestjs/swagger";
import { CurrentCaller, MinimumRole } from "../access/access.decorators.ts";
import type { Caller } from "../access/caller.ts";
import {
  CopiedTargetsDto,
  SetTargetDto,
  TargetDto,
  TargetMonthDto,
  TargetPageDto,
  TargetsQueryDto,
} from "./dto/target.dto.ts";
import { TargetsService } from "./targets.service.ts";

@Controller("targets")
@MinimumRole("manager")
export class TargetsController {
  constructor(private readonly targets: TargetsService) {}

  @Get()
  @ApiOkResponse({ type: TargetPageDto })
  listTargets(
    @CurrentCaller() caller: Caller,
    @Query() query: TargetsQueryDto,
  ): Promise<TargetPageDto> {
    return this.targets.listTargets(caller, query);
  }

  @Put()
  @ApiOkResponse({ type: TargetDto })
  setTarget(@CurrentCaller() caller: Caller, @Body() body: SetTargetDto): Promise<TargetDto> {
    return this.targets.setTarget(caller, body);
  }

  @Post("copy")
  @HttpCode(200)
  @ApiOkResponse({
    type: CopiedTargetsDto,
    description: "Gives the previous month's target to each team member who has none",
  })
  copyPreviousMonth(
    @CurrentCaller() caller: Caller,
    @Body() body: TargetMonthDto,
  ): Promise<CopiedTargetsDto> {
    return this.targets.copyPreviousMonth(caller, body.month);
  }
}
