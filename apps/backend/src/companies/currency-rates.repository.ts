import { Injectable } from "@nestjs/common";
import type { Tenant } from "../access/caller.ts";
import { preparedSql, sql } from "../database/sql.ts";
import type { CurrencyRateDto } from "./dto/currency-rate.dto.ts";

const RATE_COLUMNS = sql`currency, trim_scale(rate) AS rate, updated_at`;

@Injectable()
export class CurrencyRatesRepository {
  listRates(tenant: Tenant): Promise<CurrencyRateDto[]> {
    return tenant.db.queryRows(preparedSql`
      SELECT ${RATE_COLUMNS} FROM currency_rate ORDER BY currency`);
  }

  /** The key-share lock makes a concurrent removal wait for this transaction. */
  findRateForUse(tenant: Tenant, currency: string): Promise<CurrencyRateDto | undefined> {
    return tenant.db.queryOptionalRow(preparedSql`
      SELECT ${RATE_COLUMNS} FROM currency_rate WHERE currency = ${currency} FOR KEY SHARE`);
  }

  lockRate(tenant: Tenant, currency: string): Promise<CurrencyRateDto | undefined> {
    return tenant.db.queryOptionalRow(sql`
      SELECT ${RATE_COLUMNS} FROM currency_rate WHERE currency = ${currency} FOR NO KEY UPDATE`);
  }

  upsertRate(tenant: Tenant, currency: string, rate: string): Promise<CurrencyRateDto> {
    return tenant.db.queryRow(sql`
      INSERT INTO currency_rate (currency, rate) VALUES (${currency}, ${rate})
      ON CONFLICT (company_id, currency) DO UPDATE SET rate = excluded.rate
      RETURNING ${RATE_COLUMNS}`);
  }

  /** Returns false when there was no such rate. */
  async deleteRate(tenant: Tenant, currency: string): Promise<boolean> {
    return (
      (await tenant.db.execute(sql`DELETE FROM currency_rate WHERE currency = ${currency}`)) > 0
    );
  }

  async countOpenOpportunities(tenant: Tenant, currency: string): Promise<number> {
    const { count } = await tenant.db.queryRow<{ count: number }>(sql`
      SELECT count(*) FROM opportunity
      WHERE currency = ${currency} AND closed_at IS NULL AND deleted_at IS NULL`);
    return count;
  }
}
