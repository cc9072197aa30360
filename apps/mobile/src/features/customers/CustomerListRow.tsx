import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import type { Customer } from "./customer-queries";
import { CustomerRow } from "./CustomerRow";
import { CustomerTableRow } from "./CustomerTable";

type CustomerListRowProps = {
  customer: Customer;
  isTable: boolean;
  onLongPress: (customer: Customer) => void;
};

export const CustomerListRow = memo(function CustomerListRow({
  customer,
  isTable,
  onLongPress,
}: CustomerListRowProps): ReactNode {
  const Row = isTable ? CustomerTableRow : CustomerRow;
  return (
    <Row
      customer={customer}
      onPress={() => router.push(`/customers/${customer.id}`)}
      onLongPress={() => onLongPress(customer)}
    />
  );
});
