import { Body, Controller, Get, HttpCode, Post, Query } from "@nestjs/common";
import { ApiOkResponse } from "@nestjs/swagger";
import { CurrentCaller } from "../access/access.decorators.ts";
import type { Caller } from "../access/caller.ts";
import { IdParam } from "../common/id-param.decorator.ts";
import { FollowUpDto, FollowUpPageDto } from "./dto/follow-up.dto.ts";
import { ListFollowUpsDto } from "./dto/list-follow-ups.dto.ts";
import { PostponeFollowUpDto } from "./dto/postpone-follow-up.dto.ts";
import { FollowUpsService } from "./follow-ups.service.ts";

@Controller("follow-ups")
export class FollowUpsController {
  constructor(private readonly followUps: FollowUpsService) {}

  @Get()
  @ApiOkResponse({ type: FollowUpPageDto })
  listFollowUps(
    @CurrentCaller() caller: Caller,
    @Query() query: ListFollowUpsDto,
  ): Promise<FollowUpPageDto> {
    return this.followUps.listOpen(caller, query);
  }

  @Post(":id/done")
  @HttpCode(200)
  @ApiOkResponse({ type: FollowUpDto })
  tickFollowUp(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<FollowUpDto> {
    return this.followUps.tickFollowUp(caller, id);
  }

  @Post(":id/reopen")
  @HttpCode(200)
  @ApiOkResponse({ type: FollowUpDto })
  reopenFollowUp(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<FollowUpDto> {
    return this.followUps.reopenFollowUp(caller, id);
  }

  @Post(":id/postpone")
  @HttpCode(200)
  @ApiOkResponse({ type: FollowUpDto })
  postponeFollowUp(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body() body: PostponeFollowUpDto,
  ): Promise<FollowUpDto> {
    return this.followUps.postponeFollowUp(caller, id, body.dueOn);
  }
}
