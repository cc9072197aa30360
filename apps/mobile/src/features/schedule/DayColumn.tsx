import type { IsoDate } from "@roundbook/domain/dates";
import { parseISO } from "date-fns/parseISO";
import { setHours } from "date-fns/setHours";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useTheme } from "@/components/theme/use-theme";
import { toLocalDate } from "@/lib/format/dates";
import type { PendingEvent } from "../events/event-queries";
import { type EventPlacement, getClockMinute } from "./day-layout";
import { EventBlock } from "./EventBlock";

export const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

const BLOCK_GAP = 2;

type DayColumnProps = {
  day: IsoDate;
  placements: EventPlacement<PendingEvent>[];
  personId: string;
  now: Date;
  hourHeight: number;
  isNarrow: boolean;
};

export function DayColumn({
  day,
  placements,
  personId,
  now,
  hourHeight,
  isNarrow,
}: DayColumnProps): ReactNode {
  const { tw, isWide } = useTheme();
  const getOffset = (minute: number): number => (minute * hourHeight) / 60;
  const isToday = day === toLocalDate(now);
  const nowStyle = { top: getOffset(getClockMinute(now)), pointerEvents: "none" } as const;
  const planEvent = (hour: number): void =>
    router.push(`/events/new?startAt=${setHours(parseISO(day), hour).toISOString()}`);

  return (
    <View style={tw.style("flex-1", isNarrow && "border-l border-line")}>
      {/* A pointer shortcut. Keyboards and screen readers use "New event" and skip these slots. */}
      {HOURS.map((hour) => (
        <Pressable
          key={hour}
          aria-hidden
          tabIndex={-1}
          onPress={() => planEvent(hour)}
          style={({ pressed }) => [
            tw.style("border-t border-line", pressed && "bg-accent-fill"),
            { height: hourHeight },
          ]}
        />
      ))}
      {isToday && <View style={[tw`absolute left-0 right-0.5 h-0.5 bg-accent-mark`, nowStyle]} />}
      {placements.map(({ event, startMinute, endMinute, columnIndex, columnCount }) => (
        <View
          key={event.id}
          style={{
            position: "absolute",
            top: getOffset(startMinute) + BLOCK_GAP,
            left: `${(columnIndex * 100) / columnCount}%`,
            width: `${100 / columnCount}%`,
            paddingHorizontal: BLOCK_GAP,
          }}
        >
          <EventBlock
            event={event}
            personId={personId}
            height={getOffset(endMinute - startMinute) - BLOCK_GAP}
            isNarrow={isNarrow || columnCount > (isWide ? 2 : 1)}
          />
        </View>
      ))}
      {/* The line runs behind the events, where it cannot cross their text. Its dot stays on top. */}
      {isToday && (
        <View
          style={[tw`absolute -ml-1 -mt-1 h-2.5 w-2.5 rounded-full bg-accent-mark`, nowStyle]}
        />
      )}
    </View>
  );
}
