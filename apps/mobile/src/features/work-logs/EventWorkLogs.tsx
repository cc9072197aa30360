import type { EventDto } from "@roundbook/backend/events/dto/event.dto";
import { router } from "expo-router";
import PencilIcon from "lucide-react-native/icons/pencil";
import TrashIcon from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { Avatar } from "@/components/display/Avatar";
import { Card } from "@/components/display/Card";
import { ListRow } from "@/components/display/ListRow";
import { SyncBadge } from "@/components/display/SyncBadge";
import { ActionMenu } from "@/components/overlays/ActionMenu";
import { runAfterConfirmation, showToast } from "@/components/overlays/feedback";
import { QueryFallback } from "@/components/states/QueryFallback";
import { hasErrorCode } from "@/lib/api/api-error";
import { formatDateTime } from "@/lib/format/dates";
import { useSession } from "@/lib/session/account-context";
import { useDeleteWorkLogMutation, useEventWorkLogsQuery, type WorkLog } from "./work-log-queries";
import { WorkLogText } from "./WorkLogText";

function OwnLogMenu({ log }: { log: WorkLog }): ReactNode {
  const mutation = useDeleteWorkLogMutation();
  const deleteLog = (): Promise<void> =>
    runAfterConfirmation(
      {
        title: "Delete your work log?",
        message: "Its visit and follow-up are deleted with it.",
        confirmLabel: "Delete",
        isDestructive: true,
      },
      async () => {
        await mutation.mutateAsync(log.id);
        showToast("Work log deleted");
      },
    );
  return (
    <ActionMenu
      title="Your work log"
      label="Work log actions"
      actions={[
        {
          label: "Edit log",
          icon: PencilIcon,
          onPress: () => router.push(`/events/${log.eventId}/work-log`),
        },
        {
          label: "Delete log",
          icon: TrashIcon,
          isDestructive: true,
          needsConnection: true,
          onPress: deleteLog,
        },
      ]}
    />
  );
}

/** The logs written for an event. Renders nothing while there are none. */
export function EventWorkLogs({ event }: { event: EventDto }): ReactNode {
  const { user } = useSession();
  const { query, logs } = useEventWorkLogsQuery(event.id);
  // An event that is still queued answers not_found, which is no failure.
  const hasFailed = query.isError && !hasErrorCode(query.error, "not_found");
  const hasContent = logs ? logs.length > 0 : event.workLogId !== null || hasFailed;
  if (!hasContent) return null;

  return (
    <Card title="Work logs" hasRows>
      {!logs && <QueryFallback query={query} />}
      {logs?.map((log) => (
        <ListRow
          key={log.id}
          title={log.authorName}
          subtitle={formatDateTime(log.writtenAt)}
          leading={<Avatar name={log.authorName} isRound />}
          trailing={<SyncBadge status={log.syncStatus} />}
          actions={log.authorId === user.id && !log.syncStatus && <OwnLogMenu log={log} />}
        >
          <WorkLogText log={log} />
        </ListRow>
      ))}
    </Card>
  );
}
