import type { Role } from "@roundbook/domain/roles";
import type { LucideIcon } from "lucide-react-native";
import AlarmClockIcon from "lucide-react-native/icons/alarm-clock";
import BuildingIcon from "lucide-react-native/icons/building-complex";
import CalendarDaysIcon from "lucide-react-native/icons/calendar-days";
import ChartColumnIcon from "lucide-react-native/icons/chart-column";
import EllipsisIcon from "lucide-react-native/icons/ellipsis";
import HouseIcon from "lucide-react-native/icons/house";
import InboxIcon from "lucide-react-native/icons/inbox";
import KanbanIcon from "lucide-react-native/icons/kanban";
import NotebookPenIcon from "lucide-react-native/icons/notebook-pen";
import SendIcon from "lucide-react-native/icons/send";
import SettingsIcon from "lucide-react-native/icons/settings";
import StarIcon from "lucide-react-native/icons/star";
import type { ComponentType } from "react";
import { InboxBadge } from "../inbox/InboxBadge";
import { OutboxBadge } from "../outbox/OutboxBadge";

export type Destination = {
  label: string;
  href: string;
  icon: LucideIcon;
  /** The route's name in the phone's tab navigator. Other destinations are listed under More. */
  tabName?: string;
  minimumRole?: Role;
  /** A count shown beside the label. */
  Badge?: ComponentType;
};

/** The sidebar's entries, in order. */
export const DESTINATIONS: Destination[] = [
  { label: "Home", href: "/", icon: HouseIcon, tabName: "index" },
  { label: "Customers", href: "/customers", icon: BuildingIcon, tabName: "customers" },
  { label: "Watch list", href: "/watch-list", icon: StarIcon },
  { label: "Pipeline", href: "/pipeline", icon: KanbanIcon, tabName: "pipeline" },
  { label: "Schedule", href: "/schedule", icon: CalendarDaysIcon, tabName: "schedule" },
  { label: "Follow-ups", href: "/follow-ups", icon: AlarmClockIcon },
  { label: "Invitations", href: "/invitations", icon: InboxIcon, Badge: InboxBadge },
  { label: "Dashboard", href: "/dashboard", icon: ChartColumnIcon },
  { label: "Team logs", href: "/team-logs", icon: NotebookPenIcon, minimumRole: "manager" },
  { label: "Outbox", href: "/outbox", icon: SendIcon, Badge: OutboxBadge },
  { label: "Settings", href: "/settings", icon: SettingsIcon },
];

export const TAB_DESTINATIONS: Destination[] = [
  ...DESTINATIONS.filter(({ tabName }) => tabName),
  { label: "More", href: "/more", icon: EllipsisIcon, tabName: "more", Badge: InboxBadge },
];
