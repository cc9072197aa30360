import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useTheme } from "../theme/use-theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

type AvatarProps = { name?: string; icon?: LucideIcon; size?: number; isRound?: boolean };

function getInitials(name: string): string {
  const words = name.match(/[\p{L}\p{N}]\S*/gu) ?? [];
  return words
    .slice(0, 2)
    .map(([letter]) => letter)
    .join("")
    .toUpperCase();
}

/** Initials or an icon on the accent tint. Companies are square, people and activities round. */
export function Avatar({ name = "", icon, size = 36, isRound = false }: AvatarProps): ReactNode {
  const { tw } = useTheme();
  const shape = { width: size, height: size, borderRadius: isRound ? size / 2 : size / 4.5 };
  return (
    <View aria-hidden style={[tw`items-center justify-center bg-accent-fill`, shape]}>
      {icon ? (
        <Icon icon={icon} size={size * 0.45} color="accent" />
      ) : (
        <Text variant={size > 44 ? "heading" : "strong"} color="accent" allowFontScaling={false}>
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
}
