import type { ReactNode } from "react";
import { BarList } from "@/components/charts/BarList";
import { Button } from "@/components/controls/Button";
import { formatNumber } from "@/lib/format/numbers";
import { formatPersonName } from "../figures/figure-format";
import { openFigure } from "../figures/open-figure";
import { FigureCard } from "./FigureCard";
import { openTeamTable } from "./team-columns";
import type { DashboardCardProps } from "./use-dashboard-filters";

const VISIBLE_PERSON_COUNT = 8;

export function VisitsCard({
  dashboard: { visitsBySalesperson },
  filters,
}: DashboardCardProps): ReactNode {
  const points = visitsBySalesperson.slice(0, VISIBLE_PERSON_COUNT).map((person) => ({
    key: person.userId,
    label: formatPersonName(person),
    value: person.visits,
    valueLabel: formatNumber(person.visits),
    onPress: () => openFigure("visits", { ...filters, userId: person.userId }),
  }));
  return (
    <FigureCard title="Visits per salesperson" onOpenList={() => openFigure("visits", filters)}>
      <BarList points={points} />
      {visitsBySalesperson.length > VISIBLE_PERSON_COUNT && (
        <Button
          variant="link"
          label={`Show all ${formatNumber(visitsBySalesperson.length)} people`}
          onPress={() => openTeamTable(filters, "visits")}
        />
      )}
    </FigureCard>
  );
}
