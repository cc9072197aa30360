import type { DashboardDto } from "@roundbook/backend/figures/dto/dashboard.dto";
import type { DashboardQueryDto } from "@roundbook/backend/figures/dto/figure-query.dto";
import { isIsoDate } from "@roundbook/domain/dates";
import type { FigureScope } from "@roundbook/domain/figures";
import { useLocalSearchParams } from "expo-router";
import { useHasRole } from "@/lib/session/account-context";

export type DashboardFilters = DashboardQueryDto & { scope: FigureScope };

export type DashboardCardProps = { dashboard: DashboardDto; filters: DashboardFilters };

/** The scope and period in the URL. A manager starts with the team's figures for this month. */
export function useDashboardFilters(): DashboardFilters {
  const { scope: requestedScope, period, from, to } = useLocalSearchParams();
  const scope = useHasRole("manager") && requestedScope !== "mine" ? "team" : "mine";
  if (isIsoDate(from) && isIsoDate(to)) return { scope, from, to };
  return { scope, period: period === "quarter" ? "quarter" : "month" };
}
