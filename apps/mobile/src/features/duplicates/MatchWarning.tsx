import type { CustomerMatchDto } from "@roundbook/backend/duplicates/dto/duplicate.dto";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/controls/Button";
import { Text } from "@/components/display/Text";
import { useTheme } from "@/components/theme/use-theme";
import { joinDetails } from "@/lib/format/text";
import { useOwnerLabel } from "../customers/use-owner-label";
import { ClaimButton } from "../ownership/ClaimButton";
import { MATCH_LABELS } from "./match-labels";

function MatchRow({ match }: { match: CustomerMatchDto }): ReactNode {
  const { tw } = useTheme();
  const ownerLabel = useOwnerLabel(match);
  return (
    <View style={tw`flex-row flex-wrap items-center gap-2 border-t border-warning-line px-3 py-2`}>
      <View style={tw`min-w-32 flex-1`}>
        <Text variant="strong" numberOfLines={2}>
          {match.name}
        </Text>
        <Text variant="meta" numberOfLines={3}>
          {joinDetails([
            ...match.matchedFields.map((field) => MATCH_LABELS[field]),
            ownerLabel,
            match.address,
          ])}
        </Text>
      </View>
      {match.ownerId === null && <ClaimButton customer={match} />}
      <Button
        variant="secondary"
        label="Open"
        accessibilityLabel={`Open ${match.name}`}
        onPress={() => router.push(`/customers/${match.id}`)}
      />
    </View>
  );
}

export function MatchWarning({ matches }: { matches: CustomerMatchDto[] }): ReactNode {
  const { tw } = useTheme();
  if (matches.length === 0) return null;
  return (
    <View style={tw`overflow-hidden rounded-lg border border-warning-line`}>
      <Text
        role="status"
        aria-live="polite"
        variant="label"
        color="warning"
        style={tw`bg-warning-fill px-3 py-2`}
      >
        This customer may already exist
      </Text>
      {matches.map((match) => (
        <MatchRow key={match.id} match={match} />
      ))}
    </View>
  );
}
