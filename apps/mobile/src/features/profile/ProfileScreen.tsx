import { ROLE_LABELS } from "@roundbook/domain/roles";
import type { ReactNode } from "react";
import { Grid } from "@/components/layout/Grid";
import { Screen } from "@/components/layout/Screen";
import { joinDetails } from "@/lib/format/text";
import { useSession } from "@/lib/session/account-context";
import { SignOutButton } from "../settings/SignOutButton";
import { DevicesCard } from "../users/DevicesCard";
import { UserHeading } from "../users/UserHeading";
import { OwnSecurityCard } from "./OwnSecurityCard";

export function ProfileScreen(): ReactNode {
  const { user, company } = useSession();
  return (
    <Screen title="Profile" backTo="/settings" actions={<SignOutButton />}>
      <UserHeading
        name={user.displayName}
        detail={joinDetails([user.account, ROLE_LABELS[user.role], company.name])}
      />
      <Grid wideColumns={2}>
        <OwnSecurityCard />
        <DevicesCard userId={user.id} />
      </Grid>
    </Screen>
  );
}
