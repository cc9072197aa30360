import { Body, Controller, Delete, Get, HttpCode, Patch, Post, Query } from "@nestjs/common";
import { ApiCreatedResponse, ApiNoContentResponse, ApiOkResponse } from "@nestjs/swagger";
import { CurrentCaller } from "../access/access.decorators.ts";
import type { Caller } from "../access/caller.ts";
import { PageQueryDto } from "../common/dto/page.dto.ts";
import { IdParam } from "../common/id-param.decorator.ts";
import { ListWorkLogsDto } from "./dto/list-work-logs.dto.ts";
import { WorkLogDto, WorkLogPageDto } from "./dto/work-log.dto.ts";
import { CreateWorkLogDto, UpdateWorkLogDto } from "./dto/write-work-log.dto.ts";
import { WorkLogReadingService } from "./work-log-reading.service.ts";
import { WorkLogsService } from "./work-logs.service.ts";

@Controller()
export class WorkLogsController {
  constructor(
    private readonly workLogs: WorkLogsService,
    private readonly reading: WorkLogReadingService,
  ) {}

  @Get("events/:id/work-logs")
  @ApiOkResponse({ type: WorkLogPageDto })
  listEventLogs(
    @CurrentCaller() caller: Caller,
    @IdParam() eventId: string,
    @Query() query: PageQueryDto,
  ): Promise<WorkLogPageDto> {
    return this.reading.listEventLogs(caller, eventId, query);
  }

  @Post("events/:id/work-logs")
  @ApiCreatedResponse({ type: WorkLogDto })
  createWorkLog(
    @CurrentCaller() caller: Caller,
    @IdParam() eventId: string,
    @Body() body: CreateWorkLogDto,
  ): Promise<WorkLogDto> {
    return this.workLogs.createWorkLog(caller, eventId, body);
  }

  @Get("work-logs")
  @ApiOkResponse({ type: WorkLogPageDto })
  listTeamLogs(
    @CurrentCaller() caller: Caller,
    @Query() query: ListWorkLogsDto,
  ): Promise<WorkLogPageDto> {
    return this.reading.listTeamLogs(caller, query);
  }

  @Get("work-logs/:id")
  @ApiOkResponse({ type: WorkLogDto })
  getWorkLog(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<WorkLogDto> {
    return this.reading.getWorkLog(caller, id);
  }

  @Patch("work-logs/:id")
  @ApiOkResponse({ type: WorkLogDto })
  updateWorkLog(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body() body: UpdateWorkLogDto,
  ): Promise<WorkLogDto> {
    return this.workLogs.updateWorkLog(caller, id, body);
  }

  @Delete("work-logs/:id")
  @HttpCode(204)
  @ApiNoContentResponse()
  deleteWorkLog(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<void> {
    return this.workLogs.deleteWorkLog(caller, id);
  }
}
