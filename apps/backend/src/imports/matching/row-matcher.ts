import { hash } from "node:crypto";
import { UNNAMED_SOURCE } from "@roundbook/domain/imports";
import { ApiError } from "../../common/api-error.ts";
import type { ImportInput } from "../import-input.ts";
import type { Lookups } from "../lookups/lookups.service.ts";
import type { ImportRecord } from "../records/records.ts";
import type { KindRules } from "../rules/kind-rules.ts";
import { refuseRow } from "../values/row-error.ts";
import type { Row } from "../values/row.ts";
import { CustomerIndex } from "./customer-index.ts";
import { readLinkedCustomer, readOwnCustomer } from "./customer-reference.ts";
import type { Match, RowMatch } from "./match.ts";
import { RecordIndex } from "./record-index.ts";

// With fewer known IDs than this, different names are more likely renames than another source.
const MIN_COMPARED_NAMES = 3;

/** Decides which record each row of one file means. */
export class RowMatcher {
  readonly customers = new CustomerIndex();
  readonly records = new RecordIndex();
  private readonly rowNumbersByIdentity = new Map<string, number>();

  constructor(
    private readonly lookups: Lookups,
    private readonly input: ImportInput,
    private readonly rules: KindRules<ImportRecord>,
  ) {}

  addReferences(row: Row): void {
    if (!this.rules.signatures) return this.customers.addReference(readOwnCustomer(row));
    const sourceId = row.getSourceId("id");
    if (sourceId) this.records.addReference(sourceId);
    this.customers.addReference(readLinkedCustomer(row));
  }

  matchRow(row: Row): RowMatch {
    const { signatures, belongsToCustomer, maxPerCustomer = Infinity } = this.rules;
    if (!signatures) return { row, record: this.matchOwnCustomer(row) };

    const sourceId = row.getSourceId("id");
    this.assertFirstOccurrence(
      row,
      sourceId ?? hash("sha1", JSON.stringify(row.source.cells), "base64"),
    );
    const customer = belongsToCustomer ? this.matchLinkedCustomer(row) : undefined;
    const record = this.records.matchRecord(
      sourceId,
      customer?.id,
      signatures.readRow(row, this.lookups),
    );
    if (record.isNew && this.records.getRecordCount(customer?.id) > maxPerCustomer) {
      refuseRow(`A customer can have at most ${maxPerCustomer} ${this.input.kind}`);
    }
    return { row, record, customer };
  }

  /** Unrelated spreadsheets all number their rows 1, 2, 3, and must not overwrite each other. */
  assertSameSource(): void {
    const agreements = [...this.customers.nameAgreements.values()];
    if (this.input.file.source !== UNNAMED_SOURCE || agreements.length < MIN_COMPARED_NAMES) return;
    if (agreements.filter(Boolean).length >= agreements.length / 2) return;
    throw new ApiError(
      "invalid",
      "An earlier file used the same IDs for other customers. Enter a different Source for this file, so that the two stay apart.",
    );
  }

  private matchOwnCustomer(row: Row): Match {
    const reference = readOwnCustomer(row);
    if (this.customers.isMerged(reference)) refuseRow("This customer was merged into another one");
    const match = this.customers.matchCustomer(reference) ?? refuseRow("Name is required");
    this.assertFirstOccurrence(row, match.id);
    return match;
  }

  private matchLinkedCustomer(row: Row): Match {
    const reference = readLinkedCustomer(row);
    const match = this.customers.matchCustomer(reference);
    if (match && (!match.isNew || this.input.mapping.createsCustomers !== false)) return match;
    const label = reference.name ?? reference.sourceId ?? reference.taxId;
    return refuseRow(
      label
        ? `Customer “${label}” was not found. Import the customers first.`
        : "Customer is required",
    );
  }

  private assertFirstOccurrence(row: Row, identity: string): void {
    const earlierRowNumber = this.rowNumbersByIdentity.get(identity);
    if (earlierRowNumber)
      refuseRow(`This is the same ${this.rules.noun} as in row ${earlierRowNumber}`);
    this.rowNumbersByIdentity.set(identity, row.source.number);
  }
}
