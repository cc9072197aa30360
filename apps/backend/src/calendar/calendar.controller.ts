import {
  Controller,
  Delete,
  Get,
  Header,
  HttpCode,
  Param,
  Post,
  StreamableFile,
} from "@nestjs/common";
import { ApiCreatedResponse, ApiOkResponse } from "@nestjs/swagger";
import { CurrentCaller, Public } from "../access/access.decorators.ts";
import type { Caller } from "../access/caller.ts";
import { IdParam } from "../common/id-param.decorator.ts";
import { CalendarService, FEED_ROUTE } from "./calendar.service.ts";
import { CalendarAddressDto, NewCalendarAddressDto } from "./dto/calendar-address.dto.ts";

const ApiCalendarResponse = (): MethodDecorator =>
  ApiOkResponse({ content: { "text/calendar": { schema: { type: "string" } } } });

function createCalendarFile(text: string): StreamableFile {
  return new StreamableFile(Buffer.from(text), { type: "text/calendar; charset=utf-8" });
}

@Controller()
export class CalendarController {
  constructor(private readonly calendar: CalendarService) {}

  @Get("calendar/address")
  @ApiOkResponse({ type: CalendarAddressDto })
  getAddress(@CurrentCaller() caller: Caller): Promise<CalendarAddressDto> {
    return this.calendar.getAddress(caller);
  }

  @Post("calendar/address")
  @ApiCreatedResponse({ type: NewCalendarAddressDto })
  createAddress(@CurrentCaller() caller: Caller): Promise<NewCalendarAddressDto> {
    return this.calendar.createAddress(caller);
  }

  @Delete("calendar/address")
  @HttpCode(204)
  revokeAddress(@CurrentCaller() caller: Caller): Promise<void> {
    return this.calendar.revokeAddress(caller);
  }

  @Get(FEED_ROUTE)
  @Public()
  @Header("Cache-Control", "no-store")
  @ApiCalendarResponse()
  async getFeed(@Param("secret") secret: string): Promise<StreamableFile> {
    return createCalendarFile(await this.calendar.getFeed(secret));
  }

  @Get("events/:id/calendar-file")
  @ApiCalendarResponse()
  async getEventFile(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
  ): Promise<StreamableFile> {
    return createCalendarFile(await this.calendar.getEventFile(caller, id));
  }
}
