import type { HomeDto } from "@roundbook/backend/figures/dto/home.dto";
import { router } from "expo-router";
import AlarmClockIcon from "lucide-react-native/icons/alarm-clock";
import BriefcaseIcon from "lucide-react-native/icons/briefcase";
import MapPinIcon from "lucide-react-native/icons/map-pin";
import TrendingUpIcon from "lucide-react-native/icons/trending-up";
import type { ReactNode } from "react";
import { Grid } from "@/components/layout/Grid";
import { useTheme } from "@/components/theme/use-theme";
import { formatCompactMoney, formatMoney, formatNumber } from "@/lib/format/numbers";
import { useSession } from "@/lib/session/account-context";
import { KpiCard } from "../figures/KpiCard";
import { openFigure } from "../figures/open-figure";

const MIN_COMPACT_AMOUNT = 100_000;

export function HomeKpis({ home }: { home: HomeDto }): ReactNode {
  const { isWide } = useTheme();
  const { currency } = useSession().company;
  const isCompact = !isWide && Number(home.weightedPipeline) >= MIN_COMPACT_AMOUNT;
  return (
    <Grid phoneColumns={2} wideColumns={4}>
      <KpiCard
        icon={BriefcaseIcon}
        label="Open opportunities"
        value={formatNumber(home.openOpportunities)}
        onPress={() => openFigure("openOpportunities")}
      />
      <KpiCard
        icon={TrendingUpIcon}
        label="Weighted pipeline"
        value={
          isCompact
            ? formatCompactMoney(home.weightedPipeline, currency)
            : formatMoney(home.weightedPipeline, currency)
        }
        onPress={() => openFigure("weightedPipeline")}
      />
      <KpiCard
        icon={MapPinIcon}
        label="Visits this week"
        value={formatNumber(home.visitsThisWeek)}
        onPress={() => openFigure("visits", home.week)}
      />
      <KpiCard
        icon={AlarmClockIcon}
        label="Overdue follow-ups"
        value={formatNumber(home.overdueFollowUps)}
        isAlert={home.overdueFollowUps > 0}
        onPress={() => router.push("/follow-ups?view=overdue")}
      />
    </Grid>
  );
}
