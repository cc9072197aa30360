import type { DeviceDto } from "@roundbook/backend/sessions/dto/device.dto";
import type { UserSecurityDto } from "@roundbook/backend/users/dto/user-security.dto";
import type { UseQueryResult } from "@tanstack/react-query";
import { usersApi } from "@/lib/api/resources/users";
import { type ApiMutation, useApiMutation } from "@/lib/api/use-api-mutation";
import { type PagedQuery, useApiQuery, usePagedQuery } from "@/lib/api/use-api-query";

export function useUserSecurityQuery(userId: string): UseQueryResult<UserSecurityDto> {
  return useApiQuery({
    queryKey: ["user", userId, "security"],
    queryFn: () => usersApi.getSecurity(userId),
  });
}

export function useDevicesQuery(userId: string): PagedQuery<DeviceDto> {
  return usePagedQuery({
    queryKey: ["user", userId, "devices"],
    fetchPage: (cursor) => usersApi.listDevices(userId, cursor),
  });
}

export function useSignOutDeviceMutation(userId: string): ApiMutation<void, string> {
  return useApiMutation((deviceId) => usersApi.signOutDevice(userId, deviceId));
}

export function useSignOutOtherDevicesMutation(userId: string): ApiMutation<void> {
  return useApiMutation(() => usersApi.signOutOtherDevices(userId));
}

export function useResetTwoStepMutation(userId: string): ApiMutation<void> {
  return useApiMutation(() => usersApi.resetTwoStep(userId));
}
