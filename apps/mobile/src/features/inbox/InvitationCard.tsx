import type { EventDto } from "@roundbook/backend/events/dto/event.dto";
import { EVENT_TYPE_LABELS } from "@roundbook/domain/events";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Avatar } from "@/components/display/Avatar";
import { Card } from "@/components/display/Card";
import { ListRow } from "@/components/display/ListRow";
import { Text } from "@/components/display/Text";
import { useTheme } from "@/components/theme/use-theme";
import { joinDetails } from "@/lib/format/text";
import { formatEventSpan } from "../events/event-times";
import { EVENT_TYPE_STYLES } from "../events/event-type-styles";
import { OverlapWarning } from "../events/OverlapWarning";
import { ReplyButtons, type SendReply } from "../events/ReplyButtons";

export function InvitationCard({
  event,
  onReply,
}: {
  event: EventDto;
  onReply: SendReply;
}): ReactNode {
  const { tw } = useTheme();
  return (
    <Card hasRows>
      <ListRow
        title={event.title}
        subtitle={`From ${event.organizerName}`}
        leading={<Avatar icon={EVENT_TYPE_STYLES[event.type].icon} isRound />}
        onPress={() => router.push(`/events/${event.id}`)}
      >
        <Text variant="label" color="main">
          {formatEventSpan(event)}
        </Text>
        <Text variant="meta" numberOfLines={2}>
          {joinDetails([EVENT_TYPE_LABELS[event.type], event.customerName, event.location])}
        </Text>
      </ListRow>
      <View style={tw`gap-3 px-4 py-3`}>
        <OverlapWarning span={event} eventId={event.id} />
        <ReplyButtons event={event} onReply={onReply} />
      </View>
    </Card>
  );
}
