import { randomUUID } from "node:crypto";
import type { TestContext } from "node:test";
import { ApiError } from "../../../../apps/mobile/src/lib/api/api-error.ts";
import { JsonStorage } from "../../../../apps/mobile/src/lib/offline/json-storage.ts";
import {
  parseOutboxItem,
  UNSENT_VERSION,
} from "../../../../apps/mobile/src/lib/offline/outbox-item.ts";
import { Outbox } from "../../../../apps/mobile/src/lib/offline/outbox.ts";
import { MemoryStorage } from "./memory-storage.ts";

export const STORAGE_PREFIX = "roundbook:v1:outbox:";

/** The real Outbox over `storage`. `requests` lists what it sent, and `respond` answers. */
export async function openOutbox(
  test: TestContext,
  { storage = new MemoryStorage(), respond = (_request) => undefined, ...dependencies } = {},
) {
  const requests = [];
  const outbox = new Outbox({
    storage: new JsonStorage(storage, "outbox", parseOutboxItem),
    sendRequest: async (request) => {
      requests.push(request);
      return respond(request);
    },
    freeStorage: async () => undefined,
    generateId: randomUUID,
    isOnline: () => true,
    onSent: () => undefined,
    ...dependencies,
  });
  test.after(() => outbox.stop());
  await outbox.loadItems();
  return {
    outbox,
    storage,
    requests,
    listRequestPaths: () => requests.map(({ path }) => path),
    listStatuses: () => outbox.items.getValue().map(({ status }) => status),
    enqueueWrites: (...writes) => Promise.all(writes.map((write) => outbox.enqueueWrite(write))),
  };
}

export function buildCreation(recordId: string, dependsOn: string[] = []) {
  const previews = [{ resource: "visit", recordId, fields: { id: recordId }, isNew: true }];
  const request = { method: "POST", path: recordId, body: { id: recordId } };
  return { ...request, resource: "visit", recordId, dependsOn, title: recordId, previews };
}

export function buildEdit(recordId: string, updatedAt = UNSENT_VERSION) {
  const request = { method: "PATCH", path: `${recordId}/edit`, body: { updatedAt } };
  return { ...request, resource: "visit", recordId, title: recordId, previews: [] };
}

/** A `respond` that answers `status` for one path, and success for the rest. */
export function failPath(failingPath: string, status: number) {
  return ({ path }) => {
    if (path === failingPath) throw new ApiError({ status, code: "internal", message: "Failed" });
  };
}
