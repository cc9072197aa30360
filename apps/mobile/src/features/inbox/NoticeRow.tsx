import type { NoticeDto } from "@roundbook/backend/notices/dto/notice.dto";
import type { NoticeKind } from "@roundbook/domain/notices";
import { router } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import ArrowRightLeftIcon from "lucide-react-native/icons/arrow-right-left";
import CalendarClockIcon from "lucide-react-native/icons/calendar-clock";
import CalendarXIcon from "lucide-react-native/icons/calendar-x";
import HourglassIcon from "lucide-react-native/icons/hourglass";
import TimerResetIcon from "lucide-react-native/icons/timer-reset";
import UserMinusIcon from "lucide-react-native/icons/user-minus";
import XIcon from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { IconButton } from "@/components/controls/IconButton";
import { Avatar } from "@/components/display/Avatar";
import { Badge } from "@/components/display/Badge";
import { ListRow } from "@/components/display/ListRow";
import { Text } from "@/components/display/Text";
import { formatDateTime } from "@/lib/format/dates";
import { useIsOnline } from "@/lib/offline/connectivity";

const ICONS: Record<NoticeKind, LucideIcon> = {
  event_changed: CalendarClockIcon,
  event_cancelled: CalendarXIcon,
  invitation_withdrawn: UserMinusIcon,
  handover: ArrowRightLeftIcon,
  pool_warning: HourglassIcon,
  pool_return: TimerResetIcon,
};

/** A handover leaves the inbox only when its briefing has been read. */
export function isDismissible({ kind }: NoticeDto): boolean {
  return kind !== "handover";
}

function getHref({ kind, eventId, customerId }: NoticeDto): string | null {
  if (kind === "invitation_withdrawn") return null;
  return eventId ? `/events/${eventId}` : customerId && `/customers/${customerId}`;
}

export function NoticeRow({
  notice,
  onDismiss,
}: {
  notice: NoticeDto;
  onDismiss: () => unknown;
}): ReactNode {
  const isOnline = useIsOnline();
  const href = getHref(notice);
  return (
    <ListRow
      title={notice.title}
      subtitle={formatDateTime(notice.eventStartAt ?? notice.createdAt)}
      leading={<Avatar icon={ICONS[notice.kind]} isRound />}
      trailing={notice.kind === "handover" && <Badge label="Handover" tone="info" />}
      actions={
        isDismissible(notice) && (
          <IconButton
            icon={XIcon}
            size={18}
            label={`Dismiss ${notice.title}`}
            isDisabled={!isOnline}
            onPress={onDismiss}
          />
        )
      }
      onPress={href ? () => router.push(href) : undefined}
    >
      <Text numberOfLines={3}>{notice.message}</Text>
    </ListRow>
  );
}
