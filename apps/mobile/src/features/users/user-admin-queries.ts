import type { UserDto } from "@roundbook/backend/users/dto/user.dto";
import type { CreateUserDto, UpdateUserDto } from "@roundbook/backend/users/dto/write-user.dto";
import type { UseQueryResult } from "@tanstack/react-query";
import { usersApi } from "@/lib/api/resources/users";
import { type ApiMutation, useApiMutation } from "@/lib/api/use-api-mutation";
import { useApiQuery } from "@/lib/api/use-api-query";
import { USERS_QUERY, useUsersQuery } from "./user-queries";

/** Shows the list's copy until the user is fetched. */
export function useUserQuery(id: string): UseQueryResult<UserDto> {
  return useApiQuery({
    queryKey: ["user", id],
    queryFn: () => usersApi.getUser(id),
    placeholderData: useUsersQuery().data?.find((user) => user.id === id),
  });
}

export function useCreateUserMutation(): ApiMutation<UserDto, CreateUserDto> {
  return useApiMutation(usersApi.createUser, [USERS_QUERY.queryKey]);
}

export function useUpdateUserMutation(id: string): ApiMutation<UserDto, UpdateUserDto> {
  return useApiMutation((changes) => usersApi.updateUser(id, changes), [USERS_QUERY.queryKey]);
}
