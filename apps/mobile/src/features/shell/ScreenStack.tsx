import { Stack, useIsFocused } from "expo-router";
import { Fragment, type PropsWithChildren, type ReactNode } from "react";
import { Platform, View, type ViewStyle } from "react-native";
import { useTheme } from "@/components/theme/use-theme";
import { RoleGate } from "../settings/RoleGate";

const isWeb = Platform.OS === "web";
const HIDDEN_STYLE = { visibility: "hidden" } as ViewStyle;

function HiddenWhileCovered({ children }: PropsWithChildren): ReactNode {
  const { tw } = useTheme();
  return <View style={[tw`flex-1`, !useIsFocused() && HIDDEN_STYLE]}>{children}</View>;
}

// In a browser, a screen beneath a card gets display: none. Its list then measures every row as
// empty and loses its scroll position. Beneath a transparent modal it keeps its layout.
const PRESENTATION = isWeb ? "transparentModal" : "card";
const ScreenFrame = isWeb ? HiddenWhileCovered : Fragment;

export function ScreenStack(): ReactNode {
  return (
    <Stack
      screenOptions={{ headerShown: false, title: "Roundbook", presentation: PRESENTATION }}
      screenLayout={({ route, children }) => (
        <ScreenFrame>
          <RoleGate routeName={route.name}>{children}</RoleGate>
        </ScreenFrame>
      )}
    />
  );
}
