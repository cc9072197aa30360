import { TWO_STEP_CODE_RULE } from "@roundbook/domain/users";
import type { ReactNode } from "react";
import { TextField } from "@/components/forms/TextField";
import type { AppForm } from "@/components/forms/use-app-form";

export function AuthenticatorCodeField({ form }: { form: AppForm<{ code: string }> }): ReactNode {
  return (
    <TextField
      form={form}
      name="code"
      rule={TWO_STEP_CODE_RULE}
      hidesRequiredMark
      keyboardType="number-pad"
      autoComplete="one-time-code"
      onSubmitEditing={() => void form.submitValues()}
    />
  );
}
