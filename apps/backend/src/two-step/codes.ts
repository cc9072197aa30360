import { randomBytes } from "node:crypto";
import { Secret, TOTP } from "otpauth";
import { hashToken } from "../common/tokens.ts";

const ISSUER = "Roundbook";
const RECOVERY_CODE_COUNT = 10;
/** 80 bits: enough for an unsalted hash to resist an offline search. */
const RECOVERY_CODE_BYTES = 10;

/** Codes are shown in groups, and some keyboards type full-width digits. */
function normalizeCode(code: string): string {
  return code
    .normalize("NFKC")
    .replace(/[\s\p{Pd}]/gu, "")
    .toLowerCase();
}

export function generateTotpSecret(): string {
  return new Secret().base32;
}

export function buildTotpUri(secret: string, label: string): string {
  return new TOTP({ issuer: ISSUER, label, secret }).toString();
}

/** Returns the time step that `code` belongs to, within one step of `now`, or undefined. */
export function findTotpCounter(secret: string, code: string, now: Date): number | undefined {
  const token = normalizeCode(code);
  if (!/^\d{6}$/.test(token)) return undefined;
  const totp = new TOTP({ secret });
  const timestamp = now.getTime();
  const delta = totp.validate({ token, timestamp, window: 1 });
  return delta === null ? undefined : totp.counter({ timestamp }) + delta;
}

export function generateRecoveryCodes(): string[] {
  return Array.from({ length: RECOVERY_CODE_COUNT }, () =>
    randomBytes(RECOVERY_CODE_BYTES)
      .toString("hex")
      .replace(/.{5}(?=.)/g, "$&-"),
  );
}

export function hashRecoveryCode(code: string): string {
  return hashToken(normalizeCode(code));
}
