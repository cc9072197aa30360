import type { ReactNode } from "react";
import { View } from "react-native";
import { useTheme } from "@/components/theme/use-theme";
import { EmptySchedule } from "./EmptySchedule";
import type { ScheduleViewProps } from "./schedule-view-props";
import { HOUR_LABEL_WIDTH, TimeGrid } from "./TimeGrid";
import { WeekAgenda } from "./WeekAgenda";
import { WeekStrip } from "./WeekStrip";

/** Seven columns on a wide screen. On a phone they would be too narrow to read, so it lists the days. */
export function WeekView(props: ScheduleViewProps): ReactNode {
  const { tw, isWide } = useTheme();
  if (props.events.length > 0 && !isWide) return <WeekAgenda {...props} />;
  return (
    <View style={tw`flex-1 gap-2`}>
      <View style={{ paddingLeft: isWide ? HOUR_LABEL_WIDTH : 0 }}>
        <WeekStrip {...props} />
      </View>
      {props.events.length > 0 ? <TimeGrid {...props} /> : <EmptySchedule date={props.date} />}
    </View>
  );
}
