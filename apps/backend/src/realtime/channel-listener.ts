import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { escapeIdentifier, type Pool } from "pg";

const RECONNECT_DELAY_MS = 1000;

type Subscription = {
  channel: string;
  signal: AbortSignal;
  /** Called after every connection. Notifications sent before it are lost. */
  onListening: () => void;
  onNotification: (payload: string) => void;
};

async function listenUntilDisconnected(pool: Pool, subscription: Subscription): Promise<void> {
  const client = await pool.connect();
  try {
    client.on("notification", ({ payload = "" }) => subscription.onNotification(payload));
    await client.query(`LISTEN ${escapeIdentifier(subscription.channel)}`);
    subscription.onListening();
    await once(client, "end", { signal: subscription.signal });
  } finally {
    client.release(true);
  }
}

/** Listens on a PostgreSQL channel, across database restarts, until `signal` aborts. */
export async function listenOnChannel(pool: Pool, subscription: Subscription): Promise<void> {
  while (!subscription.signal.aborted) {
    // The pool logs the lost connection.
    await listenUntilDisconnected(pool, subscription).catch(() => undefined);
    await sleep(RECONNECT_DELAY_MS, undefined, { ref: false });
  }
}
