import { IMPORT_FIELD_LABELS } from "@roundbook/domain/import-fields";
import type { ImportDto, ImportNoteDto, ImportSampleDto } from "../dto/import.dto.ts";
import { type Cell, shortenText, type SourceRow } from "../reading/cells.ts";
import type { Row } from "../values/row.ts";

export type Problem = { rowNumber: number; message: string | null; cells: Cell[] };

export type ImportOutcome = Pick<
  ImportDto,
  "created" | "updated" | "unchanged" | "refused" | "customersCreated" | "notes" | "samples"
>;

const MAX_SAMPLES_PER_ACTION = 10;
const MAX_NOTE_COUNT = 100;
const OTHER_NOTES = "Other missing or unknown values, which got the defaults";

/** Derived properties have no label and are not listed as changes. */
const PROPERTY_LABELS: Record<string, string | undefined> = {
  ...IMPORT_FIELD_LABELS,
  displayName: IMPORT_FIELD_LABELS.name,
  ownerId: IMPORT_FIELD_LABELS.owner,
  groupId: IMPORT_FIELD_LABELS.group,
  stageId: IMPORT_FIELD_LABELS.stage,
  managerId: IMPORT_FIELD_LABELS.manager,
  authorId: "Author",
};

/** What happened to each row, for the preview and the result. */
export class Tally {
  private readonly counts = {
    created: 0,
    updated: 0,
    unchanged: 0,
    refused: 0,
    customersCreated: 0,
  };
  private readonly fileNotes: ImportNoteDto[] = [];
  private readonly rowCountsByNote = new Map<string, number>();
  private readonly samples: ImportSampleDto[] = [];
  private readonly unsavedProblems: Problem[] = [];

  addFileNote(message: string): void {
    this.fileNotes.push({ message, rowCount: null });
  }

  countRefusal({ number, cells }: SourceRow, message: string): void {
    this.counts.refused++;
    this.unsavedProblems.push({ rowNumber: number, message, cells });
  }

  countUnchanged(): void {
    this.counts.unchanged++;
  }

  countMissingCustomer(): void {
    this.counts.customersCreated++;
  }

  /** Without `changedProperties` the record is new. */
  countChange(row: Row, label: string, changedProperties?: string[]): void {
    if (++this.counts[changedProperties ? "updated" : "created"] <= MAX_SAMPLES_PER_ACTION) {
      this.samples.push({
        row: row.source.number,
        label: shortenText(label, 100),
        changedFields:
          changedProperties?.flatMap((property) => PROPERTY_LABELS[property] ?? []) ?? [],
      });
    }
    for (const note of row.notes) {
      const fits = this.rowCountsByNote.has(note) || this.rowCountsByNote.size < MAX_NOTE_COUNT;
      const message = fits ? note : OTHER_NOTES;
      this.rowCountsByNote.set(message, (this.rowCountsByNote.get(message) ?? 0) + 1);
    }
  }

  takeUnsavedProblems(): Problem[] {
    return this.unsavedProblems.splice(0);
  }

  getOutcome(): ImportOutcome {
    const rowNotes = [...this.rowCountsByNote]
      .map(([message, rowCount]) => ({ message, rowCount }))
      .sort((first, second) => second.rowCount - first.rowCount);
    return { ...this.counts, notes: [...this.fileNotes, ...rowNotes], samples: this.samples };
  }
}
