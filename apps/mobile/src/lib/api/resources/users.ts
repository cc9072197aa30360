import type { DeviceDto } from "@roundbook/backend/sessions/dto/device.dto";
import type { Page } from "@roundbook/backend/common/dto/page.dto";
import type { UserSecurityDto } from "@roundbook/backend/users/dto/user-security.dto";
import type { UserDto } from "@roundbook/backend/users/dto/user.dto";
import type { CreateUserDto, UpdateUserDto } from "@roundbook/backend/users/dto/write-user.dto";
import { api } from "../client";

export const usersApi = {
  listUsers: (): Promise<UserDto[]> => api.getAllPages("/users"),
  getUser: (id: string): Promise<UserDto> => api.get(`/users/${id}`),
  createUser: (user: CreateUserDto): Promise<UserDto> => api.post("/users", user),
  updateUser: (id: string, changes: UpdateUserDto): Promise<UserDto> =>
    api.patch(`/users/${id}`, changes),
  getSecurity: (id: string): Promise<UserSecurityDto> => api.get(`/users/${id}/security`),
  resetTwoStep: (id: string): Promise<void> => api.delete(`/users/${id}/two-step`),
  listDevices: (id: string, cursor?: string): Promise<Page<DeviceDto>> =>
    api.get(`/users/${id}/devices`, { cursor }),
  signOutDevice: (id: string, deviceId: string): Promise<void> =>
    api.delete(`/users/${id}/devices/${deviceId}`),
  signOutOtherDevices: (id: string): Promise<void> => api.delete(`/users/${id}/devices`),
};
