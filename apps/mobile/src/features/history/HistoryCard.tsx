import type { HistoryCategory } from "@roundbook/backend/customers/dto/history-entry.dto";
import { type ReactNode, useState } from "react";
import { FilterChip } from "@/components/controls/FilterChip";
import { toOptions } from "@/components/controls/options";
import { Card } from "@/components/display/Card";
import { ShowMoreButton } from "@/components/layout/ShowMoreButton";
import { EmptyState } from "@/components/states/EmptyState";
import { QueryFallback } from "@/components/states/QueryFallback";
import { useHistoryQuery } from "./history-queries";
import { HistoryRow } from "./HistoryRow";

const CATEGORY_OPTIONS = toOptions<HistoryCategory | "">({
  "": "Everything",
  visits: "Visits",
  stages: "Stage moves",
  owners: "Owner changes",
  fields: "Field changes",
});

export function HistoryCard({ customerId }: { customerId: string }): ReactNode {
  const [category, setCategory] = useState("");
  const { query, entries } = useHistoryQuery(
    customerId,
    (category as HistoryCategory) || undefined,
  );
  const filter = (
    <FilterChip label="Filter" options={CATEGORY_OPTIONS} value={category} onChange={setCategory} />
  );
  return (
    <Card title="History" action={filter} hasRows>
      {entries?.map((entry) => <HistoryRow key={entry.id} entry={entry} />) ?? (
        <QueryFallback query={query} />
      )}
      {entries?.length === 0 && <EmptyState message="Nothing here yet" />}
      <ShowMoreButton query={query} />
    </Card>
  );
}
