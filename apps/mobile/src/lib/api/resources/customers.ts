import type { CustomerListQueryDto } from "@roundbook/backend/customers/dto/customer-filters.dto";
import type { CustomerDto, CustomerPageDto } from "@roundbook/backend/customers/dto/customer.dto";
import type {
  HistoryPageDto,
  HistoryQueryDto,
} from "@roundbook/backend/customers/dto/history-entry.dto";
import type { UpdateCustomerDto } from "@roundbook/backend/customers/dto/save-customer.dto";
import type { TagDto } from "@roundbook/backend/customers/dto/tag.dto";
import type { WatchListPageDto } from "@roundbook/backend/customers/dto/watched-customer.dto";
import { api } from "../client";

export const customersApi = {
  listCustomers: (query: CustomerListQueryDto): Promise<CustomerPageDto> =>
    api.get("/customers", query),
  listTags: (): Promise<TagDto[]> => api.getAllPages("/tags"),
  listWatchedCustomers: (cursor?: string): Promise<WatchListPageDto> =>
    api.get("/watch-list", { cursor }),
  listHistory: (id: string, query: HistoryQueryDto): Promise<HistoryPageDto> =>
    api.get(`/customers/${id}/history`, query),
  getCustomer: (id: string): Promise<CustomerDto> => api.get(`/customers/${id}`),
  updateCustomer: (id: string, body: UpdateCustomerDto): Promise<CustomerDto> =>
    api.patch(`/customers/${id}`, body),
  deleteCustomer: (id: string): Promise<void> => api.delete(`/customers/${id}`),
};
