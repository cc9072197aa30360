// The server's sort orders. Each breaks ties by id, in the direction of its key.

type Row = { id: string };

export type Comparator<Item> = (a: Item, b: Item) => number;

// English has no tailoring, so this is the root collation of the server's "und-x-icu" columns.
const collator = new Intl.Collator("en");

function compareKeys(a: string | number, b: string | number): number {
  return Number(a > b) - Number(a < b);
}

export function compareNames(a: string, b: string): number {
  return collator.compare(a, b) || compareKeys(a, b);
}

export function orderByName<Item extends Row>(getName: (item: Item) => string): Comparator<Item> {
  return (a, b) => compareNames(getName(a), getName(b)) || compareKeys(a.id, b.id);
}

export function orderAscending<Item extends Row>(
  getKey: (item: Item) => string | number,
): Comparator<Item> {
  return (a, b) => compareKeys(getKey(a), getKey(b)) || compareKeys(a.id, b.id);
}

export function orderDescending<Item extends Row>(
  getKey: (item: Item) => string,
): Comparator<Item> {
  const compare = orderAscending(getKey);
  return (a, b) => compare(b, a);
}

export const CUSTOMER_ORDERS = {
  name: orderByName<Row & { name: string }>(({ name }) => name),
  lastVisit: orderDescending<Row & { lastVisitAt: string | null }>((row) => row.lastVisitAt ?? ""),
};
export const EVENT_ORDER = orderAscending<Row & { startAt: string }>((row) => row.startAt);
export const VISIT_ORDER = orderDescending<Row & { visitedAt: string }>((row) => row.visitedAt);
export const OPPORTUNITY_ORDER = orderDescending<Row & { createdAt: string }>(
  (row) => row.createdAt,
);
