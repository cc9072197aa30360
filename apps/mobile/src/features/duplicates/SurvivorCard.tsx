import type { CustomerDto } from "@roundbook/backend/customers/dto/customer.dto";
import CircleIcon from "lucide-react-native/icons/circle";
import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Touchable } from "@/components/controls/Touchable";
import { Card } from "@/components/display/Card";
import { Icon } from "@/components/display/Icon";
import { Text } from "@/components/display/Text";
import { useTheme } from "@/components/theme/use-theme";
import { formatDate } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";
import { MergeFieldRows } from "./MergeFieldRows";

type SurvivorCardProps = { customer: CustomerDto; isSelected: boolean; onSelect: () => void };

export function SurvivorCard({ customer, isSelected, onSelect }: SurvivorCardProps): ReactNode {
  const { tw } = useTheme();
  const { name, createdAt, lastVisitAt } = customer;
  const color = isSelected ? "accent" : undefined;
  return (
    <Card hasRows style={tw.style("grow", isSelected && "border-accent-mark")}>
      <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={onSelect}
        style={tw.style(
          "flex-row items-center gap-3 border-b border-divider px-4 py-3",
          isSelected && "bg-accent-fill",
        )}
      >
        <Icon icon={isSelected ? CircleCheckIcon : CircleIcon} color={color} />
        <View style={tw`flex-1`}>
          <Text variant="strong">{name}</Text>
          <Text variant="meta" color={color}>
            {joinDetails([
              isSelected ? "Kept" : "Merged away",
              `Added ${formatDate(createdAt)}`,
              lastVisitAt && `Last visit ${formatDate(lastVisitAt)}`,
            ])}
          </Text>
        </View>
      </Touchable>
      <MergeFieldRows customer={customer} />
    </Card>
  );
}
