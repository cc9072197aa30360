import { Injectable } from "@nestjs/common";
import type { Caller, Tenant } from "../access/caller.ts";
import { AuditService } from "../audit/audit.service.ts";
import { ApiError, assertUnchanged, InvalidFieldsError } from "../common/api-error.ts";
import { requireCurrency } from "./currencies.ts";
import { CurrencyRatesRepository } from "./currency-rates.repository.ts";
import type { CurrencyRateDto, SetCurrencyRateDto } from "./dto/currency-rate.dto.ts";

@Injectable()
export class CurrencyRatesService {
  constructor(
    private readonly repository: CurrencyRatesRepository,
    private readonly audit: AuditService,
  ) {}

  listRates(tenant: Tenant): Promise<CurrencyRateDto[]> {
    return this.repository.listRates(tenant);
  }

  /**
   * Today's value of one unit of `currency` in the company's currency. Every write that leaves an
   * opportunity open in a currency must call this: it keeps the rate from being removed meanwhile.
   */
  async requireRate(caller: Caller, currency: string): Promise<string> {
    if (currency === caller.currency) return "1";
    const stored = await this.repository.findRateForUse(caller, currency);
    if (!stored) {
      throw new InvalidFieldsError({
        currency: `There is no rate for ${currency}. An administrator can add one in Settings.`,
      });
    }
    return stored.rate;
  }

  async setRate(
    caller: Caller,
    currency: string,
    { rate, updatedAt }: SetCurrencyRateDto,
  ): Promise<CurrencyRateDto> {
    if (requireCurrency(currency) === caller.currency) {
      throw new InvalidFieldsError({ currency: "The company's own currency needs no rate" });
    }
    const previous = await this.repository.lockRate(caller, currency);
    if (previous && updatedAt) assertUnchanged(previous, { updatedAt });

    const stored = await this.repository.upsertRate(caller, currency, rate);
    if (stored.rate !== previous?.rate) {
      const description = previous
        ? `Changed the ${currency} rate from ${previous.rate} to ${stored.rate}`
        : `Set the ${currency} rate to ${stored.rate}`;
      await this.audit.recordEntry(caller, { category: "settings", description });
    }
    return stored;
  }

  async removeRate(caller: Caller, currency: string): Promise<void> {
    // Deleting first waits for concurrent users of the rate, so the count includes their rows.
    if (!(await this.repository.deleteRate(caller, currency))) throw new ApiError("not_found");
    const openCount = await this.repository.countOpenOpportunities(caller, currency);
    if (openCount > 0) {
      const subject =
        openCount === 1 ? "1 open opportunity is" : `${openCount} open opportunities are`;
      throw new ApiError("invalid", `${subject} in ${currency}, so its rate cannot be removed`);
    }
    await this.audit.recordEntry(caller, {
      category: "settings",
      description: `Removed the ${currency} rate`,
    });
  }
}
