import type {
  BoardColumnDto,
  BoardFiltersDto,
} from "@roundbook/backend/opportunities/dto/board.dto";
import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { Badge } from "@/components/display/Badge";
import { Text } from "@/components/display/Text";
import { useRefreshControl } from "@/components/layout/use-refresh-control";
import { EmptyState } from "@/components/states/EmptyState";
import { QueryFallback } from "@/components/states/QueryFallback";
import { useTheme } from "@/components/theme/use-theme";
import { formatCount, formatMoney, formatNumber } from "@/lib/format/numbers";
import { joinDetails } from "@/lib/format/text";
import { useSession } from "@/lib/session/account-context";
import { STAGE_TONES } from "../stages/stage-display";
import { useColumnCards } from "./board-queries";
import { DraggableCard, type DraggableCardProps } from "./DraggableCard";

type ColumnProps = { column: BoardColumnDto; filters: BoardFiltersDto };

function ColumnHeader({ column, filters }: ColumnProps): ReactNode {
  const { tw } = useTheme();
  const { currency } = useSession().company;
  const { name, percent, kind, count, total } = column;
  const countText =
    kind === "open" || filters.closeMonth
      ? formatCount(count, "opportunity", "opportunities")
      : `${formatNumber(count)} this month`;
  return (
    <View style={tw`gap-0.5 border-b border-line p-3`}>
      <View style={tw`flex-row items-center gap-2`}>
        <Text variant="strong" role="heading" aria-level={2} numberOfLines={1} style={tw`flex-1`}>
          {name}
        </Text>
        <Badge label={`${percent}%`} tone={STAGE_TONES[kind]} />
      </View>
      <Text variant="meta">{joinDetails([formatMoney(total, currency), countText])}</Text>
    </View>
  );
}

function EmptyColumn({
  filters,
  isFirst,
}: {
  filters: BoardFiltersDto;
  isFirst: boolean;
}): ReactNode {
  if (Object.values(filters).some(Boolean)) return <EmptyState message="No matches" />;
  const detail = isFirst ? "Add one with the + button." : "Press and hold a card to drag it here.";
  return <EmptyState message="No opportunities" detail={detail} />;
}

export function BoardColumn({
  column,
  filters,
  index,
  drag,
  onMove,
}: ColumnProps & Omit<DraggableCardProps, "card"> & { index: number }): ReactNode {
  const { tw } = useTheme();
  const { cards, loadMore, nextPage } = useColumnCards(column, filters);
  const refreshControl = useRefreshControl();
  const { targetIndex, layout } = drag;
  const highlightStyle = useAnimatedStyle(() => ({ opacity: targetIndex.get() === index ? 1 : 0 }));

  return (
    <View
      role="region"
      aria-label={column.name}
      style={[
        tw`overflow-hidden rounded-xl border border-line bg-fill`,
        { width: layout.columnWidth },
      ]}
    >
      <ColumnHeader column={column} filters={filters} />
      <FlashList
        data={cards}
        keyExtractor={(card) => card.id}
        renderItem={({ item }) => <DraggableCard card={item} drag={drag} onMove={onMove} />}
        onEndReached={loadMore}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={tw`py-1.5`}
        ListEmptyComponent={<EmptyColumn filters={filters} isFirst={index === 0} />}
        ListFooterComponent={nextPage && <QueryFallback query={nextPage} />}
      />
      <Animated.View
        style={[
          tw`absolute inset-0 rounded-xl border-2 border-accent-mark`,
          { pointerEvents: "none" },
          highlightStyle,
        ]}
      />
    </View>
  );
}
