import { animatedScreensModule } from "./features/shell/AnimatedRoutes";
import { sessionStore } from "./lib/session/session-store";

/** Lets the first screen and its requests go first. */
const PRELOAD_DELAY_MS = 1000;

// Metro reads the arguments of require.context while bundling, so they must be literals. The
// condition repeats asyncRoutes in app.json: only the web export has a chunk for each route.
export const routes =
  process.env.EXPO_OS === "web" && !__DEV__
    ? require.context("../app", true, /\.tsx$/, "lazy")
    : require.context("../app", true, /\.tsx$/);

// Keeps the layouts, Sign-in and Home in the entry bundle. A start then needs no chain of
// downloads, and expo-router finds a layout's unstable_settings, which it reads synchronously.
require.context("../app", true, /\/(_layout|sign-in|\(tabs\)\/index)\.tsx$/);

async function preloadScreens(): Promise<void> {
  const routePaths = process.env.EXPO_OS === "web" ? routes.keys() : [];
  // A chunk that fails here is requested again when its screen opens.
  await Promise.allSettled([
    ...routePaths.map((path) => routes(path)),
    animatedScreensModule.loadExports(),
  ]);
}

/** Loads the code of every screen in the background, so that no tap waits for it. */
export function preloadScreensAfterSignIn(): void {
  const unsubscribe = sessionStore.subscribe(() => {
    if (!sessionStore.getValue().account) return;
    unsubscribe();
    setTimeout(() => void preloadScreens(), PRELOAD_DELAY_MS);
  });
}
