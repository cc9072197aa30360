import { Injectable } from "@nestjs/common";
import type { SubscriptionStatus } from "@roundbook/domain/accounts";
import type { Tenant } from "../access/caller.ts";
import { sql } from "../database/sql.ts";

export type CompanySummary = {
  id: string;
  code: string;
  name: string;
  subscriptionStatus: SubscriptionStatus;
  userCount: number;
  customerCount: number;
  adminAccounts: string[];
};

@Injectable()
export class OperatorRepository {
  getCompanySummary(tenant: Tenant): Promise<CompanySummary> {
    return tenant.db.queryRow(sql`
      SELECT id, code, name, subscription_status,
        (SELECT count(*) FROM app_user WHERE active) AS user_count,
        (SELECT count(*) FROM customer WHERE deleted_at IS NULL) AS customer_count,
        ARRAY(SELECT account FROM app_user WHERE role = 'admin' AND active ORDER BY account) AS admin_accounts
      FROM company`);
  }
}
