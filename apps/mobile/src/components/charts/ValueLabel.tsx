import type { ReactNode } from "react";
import { Text } from "react-native-svg";
import { FONT_FAMILIES } from "../theme/fonts";
import { useTheme } from "../theme/use-theme";

/** A value centred above a mark. Its outline keeps it legible where a line passes behind it. */
export function ValueLabel({ x, y, text }: { x: number; y: number; text?: string }): ReactNode {
  const { colors } = useTheme();
  const layout = {
    x,
    y,
    fontSize: 12,
    fontFamily: FONT_FAMILIES.medium,
    textAnchor: "middle",
  } as const;
  return (
    <>
      <Text
        {...layout}
        fill={colors.card}
        stroke={colors.card}
        strokeWidth={3}
        strokeLinejoin="round"
      >
        {text}
      </Text>
      <Text {...layout} fill={colors.body}>
        {text}
      </Text>
    </>
  );
}
