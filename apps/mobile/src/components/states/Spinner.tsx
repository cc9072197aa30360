import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { useTheme } from "../theme/use-theme";

export function Spinner(): ReactNode {
  const { tw, colors } = useTheme();
  return <ActivityIndicator aria-label="Loading" color={colors["accent-mark"]} style={tw`p-8`} />;
}
