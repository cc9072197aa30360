import type { OpportunityDto } from "@roundbook/backend/opportunities/dto/opportunity.dto";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { ListRow } from "@/components/display/ListRow";
import { Text } from "@/components/display/Text";
import { useTheme } from "@/components/theme/use-theme";
import { formatMoney } from "@/lib/format/numbers";
import { joinDetails } from "@/lib/format/text";
import { OpportunityBadges, StageBadge } from "./OpportunityBadges";

type OpportunityRowProps = { opportunity: OpportunityDto; showsCustomer?: boolean };

export function OpportunityRow({ opportunity, showsCustomer }: OpportunityRowProps): ReactNode {
  const { tw } = useTheme();
  const { id, title, customerName, ownerName, amount, currency } = opportunity;
  return (
    <ListRow
      title={title}
      subtitle={joinDetails([showsCustomer && customerName, ownerName])}
      trailing={<Text variant="strong">{formatMoney(amount, currency)}</Text>}
      onPress={() => router.push(`/opportunities/${id}`)}
    >
      <View style={tw`flex-row flex-wrap gap-1.5 pt-0.5`}>
        <StageBadge opportunity={opportunity} />
        <OpportunityBadges opportunity={opportunity} />
      </View>
    </ListRow>
  );
}
