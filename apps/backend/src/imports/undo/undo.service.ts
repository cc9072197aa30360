import { Injectable } from "@nestjs/common";
import type { TransferKind } from "@roundbook/domain/transfer";
import type { Caller } from "../../access/caller.ts";
import { GroupsService } from "../../groups/groups.service.ts";
import type { JobContext } from "../jobs/job-runner.service.ts";
import { type Lookups, LookupsService } from "../lookups/lookups.service.ts";
import { MatchingRepository } from "../matching/matching.repository.ts";
import { RecordWriters } from "../records/record-writers.ts";
import { RecordsRepository } from "../records/records.repository.ts";
import { type ImportRecord, listCustomerIds, type RecordUpdate } from "../records/records.ts";
import { JournalRepository } from "./journal.repository.ts";
import { calculateFingerprint, type JournalEntry } from "./journal.ts";
import { isRestorable } from "./restorability.ts";

export type UndoOutcome = { undone: number; kept: number };

type UndoState = {
  lookups: Lookups;
  restoredCount: number;
  deletedIds: string[];
  keptIds: string[];
};

/** Replays an import's journal backwards. */
@Injectable()
export class UndoService {
  constructor(
    private readonly journal: JournalRepository,
    private readonly records: RecordsRepository,
    private readonly writers: RecordWriters,
    private readonly matching: MatchingRepository,
    private readonly lookups: LookupsService,
    private readonly groups: GroupsService,
  ) {}

  async runUndo(caller: Caller, { job, reportProgress }: JobContext): Promise<UndoOutcome> {
    await this.lookups.lockLookups(caller, job.kind);
    const lookups = await this.lookups.loadLookups(caller);
    const state: UndoState = { lookups, restoredCount: 0, deletedIds: [], keptIds: [] };
    const groupIds: string[] = [];

    const batchCount = await this.journal.countBatches(caller, job.id);
    for (let index = batchCount - 1; index >= 0; index--) {
      const batch = await this.journal.takeBatch(caller, job.id, index);
      await this.undoEntries(caller, job.kind, batch.records, state);
      await this.undoEntries(caller, "customers", batch.missingCustomers, state);
      groupIds.push(...batch.groupIds);
      await reportProgress(1 - index / batchCount);
    }

    await this.matching.deleteUndoneLinks(caller, job.id, state);
    for (const id of await this.writers.customers.listUnusedGroupIds(caller, groupIds)) {
      await this.groups.deleteGroup(caller, id);
    }
    return { undone: state.restoredCount + state.deletedIds.length, kept: state.keptIds.length };
  }

  private async undoEntries(
    caller: Caller,
    kind: TransferKind,
    entries: JournalEntry[],
    state: UndoState,
  ): Promise<void> {
    const customers = await this.records.loadRecords(
      caller,
      "customers",
      listCustomerIds(entries),
      "update",
    );
    const storedRecords = await this.records.loadRecords(
      caller,
      kind,
      entries.map(({ id }) => id),
      "update",
    );
    const updates: RecordUpdate<ImportRecord>[] = [];
    const createdRecords: ImportRecord[] = [];

    for (const { id, customerId, fingerprint, before } of entries.toReversed()) {
      const stored = storedRecords.get(id);
      if (stored?.isDeleted) continue;
      const parent = customerId ? customers.get(customerId) : stored;
      // An import logs visits in other people's names, so their author rule does not bar removal.
      const isAllowed =
        parent?.isEditable &&
        !parent.isDeleted &&
        (stored?.isEditable || (kind === "visits" && !before));
      if (!stored || !isAllowed || calculateFingerprint(kind, stored.record) !== fingerprint)
        state.keptIds.push(id);
      else if (!before) createdRecords.push(stored.record);
      else if (isRestorable(before, stored.record, state.lookups))
        updates.push({ before: stored.record, after: before });
      else state.keptIds.push(id);
    }

    const writer = this.writers.getWriter(kind);
    if (updates.length > 0) await writer.updateRecords(caller, updates, "An import was undone");
    state.restoredCount += updates.length;
    if (createdRecords.length === 0) return;
    const deletedIds = new Set(await writer.deleteUnusedRecords(caller, createdRecords));
    for (const { id } of createdRecords)
      (deletedIds.has(id) ? state.deletedIds : state.keptIds).push(id);
  }
}
