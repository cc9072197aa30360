import { getPeriodRange, type NamedPeriod } from "@roundbook/domain/figure-periods";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { useCompanyToday, useHasRole } from "@/lib/session/account-context";
import { PeriodSheet } from "./PeriodSheet";
import type { DashboardFilters } from "./use-dashboard-filters";

const SCOPE_OPTIONS = [
  { value: "mine", label: "Mine" },
  { value: "team", label: "Team" },
] as const;

const PERIOD_OPTIONS = [
  { value: "month", label: "This month" },
  { value: "quarter", label: "This quarter" },
  { value: "custom", label: "Custom" },
] as const;

export function ScopeControl({ filters }: { filters: DashboardFilters }): ReactNode {
  if (!useHasRole("manager")) return null;
  return (
    <SegmentedControl
      label="Whose figures"
      options={SCOPE_OPTIONS}
      value={filters.scope}
      onChange={(scope) => router.setParams({ scope })}
    />
  );
}

export function PeriodControl({
  filters: { period, from, to },
}: {
  filters: DashboardFilters;
}): ReactNode {
  const today = useCompanyToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectPeriod = (value: NamedPeriod | "custom"): void => {
    if (value === "custom") setIsSheetOpen(true);
    else router.setParams({ period: value, from: undefined, to: undefined });
  };
  return (
    <>
      <SegmentedControl
        label="Period"
        options={PERIOD_OPTIONS}
        value={period ?? "custom"}
        onChange={selectPeriod}
      />
      {isSheetOpen && (
        <PeriodSheet
          range={from && to ? { from, to } : getPeriodRange(period ?? "month", today)}
          onApply={(range) => router.setParams({ period: undefined, ...range })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
