import { router } from "expo-router";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Touchable } from "@/components/controls/Touchable";
import { Badge } from "@/components/display/Badge";
import { Text } from "@/components/display/Text";
import { TONES } from "@/components/display/tones";
import { SHADOWS } from "@/components/theme/palette";
import { useTheme } from "@/components/theme/use-theme";
import type { PendingEvent } from "../events/event-queries";
import { describeEvent, getAttendeeStatus } from "../events/event-status";
import { formatEventHours } from "../events/event-times";
import { EVENT_TYPE_STYLES } from "../events/event-type-styles";
import { useEventBadge } from "../events/EventBadge";

const LINE_HEIGHT = 18;
const VERTICAL_PADDING = 6;

type EventBlockProps = {
  event: PendingEvent;
  personId: string;
  /** In a time grid. Lines that do not fit are left out. */
  height?: number;
  /** Leaves no room for a badge, so the status becomes a line of text. */
  isNarrow?: boolean;
};

export function EventBlock({ event, personId, height, isNarrow }: EventBlockProps): ReactNode {
  const { tw, colors } = useTheme();
  const badge = useEventBadge(event, personId);
  const isDeclined = getAttendeeStatus(event, personId) === "declined";
  const lineHeight = LINE_HEIGHT * useWindowDimensions().fontScale;
  const lineCount = Math.floor(((height ?? Infinity) - VERTICAL_PADDING) / lineHeight);
  const description = describeEvent(event);
  const hours = formatEventHours(event);
  const detailLines = [
    ...(badge && isNarrow ? [{ text: badge.label, color: TONES[badge.tone].text }] : []),
    { text: description, color: undefined },
    { text: hours, color: undefined },
  ].slice(0, lineCount - 1);
  // The visible lines come first, for voice control, and then those that did not fit.
  const nameParts = [
    event.title,
    ...detailLines.map(({ text }) => text),
    badge?.label,
    description,
    hours,
  ];

  return (
    <Touchable
      aria-label={[...new Set(nameParts)].filter(Boolean).join(", ")}
      onPress={() => router.push(`/events/${event.id}`)}
      style={[
        tw`flex-row overflow-hidden rounded-lg border border-line bg-card`,
        SHADOWS.card,
        { height },
      ]}
    >
      <View
        style={[
          tw`w-1`,
          { backgroundColor: colors[isDeclined ? "control" : EVENT_TYPE_STYLES[event.type].color] },
        ]}
      />
      <View
        style={tw.style(
          "flex-1 flex-row items-center gap-2",
          isNarrow ? "px-1.5" : "px-3",
          lineCount > 3 && "self-start py-2",
        )}
      >
        <View style={tw`flex-1`}>
          <Text
            variant={isNarrow ? "caption" : "strong"}
            color={isDeclined ? "muted" : "main"}
            numberOfLines={lineCount - detailLines.length > 2 ? 2 : 1}
            style={isDeclined && tw`line-through`}
          >
            {event.title}
          </Text>
          {detailLines.map(({ text, color }) => (
            <Text key={text} variant="meta" color={color} numberOfLines={1}>
              {text}
            </Text>
          ))}
        </View>
        {badge && !isNarrow && <Badge {...badge} />}
      </View>
    </Touchable>
  );
}
