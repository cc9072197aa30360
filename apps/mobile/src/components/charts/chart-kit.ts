import { LazyModule } from "@/lib/lazy-module";

export const chartKitModule = new LazyModule(() => import("react-native-chart-kit/v2"));
