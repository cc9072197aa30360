import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { Card } from "@/components/display/Card";
import { QueryFallback } from "@/components/states/QueryFallback";
import { useTheme } from "@/components/theme/use-theme";
import { useAttentionQuery } from "./attention-queries";
import { AttentionEmptyState } from "./AttentionEmptyState";
import { AttentionRow } from "./AttentionRow";
import { usePlanVisit } from "./use-plan-visit";

const VISIBLE_ITEM_COUNT = 5;

export function AttentionCard(): ReactNode {
  const { tw } = useTheme();
  const { query, items } = useAttentionQuery();
  const planVisit = usePlanVisit();
  return (
    <Card
      title="Needs attention"
      hasRows
      style={tw`grow`}
      action={
        Boolean(items?.length) && (
          <Button variant="link" label="Show all" onPress={() => router.push("/attention")} />
        )
      }
    >
      {!items && <QueryFallback query={query} />}
      {items?.length === 0 && <AttentionEmptyState />}
      {items?.slice(0, VISIBLE_ITEM_COUNT).map((item) => (
        <AttentionRow key={item.id} item={item} onPlanVisit={planVisit} />
      ))}
    </Card>
  );
}
