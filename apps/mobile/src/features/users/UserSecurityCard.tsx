import type { UserDto } from "@roundbook/backend/users/dto/user.dto";
import KeyRoundIcon from "lucide-react-native/icons/key-round";
import ShieldCheckIcon from "lucide-react-native/icons/shield-check";
import { type ReactNode, useState } from "react";
import { Card } from "@/components/display/Card";
import { runAfterConfirmation } from "@/components/overlays/feedback";
import { QueryFallback } from "@/components/states/QueryFallback";
import { SettingRow } from "../settings/SettingRow";
import { ResetPasswordSheet } from "./ResetPasswordSheet";
import { useResetTwoStepMutation, useUserSecurityQuery } from "./user-security-queries";

/** An administrator's view of someone else's password and two-step sign-in. */
export function UserSecurityCard({ user }: { user: UserDto }): ReactNode {
  const query = useUserSecurityQuery(user.id);
  const resetTwoStep = useResetTwoStepMutation(user.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!query.data)
    return (
      <Card title="Sign-in">
        <QueryFallback query={query} />
      </Card>
    );
  const { mustChangePassword, hasTwoStep, requiresTwoStep } = query.data;
  const offStatus = requiresTwoStep ? "Required, and not set up yet" : "Off";

  const confirmTwoStepReset = (): Promise<void> =>
    runAfterConfirmation(
      {
        title: `Reset two-step sign-in for ${user.displayName}?`,
        message:
          "Their authenticator app and recovery codes stop working, and they are signed out on every device.",
        confirmLabel: "Reset",
        isDestructive: true,
      },
      resetTwoStep.mutateAsync,
    );

  return (
    <Card title="Sign-in" hasRows>
      <SettingRow
        icon={KeyRoundIcon}
        title="Password"
        subtitle={mustChangePassword ? "Temporary, until their next sign-in" : "Set"}
        action={{
          label: "Reset",
          accessibilityLabel: "Reset password",
          onPress: () => setIsSheetOpen(true),
        }}
      />
      <SettingRow
        icon={ShieldCheckIcon}
        title="Two-step sign-in"
        subtitle={hasTwoStep ? "On" : offStatus}
        action={
          hasTwoStep && {
            label: "Reset",
            accessibilityLabel: "Reset two-step sign-in",
            isBusy: resetTwoStep.isPending,
            onPress: confirmTwoStepReset,
          }
        }
      />
      {isSheetOpen && <ResetPasswordSheet user={user} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}
