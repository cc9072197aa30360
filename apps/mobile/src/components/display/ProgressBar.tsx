import type { ReactNode } from "react";
import { View } from "react-native";
import { useTheme } from "../theme/use-theme";
import { GradientFill } from "./GradientFill";

/** `fraction` is clamped to the range 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const { tw } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={tw`h-2.5 rounded-full bg-fill`}
    >
      <View style={[tw`h-full`, { width: `${percent}%` }]}>
        <GradientFill gradient="bright" radius={5} />
      </View>
    </View>
  );
}
