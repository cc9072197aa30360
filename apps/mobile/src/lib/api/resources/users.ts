import type { UserDto } from "@roundbook/backend/users/dto/user.dto";
import { api } from "../client";

export const usersApi = {
  listUsers: (): Promise<UserDto[]> => api.getAllPages("/users"),
};
