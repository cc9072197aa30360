import type { TestContext } from "node:test";
import { io, type Socket } from "socket.io-client";
import type { ApiClient } from "./api-client.ts";

export type TestSocket = { socket: Socket; received: { event: string; payload: unknown }[] };

/** Connects as `user` until the test ends, and records every event. Rejects when refused. */
export async function connectTestSocket(
  context: TestContext,
  user: ApiClient,
): Promise<TestSocket> {
  const socket = io(user.baseUrl, {
    auth: { token: user.token },
    transports: ["websocket"],
    forceNew: true,
    reconnection: false,
  });
  context.after(() => socket.close());
  const received: TestSocket["received"] = [];
  socket.onAny((event: string, payload: unknown) => received.push({ event, payload }));
  await new Promise<void>((resolve, reject) =>
    socket.on("connect", resolve).on("connect_error", reject),
  );
  return { socket, received };
}
