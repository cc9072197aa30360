import MapPinIcon from "lucide-react-native/icons/map-pin";
import PercentIcon from "lucide-react-native/icons/percent";
import TrendingUpIcon from "lucide-react-native/icons/trending-up";
import TrophyIcon from "lucide-react-native/icons/trophy";
import type { ReactNode } from "react";
import { Grid } from "@/components/layout/Grid";
import { useTheme } from "@/components/theme/use-theme";
import { formatCount, formatMoneyToFit, formatNumber } from "@/lib/format/numbers";
import { useSession } from "@/lib/session/account-context";
import { formatShare } from "../figures/figure-format";
import { KpiCard } from "../figures/KpiCard";
import { openFigure } from "../figures/open-figure";
import type { DashboardCardProps } from "./use-dashboard-filters";

// A longer amount would wrap in the middle of its digits.
const MAX_AMOUNT_LENGTHS = { phone: 14, wide: 19 };

export function DashboardKpis({ dashboard, filters }: DashboardCardProps): ReactNode {
  const { currency } = useSession().company;
  const maxLength = MAX_AMOUNT_LENGTHS[useTheme().isWide ? "wide" : "phone"];
  const formatAmount = (amount: string): string => formatMoneyToFit(amount, currency, maxLength);
  const personCount = formatCount(
    dashboard.visitsBySalesperson.length,
    "salesperson",
    "salespeople",
  );
  return (
    <Grid phoneColumns={2} wideColumns={4}>
      <KpiCard
        icon={TrophyIcon}
        label="Won value"
        value={formatAmount(dashboard.wonValue)}
        detail={formatCount(dashboard.wonCount, "opportunity", "opportunities")}
        onPress={() => openFigure("wonValue", filters)}
      />
      <KpiCard
        icon={PercentIcon}
        label="Win rate"
        value={formatShare(dashboard.winRate)}
        detail={`${formatNumber(dashboard.wonCount)} won, ${formatNumber(dashboard.lostCount)} lost`}
        onPress={() => openFigure("winRate", filters)}
      />
      <KpiCard
        icon={TrendingUpIcon}
        label="Weighted pipeline"
        value={formatAmount(dashboard.weightedPipeline)}
        detail={`of ${formatAmount(dashboard.pipeline)} open`}
        onPress={() => openFigure("weightedPipeline", filters)}
      />
      <KpiCard
        icon={MapPinIcon}
        label="Visits"
        value={formatNumber(dashboard.visits)}
        detail={filters.scope === "team" ? personCount : "Logged by you"}
        onPress={() => openFigure("visits", filters)}
      />
    </Grid>
  );
}
