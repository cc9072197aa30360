import type { LucideIcon } from "lucide-react-native";
import AlarmClockIcon from "lucide-react-native/icons/alarm-clock";
import BuildingIcon from "lucide-react-native/icons/building-complex";
import CalendarDaysIcon from "lucide-react-native/icons/calendar-days";
import MapPinIcon from "lucide-react-native/icons/map-pin";
import NotebookPenIcon from "lucide-react-native/icons/notebook-pen";
import UserRoundIcon from "lucide-react-native/icons/user-round";
import { formatDateTime } from "@/lib/format/dates";
import { formatCount } from "@/lib/format/numbers";
import { joinDetails } from "@/lib/format/text";
import type { OutboxItem, Resource } from "@/lib/offline/outbox-item";
import type { OutboxCardProps } from "./OutboxCard";
import type { RefusedChange } from "./refused-change";

const RESOURCE_ICONS: Record<Resource, LucideIcon> = {
  customer: BuildingIcon,
  contact: UserRoundIcon,
  event: CalendarDaysIcon,
  workLog: NotebookPenIcon,
  visit: MapPinIcon,
  followUp: AlarmClockIcon,
};

type Description = Pick<OutboxCardProps, "icon" | "title" | "subtitle" | "text">;

export function describeItem(item: OutboxItem, detail?: string | false): Description {
  const { resource, title, queuedAt, text } = item;
  const subtitle = joinDetails([formatDateTime(queuedAt), detail]);
  return { icon: RESOURCE_ICONS[resource], title, subtitle, text };
}

export function describeChange({ item, laterEdits, write }: RefusedChange): Description {
  const detail = laterEdits.length > 0 && `With ${formatCount(laterEdits.length, "later edit")}`;
  return { ...describeItem(item, detail), text: write.text };
}
