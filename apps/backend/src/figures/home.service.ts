import { Injectable } from "@nestjs/common";
import { getMonthRange, getWeekRange } from "@roundbook/domain/dates";
import { getRecentMonths } from "@roundbook/domain/figure-periods";
import type { Caller } from "../access/caller.ts";
import type { HomeDto } from "./dto/home.dto.ts";
import { buildStagePipeline, buildTargetProgress, buildTrendPoints } from "./figure-responses.ts";
import { FiguresRepository } from "./figures.repository.ts";

@Injectable()
export class HomeService {
  constructor(private readonly repository: FiguresRepository) {}

  async getHome(caller: Caller): Promise<HomeDto> {
    const filter = { userId: caller.userId, range: getMonthRange(caller.today) };
    const week = getWeekRange(caller.today, caller.weekStart);
    const months = getRecentMonths(caller.today);
    const totals = await this.repository.getTotals(caller, filter, {
      pipeline: { figure: "pipeline", groupBy: "stage" },
      weightedPipeline: { figure: "weightedPipeline" },
      visitsThisWeek: { figure: "visits", ranges: [week] },
      overdueFollowUps: { figure: "overdueFollowUps" },
      wonByMonth: { figure: "wonValue", groupBy: "range", ranges: months },
      wonValue: { figure: "wonValue" },
      wonTarget: { figure: "wonTarget" },
      visits: { figure: "visits" },
      visitTarget: { figure: "visitTarget" },
    });
    const stages = await this.repository.listOpenStages(caller);
    return {
      openOpportunities: totals.pipeline.getCount(),
      weightedPipeline: totals.weightedPipeline.getSum(),
      visitsThisWeek: totals.visitsThisWeek.getCount(),
      overdueFollowUps: totals.overdueFollowUps.getCount(),
      week,
      pipelineByStage: buildStagePipeline(stages, totals.pipeline),
      wonByMonth: buildTrendPoints(months, totals.wonByMonth),
      thisMonth: buildTargetProgress(totals),
    };
  }
}
