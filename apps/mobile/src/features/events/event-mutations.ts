import type { EventDto } from "@roundbook/backend/events/dto/event.dto";
import type { MarkAttendanceDto } from "@roundbook/backend/events/dto/update-attendee.dto";
import { eventsApi } from "@/lib/api/resources/events";
import { type ApiMutation, useApiMutation } from "@/lib/api/use-api-mutation";

export function useCancelEventMutation(eventId: string): ApiMutation<void> {
  return useApiMutation(() => eventsApi.cancelEvent(eventId));
}

export function useMarkAttendanceMutation(
  eventId: string,
): ApiMutation<EventDto, MarkAttendanceDto> {
  return useApiMutation((body) => eventsApi.markAttendance(eventId, body));
}
