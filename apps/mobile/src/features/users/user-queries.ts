import type { UserDto } from "@roundbook/backend/users/dto/user.dto";
import type { UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";
import type { Option } from "@/components/controls/options";
import { REFERENCE_DATA } from "@/lib/api/query-client";
import { usersApi } from "@/lib/api/resources/users";
import { useApiQuery } from "@/lib/api/use-api-query";

export const USERS_QUERY = { queryKey: ["users"], queryFn: usersApi.listUsers, ...REFERENCE_DATA };

const USER_FILTERS = {
  /** Anyone who can be invited. */
  active: (user: UserDto) => user.active,
  /** The caller and those they lead, who can be given work. */
  activeTeam: (user: UserDto) => user.active && user.inTeam,
  /** With leavers, for filtering history. */
  team: (user: UserDto) => user.inTeam,
};

/** Everyone in the company, leavers included, by name. */
export function useUsersQuery(): UseQueryResult<UserDto[]> {
  return useApiQuery({ ...USERS_QUERY, readFromBook: (book) => book.listUsers() });
}

export function useUserOptions(filter: keyof typeof USER_FILTERS): Option[] {
  const { data: users } = useUsersQuery();
  return useMemo(
    () =>
      (users ?? [])
        .filter(USER_FILTERS[filter])
        .map((user) => ({ value: user.id, label: user.displayName, detail: user.account })),
    [users, filter],
  );
}
