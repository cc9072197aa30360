import type { IsoDate } from "@roundbook/domain/dates";
import { MotiView } from "moti";
import { type PropsWithChildren, type ReactNode, useLayoutEffect, useRef } from "react";
import { View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import { useTheme } from "@/components/theme/use-theme";
import { SCHEDULE_VIEWS, type ScheduleView } from "./schedule-ranges";

const DURATION_MS = 220;
const ZOOM_STEP = 0.08;
const SLIDE_DISTANCE = 32;

type ViewTransitionProps = PropsWithChildren<{ view: ScheduleView; periodStart: IsoDate }>;

function animateBetween(from: number, to: number): number {
  return withSequence(
    withTiming(from, { duration: 0 }),
    withTiming(to, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) }),
  );
}

/** Zooms in towards a day and out towards a month, and slides between periods of one view. */
export function ViewTransition({ view, periodStart, children }: ViewTransitionProps): ReactNode {
  const { tw } = useTheme();
  const scale = useSharedValue(1);
  const translateX = useSharedValue(0);
  const previous = useRef({ view, periodStart });

  useLayoutEffect(() => {
    const zoomDirection = Math.sign(
      SCHEDULE_VIEWS.indexOf(view) - SCHEDULE_VIEWS.indexOf(previous.current.view),
    );
    const slideDirection = Math.sign(periodStart.localeCompare(previous.current.periodStart));
    if (zoomDirection !== 0) scale.set(animateBetween(1 + zoomDirection * ZOOM_STEP, 1));
    else if (slideDirection !== 0)
      translateX.set(animateBetween(slideDirection * SLIDE_DISTANCE, 0));
    previous.current = { view, periodStart };
  }, [view, periodStart, scale, translateX]);

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: translateX.get() }, { scale: scale.get() }],
  }));

  return (
    <View style={tw`flex-1 overflow-hidden`}>
      <Animated.View style={[tw`flex-1`, animatedStyle]}>
        <MotiView
          key={`${view}:${periodStart}`}
          from={{ opacity: 0 }}
          animate={{ opacity: 1 }}
          transition={{ type: "timing", duration: DURATION_MS }}
          style={tw`flex-1`}
        >
          {children}
        </MotiView>
      </Animated.View>
    </View>
  );
}
