import type { OpportunityCardDto } from "@roundbook/backend/opportunities/dto/opportunity.dto";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { OptionRow } from "@/components/controls/OptionRow";
import { Badge } from "@/components/display/Badge";
import { Sheet } from "@/components/overlays/Sheet";
import { QueryFallback } from "@/components/states/QueryFallback";
import { joinDetails } from "@/lib/format/text";
import { STAGE_TONES } from "../stages/stage-display";
import { useFreshStagesQuery } from "../stages/stage-queries";
import { MoveForm } from "./MoveForm";

export type MoveRequest = {
  /** The version that the user acted on. A later refetch must not replace it. */
  opportunity: OpportunityCardDto;
  /** Without it, the sheet first asks for the stage. */
  stageId?: string;
  /** Offers only the open stages. */
  isReopening?: boolean;
};

export function MoveSheet({
  isReopening,
  onClose,
  ...request
}: MoveRequest & { onClose: () => void }): ReactNode {
  const [opportunity, setOpportunity] = useState(request.opportunity);
  const [targetId, setTargetId] = useState(request.stageId);
  const query = useFreshStagesQuery();
  const subtitle = joinDetails([opportunity.customerName, opportunity.title]);
  const target = query.data?.find(({ id }) => id === targetId);
  if (target) {
    return (
      <MoveForm
        opportunity={opportunity}
        source={query.data?.find(({ id }) => id === opportunity.stageId)}
        target={target}
        subtitle={subtitle}
        onReload={setOpportunity}
        onClose={onClose}
      />
    );
  }

  const choices = query.data?.filter(({ id, kind }) =>
    isReopening ? kind === "open" : id !== opportunity.stageId,
  );
  return (
    <Sheet title={isReopening ? "Reopen in…" : "Move to…"} subtitle={subtitle} onClose={onClose}>
      {choices ? (
        <View role="radiogroup" aria-label="Stage">
          {choices.map(({ id, name, percent, kind }) => (
            <OptionRow
              key={id}
              option={{ value: id, label: name }}
              badge={<Badge label={`${percent}%`} tone={STAGE_TONES[kind]} />}
              isSelected={false}
              onPress={() => setTargetId(id)}
            />
          ))}
        </View>
      ) : (
        <QueryFallback query={query} />
      )}
    </Sheet>
  );
}
