import AlarmClockIcon from "lucide-react-native/icons/alarm-clock";
import CalendarDaysIcon from "lucide-react-native/icons/calendar-days";
import LockIcon from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { Avatar } from "@/components/display/Avatar";
import { Card } from "@/components/display/Card";
import { ListRow } from "@/components/display/ListRow";
import { Text } from "@/components/display/Text";
import { Screen } from "@/components/layout/Screen";
import { QueryFallback } from "@/components/states/QueryFallback";
import { CalendarAddressCard } from "./CalendarAddressCard";
import { useCalendarAddressQuery } from "./calendar-queries";

const EXPLANATIONS = [
  {
    icon: CalendarDaysIcon,
    title: "Events",
    text: "From 30 days back to a year ahead, with an alarm 15 minutes before. Your calendar app decides how often it looks for changes.",
  },
  {
    icon: AlarmClockIcon,
    title: "Follow-ups",
    text: "Open follow-ups show as all-day entries, with an alarm at 09:00.",
  },
  {
    icon: LockIcon,
    title: "Keep it private",
    text: "Anyone who has the address can read your schedule. Replace it if it gets out.",
  },
];

export function CalendarScreen(): ReactNode {
  const query = useCalendarAddressQuery();
  return (
    <Screen title="Phone calendar" backTo="/settings" width="narrow">
      {query.data ? <CalendarAddressCard address={query.data} /> : <QueryFallback query={query} />}
      <Card hasRows title="How it works">
        {EXPLANATIONS.map(({ icon, title, text }) => (
          <ListRow key={title} title={title} leading={<Avatar icon={icon} />}>
            <Text>{text}</Text>
          </ListRow>
        ))}
      </Card>
    </Screen>
  );
}
