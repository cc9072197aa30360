import type { TransferKind } from "@roundbook/domain/transfer";
import type { LucideIcon } from "lucide-react-native";
import BuildingIcon from "lucide-react-native/icons/building";
import ContactIcon from "lucide-react-native/icons/contact";
import KanbanIcon from "lucide-react-native/icons/kanban";
import MapPinIcon from "lucide-react-native/icons/map-pin";
import UsersIcon from "lucide-react-native/icons/users";

export const KIND_DETAILS: Record<TransferKind, { icon: LucideIcon; description: string }> = {
  users: { icon: UsersIcon, description: "Accounts, roles and managers" },
  customers: { icon: BuildingIcon, description: "Names, addresses, owners, groups and tags" },
  contacts: { icon: ContactIcon, description: "The people at each customer" },
  opportunities: { icon: KanbanIcon, description: "Open, won and lost, with their dates" },
  visits: { icon: MapPinIcon, description: "Who visited whom, when, and what was said" },
};
