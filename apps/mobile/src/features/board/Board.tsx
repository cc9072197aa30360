import type {
  BoardColumnDto,
  BoardFiltersDto,
} from "@roundbook/backend/opportunities/dto/board.dto";
import type { OpportunityCardDto } from "@roundbook/backend/opportunities/dto/opportunity.dto";
import { memo, type ReactNode, useCallback, useDeferredValue, useMemo, useState } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useTheme } from "@/components/theme/use-theme";
import type { MoveRequest } from "../opportunities/MoveSheet";
import { useBoardDrag } from "./board-drag";
import { calculateLayout, COLUMN_GAP, type Size } from "./board-geometry";
import { BoardColumn } from "./BoardColumn";
import { DragOverlay } from "./DragOverlay";

const VISIBLE_PHONE_COLUMN_COUNT = 2;

type BoardProps = {
  columns: BoardColumnDto[];
  filters: BoardFiltersDto;
  onMove: (request: MoveRequest) => void;
};

/** A card stays in its column until the server has accepted its move. */
export const Board = memo(function Board({ columns, filters, onMove }: BoardProps): ReactNode {
  const { tw, isWide } = useTheme();
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const layout = useMemo(
    () => calculateLayout(size, columns.length, isWide),
    [size, columns.length, isWide],
  );
  const drag = useBoardDrag(layout);
  // The columns beyond the edge of a phone mount after the first paint.
  const mountedCount = useDeferredValue(Infinity, isWide ? Infinity : VISIBLE_PHONE_COLUMN_COUNT);
  const requestMove = useCallback(
    (opportunity: OpportunityCardDto, columnIndex?: number) => {
      const stageId = columnIndex === undefined ? undefined : columns[columnIndex]?.stageId;
      if (stageId !== opportunity.stageId) onMove({ opportunity, stageId });
    },
    [columns, onMove],
  );

  return (
    <GestureHandlerRootView style={[tw`flex-1`, { marginHorizontal: -layout.padding }]}>
      <View
        ref={drag.frameRef}
        collapsable={false}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        style={tw`flex-1 overflow-hidden`}
      >
        <Animated.ScrollView
          ref={drag.scrollRef}
          horizontal
          tabIndex={0}
          showsHorizontalScrollIndicator={isWide}
          snapToInterval={isWide ? undefined : layout.columnWidth + COLUMN_GAP}
          decelerationRate="fast"
          contentContainerStyle={[tw`pb-3`, { gap: COLUMN_GAP, paddingHorizontal: layout.padding }]}
        >
          {columns.slice(0, mountedCount).map((column, index) => (
            <BoardColumn
              key={column.stageId}
              column={column}
              index={index}
              filters={filters}
              drag={drag}
              onMove={requestMove}
            />
          ))}
        </Animated.ScrollView>
        <DragOverlay columns={columns} drag={drag} />
      </View>
    </GestureHandlerRootView>
  );
});
