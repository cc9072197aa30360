import { Controller, Get, HttpCode, Post, Query } from "@nestjs/common";
import { ApiOkResponse } from "@nestjs/swagger";
import { CurrentCaller } from "../access/access.decorators.ts";
import type { Caller } from "../access/caller.ts";
import { PageQueryDto } from "../common/dto/page.dto.ts";
import { IdParam } from "../common/id-param.decorator.ts";
import { BriefingDto } from "./dto/briefing.dto.ts";
import { HandoverDto, HandoverPageDto } from "./dto/handover.dto.ts";
import { HandoversService } from "./handovers.service.ts";

@Controller()
export class HandoversController {
  constructor(private readonly handovers: HandoversService) {}

  @Get("customers/:id/handovers")
  @ApiOkResponse({ type: HandoverPageDto })
  listHandovers(
    @CurrentCaller() caller: Caller,
    @IdParam() customerId: string,
    @Query() query: PageQueryDto,
  ): Promise<HandoverPageDto> {
    return this.handovers.listHandovers(caller, customerId, query);
  }

  @Get("customers/:id/briefing")
  @ApiOkResponse({ type: BriefingDto })
  getBriefing(
    @CurrentCaller() caller: Caller,
    @IdParam() customerId: string,
  ): Promise<BriefingDto> {
    return this.handovers.getBriefing(caller, customerId);
  }

  @Post("handovers/:id/read")
  @HttpCode(200)
  @ApiOkResponse({ type: HandoverDto })
  markHandoverRead(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<HandoverDto> {
    return this.handovers.markRead(caller, id);
  }
}
