import type { VisitDto } from "@roundbook/backend/visits/dto/visit.dto";
import type { WorkLogDto } from "@roundbook/backend/work-logs/dto/work-log.dto";
import type { UseQueryResult } from "@tanstack/react-query";
import { api } from "@/lib/api/client";
import { visitsApi } from "@/lib/api/resources/visits";
import { useApiQuery } from "@/lib/api/use-api-query";
import type { OutboxItem } from "@/lib/offline/outbox-item";
import { useSession } from "@/lib/session/account-context";

// Only the server's present version is worth comparing with, so no earlier result is kept.
const UNCACHED = { staleTime: 0, gcTime: 0, meta: { isMemoryOnly: true } };

/** The stored record that a refused edit conflicts with. */
export function useConflictingRecord({ path }: OutboxItem): { updatedAt: string } | undefined {
  return useApiQuery({
    queryKey: ["outbox", "conflict", path],
    queryFn: () => api.get<{ updatedAt: string }>(path),
    ...UNCACHED,
  }).data;
}

/** The user's stored log of the event for which a second log was refused. */
export function useEarlierLog({ path }: OutboxItem): WorkLogDto | undefined {
  const { user } = useSession();
  const { data: logs } = useApiQuery({
    queryKey: ["outbox", "logs", path],
    queryFn: () => api.getAllPages<WorkLogDto>(path),
    ...UNCACHED,
  });
  return logs?.find(({ authorId }) => authorId === user.id);
}

export function useVisitQuery(id: string): UseQueryResult<VisitDto> {
  return useApiQuery({
    queryKey: ["outbox", "visit", id],
    queryFn: () => visitsApi.getVisit(id),
    ...UNCACHED,
  });
}
