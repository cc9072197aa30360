import type { ListWorkLogsDto } from "@roundbook/backend/work-logs/dto/list-work-logs.dto";
import type { WorkLogDto } from "@roundbook/backend/work-logs/dto/work-log.dto";
import type { UseQueryResult } from "@tanstack/react-query";
import { workLogsApi } from "@/lib/api/resources/work-logs";
import { type ApiMutation, useApiMutation } from "@/lib/api/use-api-mutation";
import { type PagedQuery, useApiQuery, usePagedQuery } from "@/lib/api/use-api-query";
import type { WithSyncStatus } from "@/lib/offline/pending-records";
import { usePendingList } from "@/lib/offline/use-outbox";

export type WorkLog = WithSyncStatus<WorkLogDto>;

export function useEventWorkLogsQuery(eventId: string): {
  query: UseQueryResult<WorkLogDto[]>;
  logs: WorkLog[] | undefined;
} {
  const query = useApiQuery({
    queryKey: ["work-logs", "event", eventId],
    queryFn: () => workLogsApi.listEventLogs(eventId),
    readFromBook: (book) => book.listWorkLogs(eventId),
  });
  return { query, logs: usePendingList("workLog", query, (log) => log.eventId === eventId) };
}

export function useTeamLogsQuery(filters: ListWorkLogsDto): {
  query: PagedQuery<WorkLogDto>;
  logs: WorkLog[] | undefined;
} {
  const query = usePagedQuery({
    queryKey: ["work-logs", "team", filters],
    fetchPage: (cursor) => workLogsApi.listTeamLogs({ ...filters, cursor }),
  });
  const hasFilters = Object.values(filters).some(Boolean);
  const logs = usePendingList("workLog", query, () => !hasFilters);
  return { query, logs: logs?.sort((a, b) => Date.parse(b.occurredAt) - Date.parse(a.occurredAt)) };
}

export function useDeleteWorkLogMutation(): ApiMutation<void, string> {
  return useApiMutation(workLogsApi.deleteWorkLog);
}
