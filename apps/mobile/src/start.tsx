import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { setServerUrl } from "./lib/api/client";
import { startClock } from "./lib/clock";
import { startConnectivityMonitor } from "./lib/offline/connectivity";
import { type Services, ServicesContext } from "./lib/services";
import { followOtherTabs } from "./lib/session/session-store";
import { preloadScreensAfterSignIn, routes } from "./routes";

export function start(services: Services): void {
  setServerUrl(services.serverUrl);
  startConnectivityMonitor(services.serverUrl);
  startClock();
  followOtherTabs();
  preloadScreensAfterSignIn();
  registerRootComponent(() => (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  ));
}
