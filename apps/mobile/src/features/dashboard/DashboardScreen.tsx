import PrinterIcon from "lucide-react-native/icons/printer";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { HeaderButton } from "@/components/controls/HeaderButton";
import { Grid } from "@/components/layout/Grid";
import { Screen } from "@/components/layout/Screen";
import { showErrorToast } from "@/components/overlays/feedback";
import { QueryFallback } from "@/components/states/QueryFallback";
import { printHtml } from "@/lib/platform/print";
import { useSession } from "@/lib/session/account-context";
import { formatPeriod } from "../figures/figure-format";
import { useDashboardQuery, useTeamTableQuery } from "../figures/figure-queries";
import { TargetProgressCard } from "../targets/TargetProgressCard";
import { buildDashboardDocument } from "./dashboard-document";
import { PeriodControl, ScopeControl } from "./DashboardControls";
import { DashboardKpis } from "./DashboardKpis";
import { LostReasonsCard, WinRateCard } from "./OutcomeCards";
import { ConversionCard, StageDaysCard } from "./StageCards";
import { TeamCard } from "./TeamCard";
import { useDashboardFilters } from "./use-dashboard-filters";
import { PipelineCard, WonTrendCard } from "./ValueCards";
import { VisitsCard } from "./VisitsCard";

const SINGLE_ROW_HEADER_WIDTH = 1100;

export function DashboardScreen(): ReactNode {
  const hasSingleRowHeader = useWindowDimensions().width >= SINGLE_ROW_HEADER_WIDTH;
  const session = useSession();
  const filters = useDashboardFilters();
  const query = useDashboardQuery(filters);
  const teamQuery = useTeamTableQuery(filters);
  const dashboard = query.data;

  const printAction = {
    icon: PrinterIcon,
    label: "Print",
    isDisabled: !dashboard || teamQuery.isLoading,
    onPress: () =>
      dashboard &&
      printHtml(
        buildDashboardDocument({ session, filters, dashboard, team: teamQuery.data }),
      ).catch(showErrorToast),
  };
  const actions = (
    <>
      <ScopeControl filters={filters} />
      {hasSingleRowHeader && <PeriodControl filters={filters} />}
      <HeaderButton {...printAction} />
    </>
  );

  return (
    <Screen
      title="Dashboard"
      overline={dashboard ? formatPeriod(dashboard) : " "}
      backTo="/"
      isInSidebar
      actions={actions}
    >
      {!hasSingleRowHeader && <PeriodControl filters={filters} />}
      {dashboard ? (
        <>
          <DashboardKpis dashboard={dashboard} filters={filters} />
          <Grid wideColumns={2}>
            <PipelineCard dashboard={dashboard} filters={filters} />
            <WonTrendCard dashboard={dashboard} filters={filters} />
            <VisitsCard dashboard={dashboard} filters={filters} />
            <ConversionCard dashboard={dashboard} filters={filters} />
            <WinRateCard dashboard={dashboard} filters={filters} />
            <LostReasonsCard dashboard={dashboard} filters={filters} />
            <TargetProgressCard title="Targets" progress={dashboard} filters={filters} />
            <StageDaysCard dashboard={dashboard} filters={filters} />
          </Grid>
          {filters.scope === "team" && <TeamCard query={teamQuery} filters={filters} />}
        </>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
