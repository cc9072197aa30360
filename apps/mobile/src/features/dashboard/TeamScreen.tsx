import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { SearchBox } from "@/components/controls/SearchBox";
import { PagedList } from "@/components/layout/PagedList";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import { useTheme } from "@/components/theme/use-theme";
import { filterBySearch } from "@/lib/filter-by-search";
import { formatPeriod } from "../figures/figure-format";
import { useTeamTableQuery } from "../figures/figure-queries";
import { sortMembers, TEAM_COLUMNS } from "./team-columns";
import { TeamHeaderRow, TeamMemberRow } from "./TeamTableRows";
import { useDashboardFilters } from "./use-dashboard-filters";

export function TeamScreen(): ReactNode {
  const { tw } = useTheme();
  const filters = { ...useDashboardFilters(), scope: "team" } as const;
  const params = useLocalSearchParams();
  const sort = TEAM_COLUMNS.find(({ figure }) => figure === params.sort)?.figure ?? "wonValue";
  const [search, setSearch] = useState("");
  const query = useTeamTableQuery(filters);
  const members =
    query.data &&
    sortMembers(
      filterBySearch(query.data.members, search, ({ displayName }) => displayName),
      sort,
    );

  return (
    <Screen
      title="Team table"
      overline={query.data && formatPeriod(query.data)}
      backTo="/dashboard"
      layout="fixed"
    >
      <SearchBox
        label="Search people"
        placeholder="Search people"
        value={search}
        onChange={setSearch}
      />
      <View style={tw`overflow-hidden rounded-lg border border-line`}>
        <TeamHeaderRow sort={sort} onSort={(figure) => router.setParams({ sort: figure })} />
      </View>
      <PagedList
        query={query}
        items={members?.map((member) => ({ ...member, id: member.userId }))}
        renderRow={(member) => <TeamMemberRow member={member} filters={filters} />}
        emptyState={<EmptyState message="No matches" />}
      />
    </Screen>
  );
}
