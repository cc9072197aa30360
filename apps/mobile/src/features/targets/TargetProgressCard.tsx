import type { DashboardQueryDto } from "@roundbook/backend/figures/dto/figure-query.dto";
import type { TargetProgressDto } from "@roundbook/backend/figures/dto/home.dto";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/controls/Button";
import { Touchable } from "@/components/controls/Touchable";
import { Card } from "@/components/display/Card";
import { ProgressBar } from "@/components/display/ProgressBar";
import { Text } from "@/components/display/Text";
import { EmptyState } from "@/components/states/EmptyState";
import { useTheme } from "@/components/theme/use-theme";
import { formatMoney, formatNumber } from "@/lib/format/numbers";
import { useHasRole, useSession } from "@/lib/session/account-context";
import { formatShare, getTargetShare } from "../figures/figure-format";
import { openFigure } from "../figures/open-figure";

type ProgressRowProps = {
  label: string;
  detail: string;
  share: number | null;
  onPress: () => void;
};

function ProgressRow({ label, detail, share, onPress }: ProgressRowProps): ReactNode {
  const { tw } = useTheme();
  return (
    <Touchable
      aria-label={`${label} target: ${detail}, ${formatShare(share)}`}
      onPress={onPress}
      style={tw`min-h-11 grow basis-64 gap-1.5`}
    >
      <View style={tw`flex-row justify-between gap-3`}>
        <Text color="main">{label}</Text>
        <Text variant="strong">{formatShare(share)}</Text>
      </View>
      <View aria-hidden>
        <ProgressBar label={label} fraction={share ?? 0} />
      </View>
      <Text variant="meta">{detail}</Text>
    </Touchable>
  );
}

type TargetProgressCardProps = {
  title: string;
  progress: TargetProgressDto;
  filters: DashboardQueryDto;
};

export function TargetProgressCard({
  title,
  progress,
  filters,
}: TargetProgressCardProps): ReactNode {
  const { tw } = useTheme();
  const { currency } = useSession().company;
  const isManager = useHasRole("manager");
  const { wonValue, wonTarget, visits, visitTarget } = progress;
  return (
    <Card
      title={title}
      style={tw`grow`}
      action={
        isManager && (
          <Button
            variant="link"
            label="Set targets"
            onPress={() => router.push("/settings/targets")}
          />
        )
      }
    >
      {wonTarget === null && visitTarget === null ? (
        <EmptyState
          message="No targets set."
          detail="Managers set monthly targets for won value and visits."
        />
      ) : (
        <View style={tw`flex-row flex-wrap gap-x-8 gap-y-3`}>
          {wonTarget !== null && (
            <ProgressRow
              label="Won value"
              detail={`${formatMoney(wonValue, currency)} of ${formatMoney(wonTarget, currency)}`}
              share={getTargetShare(wonValue, wonTarget)}
              onPress={() => openFigure("wonValue", filters)}
            />
          )}
          {visitTarget !== null && (
            <ProgressRow
              label="Visits"
              detail={`${formatNumber(visits)} of ${formatNumber(visitTarget)}`}
              share={getTargetShare(visits, visitTarget)}
              onPress={() => openFigure("visits", filters)}
            />
          )}
        </View>
      )}
    </Card>
  );
}
