import SquareIcon from "lucide-react-native/icons/square";
import SquareCheckIcon from "lucide-react-native/icons/square-check";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Touchable } from "@/components/controls/Touchable";
import { Icon } from "@/components/display/Icon";
import { ListRow } from "@/components/display/ListRow";
import { useTheme } from "@/components/theme/use-theme";
import { joinDetails } from "@/lib/format/text";
import type { Customer } from "../customers/customer-queries";
import { ACTIONS_WIDTH, CustomerTableCells } from "../customers/CustomerTable";
import { useOwnerLabel } from "../customers/use-owner-label";
import { type CustomerSelection, isSelectable } from "./use-customer-selection";

type SelectableCustomerRowProps = {
  customer: Customer;
  selection: CustomerSelection;
  isTable: boolean;
};

export function SelectableCustomerRow({
  customer,
  selection,
  isTable,
}: SelectableCustomerRowProps): ReactNode {
  const { tw } = useTheme();
  const ownerLabel = useOwnerLabel(customer);
  const isSelected = selection.isSelected(customer);
  const checkMark = (
    <View
      style={tw.style(
        "h-9 w-9 items-center justify-center rounded-lg",
        isSelected && "bg-accent-fill",
      )}
    >
      <Icon
        icon={isSelected ? SquareCheckIcon : SquareIcon}
        color={isSelected ? "accent" : "muted"}
      />
    </View>
  );
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      disabled={!isSelectable(customer)}
      onPress={() => selection.toggleCustomer(customer)}
    >
      {isTable ? (
        <View style={[tw`border-b border-divider`, { paddingRight: ACTIONS_WIDTH }]}>
          <CustomerTableCells customer={customer} leading={checkMark} />
        </View>
      ) : (
        <ListRow
          title={customer.name}
          subtitle={joinDetails([customer.groupName, ownerLabel])}
          leading={checkMark}
        />
      )}
    </Touchable>
  );
}
