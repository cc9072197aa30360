import type { UserDto } from "@roundbook/backend/users/dto/user.dto";
import UserXIcon from "lucide-react-native/icons/user-x";
import type { ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { requestConfirmation, showErrorToast } from "@/components/overlays/feedback";
import { useUpdateUserMutation } from "./user-admin-queries";

export function DeactivateUserButton({ user }: { user: UserDto }): ReactNode {
  const updateUser = useUpdateUserMutation(user.id);

  const confirmDeactivation = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: `Deactivate ${user.displayName}?`,
      message:
        "They are signed out at once and cannot be given new work. Their name stays on history.",
      confirmLabel: "Deactivate",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    updateUser.mutate({ active: false, updatedAt: user.updatedAt }, { onError: showErrorToast });
  };

  return (
    <Button
      variant="danger"
      icon={UserXIcon}
      label="Deactivate"
      needsConnection
      isBusy={updateUser.isPending}
      onPress={confirmDeactivation}
    />
  );
}
