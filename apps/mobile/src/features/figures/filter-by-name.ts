import { buildSearchText, matchesSearchTerms, parseSearchTerms } from "@roundbook/domain/search";

export function filterByName<Person extends { displayName: string }>(
  people: readonly Person[],
  search: string,
): Person[] {
  const terms = parseSearchTerms(search);
  return people.filter(({ displayName }) =>
    matchesSearchTerms(buildSearchText({ name: displayName }), terms),
  );
}
