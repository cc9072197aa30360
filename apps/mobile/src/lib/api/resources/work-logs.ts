import type { ListWorkLogsDto } from "@roundbook/backend/work-logs/dto/list-work-logs.dto";
import type { WorkLogDto, WorkLogPageDto } from "@roundbook/backend/work-logs/dto/work-log.dto";
import { api } from "../client";

export const workLogsApi = {
  listEventLogs: (eventId: string): Promise<WorkLogDto[]> =>
    api.getAllPages(`/events/${eventId}/work-logs`),
  listTeamLogs: (query: ListWorkLogsDto): Promise<WorkLogPageDto> => api.get("/work-logs", query),
  getWorkLog: (id: string): Promise<WorkLogDto> => api.get(`/work-logs/${id}`),
  deleteWorkLog: (id: string): Promise<void> => api.delete(`/work-logs/${id}`),
};
