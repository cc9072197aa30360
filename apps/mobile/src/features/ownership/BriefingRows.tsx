import type { BriefingEventDto } from "@roundbook/backend/ownership/dto/briefing.dto";
import type { HandoverDto } from "@roundbook/backend/ownership/dto/handover.dto";
import { router } from "expo-router";
import CalendarDaysIcon from "lucide-react-native/icons/calendar-days";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Avatar } from "@/components/display/Avatar";
import { ListRow } from "@/components/display/ListRow";
import { Text } from "@/components/display/Text";
import { useTheme } from "@/components/theme/use-theme";
import { formatDateTime } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";

export function HandoverNote({ handover }: { handover: HandoverDto }): ReactNode {
  const { tw } = useTheme();
  const { note, byUserName, fromUserName, createdAt } = handover;
  return (
    <View style={tw`gap-1 bg-accent-fill px-4 py-3`}>
      <Text variant="label" color="main" selectable>
        {note}
      </Text>
      <Text variant="meta" color="secondary">
        {joinDetails([
          byUserName,
          formatDateTime(createdAt),
          fromUserName && `Previous owner: ${fromUserName}`,
        ])}
      </Text>
    </View>
  );
}

export function BriefingSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode[];
}): ReactNode {
  const { tw } = useTheme();
  const isEmpty = children.length === 0;
  return (
    <>
      <View
        style={tw.style(
          "flex-row justify-between px-4 pt-3",
          isEmpty && "border-b border-divider pb-3",
        )}
      >
        <Text variant="caption" color="muted" role="heading" aria-level={3} style={tw`uppercase`}>
          {title}
        </Text>
        {isEmpty && <Text variant="meta">None</Text>}
      </View>
      {children}
    </>
  );
}

export function BriefingEventRow({ event }: { event: BriefingEventDto }): ReactNode {
  const { id, title, startAt, organizerName, canOpen } = event;
  return (
    <ListRow
      title={title}
      subtitle={joinDetails([
        formatDateTime(startAt),
        canOpen ? organizerName : `Ask ${organizerName} for an invitation`,
      ])}
      leading={<Avatar icon={CalendarDaysIcon} isRound />}
      onPress={canOpen ? () => router.push(`/events/${id}`) : undefined}
    />
  );
}
