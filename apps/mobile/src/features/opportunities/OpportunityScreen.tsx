import type { OpportunityDto } from "@roundbook/backend/opportunities/dto/opportunity.dto";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Touchable } from "@/components/controls/Touchable";
import { Card } from "@/components/display/Card";
import { Text } from "@/components/display/Text";
import { Grid } from "@/components/layout/Grid";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import { QueryFallback } from "@/components/states/QueryFallback";
import { useTheme } from "@/components/theme/use-theme";
import { useStagesQuery } from "../stages/stage-queries";
import { MoveButtons } from "./MoveButtons";
import { type MoveRequest, MoveSheet } from "./MoveSheet";
import { useOpportunityQuery, useStageMovesQuery } from "./opportunity-queries";
import { OpportunityMenu } from "./OpportunityMenu";
import { OpportunitySummary } from "./OpportunitySummary";
import { StageHistory } from "./StageHistory";
import { StageToolsPanel } from "./StageToolsPanel";

function Heading({ opportunity }: { opportunity: OpportunityDto }): ReactNode {
  const { tw } = useTheme();
  const { title, customerId, customerName, canOpenCustomer } = opportunity;
  return (
    <View>
      {canOpenCustomer ? (
        <Touchable
          onPress={() => router.push(`/customers/${customerId}`)}
          style={tw`z-10 -mb-5 min-h-11 min-w-11 max-w-full self-start pb-5`}
        >
          <Text variant="strong" color="accent">
            {customerName}
          </Text>
        </Touchable>
      ) : (
        <Text variant="strong" color="muted">
          {customerName}
        </Text>
      )}
      <Text variant="title" role="heading">
        {title}
      </Text>
    </View>
  );
}

export function OpportunityScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useOpportunityQuery(id);
  const movesQuery = useStageMovesQuery(id);
  const { data: stages = [] } = useStagesQuery();
  const [moveRequest, setMoveRequest] = useState<MoveRequest>();
  const opportunity = query.data;
  if (!opportunity) {
    return (
      <Screen title="Opportunity" backTo="/pipeline">
        <QueryFallback query={query} />
      </Screen>
    );
  }

  return (
    <Screen
      backTo="/pipeline"
      actions={<OpportunityMenu opportunity={opportunity} onMove={setMoveRequest} />}
      footer={
        opportunity.canEdit &&
        stages.length > 0 && (
          <MoveButtons opportunity={opportunity} stages={stages} onMove={setMoveRequest} />
        )
      }
    >
      <Heading opportunity={opportunity} />
      <OpportunitySummary opportunity={opportunity} stages={stages} />
      <Grid wideColumns={2}>
        <Card title="Tools for this stage" hasRows>
          <StageToolsPanel
            opportunity={opportunity}
            emptyState={
              <EmptyState
                message="This stage has no tools"
                detail="Managers add them in Settings."
              />
            }
          />
        </Card>
        <StageHistory opportunity={opportunity} query={movesQuery} />
      </Grid>
      {moveRequest && <MoveSheet {...moveRequest} onClose={() => setMoveRequest(undefined)} />}
    </Screen>
  );
}
