import type { OpportunityDto } from "@roundbook/backend/opportunities/dto/opportunity.dto";
import type { StageDto } from "@roundbook/backend/stages/dto/stage.dto";
import { findNextStage } from "@roundbook/domain/stage-order";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button, NEEDS_CONNECTION_HINT } from "@/components/controls/Button";
import { Text } from "@/components/display/Text";
import { useTheme } from "@/components/theme/use-theme";
import { useIsOnline } from "@/lib/offline/connectivity";
import type { MoveRequest } from "./MoveSheet";

type MoveButtonsProps = {
  opportunity: OpportunityDto;
  stages: StageDto[];
  onMove: (request: MoveRequest) => void;
};

export function MoveButtons({ opportunity, stages, onMove }: MoveButtonsProps): ReactNode {
  const { tw, isWide } = useTheme();
  const isOffline = !useIsOnline();
  const mainStyle = isWide ? tw`min-w-40` : tw`grow-8`;
  const sideStyle = !isWide && tw`grow`;
  if (opportunity.stageKind !== "open") {
    return (
      <Button
        variant="secondary"
        label="Reopen"
        needsConnection
        onPress={() => onMove({ opportunity, isReopening: true })}
        style={mainStyle}
      />
    );
  }

  const currentStage = stages.find(({ id }) => id === opportunity.stageId);
  const moveTo = (stage?: StageDto): void => onMove({ opportunity, stageId: stage?.id });
  // One hint serves all three buttons, which have no room for their own.
  return (
    <View style={tw`flex-1 gap-1`}>
      <View style={tw`flex-row flex-wrap justify-end gap-2`}>
        <Button
          variant="danger"
          label="Mark Lost"
          isDisabled={isOffline}
          onPress={() => moveTo(stages.find(({ kind }) => kind === "lost"))}
          style={sideStyle}
        />
        <Button
          variant="secondary"
          label="Mark Won"
          isDisabled={isOffline}
          onPress={() => moveTo(stages.find(({ kind }) => kind === "won"))}
          style={sideStyle}
        />
        <Button
          label="Advance"
          isDisabled={isOffline}
          onPress={() => moveTo(currentStage && findNextStage(stages, currentStage))}
          style={mainStyle}
        />
      </View>
      {isOffline && (
        <Text variant="meta" style={tw`text-right`}>
          {NEEDS_CONNECTION_HINT}
        </Text>
      )}
    </View>
  );
}
