import { hasRole } from "@roundbook/domain/roles";
import type { ReactNode } from "react";
import { Card } from "@/components/display/Card";
import { LinkRow } from "@/components/display/LinkRow";
import { Grid } from "@/components/layout/Grid";
import { Screen } from "@/components/layout/Screen";
import { useTheme } from "@/components/theme/use-theme";
import { useSession } from "@/lib/session/account-context";
import { SETTINGS_SECTIONS } from "./settings-links";
import { SignOutButton } from "./SignOutButton";

export function SettingsScreen(): ReactNode {
  const { tw } = useTheme();
  const { user } = useSession();
  return (
    <Screen title="Settings" backTo="/more" isInSidebar actions={<SignOutButton />}>
      <Grid wideColumns={2}>
        {SETTINGS_SECTIONS.filter(({ minimumRole }) => hasRole(user, minimumRole)).map(
          ({ title, links }) => (
            <Card key={title} title={title} hasRows style={tw`grow`}>
              {links.map((link) => (
                <LinkRow key={link.href} {...link} />
              ))}
            </Card>
          ),
        )}
      </Grid>
    </Screen>
  );
}
