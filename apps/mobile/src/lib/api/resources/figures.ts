import type { AttentionPageDto } from "@roundbook/backend/attention/dto/attention.dto";
import type { DashboardDto, TeamTableDto } from "@roundbook/backend/figures/dto/dashboard.dto";
import type {
  DashboardQueryDto,
  FigureQueryDto,
  FigureRowsQueryDto,
} from "@roundbook/backend/figures/dto/figure-query.dto";
import type { FigureRowPageDto, FigureSummaryDto } from "@roundbook/backend/figures/dto/figure.dto";
import type { HomeDto } from "@roundbook/backend/figures/dto/home.dto";
import { api } from "../client";

export const figuresApi = {
  getHome: (): Promise<HomeDto> => api.get("/home"),
  getDashboard: (query: DashboardQueryDto): Promise<DashboardDto> => api.get("/dashboard", query),
  getTeamTable: (query: DashboardQueryDto): Promise<TeamTableDto> =>
    api.get("/dashboard/team", query),
  getSummary: (query: FigureQueryDto): Promise<FigureSummaryDto> =>
    api.get("/figures/summary", query),
  listRows: (query: FigureRowsQueryDto): Promise<FigureRowPageDto> =>
    api.get("/figures/rows", query),
  listAttentionItems: (cursor?: string): Promise<AttentionPageDto> =>
    api.get("/attention", { cursor }),
};
