import { Module } from "@nestjs/common";
import { StagesModule } from "../stages/stages.module.ts";
import { UsersModule } from "../users/users.module.ts";
import { CompaniesRepository } from "./companies.repository.ts";
import { CompaniesService } from "./companies.service.ts";
import { CompanySettingsController } from "./company-settings.controller.ts";
import { CompanySettingsService } from "./company-settings.service.ts";
import { CurrencyRatesModule } from "./currency-rates.module.ts";
import { TimeZonesService } from "./time-zones.service.ts";

@Module({
  imports: [CurrencyRatesModule, StagesModule, UsersModule],
  controllers: [CompanySettingsController],
  providers: [CompaniesService, CompanySettingsService, TimeZonesService, CompaniesRepository],
  exports: [CompaniesService],
})
export class CompaniesModule {}
