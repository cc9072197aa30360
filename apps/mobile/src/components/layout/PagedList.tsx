import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { View } from "react-native";
import type { PagedQuery } from "@/lib/api/use-api-query";
import { useEndlessScroll } from "@/lib/api/use-endless-scroll";
import { FAB_CLEARANCE } from "../controls/Fab";
import { Card } from "../display/Card";
import { BookSubsetNote } from "../states/BookSubsetNote";
import { QueryFallback, type QueryState } from "../states/QueryFallback";
import { useTheme } from "../theme/use-theme";
import { useRefreshControl } from "./use-refresh-control";

// The default on a phone. The one in a browser is twice as far, which slows the first render.
const DRAW_DISTANCE = 250;

type PagedListProps<Item> = {
  /** A plain query stands for a list that is loaded whole. */
  query: QueryState &
    Partial<Pick<PagedQuery<unknown>, "hasNextPage" | "fetchNextPage" | "isBookSubset">>;
  /** `query.data`, or that list with queued writes applied. */
  items: readonly Item[] | undefined;
  /** Rows are recycled, so a row must keep no state of its own. */
  renderRow: (item: Item, index: number) => ReactNode;
  emptyState: ReactNode;
  /** Scrolls away with the rows. */
  header?: ReactElement;
  /** The list returns to its top when this changes, as for a new filter. */
  scrollKey?: string;
};

/** A virtualized, endlessly scrolling list drawn as one card. For a Screen with layout "fixed". */
export function PagedList<Item extends { id: string }>({
  query,
  items,
  renderRow,
  emptyState,
  header,
  scrollKey,
}: PagedListProps<Item>): ReactNode {
  const { tw } = useTheme();
  const refreshControl = useRefreshControl();
  const { hasNextPage, isFetching, error, fetchNextPage } = query;
  const itemCount = items?.length ?? 0;
  const handleEndReached = useEndlessScroll(query, itemCount);
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [scrollKey]);

  return (
    <FlashList
      ref={list}
      drawDistance={DRAW_DISTANCE}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <View
          style={tw.style(
            "overflow-hidden border-l border-r border-line bg-card",
            index === 0 && "rounded-t-xl border-t",
            index === itemCount - 1 && "rounded-b-xl border-b",
          )}
        >
          {renderRow(item, index)}
        </View>
      )}
      onEndReached={handleEndReached}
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
