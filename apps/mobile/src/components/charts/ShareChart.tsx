import type { ReactNode } from "react";
import { View } from "react-native";
import { useLazyModule } from "@/lib/lazy-module";
import { Text } from "../display/Text";
import { useTheme } from "../theme/use-theme";
import { chartKitModule } from "./chart-kit";
import { useChartTheme } from "./use-chart-theme";

const SIZE = 144;

type ShareChartProps = { label: string; /** From 0 to 1. */ share: number; valueLabel: string };

/** A ring that is filled by `share`, with the value in its centre. */
export function ShareChart({ label, share, valueLabel }: ShareChartProps): ReactNode {
  const { tw, colors } = useTheme();
  const theme = useChartTheme();
  const { exports: chartKit } = useLazyModule(chartKitModule);
  const slices = [
    { value: share, color: colors["accent-mark"] },
    { value: 1 - share, color: colors.control },
  ];
  return (
    <View style={[tw`items-center justify-center`, { width: SIZE, height: SIZE }]}>
      {chartKit && (
        <chartKit.DonutChart
          width={SIZE}
          height={SIZE}
          data={slices}
          valueKey="value"
          colorKey="color"
          innerRadiusRatio={0.74}
          legend={false}
          theme={theme}
          accessibilityLabel={`${label}: ${valueLabel}`}
        />
      )}
      <Text aria-hidden variant="heading" maxFontSizeMultiplier={1.4} style={tw`absolute`}>
        {valueLabel}
      </Text>
    </View>
  );
}
