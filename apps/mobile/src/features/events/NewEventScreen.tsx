import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { FormScreen } from "@/components/forms/FormScreen";
import { useAppForm } from "@/components/forms/use-app-form";
import { showToast } from "@/components/overlays/feedback";
import { formatDateTime, toLocalDate } from "@/lib/format/dates";
import { generateId } from "@/lib/ids";
import { goBack } from "@/lib/navigation";
import { useSubmitWrite } from "@/lib/offline/use-outbox";
import { useSession } from "@/lib/session/account-context";
import { useUsersQuery } from "../users/user-queries";
import { EventFields } from "./EventFields";
import type { EventValues } from "./event-values";
import { buildCreateEventWrite } from "./event-writes";
import { buildNewEventValues, type NewEventParams } from "./new-event-values";

export function NewEventScreen(): ReactNode {
  const params = useLocalSearchParams<NewEventParams>();
  const { user: organizer } = useSession();
  const { data: colleagues } = useUsersQuery();
  const submitWrite = useSubmitWrite();
  const [id] = useState(generateId);
  const [openedAt] = useState(() => new Date());
  const form = useAppForm({
    values: buildNewEventValues(params, openedAt),
    onSubmit: (values) =>
      submitWrite(
        buildCreateEventWrite({ id, values, organizer, colleagues, followUpId: params.followUpId }),
      ),
  });

  const closeForm = ({ startAt }: EventValues): void => {
    goBack(`/schedule?date=${toLocalDate(new Date(startAt))}`);
    showToast(`Planned: ${formatDateTime(startAt)}`, {
      action: { label: "Open", onPress: () => router.push(`/events/${id}`) },
    });
  };

  return (
    <FormScreen form={form} title="New event" backTo="/schedule" onSaved={closeForm}>
      <EventFields form={form} eventId={id} />
    </FormScreen>
  );
}
