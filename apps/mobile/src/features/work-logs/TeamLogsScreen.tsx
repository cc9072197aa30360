import { getZonedDate, isIsoDate, type IsoDate } from "@roundbook/domain/dates";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { router, useLocalSearchParams } from "expo-router";
import NotebookPenIcon from "lucide-react-native/icons/notebook-pen";
import type { ReactNode } from "react";
import { ChipRow } from "@/components/controls/Chip";
import { FilterChip } from "@/components/controls/FilterChip";
import { PagedList } from "@/components/layout/PagedList";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import { formatDate } from "@/lib/format/dates";
import { useSession } from "@/lib/session/account-context";
import { useUserOptions } from "../users/user-queries";
import { DayFilterChips } from "./DayFilterChips";
import { TeamLogRow } from "./TeamLogRow";
import { useTeamLogsQuery, type WorkLog } from "./work-log-queries";

function formatDayHeading(day: IsoDate): string {
  return `${format(parseISO(day), "EEEE")} ${formatDate(day)}`;
}

export function TeamLogsScreen(): ReactNode {
  const { timeZone } = useSession().company;
  const params = useLocalSearchParams<{ authorId?: string; day?: string }>();
  const authorId = params.authorId || undefined;
  const day = isIsoDate(params.day) ? params.day : undefined;
  const personOptions = useUserOptions("team");
  const { query, logs } = useTeamLogsQuery({ authorId, from: day, to: day });

  const getDay = (log: WorkLog): IsoDate => getZonedDate(new Date(log.occurredAt), timeZone);
  const renderLog = (log: WorkLog, index: number): ReactNode => {
    const previousLog = logs?.[index - 1];
    const startsDay = !previousLog || getDay(previousLog) !== getDay(log);
    return (
      <TeamLogRow log={log} dayHeading={startsDay ? formatDayHeading(getDay(log)) : undefined} />
    );
  };

  const emptyState =
    authorId || day ? (
      <EmptyState
        icon={NotebookPenIcon}
        message="No matches"
        action={{
          label: "Clear filters",
          onPress: () => router.setParams({ authorId: undefined, day: undefined }),
        }}
      />
    ) : (
      <EmptyState
        icon={NotebookPenIcon}
        message="No work logs yet"
        detail="The logs that your team writes for its events appear here."
      />
    );

  return (
    <Screen title="Team logs" backTo="/" isInSidebar layout="fixed">
      <ChipRow>
        <FilterChip
          label="Person"
          options={[{ value: "", label: "Everyone" }, ...personOptions]}
          value={authorId ?? ""}
          onChange={(value) => router.setParams({ authorId: value || undefined })}
        />
        <DayFilterChips
          day={day ?? ""}
          onChange={(value) => router.setParams({ day: value || undefined })}
        />
      </ChipRow>
      <PagedList query={query} items={logs} renderRow={renderLog} emptyState={emptyState} />
    </Screen>
  );
}
