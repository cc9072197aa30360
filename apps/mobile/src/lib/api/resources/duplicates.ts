import type { CustomerDto } from "@roundbook/backend/customers/dto/customer.dto";
import type {
  CustomerMatchesDto,
  DuplicatePairPageDto,
  MatchQueryDto,
} from "@roundbook/backend/duplicates/dto/duplicate.dto";
import type { MergeCustomerDto } from "@roundbook/backend/duplicates/dto/merge-customer.dto";
import { api } from "../client";

export const duplicatesApi = {
  listMatches: (query: MatchQueryDto): Promise<CustomerMatchesDto> =>
    api.get("/duplicates/matches", query),
  listPairs: (cursor?: string): Promise<DuplicatePairPageDto> => api.get("/duplicates", { cursor }),
  markDistinct: (id: string, otherId: string): Promise<void> =>
    api.put(`/customers/${id}/distinct-from/${otherId}`),
  unmarkDistinct: (id: string, otherId: string): Promise<void> =>
    api.delete(`/customers/${id}/distinct-from/${otherId}`),
  mergeCustomer: (survivorId: string, body: MergeCustomerDto): Promise<CustomerDto> =>
    api.post(`/customers/${survivorId}/merge`, body),
};
