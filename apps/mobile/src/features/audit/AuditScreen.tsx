import { AUDIT_CATEGORY_LABELS } from "@roundbook/domain/audit";
import { isIsoDate } from "@roundbook/domain/dates";
import { router, useLocalSearchParams } from "expo-router";
import ScrollTextIcon from "lucide-react-native/icons/scroll-text";
import type { ReactNode } from "react";
import { ChipRow } from "@/components/controls/Chip";
import { FilterChip } from "@/components/controls/FilterChip";
import { toOptions } from "@/components/controls/options";
import { PagedList } from "@/components/layout/PagedList";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import { useUserOptions } from "../users/user-queries";
import { type AuditFilters, useAuditEntriesQuery } from "./audit-queries";
import { AuditDatesChip } from "./AuditDatesChip";
import { AuditRow } from "./AuditRow";

const CATEGORY_OPTIONS = toOptions({ "": "Everything", ...AUDIT_CATEGORY_LABELS });

function clearFilters(): void {
  router.setParams({ category: undefined, actorId: undefined, from: undefined, to: undefined });
}

export function AuditScreen(): ReactNode {
  const { category, actorId, from, to } = useLocalSearchParams<AuditFilters>();
  const dates = { from: isIsoDate(from) ? from : undefined, to: isIsoDate(to) ? to : undefined };
  const filters = { category, actorId, ...dates };
  const query = useAuditEntriesQuery(filters);
  const personOptions = [{ value: "", label: "Everyone" }, ...useUserOptions("team")];
  const hasFilters = Object.values(filters).some(Boolean);

  return (
    <Screen title="Audit trail" backTo="/settings" layout="fixed">
      <ChipRow>
        <FilterChip
          label="Category"
          options={CATEGORY_OPTIONS}
          value={category ?? ""}
          onChange={(value) => router.setParams({ category: value || undefined })}
        />
        <FilterChip
          label="Person"
          options={personOptions}
          value={actorId ?? ""}
          onChange={(value) => router.setParams({ actorId: value || undefined })}
        />
        <AuditDatesChip dates={dates} onChange={(value) => router.setParams(value)} />
      </ChipRow>
      <PagedList
        query={query}
        items={query.data}
        renderRow={(entry) => <AuditRow entry={entry} />}
        emptyState={
          <EmptyState
            icon={ScrollTextIcon}
            message={hasFilters ? "No matches" : "Nothing has been recorded yet"}
            action={hasFilters && { label: "Clear filters", onPress: clearFilters }}
          />
        }
      />
    </Screen>
  );
}
