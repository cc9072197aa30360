import { router } from "expo-router";
import CalendarPlusIcon from "lucide-react-native/icons/calendar-plus";
import PencilLineIcon from "lucide-react-native/icons/pencil-line";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/controls/Button";
import { useTheme } from "@/components/theme/use-theme";
import { CallButton } from "./CallButton";
import type { Customer } from "./customer-queries";

type CustomerQuickActionsProps = { customer: Customer; onLogVisit: () => void };

export function CustomerQuickActions({
  customer,
  onLogVisit,
}: CustomerQuickActionsProps): ReactNode {
  const { tw } = useTheme();
  const buttonStyle = tw`min-w-27 grow`;
  const params = { customerId: customer.id, customerName: customer.name };
  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      <CallButton customer={customer} style={buttonStyle} />
      <Button
        variant="secondary"
        icon={CalendarPlusIcon}
        label="Plan"
        style={buttonStyle}
        onPress={() => router.push({ pathname: "/events/new", params })}
      />
      <Button icon={PencilLineIcon} label="Log visit" style={buttonStyle} onPress={onLogVisit} />
    </View>
  );
}
