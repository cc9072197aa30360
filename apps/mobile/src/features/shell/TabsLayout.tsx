import { type BottomTabBarProps, Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { Platform, View } from "react-native";
import { Touchable } from "@/components/controls/Touchable";
import { Icon } from "@/components/display/Icon";
import { Text } from "@/components/display/Text";
import { FONT_FAMILIES } from "@/components/theme/fonts";
import { useTheme } from "@/components/theme/use-theme";
import { TAB_DESTINATIONS } from "./destinations";

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { tw, isWide } = useTheme();
  if (isWide) return null;
  return (
    <View
      role="tablist"
      aria-label="Main"
      style={[tw`flex-row border-t border-line bg-card`, { paddingBottom: insets.bottom }]}
    >
      {TAB_DESTINATIONS.map(({ label, icon, tabName = "", Badge }) => {
        const route = state.routes.find(({ name }) => name === tabName);
        const isSelected = route === state.routes[state.index];
        const color = isSelected ? "accent" : "muted";
        return (
          // Passing the route's params keeps a tab's search and filters.
          <Touchable
            key={label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(tabName, route?.params)}
            style={tw`min-h-15 flex-1 items-center justify-center gap-0.5`}
          >
            <Icon icon={icon} size={22} color={color} />
            <Text
              variant="caption"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={isSelected && { fontFamily: FONT_FAMILIES.semibold }}
            >
              {label}
            </Text>
            {Badge && (
              <View style={tw`absolute left-1/2 top-1 ml-1.5`}>
                <Badge />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabsLayout(): ReactNode {
  return (
    <Tabs
      // Android's Back goes to Home. A browser's must retrace the tabs, or it would leave the app.
      backBehavior={Platform.OS === "web" ? "fullHistory" : "firstRoute"}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, title: "Roundbook" }}
    />
  );
}
