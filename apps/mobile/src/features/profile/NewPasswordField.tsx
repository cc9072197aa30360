import { MIN_PASSWORD_LENGTH, PASSWORD_CHANGE_RULES } from "@roundbook/domain/users";
import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { PasswordField } from "@/components/forms/PasswordField";
import type { TextFieldProps } from "@/components/forms/TextField";

export function NewPasswordField<Values extends FieldValues>({
  label = PASSWORD_CHANGE_RULES.newPassword.label,
  ...props
}: Omit<TextFieldProps<Values>, "rule"> & { label?: string }): ReactNode {
  return (
    <PasswordField
      rule={{ ...PASSWORD_CHANGE_RULES.newPassword, label }}
      hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
      autoComplete="new-password"
      {...props}
    />
  );
}
