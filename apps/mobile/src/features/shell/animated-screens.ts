// The screens that use reanimated, in one chunk with it. AnimatedRoutes.tsx loads it.
export { BoardScreen } from "../board/BoardScreen";
export { ScheduleScreen } from "../schedule/ScheduleScreen";
