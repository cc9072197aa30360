import { randomUUID } from "node:crypto";
import { foldText } from "@roundbook/domain/search";
import { refuseRow } from "../values/row-error.ts";
import type { CustomerReference } from "./customer-reference.ts";
import type { Match, SourceLink } from "./match.ts";

export type CustomerKeys = {
  id: string;
  name: string;
  taxId: string | null;
  isDeleted: boolean;
  mergedIntoId: string | null;
  isSurvivorVisible: boolean;
};

type Entry = Match & { nameKey?: string; taxKey?: string; hasSourceId?: boolean };

// More customers than this under one key are ambiguous anyway; the cap keeps matching linear.
const MAX_ENTRIES_PER_KEY = 50;

function buildNameKey(name: string | undefined): string | undefined {
  return (
    name &&
    `name:${foldText(name)
      .replace(/[\s.,]+/g, " ")
      .trim()}`
  );
}

/** Placeholders such as "n/a" and "000" identify nobody. */
function buildTaxKey(taxId: string | null | undefined): string | undefined {
  return taxId && /[1-9]/.test(taxId)
    ? `tax:${foldText(taxId).replace(/[^\p{L}\p{N}]/gu, "")}`
    : undefined;
}

function buildMergeKey({ name, taxId }: { name?: string; taxId?: string | null }): string {
  return [buildNameKey(name), buildTaxKey(taxId)].join("\n");
}

/**
 * Finds a row's customer by source id, else by tax ID, else by name. It holds only the customers
 * that the file can mean, so call addReference for every row, then addCustomer, then addLink.
 */
export class CustomerIndex {
  /** For the rows that an earlier import's source id identified: whether the names agreed. */
  readonly nameAgreements = new Map<string, boolean>();
  private readonly entriesById = new Map<string, Entry>();
  private readonly entriesByKey = new Map<string, Entry[] | undefined>();
  private readonly entriesBySourceId = new Map<string, Entry | undefined>();
  private readonly survivorIds = new Map<string, string>();
  private readonly survivorIdsByMergeKey = new Map<string, string>();
  private readonly mergedSourceIds = new Set<string>();

  addReference({ sourceId, name, taxId }: CustomerReference): void {
    if (sourceId) this.entriesBySourceId.set(sourceId, undefined);
    for (const key of [buildNameKey(name), buildTaxKey(taxId)]) {
      if (key) this.entriesByKey.set(key, undefined);
    }
  }

  addCustomer({ id, name, taxId, isDeleted, mergedIntoId, isSurvivorVisible }: CustomerKeys): void {
    if (mergedIntoId) this.survivorIds.set(id, mergedIntoId);
    if (mergedIntoId && isSurvivorVisible) {
      // A row names the merged customer with its tax ID or without one.
      for (const key of [buildMergeKey({ name }), buildMergeKey({ name, taxId })])
        this.survivorIdsByMergeKey.set(key, mergedIntoId);
    }
    if (isDeleted) return;
    const entry = { id, isNew: false, nameKey: buildNameKey(name), taxKey: buildTaxKey(taxId) };
    if (this.indexEntry(entry)) this.entriesById.set(id, entry);
  }

  isReferenced(sourceId: string): boolean {
    return this.entriesBySourceId.has(sourceId);
  }

  addLink({ sourceId, recordId }: SourceLink): void {
    const id = this.survivorIds.get(recordId) ?? recordId;
    const entry = this.entriesById.get(id) ?? { id, isNew: false };
    entry.hasSourceId = true;
    if (!this.isReferenced(sourceId)) return;
    this.entriesById.set(id, entry);
    this.entriesBySourceId.set(sourceId, entry);
    if (id !== recordId) this.mergedSourceIds.add(sourceId);
  }

  listStoredIds(): string[] {
    return [...new Set([...this.entriesById.keys(), ...this.survivorIdsByMergeKey.values()])];
  }

  isMerged(reference: CustomerReference): boolean {
    return (
      this.mergedSourceIds.has(reference.sourceId ?? "") ||
      this.findSurvivorId(reference) !== undefined
    );
  }

  /** Rows with one source id get the same object. Without a name, there is no new customer. */
  matchCustomer({ sourceId, name, taxId }: CustomerReference): Match | undefined {
    const keys = { nameKey: buildNameKey(name), taxKey: buildTaxKey(taxId) };
    const linked = sourceId ? this.entriesBySourceId.get(sourceId) : undefined;
    if (linked) {
      if (name && !linked.isNew)
        this.nameAgreements.set(linked.id, linked.nameKey === keys.nameKey);
      return linked;
    }

    const survivorId = this.findSurvivorId({ sourceId, name, taxId });
    if (survivorId) return { id: survivorId, isNew: false };

    const found = this.findByKeys(keys, sourceId !== undefined);
    if (!found && !name) return undefined;
    const entry: Entry = found ?? { id: randomUUID(), isNew: true, ...keys };
    entry.taxKey ??= keys.taxKey;
    this.indexEntry(entry);
    if (sourceId) {
      entry.hasSourceId = true;
      entry.unsavedSourceId = sourceId;
      this.entriesBySourceId.set(sourceId, entry);
    }
    return entry;
  }

  /** For a row without a source id whose name only a merged customer has. */
  private findSurvivorId({ sourceId, name, taxId }: CustomerReference): string | undefined {
    if (sourceId || this.survivorIdsByMergeKey.size === 0) return undefined;
    const survivorId = this.survivorIdsByMergeKey.get(buildMergeKey({ name, taxId }));
    const keys = { nameKey: buildNameKey(name), taxKey: buildTaxKey(taxId) };
    return survivorId && this.findByKeys(keys, false)?.nameKey !== keys.nameKey
      ? survivorId
      : undefined;
  }

  private findByKeys({ nameKey, taxKey }: Partial<Entry>, hasSourceId: boolean): Entry | undefined {
    const listEntries = (key = ""): Entry[] =>
      (this.entriesByKey.get(key) ?? []).filter((entry) => !(hasSourceId && entry.hasSourceId));
    const sameTaxId = listEntries(taxKey);
    const sameName = listEntries(nameKey).filter((entry) => !taxKey || !entry.taxKey);
    const sameBoth = sameTaxId.filter((entry) => entry.nameKey === nameKey);
    const [entry, otherEntry] =
      [sameBoth, sameTaxId, sameName].find(({ length }) => length > 0) ?? [];
    if (otherEntry)
      refuseRow(
        "More than one customer matches this row. Add a tax ID or an ID that tells them apart.",
      );
    return entry;
  }

  /** Returns false when the file has none of the entry's keys. */
  private indexEntry(entry: Entry): boolean {
    const keys = [entry.nameKey ?? "", entry.taxKey ?? ""].filter((key) =>
      this.entriesByKey.has(key),
    );
    for (const key of keys) {
      const entries = this.entriesByKey.get(key);
      if (!entries) this.entriesByKey.set(key, [entry]);
      else if (entries.length < MAX_ENTRIES_PER_KEY && !entries.includes(entry))
        entries.push(entry);
    }
    return keys.length > 0;
  }
}
