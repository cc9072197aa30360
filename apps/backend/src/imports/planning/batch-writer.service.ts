import { Injectable } from "@nestjs/common";
import type { Caller } from "../../access/caller.ts";
import { GroupsService } from "../../groups/groups.service.ts";
import type { ImportInput } from "../import-input.ts";
import { MatchingRepository } from "../matching/matching.repository.ts";
import { RecordWriters } from "../records/record-writers.ts";
import { JournalRepository } from "../undo/journal.repository.ts";
import { buildJournalBatch } from "../undo/journal.ts";
import type { BatchPlan } from "./batch-planner.ts";

@Injectable()
export class BatchWriterService {
  constructor(
    private readonly writers: RecordWriters,
    private readonly groups: GroupsService,
    private readonly matching: MatchingRepository,
    private readonly journal: JournalRepository,
  ) {}

  async writeBatch(
    caller: Caller,
    importId: string,
    { kind, file: { source } }: ImportInput,
    plan: BatchPlan,
  ): Promise<void> {
    const { missingCustomers, inserts, updates } = plan;
    const writer = this.writers.getWriter(kind);
    for (const group of plan.groups) await this.groups.createGroup(caller, group);
    if (missingCustomers.length > 0)
      await this.writers.customers.insertRecords(caller, missingCustomers);
    if (inserts.length > 0) await writer.insertRecords(caller, inserts);
    if (updates.length > 0) await writer.updateRecords(caller, updates, "Changed by an import");
    await this.matching.insertLinks(
      caller,
      importId,
      { kind: "customers", source },
      plan.customerLinks,
    );
    await this.matching.insertLinks(caller, importId, { kind, source }, plan.links);
    await this.journal.appendBatch(caller, importId, buildJournalBatch(kind, plan));
  }
}
