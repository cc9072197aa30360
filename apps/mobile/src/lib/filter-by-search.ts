import { buildSearchText, matchesSearchTerms, parseSearchTerms } from "@roundbook/domain/search";

/** The items whose text holds every word of `search`, by the rules of the customer search. */
export function filterBySearch<Item>(
  items: readonly Item[],
  search: string,
  getText: (item: Item) => string,
): Item[] {
  const terms = parseSearchTerms(search);
  return items.filter((item) =>
    matchesSearchTerms(buildSearchText({ name: getText(item) }), terms),
  );
}
