import type { ReactNode } from "react";
import { View } from "react-native";
import { DonutChart } from "react-native-chart-kit/v2";
import { Text } from "../display/Text";
import { useTheme } from "../theme/use-theme";
import { useChartTheme } from "./use-chart-theme";

const SIZE = 144;

type ShareChartProps = { label: string; /** From 0 to 1. */ share: number; valueLabel: string };

/** A ring that is filled by `share`, with the value in its centre. */
export function ShareChart({ label, share, valueLabel }: ShareChartProps): ReactNode {
  const { tw, colors } = useTheme();
  const theme = useChartTheme();
  const slices = [
    { value: share, color: colors["accent-mark"] },
    { value: 1 - share, color: colors.control },
  ];
  return (
    <View style={tw`items-center justify-center`}>
      <DonutChart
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
      <Text aria-hidden variant="heading" maxFontSizeMultiplier={1.4} style={tw`absolute`}>
        {valueLabel}
      </Text>
    </View>
  );
}
