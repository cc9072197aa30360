import { Body, Controller, Delete, HttpCode, Param, Put } from "@nestjs/common";
import { ApiOkResponse } from "@nestjs/swagger";
import { CurrentCaller, MinimumRole } from "../access/access.decorators.ts";
import type { Caller } from "../access/caller.ts";
import { CurrencyRatesService } from "./currency-rates.service.ts";
import { CurrencyParamsDto, CurrencyRateDto, SetCurrencyRateDto } from "./dto/currency-rate.dto.ts";

@Controller("company/rates")
@MinimumRole("admin")
export class CurrencyRatesController {
  constructor(private readonly rates: CurrencyRatesService) {}

  @Put(":currency")
  @ApiOkResponse({ type: CurrencyRateDto })
  setRate(
    @CurrentCaller() caller: Caller,
    @Param() params: CurrencyParamsDto,
    @Body() body: SetCurrencyRateDto,
  ): Promise<CurrencyRateDto> {
    return this.rates.setRate(caller, params.currency, body);
  }

  @Delete(":currency")
  @HttpCode(204)
  removeRate(@CurrentCaller() caller: Caller, @Param() params: CurrencyParamsDto): Promise<void> {
    return this.rates.removeRate(caller, params.currency);
  }
}
