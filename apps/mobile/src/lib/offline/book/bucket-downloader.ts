import type { BucketDto } from "@roundbook/backend/sync/dto/bucket.dto";
import type { ManifestDto } from "@roundbook/backend/sync/dto/manifest.dto";
import { BOOK_LIMITS, combineDigests } from "@roundbook/domain/book";
import { Book } from "./book.ts";
import { Bucket } from "./bucket.ts";
import { runInSlices } from "./scheduling.ts";

export type BookApi = {
  getManifest: (digest: number) => Promise<ManifestDto>;
  listBuckets: (indexes: number[]) => Promise<BucketDto[]>;
};

export function getBookDigest(buckets: Iterable<Bucket>): number {
  return combineDigests([...buckets].map(({ stored }) => stored.digest));
}

/** Fetches the buckets that differ from the server's. After a failure it resumes where it stopped. */
export class BucketDownloader {
  private readonly downloadedBuckets = new Map<number, Bucket>();

  constructor(private readonly api: BookApi) {}

  async downloadBook(
    heldBuckets: readonly Bucket[],
  ): Promise<{ book: Book; accessVersion: string }> {
    const buckets = new Map([
      ...heldBuckets.map((bucket) => [bucket.stored.index, bucket] as const),
      ...this.downloadedBuckets,
    ]);
    const manifest = await this.api.getManifest(getBookDigest(buckets.values()));
    const { digests, accessVersion, ...coverage } = manifest;
    const staleIndexes: number[] = [];
    digests?.forEach((digest, index) => {
      if (digest === 0) buckets.delete(index);
      else if (digest !== buckets.get(index)?.stored.digest) staleIndexes.push(index);
    });

    while (staleIndexes.length > 0) {
      const page = await this.api.listBuckets(
        staleIndexes.splice(0, BOOK_LIMITS.bucketsPerRequest),
      );
      await runInSlices(page, (dto) => {
        const bucket = Bucket.fromDto(dto);
        buckets.set(dto.index, bucket);
        this.downloadedBuckets.set(dto.index, bucket);
      });
    }
    this.downloadedBuckets.clear();
    return { book: new Book([...buckets.values()], coverage), accessVersion };
  }
}
