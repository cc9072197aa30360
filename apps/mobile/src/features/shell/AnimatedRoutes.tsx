import type { ReactNode } from "react";
import { Spinner } from "@/components/states/Spinner";
import { LazyModule, useLazyModule } from "@/lib/lazy-module";
import { ErrorScreen } from "./ErrorScreen";

export const animatedScreensModule = new LazyModule(() => import("./animated-screens"));

function AnimatedScreen({ name }: { name: "BoardScreen" | "ScheduleScreen" }): ReactNode {
  const { exports: screens, hasFailed } = useLazyModule(animatedScreensModule);
  const LoadedScreen = screens?.[name];
  if (LoadedScreen) return <LoadedScreen />;
  return hasFailed ? <ErrorScreen /> : <Spinner />;
}

export function BoardRoute(): ReactNode {
  return <AnimatedScreen name="BoardScreen" />;
}

export function ScheduleRoute(): ReactNode {
  return <AnimatedScreen name="ScheduleScreen" />;
}
