import { hasRole } from "@roundbook/domain/roles";
import { router, usePathname } from "expo-router";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { Touchable } from "@/components/controls/Touchable";
import { Avatar } from "@/components/display/Avatar";
import { GradientFill } from "@/components/display/GradientFill";
import { Icon } from "@/components/display/Icon";
import { Logo } from "@/components/display/Logo";
import { Text } from "@/components/display/Text";
import { useTheme } from "@/components/theme/use-theme";
import { useSession } from "@/lib/session/account-context";
import { type Destination, DESTINATIONS } from "./destinations";

// Routes whose first segment differs from their destination's.
const DESTINATION_BY_SEGMENT: Record<string, string> = {
  opportunities: "/pipeline",
  events: "/schedule",
  attention: "/",
  figure: "/dashboard",
};

function SidebarItem({ label, href, icon, tabName, Badge }: Destination): ReactNode {
  const { tw } = useTheme();
  const [, segment = ""] = usePathname().split("/");
  const isCurrent = href === (DESTINATION_BY_SEGMENT[segment] ?? `/${segment}`);
  const color = isCurrent ? "inverse" : "body";
  // The tabs lie at the bottom of the stack: going back to them avoids mounting a second copy.
  const openDestination = (): void =>
    tabName && router.canDismiss() ? router.dismissTo(href) : router.navigate(href);
  return (
    <Touchable
      role="link"
      aria-current={isCurrent ? "page" : undefined}
      onPress={openDestination}
      style={tw`min-h-11 flex-row items-center gap-3 rounded-lg px-3`}
    >
      {isCurrent && <GradientFill />}
      <Icon icon={icon} size={18} color={color} />
      <Text variant="label" color={color} style={tw`flex-1`}>
        {label}
      </Text>
      {Badge && <Badge />}
    </Touchable>
  );
}

export function Sidebar(): ReactNode {
  const { tw } = useTheme();
  const { user, company } = useSession();
  return (
    <SafeAreaView
      role="navigation"
      edges={["top", "bottom", "left"]}
      style={tw`w-60 border-r border-line`}
    >
      <View style={tw`h-16 flex-row items-center gap-3 px-5`}>
        <Logo size={32} />
        <Text variant="heading">Roundbook</Text>
      </View>
      <ScrollView contentContainerStyle={tw`px-3`}>
        {DESTINATIONS.filter(({ minimumRole = "sales" }) => hasRole(user, minimumRole)).map(
          (destination) => (
            <SidebarItem key={destination.href} {...destination} />
          ),
        )}
      </ScrollView>
      <View style={tw`flex-row items-center gap-3 border-t border-line p-4`}>
        <Avatar name={user.displayName} isRound />
        <View style={tw`flex-1`}>
          <Text variant="strong" numberOfLines={1}>
            {user.displayName}
          </Text>
          <Text variant="meta" numberOfLines={1}>
            {company.name}
          </Text>
        </View>
      </View>
    </SafeAreaView>
  );
}
