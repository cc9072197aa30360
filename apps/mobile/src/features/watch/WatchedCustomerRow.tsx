import type { HistoryEntryDto } from "@roundbook/backend/customers/dto/history-entry.dto";
import { router } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import CalendarDaysIcon from "lucide-react-native/icons/calendar-days";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Avatar } from "@/components/display/Avatar";
import { Icon } from "@/components/display/Icon";
import { ListRow } from "@/components/display/ListRow";
import { SyncBadge } from "@/components/display/SyncBadge";
import { Text } from "@/components/display/Text";
import { Grid } from "@/components/layout/Grid";
import type { ColorName } from "@/components/theme/palette";
import { useTheme } from "@/components/theme/use-theme";
import { formatDateTime, formatRelativeDate } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";
import { useOwnerLabel } from "../customers/use-owner-label";
import { describeEntry } from "../history/describe-entry";
import type { WatchedCustomer } from "./watch-queries";
import { WatchButton } from "./WatchButton";

type SummaryLineProps = { icon: LucideIcon; text: string; color?: ColorName };

function SummaryLine({ icon, text, color = "secondary" }: SummaryLineProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row gap-2`}>
      <Icon icon={icon} size={15} color={color} />
      <Text variant="caption" color={color} numberOfLines={2} style={tw`flex-1`}>
        {text}
      </Text>
    </View>
  );
}

function ActivityLine({ entry }: { entry: HistoryEntryDto }): ReactNode {
  const { icon, title, change } = describeEntry(entry);
  const detail = entry.kind === "stage_move" ? change : entry.note;
  return (
    <SummaryLine
      icon={icon}
      text={joinDetails([formatRelativeDate(entry.occurredAt), title, detail])}
    />
  );
}

export function WatchedCustomerRow({ customer }: { customer: WatchedCustomer }): ReactNode {
  const { tw } = useTheme();
  const ownerLabel = useOwnerLabel(customer);
  const { id, name, groupName, recentActivity, nextEvent, syncStatus } = customer;
  return (
    <ListRow
      title={name}
      subtitle={joinDetails([groupName, ownerLabel])}
      leading={<Avatar name={name} />}
      trailing={<SyncBadge status={syncStatus} />}
      actions={<WatchButton customer={customer} size={18} />}
      onPress={() => router.push(`/customers/${id}`)}
    >
      {recentActivity && (
        <View style={tw`pt-1`}>
          <Grid wideColumns={2}>
            <View style={tw`gap-1.5`}>
              {recentActivity.map((entry) => (
                <ActivityLine key={entry.id} entry={entry} />
              ))}
            </View>
            <SummaryLine
              icon={CalendarDaysIcon}
              color={nextEvent ? "accent" : "muted"}
              text={
                nextEvent
                  ? joinDetails([formatDateTime(nextEvent.startAt), nextEvent.title])
                  : "No event planned"
              }
            />
          </Grid>
        </View>
      )}
    </ListRow>
  );
}
