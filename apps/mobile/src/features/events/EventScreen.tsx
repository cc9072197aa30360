import { router, useLocalSearchParams } from "expo-router";
import PenLineIcon from "lucide-react-native/icons/pen-line";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/controls/Button";
import { Notice } from "@/components/display/Notice";
import { Grid } from "@/components/layout/Grid";
import { Screen } from "@/components/layout/Screen";
import { QueryFallback } from "@/components/states/QueryFallback";
import { useTheme } from "@/components/theme/use-theme";
import { useSession } from "@/lib/session/account-context";
import { EventBrief } from "../brief/EventBrief";
import { EventWorkLogs } from "../work-logs/EventWorkLogs";
import { useHasNewLogDraft } from "../work-logs/work-log-drafts";
import { useEventWorkLogsQuery } from "../work-logs/work-log-queries";
import { AttendeesCard } from "./AttendeesCard";
import { EventMenu } from "./EventMenu";
import { useEventQuery } from "./event-queries";
import { isParticipant } from "./event-status";
import { EventFacts, EventHeading } from "./EventSummary";
import { ReplyCard } from "./ReplyCard";

export function EventScreen(): ReactNode {
  const { tw, isWide } = useTheme();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { user } = useSession();
  const { query, event } = useEventQuery(id);
  // Starts the request for the logs together with the event's, not after it.
  useEventWorkLogsQuery(id);
  const hasLogDraft = useHasNewLogDraft(id);
  if (!event) {
    return (
      <Screen title="Event" backTo="/schedule">
        <QueryFallback query={query} />
      </Screen>
    );
  }

  const canLog =
    event.workLogId !== null ||
    hasLogDraft ||
    (!event.cancelledAt && isParticipant(event, user.id));
  const hasBrief = event.customerId !== null && !event.cancelledAt;
  const footer = canLog && (
    <Button
      icon={PenLineIcon}
      label={event.workLogId ? "Edit work log" : "Write work log"}
      onPress={() => router.push(`/events/${id}/work-log`)}
      style={isWide ? tw`min-w-48` : tw`flex-1`}
    />
  );

  return (
    <Screen
      backTo="/schedule"
      width={hasBrief ? "regular" : "narrow"}
      actions={<EventMenu event={event} />}
      footer={footer}
    >
      <EventHeading event={event} />
      {event.cancelledAt ? <Notice tone="warning" message="This event was cancelled" /> : null}
      <Grid wideColumns={hasBrief ? 2 : 1}>
        <View style={tw`gap-3`}>
          <EventFacts event={event} />
          <ReplyCard event={event} />
          <AttendeesCard event={event} />
          <EventWorkLogs event={event} />
        </View>
        {hasBrief && (
          <View style={tw`gap-3`}>
            <EventBrief event={event} />
          </View>
        )}
      </Grid>
    </Screen>
  );
}
