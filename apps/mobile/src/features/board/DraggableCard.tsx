import type { OpportunityCardDto } from "@roundbook/backend/opportunities/dto/opportunity.dto";
import { router } from "expo-router";
import ArrowRightLeftIcon from "lucide-react-native/icons/arrow-right-left";
import { memo, type ReactNode, useSyncExternalStore } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useAnimatedRef } from "react-native-reanimated";
import { IconButton } from "@/components/controls/IconButton";
import { Touchable } from "@/components/controls/Touchable";
import { showToast } from "@/components/overlays/feedback";
import { useTheme } from "@/components/theme/use-theme";
import { useIsOnline } from "@/lib/offline/connectivity";
import type { BoardDrag } from "./board-drag";
import { CARD_MARGIN, CardContent } from "./CardContent";
import { DRAG_DELAY_MS, useCardGesture } from "./use-card-gesture";

// A long press cancels the tap. It must come first, or a browser would open the card on a drop.
const LONG_PRESS_DELAY_MS = DRAG_DELAY_MS - 60;

export type DraggableCardProps = {
  card: OpportunityCardDto;
  drag: BoardDrag;
  /** `columnIndex` is absent when the user has yet to choose the stage. */
  onMove: (card: OpportunityCardDto, columnIndex?: number) => void;
};

export const DraggableCard = memo(function DraggableCard({
  card,
  drag,
  onMove,
}: DraggableCardProps): ReactNode {
  const { tw } = useTheme();
  const isOnline = useIsOnline();
  const cardRef = useAnimatedRef<View>();
  const { draggedCard } = drag;
  const isDragged = useSyncExternalStore(
    draggedCard.subscribe,
    () => draggedCard.getValue()?.id === card.id,
  );
  const gesture = useCardGesture({ card, cardRef, drag, onDrop: onMove }).enabled(isOnline);

  return (
    <View style={[tw`py-1`, { paddingHorizontal: CARD_MARGIN }]}>
      <GestureDetector gesture={gesture} touchAction="manipulation">
        <View
          ref={cardRef}
          collapsable={false}
          style={tw.style(
            "rounded-xl border",
            isDragged ? "border-dashed border-input" : "border-solid border-line bg-card",
          )}
        >
          <View collapsable={false} style={isDragged && tw`opacity-0`}>
            <Touchable
              onPress={() => router.push(`/opportunities/${card.id}`)}
              delayLongPress={LONG_PRESS_DELAY_MS}
              onLongPress={() => {
                if (!isOnline) showToast("Moving a card needs a connection");
              }}
            >
              <CardContent card={card} />
            </Touchable>
            <View style={tw`absolute right-0 top-0`}>
              <IconButton
                icon={ArrowRightLeftIcon}
                size={16}
                color="muted"
                label={`Move ${card.title} to…`}
                isDisabled={!isOnline}
                onPress={() => onMove(card)}
              />
            </View>
          </View>
        </View>
      </GestureDetector>
    </View>
  );
});
