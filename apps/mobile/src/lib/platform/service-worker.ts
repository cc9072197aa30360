import { Platform } from "react-native";

/** Lets the exported web app start with no signal. A phone build carries its own code. */
export function registerServiceWorker(): void {
  // Browsers offer service workers only on HTTPS and localhost.
  if (Platform.OS !== "web" || __DEV__ || !("serviceWorker" in navigator)) return;
  navigator.serviceWorker
    .register("/app/service-worker.js", { scope: "/", updateViaCache: "none" })
    // Without a connection it fails, and the next start tries again.
    .catch(() => undefined);
}
