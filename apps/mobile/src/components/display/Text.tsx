import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { FONT_FAMILIES } from "../theme/fonts";
import type { ColorName } from "../theme/palette";
import { useTheme } from "../theme/use-theme";

const VARIANTS = {
  title: { fontSize: 24, lineHeight: 32, weight: "semibold", color: "main" },
  heading: { fontSize: 18, lineHeight: 26, weight: "semibold", color: "main" },
  strong: { fontSize: 14, lineHeight: 20, weight: "semibold", color: "main" },
  label: { fontSize: 14, lineHeight: 20, weight: "medium", color: "body" },
  body: { fontSize: 14, lineHeight: 20, weight: "regular", color: "body" },
  caption: { fontSize: 12, lineHeight: 16, weight: "medium", color: "body" },
  meta: { fontSize: 12, lineHeight: 16, weight: "regular", color: "muted" },
} as const;

export type TextProps = NativeTextProps & { variant?: keyof typeof VARIANTS; color?: ColorName };

export function Text({ variant = "body", color, style, ...props }: TextProps): ReactNode {
  const { colors } = useTheme();
  const { weight, color: defaultColor, ...size } = VARIANTS[variant];
  const baseStyle = {
    ...size,
    fontFamily: FONT_FAMILIES[weight],
    color: colors[color ?? defaultColor],
  };
  return <NativeText style={[baseStyle, style]} {...props} />;
}
