import type { UserDto } from "@roundbook/backend/users/dto/user.dto";
import type { ReactNode } from "react";
import { Text } from "@/components/display/Text";
import { FormSheet } from "@/components/forms/FormSheet";
import { useAppForm } from "@/components/forms/use-app-form";
import { showToast } from "@/components/overlays/feedback";
import { NewPasswordField } from "../profile/NewPasswordField";
import { useUpdateUserMutation } from "./user-admin-queries";

type ResetPasswordSheetProps = { user: UserDto; onClose: () => void };

export function ResetPasswordSheet({ user, onClose }: ResetPasswordSheetProps): ReactNode {
  const updateUser = useUpdateUserMutation(user.id);
  const form = useAppForm({
    values: { password: "" },
    onSubmit: async ({ password }) => {
      await updateUser.mutateAsync({ password, updatedAt: user.updatedAt });
      showToast("Password reset");
    },
  });
  return (
    <FormSheet
      form={form}
      title="Reset password"
      subtitle={user.displayName}
      submitLabel="Reset password"
      needsConnection
      onClose={onClose}
    >
      <Text>
        They are signed out on every device, and must choose a new password at their next sign-in.
      </Text>
      <NewPasswordField form={form} name="password" label="Temporary password" />
    </FormSheet>
  );
}
