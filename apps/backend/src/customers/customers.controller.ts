import { Body, Controller, Delete, Get, HttpCode, Patch, Post, Query } from "@nestjs/common";
import { ApiCreatedResponse, ApiNoContentResponse, ApiOkResponse } from "@nestjs/swagger";
import { CurrentCaller } from "../access/access.decorators.ts";
import type { Caller } from "../access/caller.ts";
import { PageQueryDto } from "../common/dto/page.dto.ts";
import { IdParam } from "../common/id-param.decorator.ts";
import { CustomerListService } from "./customer-list.service.ts";
import { CustomersService } from "./customers.service.ts";
import { CustomerListQueryDto } from "./dto/customer-filters.dto.ts";
import { CustomerDto, CustomerPageDto } from "./dto/customer.dto.ts";
import { CreateCustomerDto, UpdateCustomerDto } from "./dto/save-customer.dto.ts";
import { TagPageDto } from "./dto/tag.dto.ts";

@Controller()
export class CustomersController {
  constructor(
    private readonly customers: CustomersService,
    private readonly list: CustomerListService,
  ) {}

  @Get("customers")
  @ApiOkResponse({ type: CustomerPageDto })
  listCustomers(
    @CurrentCaller() caller: Caller,
    @Query() query: CustomerListQueryDto,
  ): Promise<CustomerPageDto> {
    return this.list.listCustomers(caller, query);
  }

  @Get("tags")
  @ApiOkResponse({ type: TagPageDto })
  listTags(@CurrentCaller() caller: Caller, @Query() query: PageQueryDto): Promise<TagPageDto> {
    return this.list.listTags(caller, query);
  }

  @Post("customers")
  @ApiCreatedResponse({ type: CustomerDto })
  createCustomer(
    @CurrentCaller() caller: Caller,
    @Body() body: CreateCustomerDto,
  ): Promise<CustomerDto> {
    return this.customers.createCustomer(caller, body);
  }

  @Get("customers/:id")
  @ApiOkResponse({ type: CustomerDto })
  getCustomer(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<CustomerDto> {
    return this.customers.getCustomer(caller, id);
  }

  @Patch("customers/:id")
  @ApiOkResponse({ type: CustomerDto })
  updateCustomer(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body() body: UpdateCustomerDto,
  ): Promise<CustomerDto> {
    return this.customers.updateCustomer(caller, id, body);
  }

  @Delete("customers/:id")
  @HttpCode(204)
  @ApiNoContentResponse()
  deleteCustomer(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<void> {
    return this.customers.deleteCustomer(caller, id);
  }
}
