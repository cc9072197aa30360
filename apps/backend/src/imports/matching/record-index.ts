import { hash, randomUUID } from "node:crypto";
import type { ImportRecord } from "../records/records.ts";
import type { Signature } from "../rules/kind-rules.ts";
import type { Match, SourceLink } from "./match.ts";

type Candidate = Omit<Signature, "key"> & { id: string };

function buildKey(customerId: string | undefined, { key }: Signature): string {
  return hash("sha1", `${customerId}:${key}`, "base64");
}

/**
 * 0 when all details agree. A differing detail adds more than all later ones together. Infinity
 * when the two cannot be the same record.
 */
function calculateDistance(
  candidate: Candidate,
  { details, requiresFirstDetail }: Signature,
): number {
  const differences = details.map((detail, index) => detail !== candidate.details[index]);
  const [isFirstDifferent, ...laterDifferences] = differences;
  if (isFirstDifferent && (candidate.requiresFirstDetail || requiresFirstDetail)) {
    if (details[0] !== undefined || laterDifferences.includes(true)) return Infinity;
  }
  return differences.reduce((distance, isDifferent) => 2 * distance + Number(isDifferent), 0);
}

/**
 * Finds a row's contact, opportunity, visit or user by source id, else by content. A stored record
 * matches one row at most, so equal-looking rows stay separate records. Call addReference for every
 * row, then addRecord, then addLink.
 */
export class RecordIndex {
  private readonly candidatesByKey = new Map<string, Candidate[]>();
  private readonly idsBySourceId = new Map<string, string | undefined>();
  private readonly idsWithoutSourceId = new Set<string>();
  private readonly referencedIds = new Set<string>();
  private readonly countsByCustomerId = new Map<string | undefined, number>();

  addReference(sourceId: string): void {
    this.idsBySourceId.set(sourceId, undefined);
  }

  addRecord({ id, customerId }: ImportRecord, signature: Signature): void {
    const key = buildKey(customerId, signature);
    const candidate = {
      id,
      details: signature.details,
      requiresFirstDetail: signature.requiresFirstDetail,
    };
    const candidates = this.candidatesByKey.get(key);
    if (candidates) candidates.push(candidate);
    else this.candidatesByKey.set(key, [candidate]);
    this.idsWithoutSourceId.add(id);
    this.countRecord(customerId);
  }

  isReferenced(sourceId: string): boolean {
    return this.idsBySourceId.has(sourceId);
  }

  addLink({ sourceId, recordId }: SourceLink): void {
    this.idsWithoutSourceId.delete(recordId);
    if (!this.isReferenced(sourceId)) return;
    this.idsBySourceId.set(sourceId, recordId);
    this.referencedIds.add(recordId);
  }

  /** Includes the new records that were matched so far. */
  getRecordCount(customerId: string | undefined): number {
    return this.countsByCustomerId.get(customerId) ?? 0;
  }

  matchRecord(
    sourceId: string | undefined,
    customerId: string | undefined,
    signature: Signature,
  ): Match {
    const linkedId = sourceId && this.idsBySourceId.get(sourceId);
    if (linkedId) return { id: linkedId, isNew: false };

    const storedId = this.takeCandidate(
      buildKey(customerId, signature),
      signature,
      sourceId !== undefined,
    );
    const id = storedId ?? randomUUID();
    if (sourceId) this.idsBySourceId.set(sourceId, id);
    if (!storedId) this.countRecord(customerId);
    return { id, isNew: !storedId, unsavedSourceId: sourceId };
  }

  private takeCandidate(
    key: string,
    signature: Signature,
    hasSourceId: boolean,
  ): string | undefined {
    const candidates = this.candidatesByKey.get(key) ?? [];
    let best = { index: -1, distance: Infinity, firstDetail: "" };
    for (const [index, candidate] of candidates.entries()) {
      if (this.referencedIds.has(candidate.id)) continue;
      if (hasSourceId && !this.idsWithoutSourceId.has(candidate.id)) continue;
      const distance = calculateDistance(candidate, signature);
      if (distance === Infinity) continue;
      // A tie goes to the latest date, because a row without a date was stored with its import's.
      const [firstDetail = ""] = candidate.details;
      const winsTie = distance === best.distance && firstDetail > best.firstDetail;
      if (distance < best.distance || winsTie) best = { index, distance, firstDetail };
      if (distance === 0) break;
    }
    return best.index === -1 ? undefined : candidates.splice(best.index, 1)[0]?.id;
  }

  private countRecord(customerId: string | undefined): void {
    this.countsByCustomerId.set(customerId, this.getRecordCount(customerId) + 1);
  }
}
