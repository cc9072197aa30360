import type { IsoDate } from "@roundbook/domain/dates";
import { router } from "expo-router";
import CalendarDaysIcon from "lucide-react-native/icons/calendar-days";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { Card } from "@/components/display/Card";
import { useRefreshControl } from "@/components/layout/use-refresh-control";
import { EmptyState } from "@/components/states/EmptyState";

export function EmptySchedule({ date }: { date: IsoDate }): ReactNode {
  return (
    <ScrollView refreshControl={useRefreshControl()}>
      <Card>
        <EmptyState
          icon={CalendarDaysIcon}
          message="Nothing scheduled."
          action={{
            label: "Plan an event",
            onPress: () => router.push(`/events/new?startAt=${date}`),
          }}
        />
      </Card>
    </ScrollView>
  );
}
