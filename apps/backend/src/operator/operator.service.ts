import { Injectable } from "@nestjs/common";
import type { SubscriptionStatus } from "@roundbook/domain/accounts";
import { COMPANY_RULES } from "@roundbook/domain/companies";
import { validateText } from "@roundbook/domain/text-rules";
import { USER_RULES } from "@roundbook/domain/users";
import { RecoveryService } from "../auth/recovery.service.ts";
import type { CompanyFields } from "../companies/companies.repository.ts";
import { CompaniesService } from "../companies/companies.service.ts";
import { DatabaseService } from "../database/database.service.ts";
import { PasswordsService } from "../passwords/passwords.service.ts";
import { CompanyDataService } from "./company-data.service.ts";
import { type CompanySummary, OperatorRepository } from "./operator.repository.ts";

@Injectable()
export class OperatorService {
  constructor(
    private readonly repository: OperatorRepository,
    private readonly database: DatabaseService,
    private readonly companies: CompaniesService,
    private readonly companyData: CompanyDataService,
    private readonly passwords: PasswordsService,
    private readonly recovery: RecoveryService,
  ) {}

  async createCompany(company: CompanyFields, account: string, password: string): Promise<void> {
    const message =
      validateText(COMPANY_RULES.code, company.code) ??
      validateText(COMPANY_RULES.name, company.name) ??
      validateText(USER_RULES.account, account);
    if (message) throw new Error(message);
    const passwordHash = await this.passwords.hashPassword(password);
    await this.companies.createCompany(company, { account, displayName: account, passwordHash });
  }

  async setSubscription(code: string, status: SubscriptionStatus): Promise<void> {
    await this.companies.setSubscription(await this.requireCompanyId(code), status);
  }

  async listCompanies(): Promise<CompanySummary[]> {
    const summaries: CompanySummary[] = [];
    for (const companyId of await this.companies.listCompanyIds()) {
      summaries.push(
        await this.database.runAsTenant(companyId, (tenant) =>
          this.repository.getCompanySummary(tenant),
        ),
      );
    }
    return summaries;
  }

  resetAdministrator(companyCode: string, account: string, password: string): Promise<void> {
    return this.recovery.recoverAdministrator({ companyCode, account, password });
  }

  async exportCompany(code: string, outputDirectory: string): Promise<void> {
    await this.companyData.exportCompany(await this.requireCompanyId(code), outputDirectory);
  }

  async eraseCompany(code: string): Promise<void> {
    await this.companyData.eraseCompany(await this.requireCompanyId(code));
  }

  private async requireCompanyId(code: string): Promise<string> {
    const companyId = await this.companies.findCompanyId(code);
    if (!companyId) throw new Error(`No company has the code "${code}"`);
    return companyId;
  }
}
