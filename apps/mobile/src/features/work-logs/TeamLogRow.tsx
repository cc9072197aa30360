import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Avatar } from "@/components/display/Avatar";
import { ListRow } from "@/components/display/ListRow";
import { SyncBadge } from "@/components/display/SyncBadge";
import { Text } from "@/components/display/Text";
import { useTheme } from "@/components/theme/use-theme";
import { formatTime } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";
import type { WorkLog } from "./work-log-queries";
import { WorkLogText } from "./WorkLogText";

/** `dayHeading` is given for the first log of each day. */
export function TeamLogRow({ log, dayHeading }: { log: WorkLog; dayHeading?: string }): ReactNode {
  const { tw } = useTheme();
  const { authorName, customerName, eventId, eventTitle, occurredAt, syncStatus } = log;
  const isEventVisible = eventTitle !== null;
  return (
    <>
      {dayHeading ? (
        <View style={tw`bg-fill px-4 py-2`}>
          <Text variant="caption" role="heading" aria-level={2}>
            {dayHeading}
          </Text>
        </View>
      ) : null}
      <ListRow
        title={authorName}
        subtitle={joinDetails([customerName, eventTitle])}
        leading={<Avatar name={authorName} isRound />}
        trailing={
          syncStatus ? (
            <SyncBadge status={syncStatus} />
          ) : (
            <Text variant="meta">{formatTime(occurredAt)}</Text>
          )
        }
        onPress={isEventVisible ? () => router.push(`/events/${eventId}`) : undefined}
      >
        <WorkLogText log={log} />
      </ListRow>
    </>
  );
}
