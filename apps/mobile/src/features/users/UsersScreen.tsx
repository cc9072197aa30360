import type { UserDto } from "@roundbook/backend/users/dto/user.dto";
import { ROLE_LABELS } from "@roundbook/domain/roles";
import { router } from "expo-router";
import SearchXIcon from "lucide-react-native/icons/search-x";
import { type ReactNode, useMemo, useState } from "react";
import { ChipRow } from "@/components/controls/Chip";
import { FilterChip } from "@/components/controls/FilterChip";
import { toOptions } from "@/components/controls/options";
import { SearchBox } from "@/components/controls/SearchBox";
import { PagedList } from "@/components/layout/PagedList";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import { filterBySearch } from "@/lib/filter-by-search";
import { formatCount } from "@/lib/format/numbers";
import { useUsersQuery } from "./user-queries";
import { UserRow } from "./UserRow";

const NO_FILTERS = { search: "", role: "", status: "" };
const ROLE_OPTIONS = toOptions({ "": "Any role", ...ROLE_LABELS });
const STATUS_OPTIONS = toOptions({
  "": "Any status",
  active: "Active",
  deactivated: "Deactivated",
});

function filterUsers(users: UserDto[], { search, role, status }: typeof NO_FILTERS): UserDto[] {
  return filterBySearch(users, search, (user) => `${user.displayName} ${user.account}`).filter(
    (user) => (!role || user.role === role) && (!status || user.active === (status === "active")),
  );
}

export function UsersScreen(): ReactNode {
  const query = useUsersQuery();
  const [filters, setFilters] = useState(NO_FILTERS);
  const users = query.data;
  const matches = useMemo(() => users && filterUsers(users, filters), [users, filters]);

  return (
    <Screen
      title="Users"
      overline={matches && formatCount(matches.length, "person", "people")}
      backTo="/settings"
      layout="fixed"
      createAction={{ label: "New user", onPress: () => router.push("/settings/users/new") }}
    >
      <SearchBox
        label="Search users"
        placeholder="Name or account"
        value={filters.search}
        onChange={(search) => setFilters({ ...filters, search })}
      />
      <ChipRow>
        <FilterChip
          label="Role"
          options={ROLE_OPTIONS}
          value={filters.role}
          onChange={(role) => setFilters({ ...filters, role })}
        />
        <FilterChip
          label="Status"
          options={STATUS_OPTIONS}
          value={filters.status}
          onChange={(status) => setFilters({ ...filters, status })}
        />
      </ChipRow>
      <PagedList
        query={query}
        items={matches}
        renderRow={(user) => (
          <UserRow
            user={user}
            managerName={users?.find(({ id }) => id === user.managerId)?.displayName}
          />
        )}
        emptyState={
          <EmptyState
            icon={SearchXIcon}
            message="No matches"
            action={{ label: "Clear filters", onPress: () => setFilters(NO_FILTERS) }}
          />
        }
      />
    </Screen>
  );
}
