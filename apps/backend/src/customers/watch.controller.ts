import { Controller, Delete, Get, HttpCode, Put, Query } from "@nestjs/common";
import { ApiNoContentResponse, ApiOkResponse } from "@nestjs/swagger";
import { CurrentCaller } from "../access/access.decorators.ts";
import type { Caller } from "../access/caller.ts";
import { PageQueryDto } from "../common/dto/page.dto.ts";
import { IdParam } from "../common/id-param.decorator.ts";
import { CustomerDto } from "./dto/customer.dto.ts";
import { WatchListPageDto } from "./dto/watched-customer.dto.ts";
import { WatchService } from "./watch.service.ts";

@Controller()
export class WatchController {
  constructor(private readonly watch: WatchService) {}

  @Get("watch-list")
  @ApiOkResponse({ type: WatchListPageDto })
  listWatchedCustomers(
    @CurrentCaller() caller: Caller,
    @Query() query: PageQueryDto,
  ): Promise<WatchListPageDto> {
    return this.watch.listWatchedCustomers(caller, query);
  }

  @Put("customers/:id/watch")
  @ApiOkResponse({ type: CustomerDto })
  watchCustomer(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<CustomerDto> {
    return this.watch.watchCustomer(caller, id);
  }

  @Delete("customers/:id/watch")
  @HttpCode(204)
  @ApiNoContentResponse()
  unwatchCustomer(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<void> {
    return this.watch.unwatchCustomer(caller, id);
  }
}
