import type { FigureRowDto } from "@roundbook/backend/figures/dto/figure.dto";
import { getMonthRange } from "@roundbook/domain/dates";
import { type FigureName, FIGURES, sumAndRound } from "@roundbook/domain/figures";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Badge } from "@/components/display/Badge";
import { ListRow } from "@/components/display/ListRow";
import { Text } from "@/components/display/Text";
import { formatDate } from "@/lib/format/dates";
import { formatMoney, formatNumber } from "@/lib/format/numbers";
import { joinDetails } from "@/lib/format/text";
import { useSession } from "@/lib/session/account-context";
import { formatDays, formatPeriod } from "./figure-format";

/** What a row's date means. A target's date is its month. */
const DATE_LABELS: Record<FigureName, string | undefined> = {
  openOpportunities: "Expected",
  pipeline: "Expected",
  weightedPipeline: "Expected",
  closingPipeline: "Expected",
  wonValue: "Won",
  winRate: "Closed",
  lostOpportunities: "Lost",
  visits: "Visited",
  overdueFollowUps: "Due",
  stageConversion: "Entered",
  stageDays: "Left",
  wonTarget: undefined,
  visitTarget: undefined,
};

const CLOSED_FIGURES: FigureName[] = ["wonValue", "winRate", "lostOpportunities"];

type RowValueProps = { figure: FigureName; row: FigureRowDto };

function RowValue({ figure, row: { value } }: RowValueProps): ReactNode {
  const { currency } = useSession().company;
  switch (FIGURES[figure].unit) {
    case "count":
      return null;
    case "money":
      return <Text variant="strong">{formatMoney(sumAndRound([value]), currency)}</Text>;
    case "quantity":
      return <Text variant="strong">{formatNumber(value, 2)}</Text>;
    case "days":
      return <Text variant="strong">{formatDays(Number(value))}</Text>;
    case "share":
      return value === "1" ? (
        <Badge tone="success" label={figure === "winRate" ? "Won" : "Converted"} />
      ) : (
        <Badge
          tone={figure === "winRate" ? "danger" : "neutral"}
          label={figure === "winRate" ? "Lost" : "Not converted"}
        />
      );
  }
}

export function FigureRow({
  figure,
  row,
  showsPerson,
}: RowValueProps & { showsPerson: boolean }): ReactNode {
  const { opportunityId, customerId, customerName, text, amount, currency, stageName } = row;
  const value = <RowValue figure={figure} row={row} />;
  const dateLabel = DATE_LABELS[figure];
  if (!dateLabel) {
    return (
      <ListRow
        title={row.personName}
        subtitle={formatPeriod(getMonthRange(row.date))}
        trailing={value}
      />
    );
  }

  const href = opportunityId
    ? `/opportunities/${opportunityId}`
    : customerId && `/customers/${customerId}`;
  const fallbackTitle = figure === "visits" ? "A customer you can no longer see" : "Follow-up";
  return (
    <ListRow
      title={customerName ?? fallbackTitle}
      subtitle={joinDetails([text, amount && currency && formatMoney(amount, currency)])}
      trailing={value}
      onPress={href ? () => router.push(href) : undefined}
    >
      <Text variant="meta" numberOfLines={2}>
        {joinDetails([
          `${dateLabel} ${formatDate(row.date)}`,
          CLOSED_FIGURES.includes(figure) ? row.lostReason : stageName && `Now in ${stageName}`,
          showsPerson && row.personName,
        ])}
      </Text>
    </ListRow>
  );
}
