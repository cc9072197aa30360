import { foldText } from "@roundbook/domain/search";
import { catchRefusal } from "../values/row-error.ts";
import type { Row } from "../values/row.ts";

/** Puts each manager's row before the rows that name that manager. */
export function orderManagersFirst(rows: readonly Row[]): Row[] {
  const rowsByName = new Map<string, Row>();
  for (const field of ["name", "id", "account"] as const) {
    for (const row of rows) {
      const name = catchRefusal(() => row.getText(field));
      if (name) rowsByName.set(foldText(name), row);
    }
  }

  const ordered = new Set<Row>();
  for (const row of rows) {
    const chain = new Set<Row>();
    let current: Row | undefined = row;
    while (current && !ordered.has(current) && !chain.has(current)) {
      chain.add(current);
      current = rowsByName.get(foldText(current.getChoice("manager") ?? ""));
    }
    for (const member of [...chain].reverse()) ordered.add(member);
  }
  return [...ordered];
}
