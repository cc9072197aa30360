import type { Page } from "playwright-core";
import { waitUntil } from "../../../apps/backend/testing/wait-until.ts";
import { Bucket } from "../../../apps/mobile/src/lib/offline/book/bucket.ts";

export function readStorageEntries(page: Page): Promise<[string, string][]> {
  return page.evaluate(() => Object.entries(localStorage));
}

/** Waits until a sync that started at `startTime` or later is stored. */
export async function waitForSync(page: Page, startTime = 0): Promise<void> {
  const isSyncedState = ([key, json]: [string, string]) =>
    key.endsWith(":book-state:current") && JSON.parse(json).syncedAt >= startTime;
  await waitUntil(async () => (await readStorageEntries(page)).some(isSyncedState), 60_000);
}

/** Everything in the browser's storage, with the book decompressed. */
export async function readStoredText(page: Page): Promise<string> {
  const texts = (await readStorageEntries(page)).map(([key, json]) => {
    if (!key.includes(":book:")) return json;
    const bucket = new Bucket(JSON.parse(json));
    return JSON.stringify([bucket.getCustomers(), bucket.getDetails(), bucket.getLists()]);
  });
  return texts.join("\n");
}
