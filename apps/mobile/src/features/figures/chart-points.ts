import type { StagePipelineDto, TrendPointDto } from "@roundbook/backend/figures/dto/home.dto";
import type { Money } from "@roundbook/domain/money";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import type { ChartPoint } from "@/components/charts/chart-point";
import { formatCompactMoney, formatMoney } from "@/lib/format/numbers";

// "$184K" and "$1.3M" fit a narrow column, which "$184.2K" does not.
function formatShortMoney(amount: Money, currency: string): string {
  const digitCount = String(Math.trunc(Number(amount))).length;
  return formatCompactMoney(
    Number(Number(amount).toPrecision(digitCount % 3 === 0 ? 3 : 2)),
    currency,
  );
}

function buildMoneyPoint(key: string, label: string, amount: Money, currency: string): ChartPoint {
  return {
    key,
    label,
    value: Number(amount),
    valueLabel: formatShortMoney(amount, currency),
    exactValueLabel: formatMoney(amount, currency),
  };
}

export function buildStagePoint(stage: StagePipelineDto, currency: string): ChartPoint {
  return buildMoneyPoint(stage.stageId, stage.name, stage.value, currency);
}

const TREND_UNITS: Record<number, { name: string; pattern: string }> = {
  1: { name: "month", pattern: "MMM" },
  3: { name: "quarter", pattern: "QQQ yyyy" },
  12: { name: "year", pattern: "yyyy" },
};

export function getTrendTitle(monthsPerPoint: number): string {
  return `Won value by ${TREND_UNITS[monthsPerPoint]?.name ?? `${monthsPerPoint / 12} years`}`;
}

export function buildTrendPoint(
  { from, to, value }: TrendPointDto,
  currency: string,
  monthsPerPoint = 1,
): ChartPoint {
  const unit = TREND_UNITS[monthsPerPoint];
  const label = unit
    ? format(parseISO(from), unit.pattern)
    : `${from.slice(0, 4)} – ${to.slice(0, 4)}`;
  return buildMoneyPoint(from, label, value, currency);
}
