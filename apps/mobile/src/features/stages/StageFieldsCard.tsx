import type { StageDto, StageFieldDto } from "@roundbook/backend/stages/dto/stage.dto";
import PlusIcon from "lucide-react-native/icons/plus";
import { type ReactNode, useState } from "react";
import { Button } from "@/components/controls/Button";
import { OrderButtons } from "@/components/controls/OrderButtons";
import { Card } from "@/components/display/Card";
import { ListRow } from "@/components/display/ListRow";
import { showErrorToast } from "@/components/overlays/feedback";
import { EmptyState } from "@/components/states/EmptyState";
import { stagesApi } from "@/lib/api/resources/stages";
import { joinDetails } from "@/lib/format/text";
import { FIELD_TYPE_LABELS } from "./stage-display";
import { useStagesMutation } from "./stage-queries";
import { StageFieldSheet } from "./StageFieldSheet";

export function StageFieldsCard({ stage }: { stage: StageDto }): ReactNode {
  const [sheet, setSheet] = useState<{ field?: StageFieldDto }>();
  const { mutateAsync: reorderFields, isPending } = useStagesMutation((fields: StageFieldDto[]) =>
    stagesApi.reorderFields(
      stage.id,
      fields.map(({ id }) => id),
    ),
  );
  return (
    <Card
      title="Report form"
      hasRows
      action={
        <Button variant="link" icon={PlusIcon} label="Add question" onPress={() => setSheet({})} />
      }
    >
      {stage.fields.map((field) => (
        <ListRow
          key={field.id}
          title={field.label}
          subtitle={joinDetails([FIELD_TYPE_LABELS[field.type], field.required && "Required"])}
          onPress={() => setSheet({ field })}
          actions={
            <OrderButtons
              name={field.label}
              item={field}
              items={stage.fields}
              isBusy={isPending}
              onReorder={(fields) => reorderFields(fields).catch(showErrorToast)}
            />
          }
        />
      ))}
      {stage.fields.length === 0 && (
        <EmptyState
          message="No questions yet"
          detail="They are asked when an opportunity moves forward into this stage."
        />
      )}
      {sheet && (
        <StageFieldSheet stage={stage} field={sheet.field} onClose={() => setSheet(undefined)} />
      )}
    </Card>
  );
}
