import { Body, Controller, Get, HttpCode, Post, Query } from "@nestjs/common";
import { ApiOkResponse } from "@nestjs/swagger";
import { CurrentCaller, MinimumRole } from "../access/access.decorators.ts";
import type { Caller } from "../access/caller.ts";
import { CustomerFiltersDto } from "../customers/dto/customer-filters.dto.ts";
import { BulkChangesService } from "./bulk-changes.service.ts";
import {
  BulkAssignDto,
  BulkGroupDto,
  BulkHandoverDto,
  BulkResultDto,
  BulkTagDto,
  SelectionCountDto,
} from "./dto/bulk-change.dto.ts";

@Controller("bulk/customers")
export class BulkChangesController {
  constructor(private readonly bulkChanges: BulkChangesService) {}

  @Get("count")
  @ApiOkResponse({ type: SelectionCountDto })
  countEditableCustomers(
    @CurrentCaller() caller: Caller,
    @Query() filters: CustomerFiltersDto,
  ): Promise<SelectionCountDto> {
    return this.bulkChanges.countMatches(caller, filters);
  }

  @Post("assign")
  @MinimumRole("manager")
  @HttpCode(200)
  @ApiOkResponse({ type: BulkResultDto })
  assignCustomers(
    @CurrentCaller() caller: Caller,
    @Body() body: BulkAssignDto,
  ): Promise<BulkResultDto> {
    return this.bulkChanges.assignCustomers(caller, body);
  }

  @Post("handover")
  @MinimumRole("manager")
  @HttpCode(200)
  @ApiOkResponse({ type: BulkResultDto })
  handOverCustomers(
    @CurrentCaller() caller: Caller,
    @Body() body: BulkHandoverDto,
  ): Promise<BulkResultDto> {
    return this.bulkChanges.handOverCustomers(caller, body);
  }

  @Post("group")
  @HttpCode(200)
  @ApiOkResponse({ type: BulkResultDto })
  groupCustomers(
    @CurrentCaller() caller: Caller,
    @Body() body: BulkGroupDto,
  ): Promise<BulkResultDto> {
    return this.bulkChanges.groupCustomers(caller, body);
  }

  @Post("tag")
  @HttpCode(200)
  @ApiOkResponse({ type: BulkResultDto })
  tagCustomers(@CurrentCaller() caller: Caller, @Body() body: BulkTagDto): Promise<BulkResultDto> {
    return this.bulkChanges.tagCustomers(caller, body);
  }
}
