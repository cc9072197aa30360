import type { SocketEvent, SocketPayloads } from "@roundbook/domain/socket-events";

type Subscription = { event: SocketEvent; handler: (payload: never) => void };

const subscriptions = new Set<Subscription>();

/** Listens across reconnects and sign-ins. Returns the function that removes `handler`. */
export function subscribeToSocketEvent<Event extends SocketEvent>(
  event: Event,
  handler: (payload: SocketPayloads[Event]) => void,
): () => void {
  const subscription = { event, handler };
  subscriptions.add(subscription);
  return () => subscriptions.delete(subscription);
}

export function dispatchSocketEvent(event: SocketEvent, payload: unknown): void {
  for (const subscription of subscriptions) {
    if (subscription.event === event) subscription.handler(payload as never);
  }
}
