import type { LoginDto } from "@roundbook/backend/auth/dto/login.dto";
import { TWO_STEP_CODE_RULE } from "@roundbook/domain/users";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/controls/Button";
import { FormError } from "@/components/forms/FormError";
import { TextField } from "@/components/forms/TextField";
import { useAppForm } from "@/components/forms/use-app-form";
import { useTheme } from "@/components/theme/use-theme";
import { signIn } from "@/lib/session/session-store";
import { AuthenticatorCodeField } from "./AuthenticatorCodeField";
import { SignInFrame } from "./SignInFrame";

const RECOVERY_CODE_RULE = { ...TWO_STEP_CODE_RULE, label: "Recovery code" };

type TwoStepCodeFormProps = { login: LoginDto; onCancel: () => void };

export function TwoStepCodeForm({ login, onCancel }: TwoStepCodeFormProps): ReactNode {
  const { tw } = useTheme();
  const [usesRecoveryCode, setUsesRecoveryCode] = useState(false);
  const form = useAppForm({
    values: { code: "" },
    onSubmit: ({ code }) => signIn({ ...login, code }),
  });

  const toggleCodeKind = (): void => {
    form.fields.reset();
    setUsesRecoveryCode(!usesRecoveryCode);
  };

  return (
    <SignInFrame
      title="Two-step sign-in"
      subtitle={
        usesRecoveryCode
          ? "Enter one of your saved recovery codes"
          : "Enter the 6-digit code from your authenticator app"
      }
    >
      <FormError form={form} />
      {usesRecoveryCode ? (
        <TextField
          form={form}
          name="code"
          rule={RECOVERY_CODE_RULE}
          hint="None left? An administrator can reset your two-step sign-in."
          hidesRequiredMark
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={() => void form.submitValues()}
        />
      ) : (
        <AuthenticatorCodeField form={form} />
      )}
      <Button label="Sign in" onPress={form.submitValues} isBusy={form.isSubmitting} />
      <View style={tw`flex-row flex-wrap justify-between`}>
        <Button variant="link" label="Cancel" onPress={onCancel} />
        <Button
          variant="link"
          label={usesRecoveryCode ? "Use the authenticator app" : "Use a recovery code"}
          onPress={toggleCodeKind}
        />
      </View>
    </SignInFrame>
  );
}
