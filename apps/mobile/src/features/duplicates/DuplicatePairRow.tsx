import type { CustomerDto } from "@roundbook/backend/customers/dto/customer.dto";
import type { DuplicatePairDto } from "@roundbook/backend/duplicates/dto/duplicate.dto";
import { router } from "expo-router";
import MergeIcon from "lucide-react-native/icons/merge";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/controls/Button";
import { Touchable } from "@/components/controls/Touchable";
import { Avatar } from "@/components/display/Avatar";
import { Badge } from "@/components/display/Badge";
import { Text } from "@/components/display/Text";
import { Grid, useHasMultipleColumns } from "@/components/layout/Grid";
import { useTheme } from "@/components/theme/use-theme";
import { formatDate } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";
import { MATCH_LABELS } from "./match-labels";
import { openMerge } from "./open-merge";

function CustomerSummary({ customer }: { customer: CustomerDto }): ReactNode {
  const { tw } = useTheme();
  const details = joinDetails([customer.phone, customer.taxId, customer.address]);
  return (
    <Touchable
      onPress={() => router.push(`/customers/${customer.id}`)}
      style={tw`min-h-11 flex-row gap-3`}
    >
      <Avatar name={customer.name} />
      <View style={tw`flex-1`}>
        <Text variant="strong" numberOfLines={2}>
          {customer.name}
        </Text>
        <Text variant="meta" numberOfLines={2}>
          {joinDetails([
            customer.ownerName ?? "Unowned",
            `Added ${formatDate(customer.createdAt)}`,
          ])}
        </Text>
        {details ? (
          <Text variant="meta" numberOfLines={2}>
            {details}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

type DuplicatePairRowProps = { pair: DuplicatePairDto; onDismiss: () => unknown };

export function DuplicatePairRow({ pair, onDismiss }: DuplicatePairRowProps): ReactNode {
  const { tw } = useTheme();
  const hasColumns = useHasMultipleColumns();
  const { older, newer, matchedFields } = pair;
  return (
    <View
      style={tw.style(
        "-mb-px gap-3 border-b-2 border-line p-4",
        hasColumns && "flex-row items-center",
      )}
    >
      <View style={tw.style("gap-3", hasColumns && "flex-1")}>
        <View style={tw`flex-row flex-wrap gap-1.5`}>
          {matchedFields.map((field) => (
            <Badge key={field} label={MATCH_LABELS[field]} tone="warning" />
          ))}
        </View>
        <Grid wideColumns={2}>
          <CustomerSummary customer={older} />
          <CustomerSummary customer={newer} />
        </Grid>
      </View>
      <View style={tw`flex-row gap-2`}>
        <Button
          variant="secondary"
          label="Not a duplicate"
          accessibilityLabel={`Not a duplicate: ${newer.name}`}
          needsConnection
          onPress={onDismiss}
          style={tw`shrink grow`}
        />
        <Button
          variant="secondary"
          icon={MergeIcon}
          label="Merge"
          accessibilityLabel={`Merge ${newer.name}`}
          needsConnection
          onPress={() => openMerge([older.id, newer.id])}
          style={tw`shrink grow`}
        />
      </View>
    </View>
  );
}
