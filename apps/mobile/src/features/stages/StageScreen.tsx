import type { StageDto } from "@roundbook/backend/stages/dto/stage.dto";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/controls/Button";
import { Card } from "@/components/display/Card";
import { DetailRow } from "@/components/display/DetailRow";
import { Grid } from "@/components/layout/Grid";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import { QueryFallback } from "@/components/states/QueryFallback";
import { useTheme } from "@/components/theme/use-theme";
import { formatCount } from "@/lib/format/numbers";
import { FormPreview } from "./FormPreview";
import { RemoveStageButton } from "./RemoveStageButton";
import { useFreshStagesQuery } from "./stage-queries";
import { StageFieldsCard } from "./StageFieldsCard";
import { StageSheet } from "./StageSheet";
import { StageToolsCard } from "./StageToolsCard";

function DetailsCard({ stage }: { stage: StageDto }): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card
      title="Details"
      hasRows
      action={<Button variant="link" label="Edit" onPress={() => setIsEditing(true)} />}
    >
      <DetailRow label="Percentage" value={`${stage.percent}%`} />
      {stage.kind === "open" && (
        <DetailRow
          label="Quiet after"
          value={stage.quietDays ? formatCount(stage.quietDays, "day") : "Never"}
        />
      )}
      {isEditing && <StageSheet stage={stage} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}

export function StageScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { tw } = useTheme();
  const query = useFreshStagesQuery();
  const stages = query.data ?? [];
  const stage = stages.find((candidate) => candidate.id === id);
  if (!stage) {
    return (
      <Screen title="Stage" backTo="/settings/stages">
        {query.data && !query.isFetching ? (
          <EmptyState message="This stage no longer exists" />
        ) : (
          <QueryFallback query={query} />
        )}
      </Screen>
    );
  }

  const otherOpenStages = stages.filter((other) => other.kind === "open" && other !== stage);
  const isRemovable = stage.kind === "open" && otherOpenStages.length > 0;
  return (
    <Screen
      overline="Stage"
      title={stage.name}
      backTo="/settings/stages"
      actions={isRemovable && <RemoveStageButton stage={stage} otherOpenStages={otherOpenStages} />}
    >
      <Grid wideColumns={2}>
        <View style={tw`gap-3`}>
          <DetailsCard stage={stage} />
          <StageToolsCard stage={stage} />
          <StageFieldsCard stage={stage} />
        </View>
        <Card title="Form preview">
          {stage.fields.length > 0 ? (
            <FormPreview questions={stage.fields} />
          ) : (
            <EmptyState message="Add a question to see the form" />
          )}
        </Card>
      </Grid>
    </Screen>
  );
}
