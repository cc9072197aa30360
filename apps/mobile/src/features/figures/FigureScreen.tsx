import type { FigureQueryDto } from "@roundbook/backend/figures/dto/figure-query.dto";
import { FIGURE_NAMES, FIGURES } from "@roundbook/domain/figures";
import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { PagedList } from "@/components/layout/PagedList";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import { useFigureRowsQuery, useFigureSummaryQuery } from "./figure-queries";
import { FigureRow } from "./FigureRow";
import { FigureSummaryCard } from "./FigureSummaryCard";

function FigureRows({ request }: { request: FigureQueryDto }): ReactNode {
  const { data: summary } = useFigureSummaryQuery(request);
  const query = useFigureRowsQuery(request);
  const showsPerson = request.scope === "team" && !request.userId;
  return (
    <Screen title={FIGURES[request.figure].label} backTo="/dashboard" layout="fixed" width="narrow">
      <PagedList
        query={query}
        items={query.data}
        header={<FigureSummaryCard request={request} summary={summary} />}
        renderRow={(row) => (
          <FigureRow figure={request.figure} row={row} showsPerson={showsPerson} />
        )}
        emptyState={<EmptyState message="Nothing counts toward this figure." />}
      />
    </Screen>
  );
}

export function FigureScreen(): ReactNode {
  const request = useLocalSearchParams<Pick<FigureQueryDto, keyof FigureQueryDto>>();
  if (!FIGURE_NAMES.includes(request.figure)) return <Redirect href="/dashboard" />;
  return <FigureRows request={request} />;
}
