import { useAccount } from "../../session/account-context";
import { useStore } from "../../use-store";

export type BookStatus = {
  /** The device's time in milliseconds. Undefined until the first sync has finished. */
  lastSyncedAt: number | undefined;
  /** Some of the user's records did not fit on the device. */
  isPartial: boolean;
};

export function useBookStatus(): BookStatus {
  const snapshot = useStore(useAccount().book.snapshot);
  return { lastSyncedAt: snapshot?.syncedAt, isPartial: snapshot?.book.isPartial ?? false };
}
