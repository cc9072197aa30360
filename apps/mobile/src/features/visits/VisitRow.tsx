import { isToday } from "date-fns/isToday";
import MapPinIcon from "lucide-react-native/icons/map-pin";
import type { ReactNode } from "react";
import { Avatar } from "@/components/display/Avatar";
import { ListRow } from "@/components/display/ListRow";
import { SyncBadge } from "@/components/display/SyncBadge";
import { formatDateTime, formatRelativeDate } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";
import { WorkLogText } from "../work-logs/WorkLogText";
import type { Visit } from "./visit-queries";

type VisitRowProps = {
  visit: Visit;
  /** For a list that spans customers. */
  customerName?: string | null;
  /** Shown at the right while the visit has no queued write. */
  trailing?: ReactNode;
  onPress?: () => void;
};

export function VisitRow({ visit, customerName, trailing, onPress }: VisitRowProps): ReactNode {
  const { visitedAt, authorName, eventTitle, syncStatus } = visit;
  const date = isToday(visitedAt) ? formatDateTime(visitedAt) : formatRelativeDate(visitedAt);
  return (
    <ListRow
      title={customerName ?? date}
      subtitle={joinDetails([customerName && date, authorName, eventTitle])}
      leading={<Avatar icon={MapPinIcon} isRound />}
      trailing={syncStatus ? <SyncBadge status={syncStatus} /> : trailing}
      onPress={onPress}
    >
      <WorkLogText log={visit} />
    </ListRow>
  );
}
