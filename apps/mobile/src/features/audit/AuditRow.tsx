import type { AuditEntryDto } from "@roundbook/backend/audit/dto/audit-entry.dto";
import { AUDIT_CATEGORY_LABELS, type AuditCategory } from "@roundbook/domain/audit";
import type { LucideIcon } from "lucide-react-native";
import ArrowRightLeftIcon from "lucide-react-native/icons/arrow-right-left";
import DownloadIcon from "lucide-react-native/icons/download";
import ListChecksIcon from "lucide-react-native/icons/list-checks";
import LogInIcon from "lucide-react-native/icons/log-in";
import MergeIcon from "lucide-react-native/icons/merge";
import SettingsIcon from "lucide-react-native/icons/settings";
import TrashIcon from "lucide-react-native/icons/trash";
import UploadIcon from "lucide-react-native/icons/upload";
import UsersIcon from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Avatar } from "@/components/display/Avatar";
import { Text } from "@/components/display/Text";
import { useTheme } from "@/components/theme/use-theme";
import { formatDateTime } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";

const CATEGORY_ICONS: Record<AuditCategory, LucideIcon> = {
  sign_in: LogInIcon,
  user: UsersIcon,
  owner_change: ArrowRightLeftIcon,
  deletion: TrashIcon,
  merge: MergeIcon,
  bulk_change: ListChecksIcon,
  import: UploadIcon,
  export: DownloadIcon,
  settings: SettingsIcon,
};

/** Not a ListRow, which would cut the description at two lines. */
export function AuditRow({ entry }: { entry: AuditEntryDto }): ReactNode {
  const { tw, isWide } = useTheme();
  const time = formatDateTime(entry.createdAt);
  return (
    // Focusable, so that a keyboard can scroll a list that has no buttons.
    <View accessible tabIndex={0} style={tw`flex-row gap-3 border-b border-divider px-4 py-3`}>
      <Avatar icon={CATEGORY_ICONS[entry.category]} isRound />
      <View style={tw`flex-1`}>
        <Text variant="label" color="main" selectable>
          {entry.description}
        </Text>
        <Text variant="meta">
          {joinDetails([entry.actorName, isWide ? AUDIT_CATEGORY_LABELS[entry.category] : time])}
        </Text>
      </View>
      {isWide && <Text color="muted">{time}</Text>}
    </View>
  );
}
