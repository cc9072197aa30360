import { Injectable } from "@nestjs/common";
import type { SubscriptionStatus } from "@roundbook/domain/accounts";
import type { Tenant } from "../access/caller.ts";
import { buildAssignments, preparedSql, sql } from "../database/sql.ts";
import type { Transaction } from "../database/transaction.ts";
import type { CompanyDto, CompanySettingsDto } from "./dto/company.dto.ts";

export type CompanyFields = { code: string; name: string; currency: string; timeZone: string };

export type CompanyRow = Omit<CompanyDto, "rates">;

const SELECT_COMPANY = sql`
  SELECT id, code, name, time_zone, week_start, currency, requires_two_step, updated_at FROM company`;

@Injectable()
export class CompaniesRepository {
  async findCompanyId(db: Transaction, code: string): Promise<string | null> {
    const row = await db.queryRow<{ id: string | null }>(
      preparedSql`SELECT find_company_id(${code}) AS id`,
    );
    return row.id;
  }

  listCompanyIds(db: Transaction): Promise<string[]> {
    return db.queryColumn(sql`SELECT list_company_ids()`);
  }

  /** Returns false when the code is taken. */
  async insertCompany(tenant: Tenant, company: CompanyFields): Promise<boolean> {
    const rowCount = await tenant.db.execute(sql`
      INSERT INTO company (code, name, currency, time_zone, created_at)
      VALUES (${company.code}, ${company.name}, ${company.currency}, ${company.timeZone}, ${tenant.now})
      ON CONFLICT DO NOTHING`);
    return rowCount === 1;
  }

  getCompany(tenant: Tenant): Promise<CompanyRow> {
    return tenant.db.queryRow(preparedSql`${SELECT_COMPANY}`);
  }

  lockCompany(tenant: Tenant): Promise<CompanyRow> {
    return tenant.db.queryRow(sql`${SELECT_COMPANY} FOR NO KEY UPDATE`);
  }

  async updateSettings(tenant: Tenant, settings: Partial<CompanySettingsDto>): Promise<void> {
    const assignments = buildAssignments({
      name: settings.name,
      time_zone: settings.timeZone,
      week_start: settings.weekStart,
      requires_two_step: settings.requiresTwoStep,
    });
    await tenant.db.execute(sql`UPDATE company SET ${assignments}`);
  }

  /** Names such as "CET" are left out: AT TIME ZONE reads them as fixed offsets, and Intl does not. */
  listTimeZones(tenant: Tenant): Promise<string[]> {
    return tenant.db.queryColumn(sql`
      SELECT name FROM pg_timezone_names WHERE name = 'UTC' OR name ~ '^[A-Z].*/' ORDER BY name`);
  }

  async updateSubscription(tenant: Tenant, status: SubscriptionStatus): Promise<void> {
    await tenant.db.execute(sql`UPDATE company SET subscription_status = ${status}`);
  }
}
