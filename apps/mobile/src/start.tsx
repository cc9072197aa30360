import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { setServerUrl } from "./lib/api/client";
import { startConnectivityMonitor } from "./lib/offline/connectivity";
import { type Services, ServicesContext } from "./lib/services";
import { followOtherTabs } from "./lib/session/session-store";

export function start(services: Services): void {
  setServerUrl(services.serverUrl);
  startConnectivityMonitor(services.serverUrl);
  followOtherTabs();
  const routes = require.context("../app");
  registerRootComponent(() => (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  ));
}
