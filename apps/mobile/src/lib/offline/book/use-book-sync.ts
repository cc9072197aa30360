import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { ApiError, hasErrorCode } from "../../api/api-error";
import { subscribeToSocketEvent } from "../../realtime/socket-events";
import type { Account } from "../../session/account";
import { useAccount } from "../../session/account-context";

/** Lets the screen's own requests go first, and gathers a burst of changes into one sync. */
const SHORT_DELAY_MS = 1500;
/** Every device reconnects at once after a server restart. */
const RECONNECT_DELAY_MS = 5000;
/** After a failure, and for an event that the whole company may have received. */
const LONG_DELAY_MS = 20_000;
const MIN_INTERVAL_MS = 10_000;
const IDLE_INTERVAL_MS = 10 * 60_000;

type ScheduleSync = (minimumDelayMs: number) => void;

/** Returns the functions that unsubscribe. */
function subscribeToChanges(
  { book, outbox, queryClient }: Account,
  scheduleSync: ScheduleSync,
): (() => void)[] {
  const syncSoon = (): void => scheduleSync(SHORT_DELAY_MS);
  const syncSoonIf = (condition: boolean | undefined): void => {
    if (condition) syncSoon();
  };
  const hasCustomer = (id: string): boolean =>
    Boolean(book.snapshot.getValue()?.book.findCustomer(id));
  return [
    onlineManager.subscribe(() => scheduleSync(RECONNECT_DELAY_MS)),
    focusManager.subscribe(syncSoonIf),
    outbox.items.subscribe(syncSoon),
    queryClient.getMutationCache().subscribe((event) => {
      syncSoonIf(event.type === "updated" && event.action.type === "success");
    }),
    queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== "updated" || event.action.type !== "error") return;
      syncSoonIf(hasErrorCode(event.action.error, "not_found"));
    }),
    subscribeToSocketEvent("invitation:new", syncSoon),
    subscribeToSocketEvent("attendee:updated", syncSoon),
    subscribeToSocketEvent("event:changed", syncSoon),
    subscribeToSocketEvent("import:finished", () => scheduleSync(LONG_DELAY_MS)),
    subscribeToSocketEvent("opportunity:changed", () => scheduleSync(LONG_DELAY_MS)),
    subscribeToSocketEvent("notice:new", syncSoon),
    subscribeToSocketEvent("customer:claimed", ({ customerId }) =>
      syncSoonIf(hasCustomer(customerId)),
    ),
    subscribeToSocketEvent("customer:owner-changed", ({ customerIds }) =>
      scheduleSync(customerIds.some(hasCustomer) ? SHORT_DELAY_MS : LONG_DELAY_MS),
    ),
    subscribeToSocketEvent("opportunity:moved", ({ opportunityId }) => {
      const opportunities = book.snapshot.getValue()?.book.listOpportunities();
      syncSoonIf(opportunities?.some(({ id }) => id === opportunityId));
    }),
  ];
}

/** Syncs the book in the background for as long as the signed-in app is open. */
export function useBookSync(): void {
  const account = useAccount();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let dueTime = Infinity;
    let lastStartTime = -Infinity;
    let isStopped = false;

    // The random share spreads the syncs of devices that react to the same event.
    const scheduleSync: ScheduleSync = (minimumDelayMs) => {
      const delayMs = Math.max(
        minimumDelayMs * (1 + Math.random()),
        lastStartTime + MIN_INTERVAL_MS - performance.now(),
      );
      if (isStopped || performance.now() + delayMs >= dueTime) return;
      clearTimeout(timer);
      dueTime = performance.now() + delayMs;
      timer = setTimeout(() => void runSync(), delayMs);
    };
    const runSync = async (): Promise<void> => {
      dueTime = Infinity;
      if (!onlineManager.isOnline()) return;
      lastStartTime = performance.now();
      try {
        await account.book.syncBook();
        scheduleSync(IDLE_INTERVAL_MS);
      } catch (error) {
        scheduleSync(LONG_DELAY_MS);
        if (!(error instanceof ApiError)) throw error;
      }
    };

    const unsubscribers = subscribeToChanges(account, scheduleSync);
    scheduleSync(SHORT_DELAY_MS);
    return () => {
      isStopped = true;
      clearTimeout(timer);
      for (const unsubscribe of unsubscribers) unsubscribe();
    };
  }, [account]);
}
