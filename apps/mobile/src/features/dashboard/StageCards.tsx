import type { ReactNode } from "react";
import { BarList } from "@/components/charts/BarList";
import { formatConversionCounts, formatDays, formatShare } from "../figures/figure-format";
import { openFigure } from "../figures/open-figure";
import { FigureCard } from "./FigureCard";
import type { DashboardCardProps } from "./use-dashboard-filters";

export function ConversionCard({ dashboard, filters }: DashboardCardProps): ReactNode {
  const points = dashboard.stageConversion.map((stage) => {
    const { stageId, name, rate } = stage;
    const detail = rate === null ? undefined : formatConversionCounts(stage);
    return {
      key: stageId,
      label: name,
      value: rate ?? 0,
      valueLabel: formatShare(rate),
      exactValueLabel: detail && `${formatShare(rate)}, ${detail}`,
      detail,
      onPress: () => openFigure("stageConversion", { ...filters, stageId }),
    };
  });
  return (
    <FigureCard title="Stage conversion">
      <BarList points={points} maxValue={1} />
    </FigureCard>
  );
}

export function StageDaysCard({ dashboard, filters }: DashboardCardProps): ReactNode {
  const points = dashboard.stageDays.map(({ stageId, name, averageDays }) => ({
    key: stageId,
    label: name,
    // Rounded like the label, so that stays of a few seconds draw no bar.
    value: Math.round((averageDays ?? 0) * 10),
    valueLabel: formatDays(averageDays),
    onPress: () => openFigure("stageDays", { ...filters, stageId }),
  }));
  return (
    <FigureCard title="Average days per stage">
      <BarList points={points} />
    </FigureCard>
  );
}
