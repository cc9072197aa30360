import { type ReactNode, useState } from "react";
import { ScrollView, View } from "react-native";
import { Touchable } from "../controls/Touchable";
import { Text } from "../display/Text";
import { useTheme } from "../theme/use-theme";
import { type ChartPoint, type ChartProps, describePoint } from "./chart-point";

const MIN_COLUMN_WIDTH = 44;
const CHARACTER_WIDTH = 7;
const MAX_LABEL_WORD_LENGTH = 11;
const VALUE_LABEL_HEIGHT = 22;

type Padding = { top: number; right: number; bottom: number; left: number };

type ColumnFrameProps = ChartProps & {
  /** The space that the chart library leaves around its plot area. */
  plotPadding: Padding;
  renderPlot: (size: { width: number; height: number }) => ReactNode;
};

function estimateColumnWidth({ label, valueLabel }: ChartPoint): number {
  const wordLengths = label.split(" ").map(({ length }) => Math.min(length, MAX_LABEL_WORD_LENGTH));
  return Math.max(valueLabel.length, ...wordLengths) * CHARACTER_WIDTH;
}

function Column({ point, labelOffset }: { point: ChartPoint; labelOffset: number }): ReactNode {
  const { tw } = useTheme();
  const style = [tw`flex-1 px-px`, { paddingTop: labelOffset }];
  const label = (
    <Text variant="meta" numberOfLines={point.label.includes(" ") ? 2 : 1} style={tw`text-center`}>
      {point.label}
    </Text>
  );
  return point.onPress ? (
    <Touchable aria-label={describePoint(point)} onPress={point.onPress} style={style}>
      {label}
    </Touchable>
  ) : (
    <View style={style}>{label}</View>
  );
}

/** Lays one labelled, pressable column per point over a plot. It scrolls when the labels would collide. */
export function ColumnFrame({
  points,
  emptyMessage,
  action,
  plotPadding,
  renderPlot,
}: ColumnFrameProps): ReactNode {
  const { tw, isWide } = useTheme();
  const [availableWidth, setAvailableWidth] = useState(0);
  const plotHeight = isWide ? 190 : 110;
  const columnWidth = Math.max(MIN_COLUMN_WIDTH, ...points.map(estimateColumnWidth));
  const width = Math.max(availableWidth, columnWidth * points.length);
  const { top, right, bottom, left } = plotPadding;

  return (
    <ScrollView
      horizontal
      scrollEnabled={width > availableWidth}
      onLayout={({ nativeEvent }) => setAvailableWidth(Math.floor(nativeEvent.layout.width))}
    >
      <View style={[tw`flex-row overflow-hidden`, { width }]}>
        <View
          aria-hidden
          style={[
            tw`absolute`,
            { top: VALUE_LABEL_HEIGHT - top, left: -left, pointerEvents: "none" },
          ]}
        >
          {availableWidth > 0 &&
            renderPlot({ width: left + width + right, height: top + plotHeight + bottom })}
        </View>
        {points.every(({ value }) => value === 0) && (
          <Text color="muted" style={[tw`absolute inset-x-0 text-center`, { top: plotHeight / 3 }]}>
            {emptyMessage}
          </Text>
        )}
        {points.map((point) => (
          <Column key={point.key} point={point} labelOffset={VALUE_LABEL_HEIGHT + plotHeight + 8} />
        ))}
        {action && (
          <Touchable
            aria-label={[action.label, ...points.map(describePoint)].join(". ")}
            onPress={action.onPress}
            style={tw`absolute inset-0`}
          >
            {({ pressed }) => pressed && <View style={tw`flex-1 bg-card opacity-30`} />}
          </Touchable>
        )}
      </View>
    </ScrollView>
  );
}
