import type { EventDto } from "@roundbook/backend/events/dto/event.dto";
import type { ListEventsDto } from "@roundbook/backend/events/dto/list-events.dto";
import type { MarkAttendanceDto } from "@roundbook/backend/events/dto/update-attendee.dto";
import { api } from "../client";

export const eventsApi = {
  listEvents: (query: ListEventsDto): Promise<EventDto[]> => api.getAllPages("/events", query),
  listInvitations: (): Promise<EventDto[]> => api.getAllPages("/invitations"),
  listComingCustomerEvents: (customerId: string): Promise<EventDto[]> =>
    api.getAllPages(`/customers/${customerId}/events`),
  getEvent: (id: string): Promise<EventDto> => api.get(`/events/${id}`),
  cancelEvent: (id: string): Promise<void> => api.delete(`/events/${id}`),
  markAttendance: (id: string, body: MarkAttendanceDto): Promise<EventDto> =>
    api.post(`/events/${id}/attendance`, body),
};
