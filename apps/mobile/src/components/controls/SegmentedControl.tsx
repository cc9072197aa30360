import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { GradientFill } from "../display/GradientFill";
import { Text } from "../display/Text";
import { useTheme } from "../theme/use-theme";
import type { Option } from "./options";
import { Touchable } from "./Touchable";

// In a narrower window, the usual padding would cut the labels short.
const FULL_PADDING_MIN_WIDTH = 360;

type SegmentedControlProps<Value extends string> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { tw } = useTheme();
  const padding = useWindowDimensions().width < FULL_PADDING_MIN_WIDTH ? "px-0.5" : "px-2.5";
  return (
    <View role="tablist" aria-label={label} style={tw`flex-row rounded-lg bg-track px-0.5`}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={tw`min-h-11 min-w-11 shrink grow px-0.5 py-1`}
          >
            <View style={tw.style("grow items-center justify-center", padding)}>
              {isSelected && <GradientFill radius={6} />}
              <Text variant="label" color={isSelected ? "inverse" : "secondary"} numberOfLines={1}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
