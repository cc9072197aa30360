import type { UserDto } from "@roundbook/backend/users/dto/user.dto";
import { router } from "expo-router";
import UserXIcon from "lucide-react-native/icons/user-x";
import type { ReactNode } from "react";
import { Button } from "@/components/controls/Button";

export function DeactivateUserButton({ user }: { user: UserDto }): ReactNode {
  return (
    <Button
      variant="danger"
      icon={UserXIcon}
      label="Deactivate"
      needsConnection
      onPress={() => router.push(`/settings/users/${user.id}/deactivate`)}
    />
  );
}
