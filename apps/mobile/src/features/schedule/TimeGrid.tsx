import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { type ReactNode, useRef } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { FAB_CLEARANCE } from "@/components/controls/Fab";
import { Text } from "@/components/display/Text";
import { useRefreshControl } from "@/components/layout/use-refresh-control";
import { useTheme } from "@/components/theme/use-theme";
import { DayColumn, HOURS } from "./DayColumn";
import { layOutDay } from "./day-layout";
import type { ScheduleViewProps } from "./schedule-view-props";

export const HOUR_LABEL_WIDTH = 48;

const MIN_BLOCK_HEIGHT = 46;
const REGULAR_HOUR_HEIGHT = 64;

/** Taller when there are short events, so that a half-hour one is still a whole touch target. */
function getHourHeight(events: ScheduleViewProps["events"]): number {
  const hasShortEvent = events.some(
    ({ startAt, endAt }) => differenceInMinutes(endAt, startAt) < 45,
  );
  return hasShortEvent ? MIN_BLOCK_HEIGHT * 2 : REGULAR_HOUR_HEIGHT;
}

/** The 24 hours of one or more days, opened at the first event. */
export function TimeGrid({ days, events, personId, now }: ScheduleViewProps): ReactNode {
  const { tw } = useTheme();
  const textScale = Math.max(1, useWindowDimensions().fontScale);
  const scrollView = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);
  const hourHeight = getHourHeight(events) * textScale;
  const minMinutes = (MIN_BLOCK_HEIGHT * textScale * 60) / hourHeight;
  const columns = days.map((day) => ({ day, placements: layOutDay(events, day, minMinutes) }));

  const scrollToFirstEventOnce = (): void => {
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    // An event that continues from the previous day counts only when there is no other.
    const startMinutes = columns
      .flatMap(({ placements }) => placements.map(({ startMinute }) => startMinute))
      .filter((minute) => minute > 0);
    const firstHour = startMinutes.length > 0 ? Math.floor(Math.min(...startMinutes) / 60) : 0;
    scrollView.current?.scrollTo({ y: firstHour * hourHeight, animated: false });
  };

  return (
    <ScrollView
      ref={scrollView}
      onContentSizeChange={scrollToFirstEventOnce}
      refreshControl={useRefreshControl()}
      contentContainerStyle={[tw`flex-row pt-3`, { paddingBottom: FAB_CLEARANCE }]}
    >
      <View aria-hidden style={[tw`-mt-2`, { width: HOUR_LABEL_WIDTH }]}>
        {HOURS.map((hour) => (
          <Text
            key={hour}
            variant="meta"
            maxFontSizeMultiplier={1.2}
            style={{ height: hourHeight }}
          >
            {`${String(hour).padStart(2, "0")}:00`}
          </Text>
        ))}
      </View>
      {columns.map((column) => (
        <DayColumn
          key={column.day}
          {...column}
          personId={personId}
          now={now}
          hourHeight={hourHeight}
          isNarrow={days.length > 1}
        />
      ))}
    </ScrollView>
  );
}
