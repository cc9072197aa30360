import type { OpportunityCardDto } from "@roundbook/backend/opportunities/dto/opportunity.dto";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/display/Text";
import { useTheme } from "@/components/theme/use-theme";
import { formatMoney } from "@/lib/format/numbers";
import { useSession } from "@/lib/session/account-context";
import { OpportunityBadges } from "../opportunities/OpportunityBadges";

/** The space between a card and each side of its column. */
export const CARD_MARGIN = 10;

export function CardContent({ card }: { card: OpportunityCardDto }): ReactNode {
  const { tw } = useTheme();
  const { user } = useSession();
  return (
    <View style={tw`gap-2 p-3`}>
      <View style={tw`pr-7`}>
        <Text variant="meta" numberOfLines={1}>
          {card.customerName}
        </Text>
        <Text variant="strong" numberOfLines={2}>
          {card.title}
        </Text>
        {card.ownerId !== user.id && (
          <Text variant="meta" numberOfLines={1}>
            {card.ownerName}
          </Text>
        )}
      </View>
      <View style={tw`flex-row flex-wrap items-center gap-1.5`}>
        <Text variant="strong" style={tw`grow`}>
          {formatMoney(card.amount, card.currency)}
        </Text>
        <OpportunityBadges opportunity={card} />
      </View>
    </View>
  );
}
