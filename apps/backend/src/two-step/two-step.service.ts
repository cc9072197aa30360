import { Injectable } from "@nestjs/common";
import type { Caller, Tenant } from "../access/caller.ts";
import { ApiError, InvalidFieldsError } from "../common/api-error.ts";
import { ThrottleService } from "../throttle/throttle.service.ts";
import { findTotpCounter, generateRecoveryCodes, hashRecoveryCode } from "./codes.ts";
import { TwoStepRepository } from "./two-step.repository.ts";

export type CodeCheck = "not_needed" | "authenticator_code" | "recovery_code" | "wrong";

@Injectable()
export class TwoStepService {
  constructor(
    private readonly repository: TwoStepRepository,
    private readonly throttle: ThrottleService,
  ) {}

  /** The second step of a sign-in. An accepted code is never accepted again. */
  async checkCode(caller: Caller, code: string | undefined): Promise<CodeCheck> {
    const secret = await this.repository.findSecret(caller);
    if (!secret) return "not_needed";
    if (!code) throw new ApiError("two_step_code_required");

    const counter = findTotpCounter(secret, code, caller.now);
    const isValid = await this.throttle.verifyUserSecret(caller, "two-step-code", () =>
      counter === undefined
        ? this.repository.consumeRecoveryCode(caller, hashRecoveryCode(code))
        : this.repository.advanceCounter(caller, counter),
    );
    if (!isValid) return "wrong";
    return counter === undefined ? "recovery_code" : "authenticator_code";
  }

  /** `code` proves that the user's app holds `secret`, which replaces any earlier one. */
  async saveAuthenticator(caller: Caller, secret: string, code: string): Promise<void> {
    const counter = findTotpCounter(secret, code, caller.now);
    if (counter === undefined) {
      throw new InvalidFieldsError({
        code: "This code does not match. Check your phone's clock and enter the newest code.",
      });
    }
    await this.repository.upsertAuthenticator(caller, secret, counter);
  }

  async replaceRecoveryCodes(caller: Caller): Promise<string[]> {
    const codes = generateRecoveryCodes();
    if (!(await this.repository.updateRecoveryCodes(caller, codes.map(hashRecoveryCode)))) {
      throw new ApiError("invalid", "Turn on two-step sign-in first");
    }
    return codes;
  }

  /** Returns false when two-step sign-in was already off. */
  removeAuthenticator(tenant: Tenant, userId: string): Promise<boolean> {
    return this.repository.deleteAuthenticator(tenant, userId);
  }
}
