import type { Comparator } from "./ordering";

export type CachedCopy<Data> = { data: Data | undefined; isNewerThanBook: boolean };

type MergeRules<Row> = {
  /** Whether the book would list `row` if it still belonged in the list. */
  isCovered: (row: Row) => boolean;
  order: Comparator<Row>;
};

/** The union of sorted `bookRows` and a cached result. Where both know a row, the newer one wins. */
export function mergeRows<Row extends { id: string }>(
  bookRows: Row[],
  { data = [], isNewerThanBook }: CachedCopy<Row[]>,
  { isCovered, order }: MergeRules<NoInfer<Row>>,
): Row[] {
  const bookIds = new Set(bookRows.map(({ id }) => id));
  const cachedRows = isNewerThanBook
    ? data
    : data.filter((row) => !bookIds.has(row.id) && !isCovered(row));
  if (cachedRows.length === 0) return bookRows;
  const cachedIds = new Set(cachedRows.map(({ id }) => id));
  return [...cachedRows, ...bookRows.filter(({ id }) => !cachedIds.has(id))].sort(order);
}
