import { Body, Controller, Delete, HttpCode, Patch, Post } from "@nestjs/common";
import { ApiCreatedResponse, ApiOkResponse } from "@nestjs/swagger";
import { CurrentCaller } from "../access/access.decorators.ts";
import type { Caller } from "../access/caller.ts";
import { IdParam } from "../common/id-param.decorator.ts";
import { AttendanceService } from "./attendance.service.ts";
import { EventDto } from "./dto/event.dto.ts";
import { MarkAttendanceDto, RespondDto } from "./dto/update-attendee.dto.ts";
import { CreateEventDto, UpdateEventDto } from "./dto/write-event.dto.ts";
import { EventsService } from "./events.service.ts";

@Controller("events")
export class EventsController {
  constructor(
    private readonly events: EventsService,
    private readonly attendance: AttendanceService,
  ) {}

  @Post()
  @ApiCreatedResponse({ type: EventDto })
  createEvent(@CurrentCaller() caller: Caller, @Body() body: CreateEventDto): Promise<EventDto> {
    return this.events.createEvent(caller, body);
  }

  @Patch(":id")
  @ApiOkResponse({ type: EventDto })
  updateEvent(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body() body: UpdateEventDto,
  ): Promise<EventDto> {
    return this.events.updateEvent(caller, id, body);
  }

  @Delete(":id")
  @HttpCode(204)
  cancelEvent(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<void> {
    return this.events.cancelEvent(caller, id);
  }

  @Post(":id/respond")
  @HttpCode(200)
  @ApiOkResponse({ type: EventDto })
  respondToInvitation(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body() body: RespondDto,
  ): Promise<EventDto> {
    return this.attendance.respondToInvitation(caller, id, body);
  }

  @Post(":id/attendance")
  @HttpCode(200)
  @ApiOkResponse({ type: EventDto })
  markAttendance(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body() body: MarkAttendanceDto,
  ): Promise<EventDto> {
    return this.attendance.markAttendance(caller, id, body);
  }
}
