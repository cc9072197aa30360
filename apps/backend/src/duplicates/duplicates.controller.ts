import { Body, Controller, Delete, Get, HttpCode, Post, Put, Query } from "@nestjs/common";
import { ApiNoContentResponse, ApiOkResponse } from "@nestjs/swagger";
import { CurrentCaller, MinimumRole } from "../access/access.decorators.ts";
import type { Caller } from "../access/caller.ts";
import { PageQueryDto } from "../common/dto/page.dto.ts";
import { IdParam } from "../common/id-param.decorator.ts";
import { CustomerDto } from "../customers/dto/customer.dto.ts";
import { CustomerMatchesDto, DuplicatePairPageDto, MatchQueryDto } from "./dto/duplicate.dto.ts";
import { MergeCustomerDto } from "./dto/merge-customer.dto.ts";
import { DuplicatesService } from "./duplicates.service.ts";
import { MergeService } from "./merge.service.ts";

@Controller()
export class DuplicatesController {
  constructor(
    private readonly duplicates: DuplicatesService,
    private readonly merge: MergeService,
  ) {}

  @Get("duplicates/matches")
  @ApiOkResponse({ type: CustomerMatchesDto })
  listCustomerMatches(
    @CurrentCaller() caller: Caller,
    @Query() query: MatchQueryDto,
  ): Promise<CustomerMatchesDto> {
    return this.duplicates.listMatches(caller, query);
  }

  @Get("duplicates")
  @MinimumRole("manager")
  @ApiOkResponse({ type: DuplicatePairPageDto })
  listDuplicatePairs(
    @CurrentCaller() caller: Caller,
    @Query() query: PageQueryDto,
  ): Promise<DuplicatePairPageDto> {
    return this.duplicates.listPairs(caller, query);
  }

  @Put("customers/:id/distinct-from/:otherId")
  @MinimumRole("manager")
  @HttpCode(204)
  @ApiNoContentResponse()
  markDistinct(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @IdParam("otherId") otherId: string,
  ): Promise<void> {
    return this.duplicates.markDistinct(caller, id, otherId);
  }

  @Delete("customers/:id/distinct-from/:otherId")
  @MinimumRole("manager")
  @HttpCode(204)
  @ApiNoContentResponse()
  unmarkDistinct(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @IdParam("otherId") otherId: string,
  ): Promise<void> {
    return this.duplicates.unmarkDistinct(caller, id, otherId);
  }

  @Post("customers/:id/merge")
  @MinimumRole("manager")
  @HttpCode(200)
  @ApiOkResponse({ type: CustomerDto })
  mergeCustomer(
    @CurrentCaller() caller: Caller,
    @IdParam() survivorId: string,
    @Body() body: MergeCustomerDto,
  ): Promise<CustomerDto> {
    return this.merge.mergeCustomer(caller, survivorId, body);
  }
}
