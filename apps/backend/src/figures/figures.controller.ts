import { Controller, Get, Query } from "@nestjs/common";
import { ApiOkResponse } from "@nestjs/swagger";
import { CurrentCaller, MinimumRole } from "../access/access.decorators.ts";
import type { Caller } from "../access/caller.ts";
import { DashboardService } from "./dashboard.service.ts";
import { DashboardDto, TeamTableDto } from "./dto/dashboard.dto.ts";
import { DashboardQueryDto, FigureQueryDto, FigureRowsQueryDto } from "./dto/figure-query.dto.ts";
import { FigureRowPageDto, FigureSummaryDto } from "./dto/figure.dto.ts";
import { HomeDto } from "./dto/home.dto.ts";
import { FigureRowsService } from "./figure-rows.service.ts";
import { HomeService } from "./home.service.ts";

@Controller()
export class FiguresController {
  constructor(
    private readonly home: HomeService,
    private readonly dashboard: DashboardService,
    private readonly rows: FigureRowsService,
  ) {}

  @Get("home")
  @ApiOkResponse({ type: HomeDto })
  getHome(@CurrentCaller() caller: Caller): Promise<HomeDto> {
    return this.home.getHome(caller);
  }

  @Get("dashboard")
  @ApiOkResponse({ type: DashboardDto })
  getDashboard(
    @CurrentCaller() caller: Caller,
    @Query() query: DashboardQueryDto,
  ): Promise<DashboardDto> {
    return this.dashboard.getDashboard(caller, query);
  }

  @Get("dashboard/team")
  @MinimumRole("manager")
  @ApiOkResponse({ type: TeamTableDto })
  getTeamTable(
    @CurrentCaller() caller: Caller,
    @Query() query: DashboardQueryDto,
  ): Promise<TeamTableDto> {
    return this.dashboard.getTeamTable(caller, query);
  }

  @Get("figures/summary")
  @ApiOkResponse({ type: FigureSummaryDto })
  getSummary(
    @CurrentCaller() caller: Caller,
    @Query() query: FigureQueryDto,
  ): Promise<FigureSummaryDto> {
    return this.rows.getSummary(caller, query);
  }

  @Get("figures/rows")
  @ApiOkResponse({ type: FigureRowPageDto })
  listRows(
    @CurrentCaller() caller: Caller,
    @Query() query: FigureRowsQueryDto,
  ): Promise<FigureRowPageDto> {
    return this.rows.listRows(caller, query);
  }
}
