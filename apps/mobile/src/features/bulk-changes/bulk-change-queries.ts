import type {
  BulkAssignDto,
  BulkGroupDto,
  BulkHandoverDto,
  BulkResultDto,
  BulkTagDto,
  SelectionCountDto,
} from "@roundbook/backend/bulk-changes/dto/bulk-change.dto";
import type { CustomerFiltersDto } from "@roundbook/backend/customers/dto/customer-filters.dto";
import type { UseQueryResult } from "@tanstack/react-query";
import { bulkChangesApi } from "@/lib/api/resources/bulk-changes";
import { type ApiMutation, useApiMutation } from "@/lib/api/use-api-mutation";
import { useApiQuery } from "@/lib/api/use-api-query";

export function useSelectionCountQuery(
  filters: CustomerFiltersDto,
  enabled: boolean,
): UseQueryResult<SelectionCountDto> {
  return useApiQuery({
    queryKey: ["selection-count", filters],
    queryFn: () => bulkChangesApi.countCustomers(filters),
    enabled,
    meta: { isMemoryOnly: true },
  });
}

export function useBulkAssignMutation(): ApiMutation<BulkResultDto, BulkAssignDto> {
  return useApiMutation(bulkChangesApi.assignCustomers);
}

export function useBulkHandoverMutation(): ApiMutation<BulkResultDto, BulkHandoverDto> {
  return useApiMutation(bulkChangesApi.handOverCustomers);
}

export function useBulkGroupMutation(): ApiMutation<BulkResultDto, BulkGroupDto> {
  return useApiMutation(bulkChangesApi.groupCustomers);
}

export function useBulkTagMutation(): ApiMutation<BulkResultDto, BulkTagDto> {
  return useApiMutation(bulkChangesApi.tagCustomers);
}
