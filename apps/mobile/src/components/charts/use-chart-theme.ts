import { useMemo } from "react";
import type { CartesianChartTheme } from "react-native-chart-kit/v2";
import { FONT_FAMILIES } from "../theme/fonts";
import { useTheme } from "../theme/use-theme";

export function useChartTheme(): CartesianChartTheme & { series: string[] } {
  const { colors } = useTheme();
  return useMemo(
    () => ({
      background: "transparent",
      plotBackground: "transparent",
      text: colors.body,
      mutedText: colors.muted,
      series: [colors["accent-mark"], colors["second-mark"]],
      typography: { fontFamily: FONT_FAMILIES.regular },
    }),
    [colors],
  );
}
