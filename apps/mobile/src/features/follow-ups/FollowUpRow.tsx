import { router } from "expo-router";
import AlarmClockIcon from "lucide-react-native/icons/alarm-clock";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Avatar } from "@/components/display/Avatar";
import { Badge } from "@/components/display/Badge";
import { ListRow } from "@/components/display/ListRow";
import { SyncBadge } from "@/components/display/SyncBadge";
import { useTheme } from "@/components/theme/use-theme";
import { formatDateTime } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";
import { useSession } from "@/lib/session/account-context";
import { DueBadge } from "./DueBadge";
import type { FollowUp } from "./follow-up-queries";
import { getFollowUpTitle } from "./follow-up-writes";

/** Opens the event whose log made the promise, or the customer when that event is hidden. */
export function FollowUpRow({ followUp }: { followUp: FollowUp }): ReactNode {
  const { tw } = useTheme();
  const { user } = useSession();
  const { customerId, customerName, eventId, eventTitle, ownerId, ownerName, scheduledStartAt } =
    followUp;
  const href = eventId ? `/events/${eventId}` : customerId && `/customers/${customerId}?tab=visits`;
  return (
    <ListRow
      title={getFollowUpTitle(followUp)}
      subtitle={joinDetails([customerName, eventTitle, ownerId !== user.id && ownerName])}
      leading={<Avatar icon={AlarmClockIcon} isRound />}
      onPress={href ? () => router.push(href) : undefined}
    >
      <View style={tw`flex-row flex-wrap gap-1.5 pt-0.5`}>
        <DueBadge dueOn={followUp.dueOn} />
        {scheduledStartAt ? (
          <Badge tone="info" label={`Planned: ${formatDateTime(scheduledStartAt)}`} />
        ) : null}
        <SyncBadge status={followUp.syncStatus} />
      </View>
    </ListRow>
  );
}
