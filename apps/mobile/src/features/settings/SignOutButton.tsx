import LogOutIcon from "lucide-react-native/icons/log-out";
import type { ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { requestConfirmation } from "@/components/overlays/feedback";
import { formatCount } from "@/lib/format/numbers";
import { useUnsentItems } from "@/lib/offline/use-outbox";
import { signOut } from "@/lib/session/session-store";

export function SignOutButton(): ReactNode {
  const unsentCount = useUnsentItems().length;

  const confirmSignOut = async (): Promise<void> => {
    const isConfirmed =
      unsentCount === 0 ||
      (await requestConfirmation({
        title: `${formatCount(unsentCount, "change")} not sent yet`,
        message: "Unsent work stays on this device, and is sent the next time you sign in here.",
        confirmLabel: "Sign out",
      }));
    if (isConfirmed) await signOut();
  };

  return <Button variant="danger" icon={LogOutIcon} label="Sign out" onPress={confirmSignOut} />;
}
