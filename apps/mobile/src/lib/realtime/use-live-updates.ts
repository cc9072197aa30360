import type { SocketEvent } from "@roundbook/domain/socket-events";
import { useEffect } from "react";
import { io } from "socket.io-client";
import { refreshQueries } from "../api/query-client";
import { checkServer, useIsOnline } from "../offline/connectivity";
import { useServices } from "../services";
import { useAccount } from "../session/account-context";
import { refreshSession } from "../session/session-store";
import { dispatchSocketEvent } from "./socket-events";

const REFRESH_DELAY_MS = 150;
const REFUSED_RETRY_DELAY_MS = 5000;

/** Keeps a socket open while online, and refreshes the focused screen on events and reconnects. */
export function useLiveUpdates(): void {
  const { serverUrl } = useServices();
  const { credentials, queryClient } = useAccount();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return;
    // WebSocket only: long polling would need sticky sessions behind a load balancer.
    const socket = io(serverUrl, {
      auth: { token: credentials.token },
      transports: ["websocket"],
      reconnectionDelayMax: 30_000,
      forceNew: true,
    });
    let refreshTimer: ReturnType<typeof setTimeout> | undefined;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    const scheduleRefresh = (): void => {
      refreshTimer ??= setTimeout(() => {
        refreshTimer = undefined;
        void refreshQueries(queryClient);
      }, REFRESH_DELAY_MS);
    };
    const handleConnectionLoss = (): void => {
      void checkServer();
      // socket.io reconnects by itself, with backoff, unless the server refused or closed the socket.
      if (socket.active) return;
      void refreshSession();
      retryTimer = setTimeout(() => socket.connect(), REFUSED_RETRY_DELAY_MS);
    };

    socket.on("connect", () => {
      void refreshSession();
      scheduleRefresh();
    });
    socket.on("connect_error", handleConnectionLoss).on("disconnect", handleConnectionLoss);
    socket.onAny((event: SocketEvent, payload: unknown) => {
      dispatchSocketEvent(event, payload);
      scheduleRefresh();
    });

    return () => {
      socket.off().close();
      clearTimeout(refreshTimer);
      clearTimeout(retryTimer);
    };
  }, [serverUrl, credentials, queryClient, isOnline]);
}
