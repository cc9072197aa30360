import { Controller, Get, Query } from "@nestjs/common";
import { ApiOkResponse } from "@nestjs/swagger";
import { CurrentCaller } from "../access/access.decorators.ts";
import type { Caller } from "../access/caller.ts";
import { PageQueryDto } from "../common/dto/page.dto.ts";
import { IdParam } from "../common/id-param.decorator.ts";
import { EventDto, EventPageDto } from "./dto/event.dto.ts";
import { ListEventsDto } from "./dto/list-events.dto.ts";
import { ScheduleService } from "./schedule.service.ts";

@Controller()
export class ScheduleController {
  constructor(private readonly schedule: ScheduleService) {}

  @Get("events")
  @ApiOkResponse({ type: EventPageDto })
  listEvents(
    @CurrentCaller() caller: Caller,
    @Query() query: ListEventsDto,
  ): Promise<EventPageDto> {
    return this.schedule.listEvents(caller, query);
  }

  @Get("events/:id")
  @ApiOkResponse({ type: EventDto })
  getEvent(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<EventDto> {
    return this.schedule.getEvent(caller, id);
  }

  @Get("invitations")
  @ApiOkResponse({ type: EventPageDto })
  listInvitations(
    @CurrentCaller() caller: Caller,
    @Query() query: PageQueryDto,
  ): Promise<EventPageDto> {
    return this.schedule.listInvitations(caller, query);
  }

  @Get("customers/:id/events")
  @ApiOkResponse({ type: EventPageDto })
  listComingCustomerEvents(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Query() query: PageQueryDto,
  ): Promise<EventPageDto> {
    return this.schedule.listComingCustomerEvents(caller, id, query);
  }
}
