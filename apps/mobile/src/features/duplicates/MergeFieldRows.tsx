import { CUSTOMER_FIELD_LABELS } from "@roundbook/domain/customers";
import type { MergeableCustomer } from "@roundbook/domain/duplicates";
import type { ReactNode } from "react";
import { View } from "react-native";
import { DetailRow } from "@/components/display/DetailRow";
import { Text } from "@/components/display/Text";
import { useTheme } from "@/components/theme/use-theme";

export function MergeFieldRows({ customer }: { customer: MergeableCustomer }): ReactNode {
  const { tw } = useTheme();
  const values = {
    Owner: customer.ownerName ?? "Unowned",
    [CUSTOMER_FIELD_LABELS.group]: customer.groupName,
    [CUSTOMER_FIELD_LABELS.address]: customer.address,
    [CUSTOMER_FIELD_LABELS.phone]: customer.phone,
    [CUSTOMER_FIELD_LABELS.taxId]: customer.taxId,
    [CUSTOMER_FIELD_LABELS.tags]: customer.tags.join(", "),
  };
  return (
    <>
      {Object.entries(values).map(([label, value]) =>
        value ? <DetailRow key={label} label={label} value={value} /> : null,
      )}
      {customer.keyNotes ? (
        <View style={tw`gap-1 px-4 py-3`}>
          <Text color="muted">{CUSTOMER_FIELD_LABELS.keyNotes}</Text>
          <Text color="main">{customer.keyNotes}</Text>
        </View>
      ) : null}
    </>
  );
}
