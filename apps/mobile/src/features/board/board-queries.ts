import type {
  BoardColumnDto,
  BoardDto,
  BoardFiltersDto,
} from "@roundbook/backend/opportunities/dto/board.dto";
import type { OpportunityCardDto } from "@roundbook/backend/opportunities/dto/opportunity.dto";
import type { UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";
import type { QueryState } from "@/components/states/QueryFallback";
import { opportunitiesApi } from "@/lib/api/resources/opportunities";
import { useApiQuery, usePagedQuery } from "@/lib/api/use-api-query";
import { useEndlessScroll } from "@/lib/api/use-endless-scroll";

export function useBoardQuery(filters: BoardFiltersDto): UseQueryResult<BoardDto> {
  return useApiQuery({
    queryKey: ["board", filters],
    queryFn: () => opportunitiesApi.getBoard(filters),
  });
}

type ColumnCards = {
  cards: OpportunityCardDto[];
  loadMore: () => void;
  /** The state of the next page, when there is one. */
  nextPage?: QueryState;
};

/**
 * A column shows the board's first cards until it is scrolled. It then pages by itself from its
 * first card, so that a refresh, which changes the board's cursor, keeps the scroll position.
 */
export function useColumnCards(column: BoardColumnDto, filters: BoardFiltersDto): ColumnCards {
  const [isScrolled, setIsScrolled] = useState(false);
  const isPaging = isScrolled && column.nextCursor !== null;
  const query = usePagedQuery({
    queryKey: ["board-column", column.stageId, filters],
    fetchPage: (cursor) => opportunitiesApi.listColumnCards(column.stageId, { ...filters, cursor }),
    enabled: isPaging,
  });
  const { data, error, isFetching, hasNextPage, fetchNextPage } = query;
  const cards = data ?? column.items;
  const loadMore = useEndlessScroll(query, cards.length);
  if (!isPaging) return { cards: column.items, loadMore: () => setIsScrolled(true) };
  return {
    cards,
    loadMore,
    nextPage: !data || hasNextPage ? { error, isFetching, refetch: fetchNextPage } : undefined,
  };
}
