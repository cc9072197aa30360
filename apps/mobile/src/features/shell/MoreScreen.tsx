import { hasRole, ROLE_LABELS } from "@roundbook/domain/roles";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Avatar } from "@/components/display/Avatar";
import { Card } from "@/components/display/Card";
import { LinkRow } from "@/components/display/LinkRow";
import { ListRow } from "@/components/display/ListRow";
import { Screen } from "@/components/layout/Screen";
import { joinDetails } from "@/lib/format/text";
import { useSession } from "@/lib/session/account-context";
import { DESTINATIONS } from "./destinations";

export function MoreScreen(): ReactNode {
  const { user, company } = useSession();
  const destinations = DESTINATIONS.filter(
    ({ tabName, minimumRole = "sales" }) => !tabName && hasRole(user, minimumRole),
  );
  return (
    <Screen title="More" width="narrow">
      <Card hasRows>
        <ListRow
          title={user.displayName}
          subtitle={joinDetails([ROLE_LABELS[user.role], company.name])}
          leading={<Avatar name={user.displayName} size={48} isRound />}
          onPress={() => router.push("/settings/profile")}
        />
      </Card>
      <Card hasRows>
        {destinations.map(({ label, href, icon, Badge }) => (
          <LinkRow key={href} title={label} href={href} icon={icon} badge={Badge && <Badge />} />
        ))}
      </Card>
    </Screen>
  );
}
