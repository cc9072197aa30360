import type { CustomerDto } from "@roundbook/backend/customers/dto/customer.dto";
import type { BriefingDto } from "@roundbook/backend/ownership/dto/briefing.dto";
import type {
  AssignCustomerDto,
  AssignedCustomerDto,
  HandOverCustomerDto,
} from "@roundbook/backend/ownership/dto/change-owner.dto";
import type { HandoverDto } from "@roundbook/backend/ownership/dto/handover.dto";
import { api } from "../client";

export const ownershipApi = {
  claimCustomer: (id: string): Promise<CustomerDto> => api.post(`/customers/${id}/claim`),
  assignCustomer: (id: string, body: AssignCustomerDto): Promise<AssignedCustomerDto> =>
    api.post(`/customers/${id}/assign`, body),
  handOverCustomer: (id: string, body: HandOverCustomerDto): Promise<CustomerDto> =>
    api.post(`/customers/${id}/handover`, body),
  getBriefing: (customerId: string): Promise<BriefingDto> =>
    api.get(`/customers/${customerId}/briefing`),
  markHandoverRead: (id: string): Promise<HandoverDto> => api.post(`/handovers/${id}/read`),
};
