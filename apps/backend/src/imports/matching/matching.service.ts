import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { Injectable } from "@nestjs/common";
import type { Caller } from "../../access/caller.ts";
import type { ImportInput } from "../import-input.ts";
import type { Lookups } from "../lookups/lookups.service.ts";
import { unpackBatch } from "../reading/row-batches.ts";
import { RecordsRepository } from "../records/records.repository.ts";
import { KIND_RULES } from "../rules/index.ts";
import { catchRefusal } from "../values/row-error.ts";
import { Row } from "../values/row.ts";
import type { CustomerIndex } from "./customer-index.ts";
import { type LinkScope, MatchingRepository } from "./matching.repository.ts";
import type { RecordIndex } from "./record-index.ts";
import { RowMatcher } from "./row-matcher.ts";

/**
 * Loads the stored records that a file can mean, in one pass over each table. Matching then needs
 * no writes, so a preview decides exactly as the import does.
 */
@Injectable()
export class MatchingService {
  constructor(
    private readonly repository: MatchingRepository,
    private readonly records: RecordsRepository,
  ) {}

  async buildMatcher(lookups: Lookups, input: ImportInput): Promise<RowMatcher> {
    const { kind, file } = input;
    const matcher = new RowMatcher(lookups, input, KIND_RULES[kind]);
    for (const batch of file.batches) {
      for (const source of unpackBatch(batch)) {
        catchRefusal(() => matcher.addReferences(new Row(source, file.layout)));
      }
      await yieldToEventLoop();
    }
    if (kind !== "users") await this.loadCustomers(lookups.caller, file.source, matcher.customers);
    await this.loadRecords(lookups, { kind, source: file.source }, matcher);
    return matcher;
  }

  private async loadCustomers(caller: Caller, source: string, index: CustomerIndex): Promise<void> {
    const ownIds: string[] = [];
    for await (const customers of this.repository.streamVisibleCustomers(caller)) {
      for (const customer of customers) {
        index.addCustomer(customer);
        if (index.isReferenced(customer.id)) ownIds.push(customer.id);
      }
    }
    await this.loadLinks(caller, { kind: "customers", source }, index, ownIds);
  }

  private async loadRecords(
    lookups: Lookups,
    scope: LinkScope,
    matcher: RowMatcher,
  ): Promise<void> {
    const { caller } = lookups;
    const { signatures, belongsToCustomer } = KIND_RULES[scope.kind];
    if (!signatures) return;
    const customerIds = belongsToCustomer ? matcher.customers.listStoredIds() : undefined;
    const ownIds: string[] = [];
    for await (const records of this.records.streamRecords(caller, scope.kind, customerIds)) {
      for (const record of records) {
        matcher.records.addRecord(record, signatures.readRecord(record, lookups));
        if (matcher.records.isReferenced(record.id)) ownIds.push(record.id);
      }
    }
    await this.loadLinks(caller, scope, matcher.records, ownIds);
  }

  /** `ownIds` are this company's record ids that the file names, as an edited export does. */
  private async loadLinks(
    caller: Caller,
    scope: LinkScope,
    index: CustomerIndex | RecordIndex,
    ownIds: string[],
  ): Promise<void> {
    for await (const links of this.repository.streamLinks(caller, scope)) {
      for (const link of links) index.addLink(link);
    }
    for (const id of ownIds) index.addLink({ sourceId: id, recordId: id });
  }
}
