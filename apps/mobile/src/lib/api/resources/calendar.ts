import type {
  CalendarAddressDto,
  NewCalendarAddressDto,
} from "@roundbook/backend/calendar/dto/calendar-address.dto";
import { api } from "../client";

export const calendarApi = {
  getAddress: (): Promise<CalendarAddressDto> => api.get("/calendar/address"),
  createAddress: (): Promise<NewCalendarAddressDto> => api.post("/calendar/address"),
  revokeAddress: (): Promise<void> => api.delete("/calendar/address"),
  getEventFile: (eventId: string): Promise<string> => api.get(`/events/${eventId}/calendar-file`),
};
