import type { AuditEntryDto, AuditQueryDto } from "@roundbook/backend/audit/dto/audit-entry.dto";
import { auditApi } from "@/lib/api/resources/audit";
import { type PagedQuery, usePagedQuery } from "@/lib/api/use-api-query";

export type AuditFilters = Pick<AuditQueryDto, "category" | "actorId" | "from" | "to">;

export function useAuditEntriesQuery(filters: AuditFilters): PagedQuery<AuditEntryDto> {
  return usePagedQuery({
    queryKey: ["audit-entries", filters],
    fetchPage: (cursor) => auditApi.listEntries({ ...filters, cursor }),
  });
}
