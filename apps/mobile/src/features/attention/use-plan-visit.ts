import type { AttentionItemDto } from "@roundbook/backend/attention/dto/attention.dto";
import { addIsoDays } from "@roundbook/domain/dates";
import { router } from "expo-router";
import { showErrorToast, showToast } from "@/components/overlays/feedback";
import { formatDateTime, toLocalDate } from "@/lib/format/dates";
import { generateId } from "@/lib/ids";
import { useSubmitWrite } from "@/lib/offline/use-outbox";
import { useSession } from "@/lib/session/account-context";
import { useEventsQuery } from "../events/event-queries";
import { getAttendeeStatus } from "../events/event-status";
import type { EventValues } from "../events/event-values";
import { buildCreateEventWrite } from "../events/event-writes";
import { findVisitSlot } from "./visit-slot";

/** Returns the function that puts a visit into the user's next free hour. It works offline. */
export function usePlanVisit(): (item: AttentionItemDto) => void {
  const { user } = useSession();
  const submitWrite = useSubmitWrite();
  const today = toLocalDate(new Date());
  const { events = [] } = useEventsQuery({ from: today, to: addIsoDays(today, 7) });

  return (item) => {
    const id = generateId();
    const busySpans = events.filter((event) => getAttendeeStatus(event, user.id) !== "declined");
    const values: EventValues = {
      ...findVisitSlot(new Date(), busySpans),
      type: "visit",
      title: item.opportunityTitle ?? "Visit",
      customerId: item.customerId,
      customerName: item.customerName,
      opportunityId: item.opportunityId ?? "",
      opportunityTitle: item.opportunityTitle ?? "",
      location: item.customerAddress ?? "",
      inviteeIds: [],
    };
    submitWrite(buildCreateEventWrite({ id, values, organizer: user })).then(
      () =>
        showToast(`Visit planned: ${formatDateTime(values.startAt)}`, {
          action: { label: "Change", onPress: () => router.push(`/events/${id}/edit`) },
        }),
      showErrorToast,
    );
  };
}
