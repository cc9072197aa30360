import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import type { PagedQuery } from "@/lib/api/use-api-query";
import { FAB_CLEARANCE } from "../controls/Fab";
import { Card } from "../display/Card";
import { BookSubsetNote } from "../states/BookSubsetNote";
import { QueryFallback, type QueryState } from "../states/QueryFallback";
import { useTheme } from "../theme/use-theme";
import { useRefreshControl } from "./use-refresh-control";

type PagedListProps<Item> = {
  /** A plain query stands for a list that is loaded whole. */
  query: QueryState &
    Partial<
      Pick<
        PagedQuery<unknown>,
        "hasNextPage" | "isFetchingNextPage" | "fetchNextPage" | "isBookSubset"
      >
    >;
  /** `query.data`, or that list with queued writes applied. */
  items: readonly Item[] | undefined;
  /** Rows are recycled, so a row must keep no state of its own. */
  renderRow: (item: Item, index: number) => ReactNode;
  emptyState: ReactNode;
  /** Scrolls away with the rows. */
  header?: ReactElement;
};

/** A virtualized, endlessly scrolling list drawn as one card. For a Screen with layout "fixed". */
export function PagedList<Item extends { id: string }>({
  query,
  items,
  renderRow,
  emptyState,
  header,
}: PagedListProps<Item>): ReactNode {
  const { tw } = useTheme();
  const refreshControl = useRefreshControl();
  const { hasNextPage, isFetching, error, fetchNextPage } = query;
  const lastIndex = (items?.length ?? 0) - 1;

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <View
          style={tw.style(
            "overflow-hidden border-l border-r border-line bg-card",
            index === 0 && "rounded-t-xl border-t",
            index === lastIndex && "rounded-b-xl border-b",
          )}
        >
          {renderRow(item, index)}
        </View>
      )}
      onEndReached={() => {
        if (hasNextPage && !query.isFetchingNextPage) void fetchNextPage?.();
      }}
      onEndReachedThreshold={2}
      // By default the list would hide a new first row above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingBottom: FAB_CLEARANCE }}
      ListHeaderComponent={header}
      ListEmptyComponent={items ? <Card>{emptyState}</Card> : <QueryFallback query={query} />}
      ListFooterComponent={
        hasNextPage && fetchNextPage ? (
          <QueryFallback query={{ error, isFetching, refetch: fetchNextPage }} />
        ) : query.isBookSubset ? (
          <BookSubsetNote query={query} />
        ) : null
      }
    />
  );
}
