import type { CustomerDto } from "@roundbook/backend/customers/dto/customer.dto";
import { CUSTOMER_FIELD_LABELS } from "@roundbook/domain/customers";
import { combineCustomers } from "@roundbook/domain/duplicates";
import { router, useLocalSearchParams } from "expo-router";
import MergeIcon from "lucide-react-native/icons/merge";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/controls/Button";
import { Card } from "@/components/display/Card";
import { DetailRow } from "@/components/display/DetailRow";
import { Notice } from "@/components/display/Notice";
import { Text } from "@/components/display/Text";
import { Grid, useHasMultipleColumns } from "@/components/layout/Grid";
import { Screen } from "@/components/layout/Screen";
import { requestConfirmation, showToast } from "@/components/overlays/feedback";
import { QueryFallback } from "@/components/states/QueryFallback";
import { useTheme } from "@/components/theme/use-theme";
import { goBack } from "@/lib/navigation";
import { useCustomerQuery } from "../customers/customer-queries";
import { useMergeMutation } from "./duplicate-queries";
import { MergeFieldRows } from "./MergeFieldRows";
import { SurvivorCard } from "./SurvivorCard";

const TITLE = "Merge customers";
const LIST_PATH = "/settings/duplicates";

function MergeForm({ first, second }: { first: CustomerDto; second: CustomerDto }): ReactNode {
  const { tw, isWide } = useTheme();
  const hasColumns = useHasMultipleColumns();
  const [survivorId, setSurvivorId] = useState(first.id);
  const { mutateAsync: mergeCustomers, isPending, error } = useMergeMutation();
  const [survivor, duplicate] = survivorId === first.id ? [first, second] : [second, first];
  const combined = combineCustomers(survivor, duplicate);

  const confirmMerge = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: "Merge these customers?",
      message: `${duplicate.name} becomes part of ${survivor.name}. This cannot be undone.`,
      confirmLabel: "Merge",
    });
    if (!isConfirmed) return;
    // The footer shows a refusal.
    const merged = await mergeCustomers({ survivor, duplicate }).catch(() => undefined);
    if (!merged) return;
    showToast("Customers merged", {
      action: { label: "Open", onPress: () => router.push(`/customers/${merged.id}`) },
    });
    goBack(LIST_PATH);
  };

  const footer = (
    <View style={tw`flex-1 gap-2`}>
      {error && <Notice tone="danger" message={error.message} />}
      <View style={tw`flex-row justify-end gap-2`}>
        <Button variant="secondary" label="Cancel" onPress={() => goBack(LIST_PATH)} />
        <Button
          label="Merge"
          icon={MergeIcon}
          needsConnection
          isBusy={isPending}
          onPress={confirmMerge}
          style={isWide ? tw`min-w-40` : tw`flex-1`}
        />
      </View>
    </View>
  );
  return (
    <Screen title={TITLE} backTo={LIST_PATH} footer={footer}>
      <Text>
        Choose the customer to keep. It gets every contact, opportunity, event, visit and watcher of
        the other.
      </Text>
      <View style={tw.style(hasColumns ? "flex-row items-start gap-4" : "gap-3")}>
        <View role="radiogroup" aria-label="Customer to keep" style={hasColumns && { flex: 2 }}>
          <Grid wideColumns={2}>
            {[first, second].map((customer) => (
              <SurvivorCard
                key={customer.id}
                customer={customer}
                isSelected={customer === survivor}
                onSelect={() => setSurvivorId(customer.id)}
              />
            ))}
          </Grid>
        </View>
        <View style={tw.style("gap-3", hasColumns && "flex-1")}>
          {duplicate.ownerId !== null && duplicate.ownerId !== combined.ownerId && (
            <Notice
              tone="warning"
              message={`${duplicate.ownerName} will no longer own this customer`}
              detail="They keep their own opportunities, follow-ups and events."
            />
          )}
          <Card title="After the merge" hasRows>
            <DetailRow label={CUSTOMER_FIELD_LABELS.name} value={combined.name} />
            <MergeFieldRows customer={combined} />
          </Card>
        </View>
      </View>
    </Screen>
  );
}

export function MergeScreen(): ReactNode {
  const { firstId, secondId } = useLocalSearchParams<{ firstId: string; secondId: string }>();
  const first = useCustomerQuery(firstId);
  const second = useCustomerQuery(secondId);
  if (first.customer && second.customer)
    return <MergeForm first={first.customer} second={second.customer} />;
  return (
    <Screen title={TITLE} backTo={LIST_PATH}>
      <QueryFallback query={first.customer ? second.query : first.query} />
    </Screen>
  );
}
