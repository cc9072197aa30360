import type { OpportunityCardDto } from "@roundbook/backend/opportunities/dto/opportunity.dto";
import { useEffect, useMemo, useState } from "react";
import { Platform, type View } from "react-native";
import type Animated from "react-native-reanimated";
import {
  type AnimatedRef,
  type DerivedValue,
  type SharedValue,
  useAnimatedRef,
  useDerivedValue,
  useScrollOffset,
  useSharedValue,
} from "react-native-reanimated";
import { Store } from "@/lib/store";
import { type BoardLayout, findTargetIndex, type Point } from "./board-geometry";

/** Everything that changes while a card moves is a shared value, so moving renders nothing. */
export type BoardDrag = {
  layout: BoardLayout;
  frameRef: AnimatedRef<View>;
  scrollRef: AnimatedRef<Animated.ScrollView>;
  scrollOffset: SharedValue<number>;
  /** Null unless a card is being dragged. */
  pointer: SharedValue<Point | null>;
  /** The pointer's position inside the dragged card. */
  grabOffset: SharedValue<Point>;
  targetIndex: DerivedValue<number>;
  /** Changes only at the start and the end of a drag. */
  draggedCard: Store<OpportunityCardDto | undefined>;
};

/**
 * A browser fixes touch-action when a touch starts, and cards must allow panning. Once a drag has
 * begun, only cancelling touchmove keeps the browser from taking the touch over for scrolling.
 */
function useBrowserScrollLock({ frameRef, pointer }: BoardDrag): void {
  useEffect(() => {
    if (Platform.OS !== "web") return;
    const frame = frameRef.current as unknown as HTMLElement;
    const preventScroll = (event: TouchEvent): void => {
      if (pointer.get() && event.cancelable) event.preventDefault();
    };
    frame.addEventListener("touchmove", preventScroll, { passive: false });
    return () => frame.removeEventListener("touchmove", preventScroll);
  }, [frameRef, pointer]);
}

export function useBoardDrag(layout: BoardLayout): BoardDrag {
  const frameRef = useAnimatedRef<View>();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useScrollOffset(scrollRef);
  const pointer = useSharedValue<Point | null>(null);
  const grabOffset = useSharedValue({ x: 0, y: 0 });
  const [draggedCard] = useState(() => new Store<OpportunityCardDto | undefined>(undefined));
  const targetIndex = useDerivedValue(() => {
    const position = pointer.get();
    return position ? findTargetIndex(layout, position, scrollOffset.get()) : -1;
  });
  const drag = useMemo(
    () => ({
      layout,
      frameRef,
      scrollRef,
      scrollOffset,
      pointer,
      grabOffset,
      targetIndex,
      draggedCard,
    }),
    [layout, frameRef, scrollRef, scrollOffset, pointer, grabOffset, targetIndex, draggedCard],
  );
  useBrowserScrollLock(drag);
  return drag;
}
