import type { CustomerDto } from "@roundbook/backend/customers/dto/customer.dto";
import type {
  DeletedCustomerPageDto,
  DeletedOpportunityPageDto,
  DeletedRecordsQueryDto,
} from "@roundbook/backend/deleted-records/dto/deleted-record.dto";
import type { OpportunityDto } from "@roundbook/backend/opportunities/dto/opportunity.dto";
import { api } from "../client";

export const deletedRecordsApi = {
  listCustomers: (query: DeletedRecordsQueryDto): Promise<DeletedCustomerPageDto> =>
    api.get("/deleted/customers", query),
  listOpportunities: (query: DeletedRecordsQueryDto): Promise<DeletedOpportunityPageDto> =>
    api.get("/deleted/opportunities", query),
  restoreCustomer: (id: string): Promise<CustomerDto> => api.post(`/customers/${id}/restore`),
  restoreOpportunity: (id: string): Promise<OpportunityDto> =>
    api.post(`/opportunities/${id}/restore`),
};
