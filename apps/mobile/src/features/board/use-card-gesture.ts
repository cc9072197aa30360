import type { OpportunityCardDto } from "@roundbook/backend/opportunities/dto/opportunity.dto";
import { useCallback, useEffect, useRef } from "react";
import type { View } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import { type AnimatedRef, measure } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { BoardDrag } from "./board-drag";
import { findTargetIndex } from "./board-geometry";

export const DRAG_DELAY_MS = 300;
// A drop zone can appear under a finger that has not moved, and releasing it then is no drop.
const MIN_DROP_DISTANCE = 16;

type CardGestureOptions = {
  card: OpportunityCardDto;
  cardRef: AnimatedRef<View>;
  drag: BoardDrag;
  onDrop: (card: OpportunityCardDto, columnIndex: number) => void;
};

/** Movement before the delay fails the gesture, which leaves the swipe to the scroll views. */
export function useCardGesture({ card, cardRef, drag, onDrop }: CardGestureOptions): PanGesture {
  const { layout, frameRef, scrollOffset, pointer, grabOffset, draggedCard } = drag;
  // A refresh during the drag can recycle this component for another card, or unmount it.
  const startedCard = useRef<OpportunityCardDto>(undefined);

  const clearDrag = useCallback(() => {
    if (!startedCard.current) return;
    startedCard.current = undefined;
    pointer.set(null);
    draggedCard.setValue(undefined);
  }, [pointer, draggedCard]);
  useEffect(() => clearDrag, [clearDrag]);

  const startDrag = (): void => {
    startedCard.current = card;
    draggedCard.setValue(card);
  };
  const finishDrag = (columnIndex: number): void => {
    if (startedCard.current && columnIndex >= 0) onDrop(startedCard.current, columnIndex);
    clearDrag();
  };

  return Gesture.Pan()
    .activateAfterLongPress(DRAG_DELAY_MS)
    .maxPointers(1)
    .onStart(({ x, y }) => {
      const frame = measure(frameRef);
      const origin = measure(cardRef);
      if (!frame || !origin) return;
      grabOffset.set({ x, y });
      pointer.set({ x: origin.pageX - frame.pageX + x, y: origin.pageY - frame.pageY + y });
      scheduleOnRN(startDrag);
    })
    .onChange(({ changeX, changeY }) => {
      const position = pointer.get();
      if (position) pointer.set({ x: position.x + changeX, y: position.y + changeY });
    })
    .onEnd(({ translationX, translationY }, isCompleted) => {
      const position = pointer.get();
      const isDrop =
        isCompleted && position && Math.hypot(translationX, translationY) >= MIN_DROP_DISTANCE;
      scheduleOnRN(finishDrag, isDrop ? findTargetIndex(layout, position, scrollOffset.get()) : -1);
    });
}
