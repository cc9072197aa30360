import type { CustomerListQueryDto } from "@roundbook/backend/customers/dto/customer-filters.dto";
import type { CustomerDto, CustomerPageDto } from "@roundbook/backend/customers/dto/customer.dto";
import type { UpdateCustomerDto } from "@roundbook/backend/customers/dto/save-customer.dto";
import type { TagDto } from "@roundbook/backend/customers/dto/tag.dto";
import { api } from "../client";

export const customersApi = {
  listCustomers: (query: CustomerListQueryDto): Promise<CustomerPageDto> =>
    api.get("/customers", query),
  listTags: (): Promise<TagDto[]> => api.getAllPages("/tags"),
  getCustomer: (id: string): Promise<CustomerDto> => api.get(`/customers/${id}`),
  updateCustomer: (id: string, body: UpdateCustomerDto): Promise<CustomerDto> =>
    api.patch(`/customers/${id}`, body),
  deleteCustomer: (id: string): Promise<void> => api.delete(`/customers/${id}`),
};
