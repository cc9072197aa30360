import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { ColorName } from "../theme/palette";
import { useTheme } from "../theme/use-theme";

export type IconProps = { icon: LucideIcon; size?: number; color?: ColorName; fill?: ColorName };

export function Icon({ icon: Glyph, size = 20, color = "secondary", fill }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} fill={fill ? colors[fill] : "none"} />
    </View>
  );
}
