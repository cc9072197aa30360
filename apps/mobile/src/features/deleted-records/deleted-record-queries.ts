import type { CustomerDto } from "@roundbook/backend/customers/dto/customer.dto";
import type {
  DeletedCustomerDto,
  DeletedOpportunityDto,
} from "@roundbook/backend/deleted-records/dto/deleted-record.dto";
import type { OpportunityDto } from "@roundbook/backend/opportunities/dto/opportunity.dto";
import { deletedRecordsApi } from "@/lib/api/resources/deleted-records";
import { type ApiMutation, useApiMutation } from "@/lib/api/use-api-mutation";
import { type PagedQuery, usePagedQuery } from "@/lib/api/use-api-query";

export type DeletedRecordKind = "customers" | "opportunities";

export function useDeletedCustomersQuery(q: string): PagedQuery<DeletedCustomerDto> {
  return usePagedQuery({
    queryKey: ["deleted-records", "customers", q],
    fetchPage: (cursor) => deletedRecordsApi.listCustomers({ q, cursor }),
    keepsPreviousData: true,
  });
}

export function useDeletedOpportunitiesQuery(q: string): PagedQuery<DeletedOpportunityDto> {
  return usePagedQuery({
    queryKey: ["deleted-records", "opportunities", q],
    fetchPage: (cursor) => deletedRecordsApi.listOpportunities({ q, cursor }),
    keepsPreviousData: true,
  });
}

export function useRestoreMutation(
  kind: DeletedRecordKind,
): ApiMutation<CustomerDto | OpportunityDto, string> {
  return useApiMutation<CustomerDto | OpportunityDto, string>(
    kind === "customers" ? deletedRecordsApi.restoreCustomer : deletedRecordsApi.restoreOpportunity,
  );
}
