import { useEffect, useRef } from "react";
import { ApiError } from "../api/api-error";
import { REQUEST_TIMEOUT_MS } from "../api/client";
import { useAccount } from "../session/account-context";
import { useStore } from "../use-store";
import type { Outbox } from "./outbox";
import { isUnsent, type OutboxItem, type QueuedWrite, type Resource } from "./outbox-item";
import { applyPendingWrites, type WithSyncStatus } from "./pending-records";

type QueryData<Data> = { data: Data | undefined; dataUpdatedAt: number };

export function useUnsentItems(): OutboxItem[] {
  return useStore(useAccount().outbox.items).filter(isUnsent);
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

export function throwStorageFullError(cause: unknown): never {
  throw new Error("This device has no space left to save. Free some space and try again.", {
    cause,
  });
}

/** Flushes, for at most one request's timeout. Resolves with the item's refusal, if it gets one. */
export async function attemptItem(outbox: Outbox, id: string): Promise<ApiError | undefined> {
  await new Promise<void>((resolve) => {
    const timer = setTimeout(resolve, REQUEST_TIMEOUT_MS);
    void outbox.flushItems().then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
  const item = outbox.items.findEntry(id);
  return item?.status === "refused" && item.error ? new ApiError(item.error) : undefined;
}

/**
 * Returns the function that stores a write and, online, waits for its first attempt. A refusal is
 * thrown to the form, which still holds the text; if the form has closed, it stays in the outbox.
 * A form with a draft passes its `draftKey`, so that queued text is never restored a second time.
 */
export function useSubmitWrite(draftKey = ""): (write: QueuedWrite) => Promise<void> {
  const { outbox, drafts } = useAccount();
  const isMounted = useRef(true);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  return async (write) => {
    const savedAt = drafts.findEntry(draftKey)?.savedAt;
    const draft = savedAt ? { id: draftKey, savedAt } : undefined;
    const id = await outbox.enqueueWrite({ ...write, draft }).catch(throwStorageFullError);
    const refusal = await attemptItem(outbox, id);
    if (refusal && isMounted.current) {
      await outbox.items.removeEntries([id]);
      // Items that were queued behind it are no longer blocked.
      void outbox.flushItems();
      throw refusal;
    }
  };
}
