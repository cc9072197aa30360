import { Injectable } from "@nestjs/common";
import { normalizeIdentifier } from "@roundbook/domain/accounts";
import type { Caller } from "../access/caller.ts";
import { AuditService } from "../audit/audit.service.ts";
import { ApiError } from "../common/api-error.ts";
import { generateToken, hashToken } from "../common/tokens.ts";
import { CompaniesService } from "../companies/companies.service.ts";
import { DatabaseService } from "../database/database.service.ts";
import { PasswordsService } from "../passwords/passwords.service.ts";
import { AuthRepository } from "./auth.repository.ts";
import type { LoginDto } from "./dto/login.dto.ts";
import type { NewSessionDto, SessionDto } from "./dto/session.dto.ts";

@Injectable()
export class AuthService {
  constructor(
    private readonly repository: AuthRepository,
    private readonly database: DatabaseService,
    private readonly companies: CompaniesService,
    private readonly passwords: PasswordsService,
    private readonly audit: AuditService,
  ) {}

  async signIn(login: LoginDto): Promise<NewSessionDto> {
    const companyId = await this.companies.findCompanyId(login.companyCode);
    if (!companyId) throw new ApiError("company_not_found");

    // No database connection is held while the password is hashed.
    const credentials = await this.database.runAsTenant(companyId, (tenant) =>
      this.repository.findCredentials(tenant, normalizeIdentifier(login.account)),
    );
    const isValid = await this.passwords.verifyPassword(login.password, credentials?.passwordHash);
    if (!credentials || !isValid) throw new ApiError("wrong_credentials");

    // runAsUser refuses a disabled account and an inactive subscription.
    return this.database.runAsUser({ companyId, userId: credentials.userId }, (caller) =>
      this.createSession(caller),
    );
  }

  async createSession(caller: Caller): Promise<NewSessionDto> {
    const token = generateToken();
    await this.repository.insertSession(caller, hashToken(token));
    await this.audit.recordEntry(caller, { category: "sign_in", description: "Signed in" });
    return { token, ...(await this.repository.getSession(caller)) };
  }

  getSession(caller: Caller): Promise<SessionDto> {
    return this.repository.getSession(caller);
  }

  signOut(caller: Caller): Promise<void> {
    return this.repository.endCurrentSession(caller);
  }
}
