import { ROLE_LABELS } from "@roundbook/domain/roles";
import LockIcon from "lucide-react-native/icons/lock";
import type { PropsWithChildren, ReactNode } from "react";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import { useHasRole } from "@/lib/session/account-context";
import { SETTINGS_SECTIONS } from "./settings-links";

/** Replaces a settings screen that was reached by a link, or was open when the user's role changed. */
export function RoleGate({
  routeName,
  children,
}: PropsWithChildren<{ routeName: string }>): ReactNode {
  const section = SETTINGS_SECTIONS.find(({ links }) =>
    links.some(({ href }) => `/${routeName}/`.startsWith(`${href}/`)),
  );
  const minimumRole = section?.minimumRole ?? "sales";
  if (useHasRole(minimumRole)) return children;
  return (
    <Screen title="Settings" backTo="/settings">
      <EmptyState
        icon={LockIcon}
        message={`This screen needs the ${ROLE_LABELS[minimumRole]} role`}
        detail="An administrator of your company can change your role."
      />
    </Screen>
  );
}
