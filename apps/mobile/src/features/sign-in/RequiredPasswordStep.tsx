import type { ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { FormError } from "@/components/forms/FormError";
import { useAppForm } from "@/components/forms/use-app-form";
import { profileApi } from "@/lib/api/resources/profile";
import { finishSetupStep } from "@/lib/session/session-store";
import { NewPasswordField } from "../profile/NewPasswordField";
import { SignOutButton } from "../settings/SignOutButton";
import { SignInFrame } from "./SignInFrame";

export function RequiredPasswordStep(): ReactNode {
  const form = useAppForm({
    values: { newPassword: "" },
    onSubmit: async (values) => {
      await profileApi.changePassword(values);
      await finishSetupStep("mustChangePassword");
    },
  });
  return (
    <SignInFrame
      title="Choose a new password"
      subtitle="You signed in with a temporary password. Choose one that only you know."
    >
      <FormError form={form} />
      <NewPasswordField
        form={form}
        name="newPassword"
        enterKeyHint="go"
        onSubmitEditing={() => void form.submitValues()}
      />
      <Button
        label="Save password"
        onPress={form.submitValues}
        isBusy={form.isSubmitting}
        needsConnection
      />
      <SignOutButton />
    </SignInFrame>
  );
}
