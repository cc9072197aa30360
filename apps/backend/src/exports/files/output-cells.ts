import type { IsoDate } from "@roundbook/domain/dates";

/** A string is always written as text, whatever it looks like. */
export type OutputCell = string | null | { decimal: string } | { date: IsoDate };

/** Batches of rows. The first row is the header. */
export type OutputBatches = AsyncIterable<OutputCell[][]> | Iterable<OutputCell[][]>;
