import type { DashboardDto, TeamTableDto } from "@roundbook/backend/figures/dto/dashboard.dto";
import type {
  DashboardQueryDto,
  FigureQueryDto,
} from "@roundbook/backend/figures/dto/figure-query.dto";
import type { FigureRowDto, FigureSummaryDto } from "@roundbook/backend/figures/dto/figure.dto";
import type { HomeDto } from "@roundbook/backend/figures/dto/home.dto";
import type { UseQueryResult } from "@tanstack/react-query";
import { figuresApi } from "@/lib/api/resources/figures";
import { type PagedQuery, useApiQuery, usePagedQuery } from "@/lib/api/use-api-query";

export function useHomeQuery(): UseQueryResult<HomeDto> {
  return useApiQuery({ queryKey: ["home"], queryFn: figuresApi.getHome });
}

export function useDashboardQuery(filters: DashboardQueryDto): UseQueryResult<DashboardDto> {
  return useApiQuery({
    queryKey: ["dashboard", filters],
    queryFn: () => figuresApi.getDashboard(filters),
  });
}

/** Fetches nothing for the scope "mine". */
export function useTeamTableQuery(filters: DashboardQueryDto): UseQueryResult<TeamTableDto> {
  return useApiQuery({
    queryKey: ["team-table", filters],
    queryFn: () => figuresApi.getTeamTable(filters),
    enabled: filters.scope === "team",
  });
}

export function useFigureSummaryQuery(query: FigureQueryDto): UseQueryResult<FigureSummaryDto> {
  return useApiQuery({
    queryKey: ["figure-summary", query],
    queryFn: () => figuresApi.getSummary(query),
  });
}

export function useFigureRowsQuery(query: FigureQueryDto): PagedQuery<FigureRowDto> {
  return usePagedQuery({
    queryKey: ["figure-rows", query],
    fetchPage: (cursor) => figuresApi.listRows({ ...query, cursor }),
  });
}
