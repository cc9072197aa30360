import { useLocalSearchParams } from "expo-router";
import NotebookPenIcon from "lucide-react-native/icons/notebook-pen";
import { type ReactNode, useState } from "react";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import { QueryFallback } from "@/components/states/QueryFallback";
import { useSession } from "@/lib/session/account-context";
import { useEventQuery } from "../events/event-queries";
import { isParticipant } from "../events/event-status";
import { useHasNewLogDraft } from "./work-log-drafts";
import { useEventWorkLogsQuery } from "./work-log-queries";
import { WorkLogForm, type WorkLogFormProps } from "./WorkLogForm";

export function WorkLogScreen(): ReactNode {
  const { id: eventId } = useLocalSearchParams<{ id: string }>();
  const { user } = useSession();
  const { query: eventQuery, event } = useEventQuery(eventId);
  const { query: logsQuery, logs } = useEventWorkLogsQuery(eventId);
  const hasNewLogDraft = useHasNewLogDraft(eventId);

  // Set once, so that no later change to the event or its logs can replace the form during typing.
  const [opened, setOpened] = useState<WorkLogFormProps>();
  if (opened) {
    const log = logs?.find(({ id }) => id === opened.log?.id) ?? opened.log;
    return <WorkLogForm event={event ?? opened.event} log={log} />;
  }

  const ownLog = logs?.find(({ authorId }) => authorId === user.id);
  const isOwnLogLoading = Boolean(event?.workLogId) && !ownLog && logsQuery.isFetching;
  const canWrite = event && (isParticipant(event, user.id) || ownLog || hasNewLogDraft);
  if (canWrite && !isOwnLogLoading) {
    // A draft of a new log must not overwrite a stored log. Saving it offers a merge.
    setOpened({ event, log: hasNewLogDraft ? undefined : ownLog });
  }

  return (
    <Screen title="Work log" backTo={`/events/${eventId}`} width="narrow">
      {(!event || isOwnLogLoading) && <QueryFallback query={event ? logsQuery : eventQuery} />}
      {event && !canWrite && (
        <EmptyState
          icon={NotebookPenIcon}
          message="Only the organiser and invitees who have not declined can write a log."
        />
      )}
    </Screen>
  );
}
