import { Body, Controller, Delete, Get, HttpCode, Patch, Post, Query } from "@nestjs/common";
import { ApiCreatedResponse, ApiNoContentResponse, ApiOkResponse } from "@nestjs/swagger";
import { CurrentCaller } from "../access/access.decorators.ts";
import type { Caller } from "../access/caller.ts";
import { PageQueryDto } from "../common/dto/page.dto.ts";
import { IdParam } from "../common/id-param.decorator.ts";
import { VisitDto, VisitPageDto } from "./dto/visit.dto.ts";
import { CreateVisitDto, UpdateVisitDto } from "./dto/write-visit.dto.ts";
import { VisitsService } from "./visits.service.ts";

@Controller()
export class VisitsController {
  constructor(private readonly visits: VisitsService) {}

  @Get("customers/:id/visits")
  @ApiOkResponse({ type: VisitPageDto })
  listVisits(
    @CurrentCaller() caller: Caller,
    @IdParam() customerId: string,
    @Query() query: PageQueryDto,
  ): Promise<VisitPageDto> {
    return this.visits.listVisits(caller, customerId, query);
  }

  @Post("customers/:id/visits")
  @ApiCreatedResponse({ type: VisitDto })
  createVisit(
    @CurrentCaller() caller: Caller,
    @IdParam() customerId: string,
    @Body() body: CreateVisitDto,
  ): Promise<VisitDto> {
    return this.visits.createVisit(caller, customerId, body);
  }

  @Get("visits/:id")
  @ApiOkResponse({ type: VisitDto })
  getVisit(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<VisitDto> {
    return this.visits.getVisit(caller, id);
  }

  @Patch("visits/:id")
  @ApiOkResponse({ type: VisitDto })
  updateVisit(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body() body: UpdateVisitDto,
  ): Promise<VisitDto> {
    return this.visits.updateVisit(caller, id, body);
  }

  @Delete("visits/:id")
  @HttpCode(204)
  @ApiNoContentResponse()
  deleteVisit(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<void> {
    return this.visits.deleteVisit(caller, id);
  }
}
