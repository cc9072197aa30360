import type { TextRule } from "@roundbook/domain/text-rules";
import { validateNewPassword } from "@roundbook/domain/users";
import { type FieldType, PasswordType } from "../common/fields/index.ts";

/** A password that is about to be hashed. */
export function NewPasswordType(rule: TextRule): FieldType {
  return { ...PasswordType(rule), validate: validateNewPassword };
}
