import type { PlanMode } from "./sql.ts";

// Filters multiply the texts of a generic statement, and each text holds memory in every connection.
const MAX_GENERIC_STATEMENT_COUNT = 300;

const namesByText = new Map<string, string>();
let genericStatementCount = 0;

/** The name under which connections prepare `text`, or undefined when it is planned for each use. */
export function getStatementName(text: string, planMode: PlanMode): string | undefined {
  if (planMode === "unprepared") return undefined;
  const knownName = namesByText.get(text);
  if (knownName) return knownName;
  if (planMode === "generic" && ++genericStatementCount > MAX_GENERIC_STATEMENT_COUNT)
    return undefined;
  const name = `statement_${namesByText.size}`;
  namesByText.set(text, name);
  return name;
}
