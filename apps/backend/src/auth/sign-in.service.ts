import { Injectable } from "@nestjs/common";
import { normalizeIdentifier } from "@roundbook/domain/accounts";
import type { Actor, Caller } from "../access/caller.ts";
import { FailedAttemptError, returnFailedAttempt } from "../access/failed-attempt.ts";
import { AuditService } from "../audit/audit.service.ts";
import { ApiError, isAccessDenial } from "../common/api-error.ts";
import { Clock } from "../common/clock.ts";
import { CompaniesService } from "../companies/companies.service.ts";
import { DatabaseService } from "../database/database.service.ts";
import { PasswordsService } from "../passwords/passwords.service.ts";
import type { RequestSource } from "../sessions/request-source.ts";
import { type SignInAttempt, ThrottleService } from "../throttle/throttle.service.ts";
import { TwoStepService } from "../two-step/two-step.service.ts";
import { AuthRepository, type Credentials } from "./auth.repository.ts";
import { AuthService } from "./auth.service.ts";
import type { LoginDto } from "./dto/login.dto.ts";
import type { NewSessionDto } from "./dto/session.dto.ts";

type SignInRequest = LoginDto & RequestSource;

function buildAttempt(request: SignInRequest, credentials?: Credentials): SignInAttempt {
  const typedIdentifiers = [request.companyCode, request.account].map(normalizeIdentifier);
  return {
    accountKey: credentials?.userId ?? JSON.stringify(typedIdentifiers),
    address: request.address,
    isKnownAddress: credentials?.isKnownAddress ?? false,
  };
}

@Injectable()
export class SignInService {
  constructor(
    private readonly repository: AuthRepository,
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly auth: AuthService,
    private readonly companies: CompaniesService,
    private readonly passwords: PasswordsService,
    private readonly throttle: ThrottleService,
    private readonly twoStep: TwoStepService,
    private readonly audit: AuditService,
  ) {}

  async signIn(login: LoginDto, source: RequestSource): Promise<NewSessionDto> {
    const request = { ...login, ...source };
    const companyId = await this.requireCompanyId(request);
    const { userId, passwordHash } = await this.verifyCredentials(companyId, request);
    try {
      // runAsUser refuses a disabled account and an inactive subscription.
      const result = await this.database.runAsUser({ companyId, userId }, (caller) =>
        this.completeSignIn(caller, request, passwordHash).catch(returnFailedAttempt),
      );
      if (result instanceof FailedAttemptError) throw result;
      return result;
    } catch (error) {
      if (isAccessDenial(error)) {
        await this.database.runAsTenant(companyId, (tenant) =>
          this.auditFailure({ ...tenant, userId }, request, error.message.toLowerCase()),
        );
      }
      throw error;
    }
  }

  private async requireCompanyId(request: SignInRequest): Promise<string> {
    const companyId = await this.companies.findCompanyId(request.companyCode);
    if (companyId) return companyId;
    await this.database.runWithoutTenant((db) =>
      this.throttle.recordSignIn({ db, now: this.clock.getTime() }, buildAttempt(request), false),
    );
    throw new ApiError("company_not_found");
  }

  /** An unknown account goes through the same statements and hashing as a wrong password. */
  private async verifyCredentials(companyId: string, request: SignInRequest): Promise<Credentials> {
    const credentials = await this.database.runAsTenant(companyId, async (tenant) => {
      const account = normalizeIdentifier(request.account);
      const stored = await this.repository.findCredentials(tenant, account, request.address);
      await this.throttle.assertSignInAllowed(tenant, buildAttempt(request, stored));
      return stored;
    });
    // No database connection is held while the password is hashed.
    const isValid = await this.passwords.verifyPassword(
      request.password,
      credentials?.passwordHash,
    );

    await this.database.runAsTenant(companyId, async (tenant) => {
      await this.throttle.recordSignIn(tenant, buildAttempt(request, credentials), isValid);
      if (isValid) return;
      // An unknown account is not quoted: it may be a password typed into the wrong field.
      const reason = credentials ? "wrong password" : "unknown account";
      await this.auditFailure({ ...tenant, userId: credentials?.userId }, request, reason);
    });
    if (!credentials || !isValid) throw new ApiError("wrong_credentials");
    return credentials;
  }

  private async completeSignIn(
    caller: Caller,
    request: SignInRequest,
    verifiedHash: string,
  ): Promise<NewSessionDto> {
    // The user can have changed while the password was being hashed.
    const user = await this.repository.lockUser(caller);
    if (user.passwordHash !== verifiedHash) throw new ApiError("wrong_credentials");
    if (!user.active) throw new ApiError("account_disabled");

    const codeCheck = await this.twoStep.checkCode(caller, request.code);
    if (codeCheck === "wrong") {
      await this.auditFailure(caller, request, "wrong two-step code");
      throw new FailedAttemptError("wrong_two_step_code");
    }
    const outcome = codeCheck === "recovery_code" ? "Signed in with a recovery code" : "Signed in";
    await this.auditOutcome(caller, request, outcome);
    return this.auth.createSession(caller, request);
  }

  private auditFailure(actor: Actor, source: RequestSource, reason: string): Promise<void> {
    return this.auditOutcome(actor, source, `Failed sign-in (${reason})`);
  }

  private auditOutcome(actor: Actor, source: RequestSource, outcome: string): Promise<void> {
    const device = source.deviceName ? `, ${source.deviceName}` : "";
    const description = `${outcome} from ${source.address}${device}`;
    return this.audit.recordEntry(actor, { category: "sign_in", description });
  }
}
