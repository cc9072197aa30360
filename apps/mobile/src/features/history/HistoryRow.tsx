import type { HistoryEntryDto } from "@roundbook/backend/customers/dto/history-entry.dto";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Avatar } from "@/components/display/Avatar";
import { ListRow } from "@/components/display/ListRow";
import { Text } from "@/components/display/Text";
import { formatDateTime } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";
import { describeEntry } from "./describe-entry";

export function HistoryRow({ entry }: { entry: HistoryEntryDto }): ReactNode {
  const { occurredAt, actorName, note, opportunityId } = entry;
  const { icon, title, change } = describeEntry(entry);
  return (
    <ListRow
      title={title}
      subtitle={joinDetails([formatDateTime(occurredAt), actorName ?? "Pool rules"])}
      leading={<Avatar icon={icon} isRound />}
      onPress={opportunityId ? () => router.push(`/opportunities/${opportunityId}`) : undefined}
    >
      {change ? <Text>{change}</Text> : null}
      {note ? <Text>{note}</Text> : null}
    </ListRow>
  );
}
