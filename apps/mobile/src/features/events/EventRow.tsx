import { EVENT_TYPE_LABELS } from "@roundbook/domain/events";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Avatar } from "@/components/display/Avatar";
import { ListRow } from "@/components/display/ListRow";
import { joinDetails } from "@/lib/format/text";
import { EventBadge } from "./EventBadge";
import type { PendingEvent } from "./event-queries";
import { formatEventSpan } from "./event-times";
import { EVENT_TYPE_STYLES } from "./event-type-styles";

export function EventRow({ event }: { event: PendingEvent }): ReactNode {
  return (
    <ListRow
      title={event.title}
      subtitle={joinDetails([EVENT_TYPE_LABELS[event.type], formatEventSpan(event)])}
      leading={<Avatar icon={EVENT_TYPE_STYLES[event.type].icon} isRound />}
      trailing={<EventBadge event={event} />}
      onPress={() => router.push(`/events/${event.id}`)}
    />
  );
}
