import type {
  BulkAssignDto,
  BulkGroupDto,
  BulkHandoverDto,
  BulkResultDto,
  BulkTagDto,
  SelectionCountDto,
} from "@roundbook/backend/bulk-changes/dto/bulk-change.dto";
import type { CustomerFiltersDto } from "@roundbook/backend/customers/dto/customer-filters.dto";
import { api } from "../client";

export const bulkChangesApi = {
  countCustomers: (filters: CustomerFiltersDto): Promise<SelectionCountDto> =>
    api.get("/bulk/customers/count", filters),
  assignCustomers: (body: BulkAssignDto): Promise<BulkResultDto> =>
    api.post("/bulk/customers/assign", body),
  handOverCustomers: (body: BulkHandoverDto): Promise<BulkResultDto> =>
    api.post("/bulk/customers/handover", body),
  groupCustomers: (body: BulkGroupDto): Promise<BulkResultDto> =>
    api.post("/bulk/customers/group", body),
  tagCustomers: (body: BulkTagDto): Promise<BulkResultDto> => api.post("/bulk/customers/tag", body),
};
