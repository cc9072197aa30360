import { hasRole } from "@roundbook/domain/roles";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/display/Card";
import { LinkRow } from "@/components/display/LinkRow";
import { useHasMultipleColumns } from "@/components/layout/Grid";
import { Screen } from "@/components/layout/Screen";
import { useTheme } from "@/components/theme/use-theme";
import { useSession } from "@/lib/session/account-context";
import { SETTINGS_SECTIONS } from "./settings-links";
import { SignOutButton } from "./SignOutButton";

export function SettingsScreen(): ReactNode {
  const { tw } = useTheme();
  const { user } = useSession();
  const hasMultipleColumns = useHasMultipleColumns();
  return (
    <Screen title="Settings" backTo="/more" isInSidebar actions={<SignOutButton />}>
      {SETTINGS_SECTIONS.filter(({ minimumRole }) => hasRole(user, minimumRole)).map(
        ({ title, links }) => (
          <Card key={title} title={title} hasRows>
            <View style={tw`flex-row flex-wrap`}>
              {links.map((link) => (
                <View key={link.href} style={tw.style(hasMultipleColumns ? "w-1/2" : "w-full")}>
                  <LinkRow {...link} />
                </View>
              ))}
            </View>
          </Card>
        ),
      )}
    </Screen>
  );
}
