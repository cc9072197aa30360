import type { ReactNode } from "react";
import { View } from "react-native";
import { BarList } from "@/components/charts/BarList";
import { ShareChart } from "@/components/charts/ShareChart";
import { Touchable } from "@/components/controls/Touchable";
import { Text } from "@/components/display/Text";
import { EmptyState } from "@/components/states/EmptyState";
import type { ColorName } from "@/components/theme/palette";
import { useTheme } from "@/components/theme/use-theme";
import { formatNumber } from "@/lib/format/numbers";
import { countOtherLosses, formatLostReason, formatShare } from "../figures/figure-format";
import { openFigure } from "../figures/open-figure";
import { FigureCard } from "./FigureCard";
import type { DashboardCardProps } from "./use-dashboard-filters";

type LegendRowProps = { label: string; count: number; color: ColorName; onPress: () => void };

function LegendRow({ label, count, color, onPress }: LegendRowProps): ReactNode {
  const { tw } = useTheme();
  return (
    <Touchable
      aria-label={`${label}: ${count}`}
      onPress={onPress}
      style={tw`min-h-11 flex-row items-center gap-2`}
    >
      <View style={tw`h-2.5 w-2.5 rounded-full bg-${color}`} />
      <Text color="main" style={tw`flex-1`}>
        {label}
      </Text>
      <Text variant="strong">{formatNumber(count)}</Text>
    </Touchable>
  );
}

export function WinRateCard({ dashboard, filters }: DashboardCardProps): ReactNode {
  const { tw } = useTheme();
  const { winRate, wonCount, lostCount } = dashboard;
  return (
    <FigureCard title="Win rate" onOpenList={() => openFigure("winRate", filters)}>
      {winRate === null ? (
        <EmptyState message="Nothing was won or lost in this period." />
      ) : (
        <View style={tw`flex-row items-center justify-center gap-8`}>
          <ShareChart label="Share won" share={winRate} valueLabel={formatShare(winRate)} />
          <View style={tw`max-w-44 flex-1`}>
            <LegendRow
              label="Won"
              count={wonCount}
              color="accent-mark"
              onPress={() => openFigure("wonValue", filters)}
            />
            <LegendRow
              label="Lost"
              count={lostCount}
              color="control"
              onPress={() => openFigure("lostOpportunities", filters)}
            />
          </View>
        </View>
      )}
    </FigureCard>
  );
}

export function LostReasonsCard({ dashboard, filters }: DashboardCardProps): ReactNode {
  const otherCount = countOtherLosses(dashboard);
  const points = dashboard.lostReasons.map(({ reason, count }) => ({
    key: reason,
    label: formatLostReason(reason),
    value: count,
    valueLabel: formatNumber(count),
    onPress: () => openFigure("lostOpportunities", { ...filters, reason }),
  }));
  return (
    <FigureCard title="Lost reasons" onOpenList={() => openFigure("lostOpportunities", filters)}>
      {points.length === 0 ? (
        <EmptyState message="Nothing was lost in this period." />
      ) : (
        <BarList points={points} />
      )}
      {otherCount > 0 && (
        <Text variant="meta">{formatNumber(otherCount)} more for other reasons</Text>
      )}
    </FigureCard>
  );
}
