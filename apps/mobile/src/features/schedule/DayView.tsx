import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useTheme } from "@/components/theme/use-theme";
import { filterEventsOnDay } from "./day-layout";
import { EmptySchedule } from "./EmptySchedule";
import type { ScheduleViewProps } from "./schedule-view-props";
import { TimeGrid } from "./TimeGrid";
import { WeekAgenda } from "./WeekAgenda";

const SIDE_LIST_BREAKPOINT = 1100;

export function DayView(props: ScheduleViewProps): ReactNode {
  const { date, events } = props;
  const { tw } = useTheme();
  const hasSideList = useWindowDimensions().width >= SIDE_LIST_BREAKPOINT && events.length > 0;
  const dayEvents = filterEventsOnDay(events, date);
  return (
    <View style={tw`flex-1 flex-row gap-6 pt-1`}>
      <View style={tw`flex-1`}>
        {dayEvents.length > 0 ? (
          <TimeGrid {...props} days={[date]} events={dayEvents} />
        ) : (
          <EmptySchedule date={date} />
        )}
      </View>
      {hasSideList && (
        <View style={tw`w-88`}>
          <WeekAgenda {...props} />
        </View>
      )}
    </View>
  );
}
