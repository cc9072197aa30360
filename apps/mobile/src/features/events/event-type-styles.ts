import type { EventType } from "@roundbook/domain/events";
import type { LucideIcon } from "lucide-react-native";
import CalendarIcon from "lucide-react-native/icons/calendar";
import MapPinIcon from "lucide-react-native/icons/map-pin";
import PhoneIcon from "lucide-react-native/icons/phone";
import UsersIcon from "lucide-react-native/icons/users";
import type { ColorName } from "@/components/theme/palette";

export const EVENT_TYPE_STYLES: Record<EventType, { icon: LucideIcon; color: ColorName }> = {
  visit: { icon: MapPinIcon, color: "accent-mark" },
  call: { icon: PhoneIcon, color: "call-mark" },
  meeting: { icon: UsersIcon, color: "meeting-mark" },
  other: { icon: CalendarIcon, color: "input" },
};
