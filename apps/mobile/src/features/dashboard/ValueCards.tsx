import type { ReactNode } from "react";
import { ColumnChart } from "@/components/charts/ColumnChart";
import { TrendChart } from "@/components/charts/TrendChart";
import { useSession } from "@/lib/session/account-context";
import { buildStagePoint, buildTrendPoint, getTrendTitle } from "../figures/chart-points";
import { openFigure } from "../figures/open-figure";
import { FigureCard } from "./FigureCard";
import type { DashboardCardProps } from "./use-dashboard-filters";

export function PipelineCard({ dashboard, filters }: DashboardCardProps): ReactNode {
  const { currency } = useSession().company;
  const points = dashboard.pipelineByStage.map((stage) => ({
    ...buildStagePoint(stage, currency),
    onPress: () => openFigure("pipeline", { ...filters, stageId: stage.stageId }),
  }));
  return (
    <FigureCard title="Pipeline by stage" onOpenList={() => openFigure("pipeline", filters)}>
      <ColumnChart points={points} emptyMessage="Nothing in the pipeline yet." />
    </FigureCard>
  );
}

export function WonTrendCard({ dashboard, filters: { scope } }: DashboardCardProps): ReactNode {
  const { currency } = useSession().company;
  const { wonTrend, monthsPerTrendPoint } = dashboard;
  const points = wonTrend.map((point) => ({
    ...buildTrendPoint(point, currency, monthsPerTrendPoint),
    onPress: () => openFigure("wonValue", { scope, from: point.from, to: point.to }),
  }));
  return (
    <FigureCard
      title={getTrendTitle(monthsPerTrendPoint)}
      onOpenList={() =>
        openFigure("wonValue", { scope, from: wonTrend[0]?.from, to: wonTrend.at(-1)?.to })
      }
    >
      <TrendChart points={points} emptyMessage="Nothing won in these months." />
    </FigureCard>
  );
}
