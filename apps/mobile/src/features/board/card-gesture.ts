import type { View } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import { type AnimatedRef, measure } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { BoardDrag } from "./board-drag";
import { findTargetIndex } from "./board-geometry";

export const DRAG_DELAY_MS = 300;

type DragHandlers = {
  onStart: () => void;
  /** `columnIndex` is -1 when the drag was cancelled or ended outside the board. */
  onEnd: (columnIndex: number) => void;
};

/** Movement before the delay fails the gesture, which leaves the swipe to the scroll views. */
export function createCardGesture(
  { layout, frameRef, scrollOffset, pointer, grabOffset }: BoardDrag,
  cardRef: AnimatedRef<View>,
  { onStart, onEnd }: DragHandlers,
): PanGesture {
  return Gesture.Pan()
    .activateAfterLongPress(DRAG_DELAY_MS)
    .maxPointers(1)
    .onStart(({ x, y }) => {
      const frame = measure(frameRef);
      const card = measure(cardRef);
      if (!frame || !card) return;
      grabOffset.set({ x, y });
      pointer.set({ x: card.pageX - frame.pageX + x, y: card.pageY - frame.pageY + y });
      scheduleOnRN(onStart);
    })
    .onChange(({ changeX, changeY }) => {
      const position = pointer.get();
      if (position) pointer.set({ x: position.x + changeX, y: position.y + changeY });
    })
    .onEnd((_event, isCompleted) => {
      const position = pointer.get();
      pointer.set(null);
      scheduleOnRN(
        onEnd,
        isCompleted && position ? findTargetIndex(layout, position, scrollOffset.get()) : -1,
      );
    });
}
