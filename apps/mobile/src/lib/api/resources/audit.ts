import type {
  AuditEntryPageDto,
  AuditQueryDto,
} from "@roundbook/backend/audit/dto/audit-entry.dto";
import { api } from "../client";

export const auditApi = {
  listEntries: (query: AuditQueryDto): Promise<AuditEntryPageDto> =>
    api.get("/audit-entries", query),
};
