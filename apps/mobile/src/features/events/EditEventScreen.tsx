import type { EventDto } from "@roundbook/backend/events/dto/event.dto";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { Notice } from "@/components/display/Notice";
import { FormScreen } from "@/components/forms/FormScreen";
import { useAppForm } from "@/components/forms/use-app-form";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import { QueryFallback } from "@/components/states/QueryFallback";
import { eventsApi } from "@/lib/api/resources/events";
import { useSubmitWrite } from "@/lib/offline/use-outbox";
import { useSession } from "@/lib/session/account-context";
import { useUsersQuery } from "../users/user-queries";
import { EventFields } from "./EventFields";
import { useEventQuery } from "./event-queries";
import { toEventValues } from "./event-values";
import { buildUpdateEventWrite } from "./event-writes";

function EditEventForm({ event }: { event: EventDto }): ReactNode {
  const { data: colleagues } = useUsersQuery();
  const submitWrite = useSubmitWrite();
  const form = useAppForm({
    values: toEventValues(event),
    onSubmit: (values, changedValues) =>
      submitWrite(buildUpdateEventWrite({ event, values, changedValues, colleagues })),
    fetchLatestValues: async () => toEventValues(await eventsApi.getEvent(event.id)),
  });
  const [startAt, endAt] = form.fields.watch(["startAt", "endAt"]);
  const hasNewTime = startAt !== event.startAt || endAt !== event.endAt;

  return (
    <FormScreen form={form} title="Edit event" backTo={`/events/${event.id}`}>
      <EventFields
        form={form}
        eventId={event.id}
        timeNotice={
          hasNewTime &&
          event.attendees.length > 1 && (
            <Notice message="Invitees will be asked to reply to the new time" />
          )
        }
      />
    </FormScreen>
  );
}

export function EditEventScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { user } = useSession();
  const { query, event } = useEventQuery(id);
  if (event?.organizerId === user.id) return <EditEventForm event={event} />;
  return (
    <Screen title="Edit event" backTo={`/events/${id}`} width="narrow">
      {event ? (
        <EmptyState message="Only the organiser can edit this event" />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
