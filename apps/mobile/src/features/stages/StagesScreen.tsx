import type { StageDto } from "@roundbook/backend/stages/dto/stage.dto";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { OrderButtons } from "@/components/controls/OrderButtons";
import { Badge } from "@/components/display/Badge";
import { Card } from "@/components/display/Card";
import { ListRow } from "@/components/display/ListRow";
import { Screen } from "@/components/layout/Screen";
import { requestConfirmation, showErrorToast } from "@/components/overlays/feedback";
import { QueryFallback } from "@/components/states/QueryFallback";
import { stagesApi } from "@/lib/api/resources/stages";
import { formatCount } from "@/lib/format/numbers";
import { joinDetails } from "@/lib/format/text";
import { STAGE_TONES } from "./stage-display";
import { useFreshStagesQuery, useStagesMutation } from "./stage-queries";
import { StageSheet } from "./StageSheet";

function StageRow({ stage, actions }: { stage: StageDto; actions?: ReactNode }): ReactNode {
  const { id, name, percent, kind, fields, tools, quietDays } = stage;
  return (
    <ListRow
      title={name}
      subtitle={joinDetails([
        formatCount(fields.length, "question"),
        formatCount(tools.length, "tool"),
        quietDays !== null && `Quiet after ${formatCount(quietDays, "day")}`,
      ])}
      trailing={<Badge label={`${percent}%`} tone={STAGE_TONES[kind]} />}
      actions={actions}
      onPress={() => router.push(`/settings/stages/${id}`)}
    />
  );
}

function OpenStagesCard({ stages }: { stages: StageDto[] }): ReactNode {
  const { mutateAsync: saveOrder, isPending } = useStagesMutation(stagesApi.reorderStages);

  // Percentages must not decrease, so each stays with its position when two stages swap.
  const reorderStages = async (reordered: StageDto[]): Promise<void> => {
    const positions = reordered.map(({ id, name, updatedAt, percent }, index) => ({
      id,
      name,
      updatedAt,
      percent: stages[index]?.percent ?? percent,
    }));
    const changes = positions
      .filter(({ percent }, index) => percent !== reordered[index]?.percent)
      .map(({ name, percent }) => `${name} becomes ${percent}%`);
    const isConfirmed =
      changes.length === 0 ||
      (await requestConfirmation({
        title: "Swap these stages?",
        message: `Percentages cannot go down along the pipeline, so ${changes.join(" and ")}.`,
        confirmLabel: "Swap",
      }));
    if (isConfirmed) await saveOrder({ stages: positions }).catch(showErrorToast);
  };

  return (
    <Card title="Open stages, in order" hasRows>
      {stages.map((stage) => (
        <StageRow
          key={stage.id}
          stage={stage}
          actions={
            <OrderButtons
              name={stage.name}
              item={stage}
              items={stages}
              isBusy={isPending}
              onReorder={reorderStages}
            />
          }
        />
      ))}
    </Card>
  );
}

export function StagesScreen(): ReactNode {
  const query = useFreshStagesQuery();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Screen
      title="Stages"
      backTo="/settings"
      width="narrow"
      createAction={{ label: "New stage", onPress: () => setIsAdding(true) }}
    >
      {query.data ? (
        <>
          <OpenStagesCard stages={query.data.filter(({ kind }) => kind === "open")} />
          <Card title="Closing stages" hasRows>
            {query.data
              .filter(({ kind }) => kind !== "open")
              .map((stage) => (
                <StageRow key={stage.id} stage={stage} />
              ))}
          </Card>
        </>
      ) : (
        <QueryFallback query={query} />
      )}
      {isAdding && <StageSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
