import type { TeamMemberDto } from "@roundbook/backend/figures/dto/dashboard.dto";
import { router } from "expo-router";
import { formatMoneyToFit, formatNumber } from "@/lib/format/numbers";
import { formatShare, getTargetShare, NO_VALUE } from "../figures/figure-format";
import type { DashboardFilters } from "./use-dashboard-filters";

export const TEAM_COLUMNS = [
  { figure: "wonValue", label: "Won", shortLabel: "Won" },
  { figure: "wonTarget", label: "Target", shortLabel: "Target" },
  { figure: "closingPipeline", label: "Weighted, closing", shortLabel: "Closing" },
  { figure: "visits", label: "Visits", shortLabel: "Visits" },
  { figure: "overdueFollowUps", label: "Overdue follow-ups", shortLabel: "Overdue" },
] as const;

export type TeamFigure = (typeof TEAM_COLUMNS)[number]["figure"];

export function formatTeamCell(
  member: TeamMemberDto,
  figure: TeamFigure,
  currency: string,
  maxLength = Infinity,
): string {
  const value = member[figure];
  if (value === null) return NO_VALUE;
  if (typeof value === "number") return formatNumber(value);
  return formatMoneyToFit(value, currency, maxLength);
}

/** A cell's progress toward its target: "73%" or "of 20". */
export function formatTeamCellProgress(
  member: TeamMemberDto,
  figure: TeamFigure,
): string | undefined {
  if (figure === "visits" && member.visitTarget !== null)
    return `of ${formatNumber(member.visitTarget)}`;
  const share = getTargetShare(member.wonValue, member.wonTarget);
  return figure === "wonValue" && share !== null ? formatShare(share) : undefined;
}

/** Highest first. Ties keep the server's order, which is by name. */
export function sortMembers(
  members: readonly TeamMemberDto[],
  figure: TeamFigure,
): TeamMemberDto[] {
  return [...members].sort((first, second) => Number(second[figure]) - Number(first[figure]));
}

export function openTeamTable(filters: DashboardFilters, sort: TeamFigure): void {
  router.push({ pathname: "/dashboard/team", params: { ...filters, sort } });
}
