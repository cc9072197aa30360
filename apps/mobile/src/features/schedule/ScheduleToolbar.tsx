import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { FilterChip } from "@/components/controls/FilterChip";
import { toOptions } from "@/components/controls/options";
import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { useTheme } from "@/components/theme/use-theme";
import { useHasRole, useSession } from "@/lib/session/account-context";
import { useUserOptions } from "../users/user-queries";
import type { ScheduleView } from "./schedule-ranges";

const VIEW_OPTIONS = toOptions<ScheduleView>({ day: "Day", week: "Week", month: "Month" });

function PersonFilter({ personId }: { personId: string }): ReactNode {
  const { user } = useSession();
  const teamOptions = useUserOptions("activeTeam").filter(({ value }) => value !== user.id);
  return (
    <FilterChip
      label="Person"
      options={[{ value: "", label: "My schedule" }, ...teamOptions]}
      value={personId === user.id ? "" : personId}
      onChange={(userId) => router.setParams({ userId: userId || undefined })}
    />
  );
}

export function ScheduleToolbar({
  view,
  personId,
}: {
  view: ScheduleView;
  personId: string;
}): ReactNode {
  const { tw, isWide } = useTheme();
  const isManager = useHasRole("manager");
  return (
    <View style={tw`flex-row flex-wrap items-center gap-x-3`}>
      <View style={isWide ? tw`w-80` : tw`min-w-56 grow`}>
        <SegmentedControl
          label="View"
          options={VIEW_OPTIONS}
          value={view}
          onChange={(newView) => router.setParams({ view: newView })}
        />
      </View>
      {isManager && <PersonFilter personId={personId} />}
    </View>
  );
}
