import type { BoardFiltersDto } from "@roundbook/backend/opportunities/dto/board.dto";
import { getMonthStart, type IsoDate } from "@roundbook/domain/dates";
import type { OpportunityFlag } from "@roundbook/domain/opportunities";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { router } from "expo-router";
import { type ReactNode, useMemo } from "react";
import { ChipRow } from "@/components/controls/Chip";
import { FilterChip } from "@/components/controls/FilterChip";
import type { Option } from "@/components/controls/options";
import { useCompanyToday, useHasRole, useSession } from "@/lib/session/account-context";
import { useUserOptions } from "../users/user-queries";

const FLAG_OPTIONS: Option<OpportunityFlag | "">[] = [
  { value: "", label: "All opportunities" },
  { value: "quiet", label: "Quiet", detail: "No stage move or visit for the stage's quiet days" },
  { value: "pastClose", label: "Overdue", detail: "Still open after its expected close" },
];

function listOffsets(first: number, last: number): number[] {
  const step = Math.sign(last - first);
  return Array.from({ length: Math.abs(last - first) + 1 }, (_item, index) => first + index * step);
}

// The likely months come first. The sheet's search reaches the rest.
const MONTH_OFFSETS = [...listOffsets(-1, 12), ...listOffsets(-2, -180), ...listOffsets(13, 60)];

function buildMonthOptions(today: IsoDate): Option[] {
  const months = MONTH_OFFSETS.map((offset) => {
    const monthStart = getMonthStart(today, offset);
    return {
      value: monthStart.slice(0, 7),
      label: format(parseISO(monthStart), "MMMM yyyy"),
      detail: offset === 0 ? "This month" : undefined,
    };
  });
  return [{ value: "", label: "Any month", detail: "Won and Lost show this month" }, ...months];
}

function setFilter(name: keyof BoardFiltersDto, value: string): void {
  router.setParams({ [name]: value || undefined });
}

function OwnerFilter({ ownerId }: { ownerId: string }): ReactNode {
  const { user } = useSession();
  const colleagues = useUserOptions("team").filter(({ value }) => value !== user.id);
  const options = [
    { value: "", label: "Whole team" },
    { value: user.id, label: "Me" },
    ...colleagues,
  ];
  return (
    <FilterChip
      label="Owner"
      options={options}
      value={ownerId}
      onChange={(value) => setFilter("ownerId", value)}
    />
  );
}

export function BoardFilters({ filters }: { filters: BoardFiltersDto }): ReactNode {
  const { ownerId = "", closeMonth = "", flag = "" } = filters;
  const isManager = useHasRole("manager");
  const today = useCompanyToday();
  const monthOptions = useMemo(() => buildMonthOptions(today), [today]);
  return (
    <ChipRow>
      {isManager && <OwnerFilter ownerId={ownerId} />}
      <FilterChip
        label="Closes"
        options={monthOptions}
        value={closeMonth}
        onChange={(value) => setFilter("closeMonth", value)}
      />
      <FilterChip
        label="Flagged"
        options={FLAG_OPTIONS}
        value={flag}
        onChange={(value) => setFilter("flag", value)}
      />
    </ChipRow>
  );
}
