import { PASSWORD_CHANGE_RULES } from "@roundbook/domain/users";
import type { ReactNode } from "react";
import { FormSheet } from "@/components/forms/FormSheet";
import { PasswordField } from "@/components/forms/PasswordField";
import { useAppForm } from "@/components/forms/use-app-form";
import { showToast } from "@/components/overlays/feedback";
import { profileApi } from "@/lib/api/resources/profile";
import { NewPasswordField } from "./NewPasswordField";

export function ChangePasswordSheet({ onClose }: { onClose: () => void }): ReactNode {
  const form = useAppForm({
    values: { currentPassword: "", newPassword: "" },
    onSubmit: async (values) => {
      await profileApi.changePassword(values);
      showToast("Password changed");
    },
  });
  return (
    <FormSheet
      form={form}
      title="Change password"
      subtitle="Your other devices will be signed out."
      needsConnection
      onClose={onClose}
    >
      <PasswordField
        form={form}
        name="currentPassword"
        rule={PASSWORD_CHANGE_RULES.currentPassword}
        autoComplete="current-password"
      />
      <NewPasswordField form={form} name="newPassword" />
    </FormSheet>
  );
}
