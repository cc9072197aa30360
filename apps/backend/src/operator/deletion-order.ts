type Table = { name: string; parentNames: string[] };

function listAncestorNames(table: Table, tables: Table[]): Set<string> {
  const names = new Set(table.parentNames);
  // The iteration also visits the names that it adds.
  for (const name of names) {
    tables.find((other) => other.name === name)?.parentNames.forEach((parent) => names.add(parent));
  }
  return names;
}

/** The tables that nothing in `tables` depends on, other than through a foreign key cycle. */
export function findDeletableTables<T extends Table>(tables: T[]): T[] {
  const ancestorNames = new Map(tables.map((table) => [table, listAncestorNames(table, tables)]));
  const dependsOn = (child: T, parent: T): boolean =>
    ancestorNames.get(child)?.has(parent.name) ?? false;
  return tables.filter((table) =>
    tables.every((other) => !dependsOn(other, table) || dependsOn(table, other)),
  );
}
