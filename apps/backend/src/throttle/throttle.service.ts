import { hash } from "node:crypto";
import { Injectable } from "@nestjs/common";
import { addMinutes } from "date-fns/addMinutes";
import type { Caller } from "../access/caller.ts";
import { ApiError } from "../common/api-error.ts";
import { type ThrottleKey, ThrottleRepository, type ThrottleScope } from "./throttle.repository.ts";

export const FAILURE_LIFETIME_MINUTES = 15;
export const FAILURE_LIMITS = { accountAndAddress: 10, account: 30, address: 100, userSecret: 5 };

/** The address under which failures are stored when their real address must not matter. */
const ANY_ADDRESS = "255.255.255.255";
const SECRETS = ["password", "current-password", "two-step-code"] as const;

type Secret = (typeof SECRETS)[number];

export type SignInAttempt = {
  /** The user's id, or the typed company code and account when there is no such user. */
  accountKey: string;
  address: string;
  /** The user has recently completed a sign-in from `address`. */
  isKnownAddress: boolean;
};

// Hashed because people sometimes type their password into the account field.
function hashSubject(secret: Secret, accountKey: string): string {
  return hash("sha256", `${secret}:${accountKey}`);
}

function buildSignInKey({ accountKey, address }: SignInAttempt): ThrottleKey {
  return { subjectHash: hashSubject("password", accountKey), address };
}

function createRateLimitError(): ApiError {
  return new ApiError(
    "rate_limited",
    `Too many attempts. Try again in ${FAILURE_LIFETIME_MINUTES} minutes.`,
  );
}

/** Limits guessing. Only failures count, so any number of right sign-ins can run at once. */
@Injectable()
export class ThrottleService {
  constructor(private readonly repository: ThrottleRepository) {}

  async assertSignInAllowed(scope: ThrottleScope, attempt: SignInAttempt): Promise<void> {
    const counts = await this.repository.countFailures(scope, buildSignInKey(attempt));
    if (counts.pairCount >= FAILURE_LIMITS.accountAndAddress) throw createRateLimitError();
    // Other people's failures must not keep a user out at their usual address.
    if (attempt.isKnownAddress) return;
    if (counts.subjectCount >= FAILURE_LIMITS.account) throw createRateLimitError();
    if (counts.addressCount >= FAILURE_LIMITS.address) throw createRateLimitError();
  }

  /**
   * Must run before the outcome of a password check is revealed. Parallel guesses pass here one at
   * a time, and those past a limit get rate_limited whether they were right or wrong.
   */
  async recordSignIn(
    scope: ThrottleScope,
    attempt: SignInAttempt,
    isValid: boolean,
  ): Promise<void> {
    const key = buildSignInKey(attempt);
    await this.repository.lockSubject(scope, key);
    await this.repository.lockAddress(scope, key);
    await this.assertSignInAllowed(scope, attempt);
    await this.recordOutcome(scope, key, isValid);
  }

  /** Runs `verify` under a limit per user. Reaching it takes a token or the password. */
  async verifyUserSecret(
    caller: Caller,
    secret: Exclude<Secret, "password">,
    verify: () => Promise<boolean>,
  ): Promise<boolean> {
    const key = { subjectHash: hashSubject(secret, caller.userId), address: ANY_ADDRESS };
    await this.repository.lockSubject(caller, key);
    const { subjectCount } = await this.repository.countFailures(caller, key);
    if (subjectCount >= FAILURE_LIMITS.userSecret) throw createRateLimitError();
    const isValid = await verify();
    await this.recordOutcome(caller, key, isValid);
    return isValid;
  }

  clearUserFailures(scope: ThrottleScope, userId: string): Promise<void> {
    const subjectHashes = SECRETS.map((secret) => hashSubject(secret, userId));
    return this.repository.deleteSubjects(scope, subjectHashes);
  }

  private recordOutcome(scope: ThrottleScope, key: ThrottleKey, isValid: boolean): Promise<void> {
    return isValid
      ? this.repository.deleteFailures(scope, key)
      : this.repository.addFailure(scope, key, addMinutes(scope.now, FAILURE_LIFETIME_MINUTES));
  }
}
