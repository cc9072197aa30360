import type { LoginDto } from "@roundbook/backend/auth/dto/login.dto";
import { LOGIN_RULES } from "@roundbook/domain/accounts";
import { type ReactNode, useEffect, useState } from "react";
import { Button } from "@/components/controls/Button";
import { Notice } from "@/components/display/Notice";
import { FormError } from "@/components/forms/FormError";
import { PasswordField } from "@/components/forms/PasswordField";
import { TextField } from "@/components/forms/TextField";
import { useAppForm } from "@/components/forms/use-app-form";
import { ApiError, hasErrorCode } from "@/lib/api/api-error";
import {
  readRememberedLogin,
  type RememberedLogin,
  sessionStore,
  signIn,
} from "@/lib/session/session-store";
import { useStore } from "@/lib/use-store";
import { SignInFrame } from "./SignInFrame";
import { TwoStepCodeForm } from "./TwoStepCodeForm";

const IDENTIFIER_INPUT = {
  autoCapitalize: "none",
  autoCorrect: false,
  hidesRequiredMark: true,
  enterKeyHint: "next",
  submitBehavior: "submit",
} as const;

async function submitLogin(login: LoginDto, onCodeRequired: () => void): Promise<void> {
  try {
    await signIn(login);
  } catch (error) {
    if (hasErrorCode(error, "two_step_code_required")) return onCodeRequired();
    if (!(error instanceof ApiError) || error.details.code !== "company_not_found") throw error;
    throw new ApiError({ ...error.details, fields: { companyCode: error.message } });
  }
}

export function SignInScreen(): ReactNode {
  const { signOutReason } = useStore(sessionStore);
  const [rememberedLogin, setRememberedLogin] = useState<RememberedLogin>();
  const [isCodeRequired, setIsCodeRequired] = useState(false);
  const form = useAppForm<LoginDto>({
    values: { companyCode: "", account: "", password: "", ...rememberedLogin },
    onSubmit: (login) => submitLogin(login, () => setIsCodeRequired(true)),
  });
  useEffect(() => void readRememberedLogin().then(setRememberedLogin), []);

  const cancelCodeStep = (): void => {
    form.fields.setValue("password", "");
    setIsCodeRequired(false);
  };
  if (isCodeRequired)
    return <TwoStepCodeForm login={form.fields.getValues()} onCancel={cancelCodeStep} />;

  return (
    <SignInFrame title="Roundbook" subtitle="Sign in with your company account">
      {signOutReason && !form.fields.formState.isSubmitted ? (
        <Notice tone="warning" message={signOutReason} />
      ) : null}
      <FormError form={form} />
      <TextField
        form={form}
        name="companyCode"
        rule={LOGIN_RULES.companyCode}
        onSubmitEditing={() => form.fields.setFocus("account")}
        {...IDENTIFIER_INPUT}
      />
      <TextField
        form={form}
        name="account"
        rule={LOGIN_RULES.account}
        autoComplete="username"
        onSubmitEditing={() => form.fields.setFocus("password")}
        {...IDENTIFIER_INPUT}
      />
      <PasswordField
        form={form}
        name="password"
        rule={LOGIN_RULES.password}
        hidesRequiredMark
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => void form.submitValues()}
      />
      <Button label="Sign in" onPress={form.submitValues} isBusy={form.isSubmitting} />
    </SignInFrame>
  );
}
