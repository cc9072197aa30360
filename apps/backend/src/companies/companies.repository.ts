import { Injectable } from "@nestjs/common";
import type { SubscriptionStatus } from "@roundbook/domain/accounts";
import type { Tenant } from "../access/caller.ts";
import { preparedSql, sql } from "../database/sql.ts";
import type { Transaction } from "../database/transaction.ts";

export type CompanyFields = { code: string; name: string; currency: string; timeZone: string };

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

  async updateSubscription(tenant: Tenant, status: SubscriptionStatus): Promise<void> {
    await tenant.db.execute(sql`UPDATE company SET subscription_status = ${status}`);
  }
}
