import { Body, Controller, HttpCode, Post } from "@nestjs/common";
import { ApiOkResponse } from "@nestjs/swagger";
import { CurrentCaller, MinimumRole } from "../access/access.decorators.ts";
import type { Caller } from "../access/caller.ts";
import { IdParam } from "../common/id-param.decorator.ts";
import { CustomerDto } from "../customers/dto/customer.dto.ts";
import { ClaimsService } from "./claims.service.ts";
import {
  AssignCustomerDto,
  AssignedCustomerDto,
  HandOverCustomerDto,
} from "./dto/change-owner.dto.ts";
import { OwnershipService } from "./ownership.service.ts";

@Controller("customers/:id")
export class OwnershipController {
  constructor(
    private readonly claims: ClaimsService,
    private readonly ownership: OwnershipService,
  ) {}

  @Post("claim")
  @HttpCode(200)
  @ApiOkResponse({ type: CustomerDto })
  claimCustomer(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<CustomerDto> {
    return this.claims.claimCustomer(caller, id);
  }

  @Post("assign")
  @MinimumRole("manager")
  @HttpCode(200)
  @ApiOkResponse({ type: AssignedCustomerDto })
  assignCustomer(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body() body: AssignCustomerDto,
  ): Promise<AssignedCustomerDto> {
    return this.ownership.assignCustomer(caller, id, body);
  }

  @Post("handover")
  @MinimumRole("manager")
  @HttpCode(200)
  @ApiOkResponse({ type: CustomerDto })
  handOverCustomer(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body() body: HandOverCustomerDto,
  ): Promise<CustomerDto> {
    return this.ownership.handOverCustomer(caller, id, body);
  }
}
