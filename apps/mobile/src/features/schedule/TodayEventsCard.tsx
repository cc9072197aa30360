import { EVENT_TYPE_LABELS } from "@roundbook/domain/events";
import { isSameDay } from "date-fns/isSameDay";
import { router } from "expo-router";
import PenLineIcon from "lucide-react-native/icons/pen-line";
import type { ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { Badge } from "@/components/display/Badge";
import { Card } from "@/components/display/Card";
import { ListRow } from "@/components/display/ListRow";
import { Text } from "@/components/display/Text";
import { EmptyState } from "@/components/states/EmptyState";
import { QueryFallback } from "@/components/states/QueryFallback";
import { useTheme } from "@/components/theme/use-theme";
import { useNow } from "@/lib/clock";
import { formatDate, formatTime, toLocalDate } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";
import { useSession } from "@/lib/session/account-context";
import { EventBadge } from "../events/EventBadge";
import { type PendingEvent, useEventsQuery } from "../events/event-queries";
import { isParticipant } from "../events/event-status";

/** Prominent once the event has started; an icon before, for a visit that happens early. */
function WriteLogButton({
  event,
  hasStarted,
}: {
  event: PendingEvent;
  hasStarted: boolean;
}): ReactNode {
  const { tw } = useTheme();
  const label = `Write log for ${event.title}`;
  const openForm = (): void => router.push(`/events/${event.id}/work-log`);
  return hasStarted ? (
    <Button label="Write log" accessibilityLabel={label} onPress={openForm} style={tw`mr-2`} />
  ) : (
    <IconButton icon={PenLineIcon} size={18} color="accent" label={label} onPress={openForm} />
  );
}

function TodayEventRow({ event, now }: { event: PendingEvent; now: Date }): ReactNode {
  const { tw } = useTheme();
  const hasStarted = new Date(event.startAt) <= now;
  const needsLog = hasStarted && !event.workLogId;
  const typeBadge = <Badge label={EVENT_TYPE_LABELS[event.type]} tone="info" />;
  return (
    <ListRow
      title={event.title}
      subtitle={joinDetails([event.customerName, event.location])}
      leading={
        <Text variant="strong" style={tw`min-w-11`}>
          {isSameDay(event.startAt, now) ? formatTime(event.startAt) : formatDate(event.startAt)}
        </Text>
      }
      trailing={!needsLog && <EventBadge event={event} fallback={typeBadge} />}
      actions={!event.workLogId && <WriteLogButton event={event} hasStarted={hasStarted} />}
      onPress={() => router.push(`/events/${event.id}`)}
    />
  );
}

export function TodayEventsCard(): ReactNode {
  const { tw } = useTheme();
  const { user } = useSession();
  const now = useNow();
  const today = toLocalDate(now);
  const { query, events } = useEventsQuery({ from: today, to: today });
  const ownEvents = events?.filter((event) => isParticipant(event, user.id));
  const openSchedule = (): void => router.navigate(`/schedule?view=day&date=${today}`);
  return (
    <Card
      hasRows
      title="Today"
      action={<Button variant="link" label="Schedule" onPress={openSchedule} />}
      style={tw`grow`}
    >
      {!ownEvents && <QueryFallback query={query} />}
      {ownEvents?.length === 0 && (
        <EmptyState
          message="Nothing scheduled."
          action={{ label: "Plan an event", onPress: () => router.push("/events/new") }}
        />
      )}
      {ownEvents?.map((event) => (
        <TodayEventRow key={event.id} event={event} now={now} />
      ))}
    </Card>
  );
}
