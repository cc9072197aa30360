import type { DuplicatePairDto } from "@roundbook/backend/duplicates/dto/duplicate.dto";
import CopyCheckIcon from "lucide-react-native/icons/copy-check";
import type { ReactNode } from "react";
import { Text } from "@/components/display/Text";
import { PagedList } from "@/components/layout/PagedList";
import { Screen } from "@/components/layout/Screen";
import { showErrorToast, showToast } from "@/components/overlays/feedback";
import { EmptyState } from "@/components/states/EmptyState";
import {
  useDuplicatePairsQuery,
  useMarkDistinctMutation,
  useUnmarkDistinctMutation,
} from "./duplicate-queries";
import { DuplicatePairRow } from "./DuplicatePairRow";

export function DuplicatesScreen(): ReactNode {
  const query = useDuplicatePairsQuery();
  const { mutateAsync: markDistinct } = useMarkDistinctMutation();
  const { mutateAsync: unmarkDistinct } = useUnmarkDistinctMutation();

  const dismissPair = async (pair: DuplicatePairDto): Promise<void> => {
    await markDistinct(pair);
    showToast("Marked as different customers", {
      action: { label: "Undo", onPress: () => void unmarkDistinct(pair).catch(showErrorToast) },
    });
  };

  return (
    <Screen title="Duplicates" backTo="/settings" layout="fixed">
      <Text color="muted">Customers that share a tax ID, a phone or a name, newest first.</Text>
      <PagedList
        query={query}
        items={query.data}
        renderRow={(pair) => (
          <DuplicatePairRow pair={pair} onDismiss={() => dismissPair(pair).catch(showErrorToast)} />
        )}
        emptyState={
          <EmptyState
            icon={CopyCheckIcon}
            message="No likely duplicates"
            detail="To merge any two customers, select them in the customer list."
          />
        }
      />
    </Screen>
  );
}
