import type { VisitDto, VisitPageDto } from "@roundbook/backend/visits/dto/visit.dto";
import { api } from "../client";

const PAGE_SIZE = 20;

export const visitsApi = {
  listVisits: (customerId: string, cursor?: string): Promise<VisitPageDto> =>
    api.get(`/customers/${customerId}/visits`, { limit: PAGE_SIZE, cursor }),
  getVisit: (id: string): Promise<VisitDto> => api.get(`/visits/${id}`),
  deleteVisit: (id: string): Promise<void> => api.delete(`/visits/${id}`),
};
