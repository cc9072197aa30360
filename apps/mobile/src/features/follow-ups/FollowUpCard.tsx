import { addHours } from "date-fns/addHours";
import { max } from "date-fns/max";
import { parseISO } from "date-fns/parseISO";
import { startOfHour } from "date-fns/startOfHour";
import { router } from "expo-router";
import CalendarCheckIcon from "lucide-react-native/icons/calendar-check";
import CalendarPlusIcon from "lucide-react-native/icons/calendar-plus";
import CheckIcon from "lucide-react-native/icons/check";
import ClockIcon from "lucide-react-native/icons/clock";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/controls/Button";
import { Card } from "@/components/display/Card";
import { useTheme } from "@/components/theme/use-theme";
import { getFollowUpEventTitle } from "./follow-up-event";
import type { FollowUp } from "./follow-up-queries";
import { getFollowUpTitle } from "./follow-up-writes";
import { FollowUpRow } from "./FollowUpRow";

const DEFAULT_START_TIME = "09:00";

export type FollowUpHandlers = {
  onDone: (followUp: FollowUp) => unknown;
  onPostpone: (followUp: FollowUp) => void;
};

function openEventForm(followUp: FollowUp): void {
  const { id, customerId, customerName, dueOn } = followUp;
  const nextHour = addHours(startOfHour(new Date()), 1);
  router.push({
    pathname: "/events/new",
    params: {
      followUpId: id,
      title: getFollowUpEventTitle(followUp),
      startAt: max([parseISO(`${dueOn}T${DEFAULT_START_TIME}`), nextHour]).toISOString(),
      ...(customerId && { customerId, customerName }),
    },
  });
}

export function FollowUpCard({
  followUp,
  onDone,
  onPostpone,
}: FollowUpHandlers & { followUp: FollowUp }): ReactNode {
  const { tw } = useTheme();
  const { scheduledEventId } = followUp;
  const actions = [
    { label: "Done", icon: CheckIcon, onPress: () => onDone(followUp) },
    { label: "Postpone", icon: ClockIcon, onPress: () => onPostpone(followUp) },
    scheduledEventId
      ? {
          label: "Event",
          icon: CalendarCheckIcon,
          onPress: () => router.push(`/events/${scheduledEventId}`),
        }
      : { label: "Schedule", icon: CalendarPlusIcon, onPress: () => openEventForm(followUp) },
  ];
  return (
    <Card hasRows>
      <FollowUpRow followUp={followUp} />
      <View style={tw`flex-row flex-wrap px-1`}>
        {actions.map((action) => (
          <Button
            key={action.label}
            variant="link"
            accessibilityLabel={`${action.label}: ${getFollowUpTitle(followUp)}`}
            style={tw`grow`}
            {...action}
          />
        ))}
      </View>
    </Card>
  );
}
