import type { HistoryEntryDto } from "@roundbook/backend/customers/dto/history-entry.dto";
import { CUSTOMER_FIELD_LABELS, type CustomerFieldName } from "@roundbook/domain/customers";
import type { LucideIcon } from "lucide-react-native";
import ArrowRightLeftIcon from "lucide-react-native/icons/arrow-right-left";
import KanbanIcon from "lucide-react-native/icons/kanban";
import MapPinIcon from "lucide-react-native/icons/map-pin";
import MergeIcon from "lucide-react-native/icons/merge";
import PencilIcon from "lucide-react-native/icons/pencil";
import PlusIcon from "lucide-react-native/icons/plus";
import TimerResetIcon from "lucide-react-native/icons/timer-reset";
import UserCheckIcon from "lucide-react-native/icons/user-check";

type EntryDescription = { icon: LucideIcon; title: string; change?: string | null };

export function describeEntry({
  kind,
  subject,
  oldValue,
  newValue,
}: HistoryEntryDto): EntryDescription {
  const previousOwner = oldValue && `Previous owner: ${oldValue}`;
  switch (kind) {
    case "created":
      return { icon: PlusIcon, title: "Customer created" };
    case "merge":
      return { icon: MergeIcon, title: "Duplicate merged in", change: oldValue };
    case "visit":
      return { icon: MapPinIcon, title: "Visit" };
    case "stage_move":
      return {
        icon: KanbanIcon,
        title: subject ?? "",
        change: oldValue ? `Moved from ${oldValue} to ${newValue}` : `Opened in ${newValue}`,
      };
    case "field_change":
      return {
        icon: PencilIcon,
        title: `${CUSTOMER_FIELD_LABELS[subject as CustomerFieldName]} changed`,
        change: `From: ${oldValue ?? "(empty)"}\nTo: ${newValue ?? "(empty)"}`,
      };
    case "claim":
      return { icon: UserCheckIcon, title: `Claimed by ${newValue}` };
    case "assign":
      return {
        icon: UserCheckIcon,
        title: newValue ? `Assigned to ${newValue}` : "Released to the pool",
        change: previousOwner,
      };
    case "handover":
      return {
        icon: ArrowRightLeftIcon,
        title: `Handed over to ${newValue}`,
        change: previousOwner,
      };
    case "pool_return":
      return { icon: TimerResetIcon, title: "Returned to the pool", change: previousOwner };
  }
}
