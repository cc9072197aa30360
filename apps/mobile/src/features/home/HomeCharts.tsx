import type { HomeDto } from "@roundbook/backend/figures/dto/home.dto";
import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { ColumnChart } from "@/components/charts/ColumnChart";
import { TrendChart } from "@/components/charts/TrendChart";
import { Button } from "@/components/controls/Button";
import { Card } from "@/components/display/Card";
import { Grid } from "@/components/layout/Grid";
import { useTheme } from "@/components/theme/use-theme";
import { useSession } from "@/lib/session/account-context";
import { buildStagePoint, buildTrendPoint } from "../figures/chart-points";

function openDashboard(): void {
  router.push("/dashboard?scope=mine");
}

export const HomeCharts = memo(function HomeCharts({ home }: { home: HomeDto }): ReactNode {
  const { tw } = useTheme();
  const { currency } = useSession().company;
  return (
    <Grid wideColumns={2}>
      <Card
        title="Pipeline by stage"
        style={tw`grow`}
        action={
          <Button
            variant="link"
            label="Dashboard"
            accessibilityLabel="Open Dashboard"
            onPress={openDashboard}
          />
        }
      >
        <ColumnChart
          points={home.pipelineByStage.map((stage) => buildStagePoint(stage, currency))}
          emptyMessage="Nothing in the pipeline yet."
          action={{ label: "Pipeline by stage", onPress: openDashboard }}
        />
      </Card>
      <Card title="Won value, last 6 months" style={tw`grow`}>
        <TrendChart
          points={home.wonByMonth.map((month) => buildTrendPoint(month, currency))}
          emptyMessage="Nothing won in these months."
          action={{ label: "Won value, last 6 months", onPress: openDashboard }}
        />
      </Card>
    </Grid>
  );
});
