import { hash } from "node:crypto";
import { Injectable } from "@nestjs/common";
import { BUCKET_COUNT, combineDigests, getBucketIndex } from "@roundbook/domain/book";
import type { Caller } from "../access/caller.ts";
import { BookScopeRepository } from "./book-scope.repository.ts";
import { BookRepository, type BookRow } from "./book.repository.ts";
import type { BucketDto, BucketPageDto, RecordKind } from "./dto/bucket.dto.ts";
import type { ManifestDto } from "./dto/manifest.dto.ts";
import { getEventWindow } from "./event-window.ts";
import { RecordAccessRepository } from "./record-access.repository.ts";

/** The digest derives from the rows sent, so a concurrent write cannot make the two disagree. */
function buildBucket(index: number, rowsByKind: Map<RecordKind, BookRow[]>): BucketDto {
  const rowDigests: number[] = [];
  const recordsByKind: Record<string, object[]> = {};
  for (const [kind, rows] of rowsByKind) {
    const bucketRows = rows.filter(({ bucketIndex }) => bucketIndex === index);
    recordsByKind[kind] = bucketRows.map(({ bucketIndex, rowDigest, ...record }) => record);
    for (const { rowDigest } of bucketRows) rowDigests.push(rowDigest);
  }
  return { index, digest: combineDigests(rowDigests), ...recordsByKind } as BucketDto;
}

@Injectable()
export class SyncService {
  constructor(
    private readonly scopes: BookScopeRepository,
    private readonly books: BookRepository,
    private readonly recordAccess: RecordAccessRepository,
  ) {}

  async getManifest(caller: Caller, heldDigest?: number): Promise<ManifestDto> {
    const accessVersion = await this.getAccessVersion(caller);
    const { ids, truncatedLists } = await this.scopes.getScope(caller);
    const digests = new Array<number>(BUCKET_COUNT).fill(0);
    for (const { bucketIndex, digest } of await this.books.listDigests(caller, ids)) {
      digests[bucketIndex] = digest;
    }
    const { start, end } = getEventWindow(caller);
    return {
      digests: combineDigests(digests) === heldDigest ? null : digests,
      eventsFrom: start.toISOString(),
      eventsTo: end.toISOString(),
      truncatedLists,
      accessVersion,
    };
  }

  async listBuckets(caller: Caller, indexes: number[]): Promise<BucketPageDto> {
    const { ids } = await this.scopes.getScope(caller);
    const isRequested = (id: string): boolean => indexes.includes(getBucketIndex(id));
    const customers = ids.customers.filter(isRequested);
    const events = ids.events.filter(isRequested);
    const rowsByKind = await this.books.listRows(caller, { ...ids, customers, events }, indexes);
    return { items: indexes.map((index) => buildBucket(index, rowsByKind)), nextCursor: null };
  }

  /** A hidden record and one that does not exist are left out alike. */
  listVisibleIds(caller: Caller, ids: string[]): Promise<string[]> {
    return this.recordAccess.listVisibleIds(caller, ids);
  }

  private async getAccessVersion(caller: Caller): Promise<string> {
    const changeCounts = await this.recordAccess.countAccessChanges(caller);
    const { sessionId, role, teamIds, today } = caller;
    const content = JSON.stringify([sessionId, role, teamIds?.toSorted(), today, changeCounts]);
    return hash("sha256", content, "base64url");
  }
}
