import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Touchable } from "@/components/controls/Touchable";
import { GradientFill } from "@/components/display/GradientFill";
import { Text } from "@/components/display/Text";
import { useTheme } from "@/components/theme/use-theme";
import { toLocalDate } from "@/lib/format/dates";
import { describeDay } from "./day-label";
import { filterEventsOnDay } from "./day-layout";
import type { ScheduleViewProps } from "./schedule-view-props";

export function WeekStrip({ date, days, events, now, onSelectDay }: ScheduleViewProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row`}>
      {days.map((day) => {
        const eventCount = filterEventsOnDay(events, day).length;
        const isSelected = day === date;
        const idleColor = day === toLocalDate(now) ? "accent" : undefined;
        const color = isSelected ? "inverse" : idleColor;
        return (
          <Touchable
            key={day}
            aria-label={describeDay(day, eventCount)}
            aria-current={isSelected ? "date" : undefined}
            onPress={() => onSelectDay(day)}
            style={tw.style(
              "mx-px flex-1 items-center rounded-xl py-1.5",
              idleColor && "bg-accent-fill",
            )}
          >
            {isSelected && <GradientFill radius={12} />}
            <Text variant="caption" color={color} maxFontSizeMultiplier={1.4}>
              {format(parseISO(day), "EEE")}
            </Text>
            <Text variant="heading" color={color} maxFontSizeMultiplier={1.4}>
              {format(parseISO(day), "d")}
            </Text>
            <View
              style={tw.style(
                "h-1.5 w-1.5 rounded-full",
                eventCount > 0 && `bg-${color ?? "body"}`,
              )}
            />
          </Touchable>
        );
      })}
    </View>
  );
}
