import { Injectable } from "@nestjs/common";
import { WEEKDAY_NAMES } from "@roundbook/domain/companies";
import type { Caller } from "../access/caller.ts";
import { AuditService } from "../audit/audit.service.ts";
import { assertUnchanged } from "../common/api-error.ts";
import { CompaniesRepository, type CompanyRow } from "./companies.repository.ts";
import { listCurrencies } from "./currencies.ts";
import { CurrencyRatesService } from "./currency-rates.service.ts";
import type { CompanyOptionsDto } from "./dto/company-options.dto.ts";
import type { CompanyDto, UpdateCompanyDto } from "./dto/company.dto.ts";
import { TimeZonesService } from "./time-zones.service.ts";

function describeChanges(before: CompanyRow, after: CompanyRow): string[] {
  return [
    before.name !== after.name && `Renamed the company from ${before.name} to ${after.name}`,
    before.timeZone !== after.timeZone &&
      `Changed the time zone from ${before.timeZone} to ${after.timeZone}`,
    before.weekStart !== after.weekStart &&
      `Changed the first day of the week to ${WEEKDAY_NAMES[after.weekStart]}`,
    before.requiresTwoStep !== after.requiresTwoStep &&
      `Made two-step sign-in ${after.requiresTwoStep ? "required" : "optional"}`,
  ].filter((description) => description !== false);
}

@Injectable()
export class CompanySettingsService {
  constructor(
    private readonly repository: CompaniesRepository,
    private readonly rates: CurrencyRatesService,
    private readonly timeZones: TimeZonesService,
    private readonly audit: AuditService,
  ) {}

  async getCompany(caller: Caller): Promise<CompanyDto> {
    const company = await this.repository.getCompany(caller);
    return { ...company, rates: await this.rates.listRates(caller) };
  }

  async getOptions(caller: Caller): Promise<CompanyOptionsDto> {
    return { timeZones: await this.timeZones.listTimeZones(caller), currencies: listCurrencies() };
  }

  async updateCompany(caller: Caller, changes: UpdateCompanyDto): Promise<CompanyDto> {
    const timeZone =
      changes.timeZone && (await this.timeZones.requireTimeZone(caller, changes.timeZone));
    const before = await this.repository.lockCompany(caller);
    assertUnchanged(before, changes);
    await this.repository.updateSettings(caller, { ...changes, timeZone });

    const after = await this.getCompany(caller);
    for (const description of describeChanges(before, after)) {
      await this.audit.recordEntry(caller, { category: "settings", description });
    }
    return after;
  }
}
