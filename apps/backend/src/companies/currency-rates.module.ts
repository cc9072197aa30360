import { Module } from "@nestjs/common";
import { CurrencyRatesController } from "./currency-rates.controller.ts";
import { CurrencyRatesRepository } from "./currency-rates.repository.ts";
import { CurrencyRatesService } from "./currency-rates.service.ts";

@Module({
  controllers: [CurrencyRatesController],
  providers: [CurrencyRatesService, CurrencyRatesRepository],
  exports: [CurrencyRatesService],
})
export class CurrencyRatesModule {}
