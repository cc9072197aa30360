import type { EventDto } from "@roundbook/backend/events/dto/event.dto";
import { router } from "expo-router";
import CalendarXIcon from "lucide-react-native/icons/calendar-x";
import PencilIcon from "lucide-react-native/icons/pencil";
import ShareIcon from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { ActionMenu } from "@/components/overlays/ActionMenu";
import { runAfterConfirmation, showErrorToast, showToast } from "@/components/overlays/feedback";
import { calendarApi } from "@/lib/api/resources/calendar";
import { toLocalDate } from "@/lib/format/dates";
import { goBack } from "@/lib/navigation";
import { saveTextFile } from "@/lib/platform/save-file";
import { useSession } from "@/lib/session/account-context";
import { useCancelEventMutation } from "./event-mutations";

async function shareEvent({ id, type, startAt }: EventDto): Promise<void> {
  const fileName = `${type}-${toLocalDate(new Date(startAt))}.ics`;
  await saveTextFile(await calendarApi.getEventFile(id), { fileName, mimeType: "text/calendar" });
}

export function EventMenu({ event }: { event: EventDto }): ReactNode {
  const { user } = useSession();
  const cancellation = useCancelEventMutation(event.id);
  const isOrganizer = event.organizerId === user.id;
  if (event.cancelledAt) return null;

  const cancelEvent = (): Promise<void> =>
    runAfterConfirmation(
      {
        title: "Cancel this event?",
        message:
          event.attendees.length > 1
            ? "It leaves everyone's schedule, and the invitees are told."
            : "It leaves your schedule.",
        confirmLabel: "Cancel event",
        cancelLabel: "Keep event",
        isDestructive: true,
      },
      async () => {
        await cancellation.mutateAsync();
        showToast("Event cancelled");
        goBack("/schedule");
      },
    );

  return (
    <ActionMenu
      title={event.title}
      actions={[
        isOrganizer && {
          label: "Edit event",
          icon: PencilIcon,
          onPress: () => router.push(`/events/${event.id}/edit`),
        },
        {
          label: "Share as calendar file",
          icon: ShareIcon,
          needsConnection: true,
          onPress: () => shareEvent(event).catch(showErrorToast),
        },
        isOrganizer && {
          label: "Cancel event",
          icon: CalendarXIcon,
          isDestructive: true,
          needsConnection: true,
          onPress: cancelEvent,
        },
      ]}
    />
  );
}
