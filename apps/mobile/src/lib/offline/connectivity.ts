import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import axios from "axios";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

const PROBE_TIMEOUT_MS = 8000;
const PROBE_INTERVAL_MS = 3000;

let healthUrl = "";
let isProbing = false;
let hasNetwork = true;
let probeTimer: ReturnType<typeof setTimeout> | undefined;

/** Decides "online" by the server's own answer, and repeats until the server is back. */
export async function checkServer(): Promise<void> {
  if (isProbing || !hasNetwork) return;
  isProbing = true;
  clearTimeout(probeTimer);
  const isReachable = await axios
    .get<{ status?: string } | null>(healthUrl, { timeout: PROBE_TIMEOUT_MS })
    .then(
      (response) => response.data?.status === "ok",
      () => false,
    );
  isProbing = false;
  onlineManager.setOnline(isReachable && hasNetwork);
  if (!isReachable) probeTimer = setTimeout(() => void checkServer(), PROBE_INTERVAL_MS);
}

export function startConnectivityMonitor(serverUrl: string): void {
  healthUrl = `${serverUrl}/health`;
  // netinfo's own probe polls a third party's host. Failed requests and the socket report an outage.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // This replaces TanStack Query's browser listeners, which trust navigator.onLine.
  onlineManager.setEventListener(() => undefined);
  NetInfo.addEventListener(({ isConnected }) => {
    hasNetwork = isConnected !== false;
    if (!hasNetwork) onlineManager.setOnline(false);
    else void checkServer();
  });
  AppState.addEventListener("change", (state) => focusManager.setFocused(state === "active"));
}

const subscribeToOnlineState = (listener: () => void): (() => void) =>
  onlineManager.subscribe(listener);

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}
