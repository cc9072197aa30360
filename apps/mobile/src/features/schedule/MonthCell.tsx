import type { IsoDate } from "@roundbook/domain/dates";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Touchable } from "@/components/controls/Touchable";
import { GradientFill } from "@/components/display/GradientFill";
import { Text } from "@/components/display/Text";
import { useTheme } from "@/components/theme/use-theme";
import { formatTime, toLocalDate } from "@/lib/format/dates";
import type { PendingEvent } from "../events/event-queries";
import { isParticipant } from "../events/event-status";
import { EVENT_TYPE_STYLES } from "../events/event-type-styles";

const MAX_LINE_COUNT = 3;

type MonthCellProps = {
  day: IsoDate;
  events: PendingEvent[];
  personId: string;
  isInMonth: boolean;
  isToday: boolean;
  onPress: () => void;
};

export function MonthCell({
  day,
  events,
  personId,
  isInMonth,
  isToday,
  onPress,
}: MonthCellProps): ReactNode {
  const { tw, isWide } = useTheme();
  const shownEvents = events.length > MAX_LINE_COUNT ? events.slice(0, MAX_LINE_COUNT - 1) : events;
  const hiddenCount = events.length - shownEvents.length;
  const numberColor = isInMonth ? "main" : "muted";
  const getLabel = ({ title, startAt }: PendingEvent): string =>
    isWide && toLocalDate(new Date(startAt)) === day ? `${formatTime(startAt)} ${title}` : title;
  const nameParts = [
    format(parseISO(day), "EEEE, MMMM d"),
    ...shownEvents.map(getLabel),
    hiddenCount > 0 && `+${hiddenCount} more`,
  ];

  return (
    <Touchable
      aria-label={nameParts.filter(Boolean).join(", ")}
      onPress={onPress}
      style={tw.style(
        "flex-1 gap-0.5 border-l border-t border-line",
        isWide ? "min-h-25 p-1" : "min-h-23 p-0.5",
        !isInMonth && "bg-page",
      )}
    >
      <View style={tw`min-h-7 min-w-7 items-center justify-center self-center`}>
        {isToday && <GradientFill radius={14} />}
        <Text variant="label" color={isToday ? "inverse" : numberColor} maxFontSizeMultiplier={1.4}>
          {Number(day.slice(8))}
        </Text>
      </View>
      {shownEvents.map((event) => (
        <View key={event.id} style={tw`flex-row overflow-hidden rounded bg-fill`}>
          <View style={tw`w-0.75 bg-${EVENT_TYPE_STYLES[event.type].color}`} />
          <Text
            variant="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={tw.style(
              "flex-1 py-px",
              isWide ? "px-1.5" : "pl-0.5",
              !isParticipant(event, personId) && "line-through",
            )}
          >
            {getLabel(event)}
          </Text>
        </View>
      ))}
      {hiddenCount > 0 && (
        <Text variant="meta" maxFontSizeMultiplier={1.2} style={tw`px-1`}>
          {isWide ? `+${hiddenCount} more` : `+${hiddenCount}`}
        </Text>
      )}
    </Touchable>
  );
}
