import type { BucketPageDto } from "@roundbook/backend/sync/dto/bucket.dto";
import type { RecordIdsDto } from "@roundbook/backend/sync/dto/record-ids.dto";
import type { BookApi } from "../../offline/book/bucket-downloader";
import { type Credentials, sendRequest } from "../client";

const DOWNLOAD_TIMEOUT_MS = 90_000;

export type SyncApi = BookApi & { listVisibleIds: (ids: string[]) => Promise<string[]> };

/** `credentials` are bound, so a sync that outlives its session never fetches another user's book. */
export function createSyncApi(credentials: Credentials): SyncApi {
  return {
    getManifest: (digest) => sendRequest({ url: "/sync", params: { digest } }, credentials),
    listBuckets: async (indexes) => {
      const params = { indexes: indexes.join() };
      const request = { url: "/sync/buckets", params, timeout: DOWNLOAD_TIMEOUT_MS };
      return (await sendRequest<BucketPageDto>(request, credentials)).items;
    },
    listVisibleIds: async (ids) => {
      const request = { method: "POST", url: "/sync/visible-ids", data: { ids } };
      return (await sendRequest<RecordIdsDto>(request, credentials)).ids;
    },
  };
}
