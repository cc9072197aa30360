import { ATTENTION_DEFINITION } from "@roundbook/domain/attention";
import type { ReactNode } from "react";
import { Text } from "@/components/display/Text";
import { PagedList } from "@/components/layout/PagedList";
import { Screen } from "@/components/layout/Screen";
import { useTheme } from "@/components/theme/use-theme";
import { useAttentionQuery } from "./attention-queries";
import { AttentionEmptyState } from "./AttentionEmptyState";
import { AttentionRow } from "./AttentionRow";
import { usePlanVisit } from "./use-plan-visit";

export function AttentionScreen(): ReactNode {
  const { tw } = useTheme();
  const { query, items } = useAttentionQuery();
  const planVisit = usePlanVisit();
  return (
    <Screen title="Needs attention" backTo="/" layout="fixed" width="narrow">
      <PagedList
        query={query}
        items={items}
        header={
          <Text color="muted" style={tw`pb-3`}>
            {ATTENTION_DEFINITION}
          </Text>
        }
        renderRow={(item) => <AttentionRow item={item} onPlanVisit={planVisit} />}
        emptyState={<AttentionEmptyState />}
      />
    </Screen>
  );
}
