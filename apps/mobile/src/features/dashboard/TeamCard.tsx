import type { TeamTableDto } from "@roundbook/backend/figures/dto/dashboard.dto";
import type { UseQueryResult } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { Button } from "@/components/controls/Button";
import { Card } from "@/components/display/Card";
import { QueryFallback } from "@/components/states/QueryFallback";
import { formatNumber } from "@/lib/format/numbers";
import { openTeamTable, sortMembers, type TeamFigure } from "./team-columns";
import { TeamHeaderRow, TeamMemberRow } from "./TeamTableRows";
import type { DashboardFilters } from "./use-dashboard-filters";

const VISIBLE_MEMBER_COUNT = 10;

type TeamCardProps = { query: UseQueryResult<TeamTableDto>; filters: DashboardFilters };

export function TeamCard({ query, filters }: TeamCardProps): ReactNode {
  const [sort, setSort] = useState<TeamFigure>("wonValue");
  const members = sortMembers(query.data?.members ?? [], sort);
  return (
    <Card
      title="Team table"
      hasRows
      action={
        members.length > VISIBLE_MEMBER_COUNT && (
          <Button
            variant="link"
            label={`Show all ${formatNumber(members.length)}`}
            onPress={() => openTeamTable(filters, sort)}
          />
        )
      }
    >
      {query.data ? (
        <TeamHeaderRow sort={sort} onSort={setSort} />
      ) : (
        <QueryFallback query={query} />
      )}
      {members.slice(0, VISIBLE_MEMBER_COUNT).map((member) => (
        <TeamMemberRow key={member.userId} member={member} filters={filters} />
      ))}
    </Card>
  );
}
