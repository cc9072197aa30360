import { Body, Controller, Get, Patch } from "@nestjs/common";
import { ApiOkResponse } from "@nestjs/swagger";
import { CurrentCaller, MinimumRole } from "../access/access.decorators.ts";
import type { Caller } from "../access/caller.ts";
import { IdParam } from "../common/id-param.decorator.ts";
import { PoolReturnDto, PoolRulesDto, UpdatePoolRulesDto } from "./dto/pool-rules.dto.ts";
import { PoolReturnsService } from "./pool-returns.service.ts";
import { PoolRulesService } from "./pool-rules.service.ts";

@Controller()
export class PoolRulesController {
  constructor(
    private readonly rules: PoolRulesService,
    private readonly returns: PoolReturnsService,
  ) {}

  @Get("pool-rules")
  @ApiOkResponse({ type: PoolRulesDto })
  getPoolRules(@CurrentCaller() caller: Caller): Promise<PoolRulesDto> {
    return this.rules.getRules(caller);
  }

  @Patch("pool-rules")
  @MinimumRole("manager")
  @ApiOkResponse({ type: PoolRulesDto })
  updatePoolRules(
    @CurrentCaller() caller: Caller,
    @Body() body: UpdatePoolRulesDto,
  ): Promise<PoolRulesDto> {
    return this.rules.updateRules(caller, body);
  }

  @Get("customers/:id/pool-return")
  @ApiOkResponse({ type: PoolReturnDto })
  getPoolReturn(
    @CurrentCaller() caller: Caller,
    @IdParam() customerId: string,
  ): Promise<PoolReturnDto> {
    return this.returns.getPoolReturn(caller, customerId);
  }
}
