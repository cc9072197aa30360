import type { SourceRow } from "./cells.ts";

/** Rows as JSON in UTF-8: a fraction of the memory of their objects, and outside the heap. */
export type RowBatch = Uint8Array;

const MAX_BATCH_ROWS = 1000;
const MAX_BATCH_CHARACTERS = 1024 * 1024;

export function unpackBatch(batch: RowBatch): SourceRow[] {
  return JSON.parse(new TextDecoder().decode(batch)) as SourceRow[];
}

export function* unpackRows(batches: readonly RowBatch[]): Generator<SourceRow> {
  for (const batch of batches) yield* unpackBatch(batch);
}

export async function packRows(
  rows: AsyncIterable<SourceRow> | Iterable<SourceRow>,
): Promise<RowBatch[]> {
  const batches: RowBatch[] = [];
  let texts: string[] = [];
  let characterCount = 0;
  const closeBatch = (): void => {
    batches.push(new TextEncoder().encode(`[${texts.join()}]`));
    texts = [];
    characterCount = 0;
  };

  for await (const row of rows) {
    const text = JSON.stringify(row);
    texts.push(text);
    characterCount += text.length;
    if (texts.length === MAX_BATCH_ROWS || characterCount > MAX_BATCH_CHARACTERS) closeBatch();
  }
  if (texts.length > 0) closeBatch();
  return batches;
}
