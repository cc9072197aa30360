import { randomUUID } from "node:crypto";
import { Injectable } from "@nestjs/common";
import { normalizeIdentifier, type SubscriptionStatus } from "@roundbook/domain/accounts";
import { InvalidFieldsError } from "../common/api-error.ts";
import { DatabaseService } from "../database/database.service.ts";
import { StagesService } from "../stages/stages.service.ts";
import type { NewUser } from "../users/users.repository.ts";
import { UsersService } from "../users/users.service.ts";
import { CompaniesRepository, type CompanyFields } from "./companies.repository.ts";
import { requireCurrency } from "./currencies.ts";
import { TimeZonesService } from "./time-zones.service.ts";

@Injectable()
export class CompaniesService {
  constructor(
    private readonly repository: CompaniesRepository,
    private readonly database: DatabaseService,
    private readonly stages: StagesService,
    private readonly users: UsersService,
    private readonly timeZones: TimeZonesService,
  ) {}

  findCompanyId(code: string): Promise<string | null> {
    return this.database.runWithoutTenant((db) =>
      this.repository.findCompanyId(db, normalizeIdentifier(code)),
    );
  }

  listCompanyIds(): Promise<string[]> {
    return this.database.runWithoutTenant((db) => this.repository.listCompanyIds(db));
  }

  /** A new subscriber with the default stages and its first administrator. */
  createCompany(
    company: CompanyFields,
    admin: Omit<NewUser, "role">,
  ): Promise<{ companyId: string; userId: string }> {
    return this.database.runAsTenant(randomUUID(), async (tenant) => {
      const code = normalizeIdentifier(company.code);
      const currency = requireCurrency(company.currency);
      const timeZone = await this.timeZones.requireTimeZone(tenant, company.timeZone);
      if (
        !(await this.repository.insertCompany(tenant, { ...company, code, currency, timeZone }))
      ) {
        throw new InvalidFieldsError({ code: `Company code "${code}" is already in use` });
      }
      await this.stages.createDefaultStages(tenant);
      const userId = await this.users.addUser(tenant, { ...admin, role: "admin" });
      return { companyId: tenant.companyId, userId };
    });
  }

  setSubscription(companyId: string, status: SubscriptionStatus): Promise<void> {
    return this.database.runAsTenant(companyId, (tenant) =>
      this.repository.updateSubscription(tenant, status),
    );
  }
}
