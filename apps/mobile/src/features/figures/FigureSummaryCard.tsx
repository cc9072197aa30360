import type { FigureQueryDto } from "@roundbook/backend/figures/dto/figure-query.dto";
import type { FigureSummaryDto } from "@roundbook/backend/figures/dto/figure.dto";
import { type FigureName, FIGURES, type FigureUnit } from "@roundbook/domain/figures";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/display/Card";
import { Text } from "@/components/display/Text";
import { useTheme } from "@/components/theme/use-theme";
import { formatCount, formatMoney, formatNumber } from "@/lib/format/numbers";
import { joinDetails } from "@/lib/format/text";
import { useSession } from "@/lib/session/account-context";
import { formatDays, formatLostReason, formatPeriod, formatShare, NO_VALUE } from "./figure-format";

const FIGURES_WITHOUT_PERIOD: FigureName[] = [
  "openOpportunities",
  "pipeline",
  "weightedPipeline",
  "overdueFollowUps",
];

function describeTotal(
  unit: FigureUnit,
  { count, total, mean }: FigureSummaryDto,
  currency: string,
): { value: string; detail?: string } {
  const rowCount = formatCount(count, "row");
  switch (unit) {
    case "count":
      return { value: formatNumber(count) };
    case "money":
      return { value: formatMoney(total, currency), detail: `Sum of ${rowCount}` };
    case "quantity":
      return { value: formatNumber(total), detail: `Sum of ${rowCount}` };
    case "share":
      return {
        value: formatShare(mean),
        detail: `${formatNumber(total)} of ${formatNumber(count)}`,
      };
    case "days":
      return { value: formatDays(mean), detail: `Average of ${rowCount}` };
  }
}

function describeFilters(request: FigureQueryDto, summary: FigureSummaryDto | undefined): string {
  if (!summary) return " ";
  return joinDetails([
    summary.stageName,
    request.reason !== undefined && formatLostReason(request.reason),
    summary.personName ?? (request.scope === "team" ? "Team" : "You"),
    FIGURES_WITHOUT_PERIOD.includes(request.figure) ? "As of now" : formatPeriod(summary),
  ]);
}

type FigureSummaryCardProps = { request: FigureQueryDto; summary: FigureSummaryDto | undefined };

export function FigureSummaryCard({ request, summary }: FigureSummaryCardProps): ReactNode {
  const { tw } = useTheme();
  const { currency } = useSession().company;
  const { unit, definition } = FIGURES[request.figure];
  const total = summary && describeTotal(unit, summary, currency);
  return (
    <Card style={tw`mb-3`}>
      <View>
        <Text variant="meta">{describeFilters(request, summary)}</Text>
        <View style={tw`flex-row flex-wrap items-baseline gap-x-3`}>
          <Text variant="title" selectable>
            {total?.value ?? NO_VALUE}
          </Text>
          <Text color="muted">{total?.detail}</Text>
        </View>
      </View>
      <Text>{definition}</Text>
    </Card>
  );
}
