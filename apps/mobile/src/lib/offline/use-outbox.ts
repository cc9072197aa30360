import { useEffect, useRef } from "react";
import { ApiError } from "../api/api-error";
import { REQUEST_TIMEOUT_MS } from "../api/client";
import { useAccount } from "../session/account-context";
import { useStore } from "../use-store";
import type { OutboxItem, QueuedWrite, Resource } from "./outbox-item";
import { applyPendingWrites, type WithSyncStatus } from "./pending-records";

type QueryData<Data> = { data: Data | undefined; dataUpdatedAt: number };

export function useUnsentItems(): OutboxItem[] {
  return useStore(useAccount().outbox.items).filter(({ status }) => status !== "sent");
}

/** The query's list with this device's queued writes applied. */
export function usePendingList<Item extends { id: string }>(
  resource: Resource,
  { data, dataUpdatedAt: fetchedAt }: QueryData<Item[]>,
  includesNewRecord?: (record: Item) => boolean,
): WithSyncStatus<Item>[] | undefined {
  const items = useStore(useAccount().outbox.items);
  const records = applyPendingWrites(data ?? [], items, { resource, fetchedAt, includesNewRecord });
  return data || records.length > 0 ? records : undefined;
}

/** The query's record with queued writes applied, also when it exists only on this device. */
export function usePendingRecord<Item extends { id: string }>(
  resource: Resource,
  recordId: string,
  { data, dataUpdatedAt }: QueryData<Item>,
): WithSyncStatus<Item> | undefined {
  return usePendingList<Item>(
    resource,
    { data: data && [data], dataUpdatedAt },
    ({ id }) => id === recordId,
  )?.[0];
}

/**
 * Returns the function that stores a write and, online, waits for its first attempt. A refusal is
 * thrown to the form, which still holds the text; if the form has closed, it stays in the outbox.
 */
export function useSubmitWrite(): (write: QueuedWrite) => Promise<void> {
  const { outbox } = useAccount();
  const isMounted = useRef(true);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  return async (write) => {
    const id = await outbox.enqueueWrite(write).catch((cause: unknown) => {
      throw new Error("This device has no space left to save. Free some space and try again.", {
        cause,
      });
    });
    await new Promise<void>((resolve) => {
      const timer = setTimeout(resolve, REQUEST_TIMEOUT_MS);
      void outbox.flushItems().then(() => {
        clearTimeout(timer);
        resolve();
      });
    });
    const refusal = outbox.findItem(id)?.error;
    if (refusal && isMounted.current) {
      await outbox.removeItems([id]);
      throw new ApiError(refusal);
    }
  };
}
