import { Controller, Get, Query } from "@nestjs/common";
import { ApiOkResponse } from "@nestjs/swagger";
import { CurrentCaller } from "../access/access.decorators.ts";
import type { Caller } from "../access/caller.ts";
import { IdParam } from "../common/id-param.decorator.ts";
import { HistoryPageDto, HistoryQueryDto } from "./dto/history-entry.dto.ts";
import { HistoryService } from "./history.service.ts";

@Controller("customers/:id/history")
export class HistoryController {
  constructor(private readonly history: HistoryService) {}

  @Get()
  @ApiOkResponse({ type: HistoryPageDto })
  listCustomerHistory(
    @CurrentCaller() caller: Caller,
    @IdParam() customerId: string,
    @Query() query: HistoryQueryDto,
  ): Promise<HistoryPageDto> {
    return this.history.listHistory(caller, customerId, query);
  }
}
