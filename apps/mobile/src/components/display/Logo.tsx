import RouteIcon from "lucide-react-native/icons/route";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useTheme } from "../theme/use-theme";
import { GradientFill } from "./GradientFill";
import { Icon } from "./Icon";

export function Logo({ size }: { size: number }): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={[tw`items-center justify-center`, { width: size, height: size }]}>
      <GradientFill gradient="bright" radius={size * 0.28} />
      <Icon icon={RouteIcon} size={size * 0.56} color="inverse" />
    </View>
  );
}
