import { LOGIN_RULES } from "./accounts.ts";
import { type TextRule, validateText } from "./text-rules.ts";

export const MIN_PASSWORD_LENGTH = 10;
/** bcrypt ignores everything past this many UTF-8 bytes. */
const MAX_PASSWORD_BYTES = 72;

function buildNewPasswordRule(label: string): TextRule {
  return { label, required: true, minLength: MIN_PASSWORD_LENGTH, maxLength: MAX_PASSWORD_BYTES };
}

export const USER_RULES = {
  account: LOGIN_RULES.account,
  displayName: { label: "Name", required: true, maxLength: 120 },
  password: buildNewPasswordRule("Password"),
} satisfies Record<string, TextRule>;

export const PASSWORD_CHANGE_RULES = {
  currentPassword: { ...LOGIN_RULES.password, label: "Current password" },
  newPassword: buildNewPasswordRule("New password"),
} satisfies Record<string, TextRule>;

/** A code from an authenticator app, or a recovery code. */
export const TWO_STEP_CODE_RULE: TextRule = { label: "Code", required: true, maxLength: 40 };

/** Returns the error message, or undefined when valid. The byte limit applies before trimming. */
export function validateNewPassword(label: string, password: unknown): string | undefined {
  const message = validateText(buildNewPasswordRule(label), password);
  if (message) return message;
  return new TextEncoder().encode(String(password)).length > MAX_PASSWORD_BYTES
    ? `${label} can have at most ${MAX_PASSWORD_BYTES} bytes. Accented and non-Latin letters take 2 to 4 each.`
    : undefined;
}
