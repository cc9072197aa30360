import { EVENT_TYPE_LABELS } from "@roundbook/domain/events";
import BuildingIcon from "lucide-react-native/icons/building-complex";
import ClockIcon from "lucide-react-native/icons/clock";
import ExternalLinkIcon from "lucide-react-native/icons/external-link";
import KanbanIcon from "lucide-react-native/icons/kanban";
import MapPinIcon from "lucide-react-native/icons/map-pin";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Avatar } from "@/components/display/Avatar";
import { Card } from "@/components/display/Card";
import { Icon } from "@/components/display/Icon";
import { LinkRow } from "@/components/display/LinkRow";
import { ListRow } from "@/components/display/ListRow";
import { SyncBadge } from "@/components/display/SyncBadge";
import { Text } from "@/components/display/Text";
import { useTheme } from "@/components/theme/use-theme";
import { openAddress } from "@/lib/platform/open-link";
import type { PendingEvent } from "./event-queries";
import { formatDayName, formatEventHours } from "./event-times";

export function EventHeading({ event }: { event: PendingEvent }): ReactNode {
  const { tw } = useTheme();
  return (
    <View>
      <View style={tw`flex-row items-center gap-2`}>
        <Text variant="strong" color="accent">
          {EVENT_TYPE_LABELS[event.type]}
        </Text>
        <SyncBadge status={event.syncStatus} />
      </View>
      <Text variant="title" role="heading" selectable>
        {event.title}
      </Text>
    </View>
  );
}

/** When, where and about what. */
export function EventFacts({ event }: { event: PendingEvent }): ReactNode {
  const { location, customerId, customerName, opportunityId, opportunityTitle } = event;
  return (
    <Card hasRows>
      <ListRow
        title={formatDayName(event.startAt)}
        subtitle={formatEventHours(event)}
        leading={<Avatar icon={ClockIcon} />}
      />
      {location ? (
        <ListRow
          title={location}
          subtitle="Location"
          leading={<Avatar icon={MapPinIcon} />}
          trailing={<Icon icon={ExternalLinkIcon} size={16} color="muted" />}
          onPress={() => openAddress(location)}
        />
      ) : null}
      {customerId ? (
        <LinkRow
          title={customerName ?? "Open customer"}
          subtitle="Customer"
          icon={BuildingIcon}
          href={`/customers/${customerId}`}
        />
      ) : null}
      {opportunityId ? (
        <LinkRow
          title={opportunityTitle ?? "Open opportunity"}
          subtitle="Opportunity"
          icon={KanbanIcon}
          href={`/opportunities/${opportunityId}`}
        />
      ) : null}
    </Card>
  );
}
