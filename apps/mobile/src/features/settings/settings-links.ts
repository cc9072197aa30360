import type { Role } from "@roundbook/domain/roles";
import type { LucideIcon } from "lucide-react-native";
import ArchiveRestoreIcon from "lucide-react-native/icons/archive-restore";
import BuildingIcon from "lucide-react-native/icons/building";
import CalendarSyncIcon from "lucide-react-native/icons/calendar-sync";
import CopyIcon from "lucide-react-native/icons/copy";
import DownloadIcon from "lucide-react-native/icons/download";
import FoldersIcon from "lucide-react-native/icons/folders";
import KanbanIcon from "lucide-react-native/icons/kanban";
import ScrollTextIcon from "lucide-react-native/icons/scroll-text";
import TargetIcon from "lucide-react-native/icons/target";
import TimerResetIcon from "lucide-react-native/icons/timer-reset";
import UploadIcon from "lucide-react-native/icons/upload";
import UserIcon from "lucide-react-native/icons/user";
import UsersIcon from "lucide-react-native/icons/users";

type SettingsLink = { title: string; subtitle: string; icon: LucideIcon; href: string };

export const SETTINGS_SECTIONS: { title: string; minimumRole: Role; links: SettingsLink[] }[] = [
  {
    title: "You",
    minimumRole: "sales",
    links: [
      {
        title: "Profile",
        subtitle: "Password, two-step sign-in and devices",
        icon: UserIcon,
        href: "/settings/profile",
      },
      {
        title: "Phone calendar",
        subtitle: "Your events and follow-ups in your own calendar",
        icon: CalendarSyncIcon,
        href: "/settings/calendar",
      },
    ],
  },
  {
    title: "Manager area",
    minimumRole: "manager",
    links: [
      {
        title: "Groups",
        subtitle: "Customer groups and their visit intervals",
        icon: FoldersIcon,
        href: "/settings/groups",
      },
      {
        title: "Stages",
        subtitle: "Percentages, order, report forms and tools",
        icon: KanbanIcon,
        href: "/settings/stages",
      },
      {
        title: "Targets",
        subtitle: "Monthly won value and visits per person",
        icon: TargetIcon,
        href: "/settings/targets",
      },
      {
        title: "Pool rules",
        subtitle: "Claim limit and return of idle customers",
        icon: TimerResetIcon,
        href: "/settings/pool-rules",
      },
      {
        title: "Duplicates",
        subtitle: "Review and merge customers entered twice",
        icon: CopyIcon,
        href: "/settings/duplicates",
      },
      {
        title: "Deleted records",
        subtitle: "Restore customers and opportunities",
        icon: ArchiveRestoreIcon,
        href: "/settings/deleted",
      },
      {
        title: "Import",
        subtitle: "Bring in a spreadsheet or another CRM's export",
        icon: UploadIcon,
        href: "/settings/imports",
      },
      {
        title: "Export",
        subtitle: "Download records as CSV or Excel",
        icon: DownloadIcon,
        href: "/settings/export",
      },
    ],
  },
  {
    title: "Administrator area",
    minimumRole: "admin",
    links: [
      {
        title: "Users",
        subtitle: "Accounts, roles, teams and leavers",
        icon: UsersIcon,
        href: "/settings/users",
      },
      {
        title: "Company",
        subtitle: "Time zone, week start and currency rates",
        icon: BuildingIcon,
        href: "/settings/company",
      },
      {
        title: "Audit trail",
        subtitle: "Who did what, and when",
        icon: ScrollTextIcon,
        href: "/settings/audit",
      },
    ],
  },
];
