import { Controller, Get, HttpCode, Post, Query } from "@nestjs/common";
import { ApiOkResponse } from "@nestjs/swagger";
import { CurrentCaller, MinimumRole } from "../access/access.decorators.ts";
import type { Caller } from "../access/caller.ts";
import { IdParam } from "../common/id-param.decorator.ts";
import { CustomerDto } from "../customers/dto/customer.dto.ts";
import { OpportunityDto } from "../opportunities/dto/opportunity.dto.ts";
import { DeletedRecordsService } from "./deleted-records.service.ts";
import {
  DeletedCustomerPageDto,
  DeletedOpportunityPageDto,
  DeletedRecordsQueryDto,
} from "./dto/deleted-record.dto.ts";

@Controller()
@MinimumRole("manager")
export class DeletedRecordsController {
  constructor(private readonly deletedRecords: DeletedRecordsService) {}

  @Get("deleted/customers")
  @ApiOkResponse({ type: DeletedCustomerPageDto })
  listDeletedCustomers(
    @CurrentCaller() caller: Caller,
    @Query() query: DeletedRecordsQueryDto,
  ): Promise<DeletedCustomerPageDto> {
    return this.deletedRecords.listCustomers(caller, query);
  }

  @Get("deleted/opportunities")
  @ApiOkResponse({ type: DeletedOpportunityPageDto })
  listDeletedOpportunities(
    @CurrentCaller() caller: Caller,
    @Query() query: DeletedRecordsQueryDto,
  ): Promise<DeletedOpportunityPageDto> {
    return this.deletedRecords.listOpportunities(caller, query);
  }

  @Post("customers/:id/restore")
  @HttpCode(200)
  @ApiOkResponse({ type: CustomerDto })
  restoreCustomer(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<CustomerDto> {
    return this.deletedRecords.restoreCustomer(caller, id);
  }

  @Post("opportunities/:id/restore")
  @HttpCode(200)
  @ApiOkResponse({ type: OpportunityDto })
  restoreOpportunity(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
  ): Promise<OpportunityDto> {
    return this.deletedRecords.restoreOpportunity(caller, id);
  }
}
