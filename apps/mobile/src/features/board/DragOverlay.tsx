import type { BoardColumnDto } from "@roundbook/backend/opportunities/dto/board.dto";
import type { OpportunityCardDto } from "@roundbook/backend/opportunities/dto/opportunity.dto";
import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { scrollTo, useAnimatedStyle, useFrameCallback } from "react-native-reanimated";
import { Text } from "@/components/display/Text";
import { TONES } from "@/components/display/tones";
import { SHADOWS } from "@/components/theme/palette";
import { useTheme } from "@/components/theme/use-theme";
import { useStore } from "@/lib/use-store";
import { STAGE_TONES } from "../stages/stage-display";
import type { BoardDrag } from "./board-drag";
import { DROP_ZONES_HEIGHT, getEdgeScrollSpeed } from "./board-geometry";
import { CARD_MARGIN, CardContent } from "./CardContent";

// After a stalled frame the board must not jump past a column.
const MAX_FRAME_DURATION_MS = 50;

function useEdgeScroll({ layout, pointer, scrollRef, scrollOffset }: BoardDrag): void {
  useFrameCallback(({ timeSincePreviousFrame }) => {
    const position = pointer.get();
    const duration = Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_DURATION_MS);
    const distance = position ? getEdgeScrollSpeed(layout, position) * duration : 0;
    if (distance !== 0) scrollTo(scrollRef, scrollOffset.get() + distance, 0, false);
  });
}

function DraggedCard({ card, drag }: { card: OpportunityCardDto; drag: BoardDrag }): ReactNode {
  const { tw } = useTheme();
  const { pointer, grabOffset, layout } = drag;
  useEdgeScroll(drag);
  const positionStyle = useAnimatedStyle(() => {
    const offset = grabOffset.get();
    const { x, y } = pointer.get() ?? offset;
    return {
      opacity: pointer.get() ? 1 : 0,
      transform: [{ translateX: x - offset.x }, { translateY: y - offset.y }, { rotate: "2.5deg" }],
    };
  });
  return (
    <Animated.View
      aria-hidden
      style={[
        tw`absolute left-0 top-0 rounded-xl border border-accent-mark bg-card`,
        SHADOWS.lifted,
        { width: layout.columnWidth - 2 * CARD_MARGIN },
        positionStyle,
      ]}
    >
      <CardContent card={card} />
    </Animated.View>
  );
}

function DropZone({
  column,
  index,
  drag,
}: {
  column: BoardColumnDto;
  index: number;
  drag: BoardDrag;
}): ReactNode {
  const { tw } = useTheme();
  const { targetIndex } = drag;
  const { text, fill } = TONES[STAGE_TONES[column.kind]];
  const highlightStyle = useAnimatedStyle(() => ({ opacity: targetIndex.get() === index ? 1 : 0 }));
  return (
    <View
      role="group"
      aria-label={`Drop on ${column.name}`}
      style={tw`flex-1 items-center justify-center rounded-lg border-2 border-dashed border-${text} bg-${fill} px-2`}
    >
      <Animated.View
        style={[tw`absolute -inset-0.5 rounded-lg border-4 border-${text}`, highlightStyle]}
      />
      <Text variant="strong" color={text} numberOfLines={1}>
        {column.name}
      </Text>
    </View>
  );
}

/** Drawn over the board during a drag, since a column clips its own cards. */
export function DragOverlay({
  columns,
  drag,
}: {
  columns: BoardColumnDto[];
  drag: BoardDrag;
}): ReactNode {
  const { tw } = useTheme();
  const card = useStore(drag.draggedCard);
  if (!card) return null;
  return (
    <View style={[tw`absolute inset-0 justify-end`, { pointerEvents: "none" }]}>
      <View
        style={[
          tw`flex-row gap-3 bg-page py-3`,
          { height: DROP_ZONES_HEIGHT, paddingHorizontal: drag.layout.padding },
        ]}
      >
        {columns.map(
          (column, index) =>
            column.kind !== "open" && (
              <DropZone key={column.stageId} column={column} index={index} drag={drag} />
            ),
        )}
      </View>
      <DraggedCard card={card} drag={drag} />
    </View>
  );
}
