import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { FAB_CLEARANCE } from "@/components/controls/Fab";
import { Text } from "@/components/display/Text";
import { useRefreshControl } from "@/components/layout/use-refresh-control";
import { EmptyState } from "@/components/states/EmptyState";
import { useTheme } from "@/components/theme/use-theme";
import { toLocalDate } from "@/lib/format/dates";
import { filterEventsOnDay } from "./day-layout";
import { MonthCell } from "./MonthCell";
import type { ScheduleViewProps } from "./schedule-view-props";

export function MonthView({
  date,
  days,
  events,
  personId,
  now,
  onSelectDay,
}: ScheduleViewProps): ReactNode {
  const { tw, isWide } = useTheme();
  const weeks = Array.from({ length: days.length / 7 }, (_, index) =>
    days.slice(index * 7, index * 7 + 7),
  );
  return (
    <ScrollView
      refreshControl={useRefreshControl()}
      contentContainerStyle={[tw`grow pt-1`, { paddingBottom: isWide ? 24 : FAB_CLEARANCE }]}
    >
      <View style={tw`grow overflow-hidden rounded-xl border border-line bg-card`}>
        <View aria-hidden style={tw`flex-row bg-fill py-2`}>
          {days.slice(0, 7).map((day) => (
            <Text
              key={day}
              variant="caption"
              color="secondary"
              maxFontSizeMultiplier={1.2}
              style={tw`flex-1 text-center`}
            >
              {format(parseISO(day), "EEE")}
            </Text>
          ))}
        </View>
        {weeks.map((week) => (
          <View key={week[0]} style={tw`-ml-px grow flex-row`}>
            {week.map((day) => (
              <MonthCell
                key={day}
                day={day}
                events={filterEventsOnDay(events, day)}
                personId={personId}
                isInMonth={day.slice(0, 7) === date.slice(0, 7)}
                isToday={day === toLocalDate(now)}
                onPress={() => onSelectDay(day)}
              />
            ))}
          </View>
        ))}
      </View>
      {events.length === 0 && <EmptyState message="Nothing scheduled." />}
    </ScrollView>
  );
}
