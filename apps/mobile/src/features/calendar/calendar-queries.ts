import type {
  CalendarAddressDto,
  NewCalendarAddressDto,
} from "@roundbook/backend/calendar/dto/calendar-address.dto";
import type { UseQueryResult } from "@tanstack/react-query";
import { calendarApi } from "@/lib/api/resources/calendar";
import { type ApiMutation, useApiMutation } from "@/lib/api/use-api-mutation";
import { useApiQuery } from "@/lib/api/use-api-query";

export function useCalendarAddressQuery(): UseQueryResult<CalendarAddressDto> {
  return useApiQuery({ queryKey: ["calendar-address"], queryFn: calendarApi.getAddress });
}

export function useCreateAddressMutation(): ApiMutation<NewCalendarAddressDto> {
  return useApiMutation(calendarApi.createAddress);
}

export function useRevokeAddressMutation(): ApiMutation<void> {
  return useApiMutation(calendarApi.revokeAddress);
}
