import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { Injectable } from "@nestjs/common";
import type { Caller } from "../../access/caller.ts";
import { UsersService } from "../../users/users.service.ts";
import type { ImportInput } from "../import-input.ts";
import type { JobContext } from "../jobs/job-runner.service.ts";
import { ProblemsRepository } from "../jobs/problems.repository.ts";
import { LookupsService } from "../lookups/lookups.service.ts";
import type { Match, RowMatch } from "../matching/match.ts";
import { MatchingService } from "../matching/matching.service.ts";
import type { RowMatcher } from "../matching/row-matcher.ts";
import { unpackRows } from "../reading/row-batches.ts";
import { type RecordLock, RecordsRepository } from "../records/records.repository.ts";
import { KIND_RULES } from "../rules/index.ts";
import { orderManagersFirst } from "../rules/user-order.ts";
import { catchRefusal, refuseRow } from "../values/row-error.ts";
import { Row } from "../values/row.ts";
import { BatchPlanner, type StoredBatch } from "./batch-planner.ts";
import { BatchWriterService } from "./batch-writer.service.ts";
import { type ImportOutcome, Tally } from "./tally.ts";

const USER_BATCH_SIZE = 100;

function* listRowBatches({ kind, mapping, file }: ImportInput): Generator<Row[]> {
  const formats = [...file.formats, ...(mapping.formats ?? [])];
  const readRows = (batches: Uint8Array[]): Row[] =>
    [...unpackRows(batches)].map((source) => new Row(source, file.layout, formats));
  if (kind === "users") {
    const rows = orderManagersFirst(readRows(file.batches));
    while (rows.length > 0) yield rows.splice(0, USER_BATCH_SIZE);
  } else {
    for (const batch of file.batches) yield readRows([batch]);
  }
}

function matchRows(rows: Row[], matcher: RowMatcher, tally: Tally): RowMatch[] {
  return rows.flatMap(
    (row) =>
      catchRefusal(
        () => (row.source.problem ? refuseRow(row.source.problem) : matcher.matchRow(row)),
        (message) => tally.countRefusal(row.source, message),
      ) ?? [],
  );
}

function listStoredIds(matches: (Match | undefined)[]): string[] {
  return matches.flatMap((match) => (match && !match.isNew ? [match.id] : []));
}

function addFileNotes(tally: Tally, { file }: ImportInput, newGroupNames: string[]): void {
  if (file.sheetNames.length > 1) tally.addFileNote(`Only the sheet “${file.sheet}” is read`);
  if (file.topRows[0]?.row !== file.headerRow) {
    tally.addFileNote(`The header is in row ${file.headerRow}: the rows above it are not read`);
  }
  if (newGroupNames.length > 0) tally.addFileNote(`New groups: ${newGroupNames.join(", ")}`);
}

/** Takes a file through matching, planning and writing, a batch at a time. A dry run stops before writing. */
@Injectable()
export class ImportRunService {
  constructor(
    private readonly lookups: LookupsService,
    private readonly matching: MatchingService,
    private readonly records: RecordsRepository,
    private readonly writer: BatchWriterService,
    private readonly problems: ProblemsRepository,
    private readonly users: UsersService,
  ) {}

  async runImport(
    caller: Caller,
    input: ImportInput,
    { job, reportProgress }: JobContext,
  ): Promise<ImportOutcome> {
    const { kind, file } = input;
    if (!job.dryRun) await this.lookups.lockLookups(caller, kind);
    const lookups = await this.lookups.loadLookups(caller, input);
    const matcher = await this.matching.buildMatcher(lookups, input);
    const tally = new Tally();
    const planner = new BatchPlanner(KIND_RULES[kind], lookups, tally);
    const newGroupNames: string[] = [];
    let processedRowCount = 0;

    const headers = file.columns.map(({ header }) => header);
    await this.problems.insertProblems(caller, job.id, [
      { rowNumber: file.headerRow, message: null, cells: headers },
    ]);
    for (const rows of listRowBatches(input)) {
      const matches = matchRows(rows, matcher, tally);
      const stored = await this.loadStoredBatch(
        caller,
        input,
        matches,
        job.dryRun ? "none" : "update",
      );
      await yieldToEventLoop();
      const plan = planner.planBatch(matches, stored);
      if (!job.dryRun) await this.writer.writeBatch(caller, job.id, input, plan);
      await this.problems.insertProblems(caller, job.id, tally.takeUnsavedProblems());
      newGroupNames.push(...plan.groups.map(({ name }) => name));
      processedRowCount += rows.length;
      await reportProgress(processedRowCount / file.rowCount);
    }

    matcher.assertSameSource();
    // Locked last, so that these users' own sign-ins and profile changes do not wait for the import.
    await this.users.requireActiveUsers(caller, [...lookups.owners.assignedIds], "mapping");
    addFileNotes(tally, input, newGroupNames);
    return tally.getOutcome();
  }

  private async loadStoredBatch(
    caller: Caller,
    { kind }: ImportInput,
    matches: RowMatch[],
    lock: RecordLock,
  ): Promise<StoredBatch> {
    const customerIds = listStoredIds(matches.map(({ customer }) => customer));
    const recordIds = listStoredIds(matches.map(({ record }) => record));
    return {
      customers: await this.records.loadRecords(caller, "customers", customerIds, lock),
      records: await this.records.loadRecords(caller, kind, recordIds, lock),
    };
  }
}
