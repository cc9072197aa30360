/** The offline book is synced and stored in buckets. A change needs a new storage format version. */
export const BUCKET_COUNT = 128;

export const BOOK_LIMITS = {
  bucketsPerRequest: 32,
  /** Of customers, and of the user's events, opportunities and follow-ups, each. */
  recordsPerList: 4000,
  visitsPerCustomer: 3,
  eventDays: 60,
  idsPerVisibilityCheck: 5000,
};

export const BOOK_LISTS = ["customers", "events", "opportunities", "followUps"] as const;

export type BookList = (typeof BOOK_LISTS)[number];

/** By the id's last byte, which is random in time-ordered UUIDs too. */
export function getBucketIndex(id: string): number {
  return Number.parseInt(id.slice(-2), 16) % BUCKET_COUNT;
}

/** The digest of a set, whatever its order. An empty set has the digest 0. */
export function combineDigests(digests: readonly number[]): number {
  return Number(digests.reduce((result, digest) => result ^ BigInt(digest), 0n));
}
