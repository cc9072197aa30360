import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Touchable } from "../controls/Touchable";
import { ProgressBar } from "../display/ProgressBar";
import { Text } from "../display/Text";
import { useTheme } from "../theme/use-theme";
import { type ChartPoint, describePoint, getMaxValue } from "./chart-point";

const CHARACTER_WIDTH = 8;
const VALUE_MARGIN = 8;

type BarListPoint = ChartPoint & {
  onPress: () => void;
  /** Shown under the value: "3 of 4". */ detail?: string;
};

type BarListProps = {
  points: BarListPoint[];
  /** The value of a full bar. The default is the largest value. */
  maxValue?: number;
};

/** Horizontal bars, for labels that are too long to stand under a column. */
export function BarList({ points, maxValue = getMaxValue(points) }: BarListProps): ReactNode {
  const { tw } = useTheme();
  const { fontScale } = useWindowDimensions();
  // Every row needs the same width for its value, or the bars would not be comparable.
  const valueLength = Math.max(
    ...points.flatMap(({ valueLabel, detail = "" }) => [valueLabel.length, detail.length]),
  );
  const valueWidth = (valueLength * CHARACTER_WIDTH + VALUE_MARGIN) * fontScale;
  return (
    <View style={tw`-mb-2`}>
      {points.map((point) => (
        <Touchable
          key={point.key}
          aria-label={describePoint(point)}
          onPress={point.onPress}
          style={tw`min-h-11 flex-row items-center gap-3 py-0.5`}
        >
          <Text color="main" numberOfLines={2} style={tw`w-2/5`}>
            {point.label}
          </Text>
          <View aria-hidden style={tw`flex-1`}>
            <ProgressBar label={point.label} fraction={point.value / maxValue} />
          </View>
          <View style={{ minWidth: valueWidth }}>
            <Text variant="strong" style={tw`text-right`}>
              {point.valueLabel}
            </Text>
            {point.detail ? (
              <Text variant="meta" style={tw`text-right`}>
                {point.detail}
              </Text>
            ) : null}
          </View>
        </Touchable>
      ))}
    </View>
  );
}
