import type { DateRange } from "@roundbook/domain/dates";
import type { StagePipelineDto, TargetProgressDto, TrendPointDto } from "./dto/home.dto.ts";
import type { FigureTotals } from "./figure-totals.ts";
import type { OpenStage } from "./figures.repository.ts";

export function buildStagePipeline(
  stages: OpenStage[],
  pipeline: FigureTotals,
): StagePipelineDto[] {
  return stages.map((stage) => ({
    ...stage,
    count: pipeline.getCount(stage.stageId),
    value: pipeline.getSum(stage.stageId),
  }));
}

export function buildTrendPoints(ranges: DateRange[], totals: FigureTotals): TrendPointDto[] {
  return ranges.map((range, index) => ({ ...range, value: totals.getSum(String(index)) }));
}

/** `userId` selects one person from totals that are grouped by person. */
export function buildTargetProgress(
  totals: Record<keyof TargetProgressDto, FigureTotals>,
  userId?: string,
): TargetProgressDto {
  const visitTarget = totals.visitTarget.getOptionalSum(userId);
  return {
    wonValue: totals.wonValue.getSum(userId),
    wonTarget: totals.wonTarget.getOptionalSum(userId),
    visits: totals.visits.getCount(userId),
    visitTarget: visitTarget === null ? null : Number(visitTarget),
  };
}
