import { Injectable } from "@nestjs/common";
import { getRecentMonths, splitIntoTrend, type Trend } from "@roundbook/domain/figure-periods";
import type { Caller } from "../access/caller.ts";
import type { DashboardDto, TeamTableDto } from "./dto/dashboard.dto.ts";
import type { DashboardQueryDto } from "./dto/figure-query.dto.ts";
import { resolveFilter } from "./figure-filter.ts";
import { buildStagePipeline, buildTargetProgress, buildTrendPoints } from "./figure-responses.ts";
import { FiguresRepository } from "./figures.repository.ts";

/** A line needs several points, so a short period is shown with the months that lead up to it. */
function chooseTrend(caller: Caller, { from, to }: DashboardQueryDto): Trend {
  const trend = from && to ? splitIntoTrend({ from, to }) : undefined;
  if (trend && trend.ranges.length > 1) return trend;
  return { monthsPerPoint: 1, ranges: getRecentMonths(to ?? caller.today) };
}

@Injectable()
export class DashboardService {
  constructor(private readonly repository: FiguresRepository) {}

  async getDashboard(caller: Caller, query: DashboardQueryDto): Promise<DashboardDto> {
    const filter = resolveFilter(caller, query);
    const trend = chooseTrend(caller, query);
    const totals = await this.repository.getTotals(caller, filter, {
      pipeline: { figure: "pipeline", groupBy: "stage" },
      weightedPipeline: { figure: "weightedPipeline" },
      wonValue: { figure: "wonValue" },
      wonTrend: { figure: "wonValue", groupBy: "range", ranges: trend.ranges },
      winRate: { figure: "winRate" },
      lostReasons: { figure: "lostOpportunities", groupBy: "reason" },
      visits: { figure: "visits", groupBy: "person" },
      conversion: { figure: "stageConversion", groupBy: "stage" },
      stageDays: { figure: "stageDays", groupBy: "stage" },
      wonTarget: { figure: "wonTarget" },
      visitTarget: { figure: "visitTarget" },
    });
    const [stages, people] = await Promise.all([
      this.repository.listOpenStages(caller),
      this.repository.listPeople(caller, filter),
    ]);

    return {
      ...filter.range,
      ...buildTargetProgress(totals),
      winRate: totals.winRate.getMean(),
      wonCount: totals.wonValue.getCount(),
      lostCount: totals.winRate.getCount() - totals.wonValue.getCount(),
      pipeline: totals.pipeline.getSum(),
      weightedPipeline: totals.weightedPipeline.getSum(),
      pipelineByStage: buildStagePipeline(stages, totals.pipeline),
      wonTrend: buildTrendPoints(trend.ranges, totals.wonTrend),
      monthsPerTrendPoint: trend.monthsPerPoint,
      visitsBySalesperson: people
        .map((person) => ({ ...person, visits: totals.visits.getCount(person.userId) }))
        .filter(({ active, visits }) => active || visits > 0)
        .sort((first, second) => second.visits - first.visits),
      stageConversion: stages.map(({ stageId, name }) => ({
        stageId,
        name,
        entered: totals.conversion.getCount(stageId),
        converted: Number(totals.conversion.getSum(stageId)),
        rate: totals.conversion.getMean(stageId),
      })),
      stageDays: stages.map(({ stageId, name }) => ({
        stageId,
        name,
        count: totals.stageDays.getCount(stageId),
        averageDays: totals.stageDays.getMean(stageId),
      })),
      lostReasons: totals.lostReasons.groups.map(({ key, rowCount }) => ({
        reason: key,
        count: rowCount,
      })),
    };
  }

  async getTeamTable(caller: Caller, query: DashboardQueryDto): Promise<TeamTableDto> {
    const filter = resolveFilter(caller, { ...query, scope: query.scope ?? "team" });
    const totals = await this.repository.getTotals(caller, filter, {
      wonValue: { figure: "wonValue", groupBy: "person" },
      wonTarget: { figure: "wonTarget", groupBy: "person" },
      closingPipeline: { figure: "closingPipeline", groupBy: "person" },
      visits: { figure: "visits", groupBy: "person" },
      visitTarget: { figure: "visitTarget", groupBy: "person" },
      overdueFollowUps: { figure: "overdueFollowUps", groupBy: "person" },
    });
    const hasFigures = (userId: string): boolean =>
      Object.values(totals).some((figure) => figure.getCount(userId) > 0);

    const members = (await this.repository.listPeople(caller, filter))
      .filter(({ active, userId }) => active || hasFigures(userId))
      .map((person) => ({
        ...person,
        ...buildTargetProgress(totals, person.userId),
        closingPipeline: totals.closingPipeline.getSum(person.userId),
        overdueFollowUps: totals.overdueFollowUps.getCount(person.userId),
      }));
    return { ...filter.range, members };
  }
}
