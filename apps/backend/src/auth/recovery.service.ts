import { Injectable } from "@nestjs/common";
import { validateNewPassword } from "@roundbook/domain/users";
import { ApiError, InvalidFieldsError } from "../common/api-error.ts";
import { CompaniesService } from "../companies/companies.service.ts";
import { DatabaseService } from "../database/database.service.ts";
import { PasswordsService } from "../passwords/passwords.service.ts";
import { UserAccessService } from "../users/user-access.service.ts";
import { UsersService } from "../users/users.service.ts";
import type { LoginDto } from "./dto/login.dto.ts";

/** For the operator command, when no administrator of a company can sign in. */
@Injectable()
export class RecoveryService {
  constructor(
    private readonly database: DatabaseService,
    private readonly companies: CompaniesService,
    private readonly passwords: PasswordsService,
    private readonly users: UsersService,
    private readonly access: UserAccessService,
  ) {}

  /** Sets a temporary password, and removes whatever else would stop the next sign-in. */
  async recoverAdministrator({ companyCode, account, password }: LoginDto): Promise<void> {
    const passwordError = validateNewPassword("Password", password);
    if (passwordError) throw new InvalidFieldsError({ password: passwordError });
    const companyId = await this.companies.findCompanyId(companyCode);
    if (!companyId) throw new ApiError("company_not_found");
    const passwordHash = await this.passwords.hashPassword(password);

    await this.database.runAsTenant(companyId, async (tenant) => {
      const user = await this.users.findByAccount(tenant, account);
      if (user?.role !== "admin") {
        throw new InvalidFieldsError({ account: `"${account}" is not an administrator's account` });
      }
      if (!user.active) await this.access.reactivateUser(tenant, user);
      await this.access.setPassword(tenant, user, passwordHash);
      await this.access.resetTwoStep(tenant, user);
    });
  }
}
