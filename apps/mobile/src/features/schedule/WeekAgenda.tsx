import type { IsoDate } from "@roundbook/domain/dates";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { type ReactNode, useRef } from "react";
import { type LayoutChangeEvent, ScrollView, View } from "react-native";
import { FAB_CLEARANCE } from "@/components/controls/Fab";
import { Touchable } from "@/components/controls/Touchable";
import { GradientFill } from "@/components/display/GradientFill";
import { Text } from "@/components/display/Text";
import { useRefreshControl } from "@/components/layout/use-refresh-control";
import { useTheme } from "@/components/theme/use-theme";
import { describeDay } from "./day-label";
import { filterEventsOnDay } from "./day-layout";
import { EventBlock } from "./EventBlock";
import type { ScheduleViewProps } from "./schedule-view-props";

/** A week as a list of days, opened at the selected one. */
export function WeekAgenda({
  date,
  days,
  events,
  personId,
  onSelectDay,
}: ScheduleViewProps): ReactNode {
  const { tw } = useTheme();
  const scrollView = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);
  const scrollToDayOnce = ({ nativeEvent }: LayoutChangeEvent): void => {
    if (!hasScrolled.current)
      scrollView.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
    hasScrolled.current = true;
  };

  const renderDay = (day: IsoDate): ReactNode => {
    const dayEvents = filterEventsOnDay(events, day);
    const isSelected = day === date;
    const color = isSelected ? "inverse" : undefined;
    return (
      <View
        key={day}
        onLayout={isSelected ? scrollToDayOnce : undefined}
        style={tw`flex-row items-start gap-3 border-b border-line py-2`}
      >
        <Touchable
          aria-label={describeDay(day, dayEvents.length)}
          onPress={() => onSelectDay(day)}
          style={tw`min-w-12 items-center py-1.5`}
        >
          {isSelected && <GradientFill radius={12} />}
          <Text variant="caption" color={color}>
            {format(parseISO(day), "EEE")}
          </Text>
          <Text variant="heading" color={color}>
            {format(parseISO(day), "d")}
          </Text>
        </Touchable>
        <View style={tw`min-h-13 flex-1 justify-center gap-1.5`}>
          {dayEvents.length === 0 && <Text color="muted">Free</Text>}
          {dayEvents.map((event) => (
            <EventBlock key={event.id} event={event} personId={personId} />
          ))}
        </View>
      </View>
    );
  };

  return (
    <ScrollView
      ref={scrollView}
      refreshControl={useRefreshControl()}
      contentContainerStyle={{ paddingBottom: FAB_CLEARANCE }}
    >
      {days.map(renderDay)}
    </ScrollView>
  );
}
