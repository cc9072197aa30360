import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { GRADIENTS } from "../theme/palette";

type GradientFillProps = { gradient?: keyof typeof GRADIENTS; radius?: number };

/** The accent gradient as the background of its parent. */
export function GradientFill({ gradient = "action", radius = 8 }: GradientFillProps): ReactNode {
  const colors = GRADIENTS[gradient];
  return (
    <LinearGradient
      colors={colors}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, { borderRadius: radius, backgroundColor: colors[0] }]}
    />
  );
}
