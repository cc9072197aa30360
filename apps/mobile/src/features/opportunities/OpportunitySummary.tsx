import type { OpportunityDto } from "@roundbook/backend/opportunities/dto/opportunity.dto";
import type { StageDto } from "@roundbook/backend/stages/dto/stage.dto";
import { calculateWeightedValue } from "@roundbook/domain/money";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/display/Card";
import { GradientFill } from "@/components/display/GradientFill";
import { Text } from "@/components/display/Text";
import { useTheme } from "@/components/theme/use-theme";
import { formatDate } from "@/lib/format/dates";
import { formatMoney } from "@/lib/format/numbers";
import { OpportunityBadges, StageBadge } from "./OpportunityBadges";

type SummaryProps = { opportunity: OpportunityDto; stages: StageDto[] };

/** A segment for each open stage and for Won, filled up to the current one. */
function StageBar({ opportunity, stages }: SummaryProps): ReactNode {
  const { tw, isWide } = useTheme();
  const steps = stages.filter(({ kind }) => kind !== "lost");
  const currentIndex = steps.findIndex(({ id }) => id === opportunity.stageId);
  const trackColor = opportunity.stageKind === "lost" ? "bg-danger-fill" : "bg-track";
  return (
    <View
      role="progressbar"
      aria-label={`Stage: ${opportunity.stageName}`}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={opportunity.stagePercent}
      style={tw`min-h-2 flex-row gap-1`}
    >
      {steps.map(({ id, name }, index) => (
        <View key={id} style={tw`flex-1 gap-1.5`}>
          <View style={tw.style("h-2 rounded-full", trackColor)}>
            {index <= currentIndex && <GradientFill gradient="bright" radius={4} />}
          </View>
          {isWide && (
            <Text
              variant="caption"
              color={index === currentIndex ? "accent" : "muted"}
              numberOfLines={1}
            >
              {name}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

function Fact({ label, value }: { label: string; value: string }): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`max-w-full grow`}>
      <Text variant="strong">{value}</Text>
      <Text variant="meta">{label}</Text>
    </View>
  );
}

export function OpportunitySummary({ opportunity, stages }: SummaryProps): ReactNode {
  const { tw } = useTheme();
  const { amount, currency, stagePercent, expectedClose, closedAt, ownerName, lostReason } =
    opportunity;
  return (
    <Card>
      <View style={tw`flex-row flex-wrap items-center justify-between gap-2`}>
        <Text variant="title">{formatMoney(amount, currency)}</Text>
        <View style={tw`max-w-full flex-row flex-wrap gap-1.5`}>
          <StageBadge opportunity={opportunity} />
          <OpportunityBadges opportunity={opportunity} hidesDate />
        </View>
      </View>
      <StageBar opportunity={opportunity} stages={stages} />
      <View style={tw`flex-row flex-wrap gap-3`}>
        {closedAt ? (
          <Fact label="Closed" value={formatDate(closedAt)} />
        ) : (
          <Fact
            label="Weighted"
            value={formatMoney(calculateWeightedValue(amount, stagePercent), currency)}
          />
        )}
        <Fact label="Expected close" value={formatDate(expectedClose)} />
        <Fact label="Owner" value={ownerName} />
      </View>
      {lostReason ? <Fact label="Lost reason" value={lostReason} /> : null}
    </Card>
  );
}
