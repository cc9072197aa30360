export type PlanMode = "unprepared" | "prepared" | "generic";

/** SQL text with its bind values. An interpolated Sql is inlined; any other value is bound. */
export class Sql {
  constructor(
    private readonly strings: readonly string[],
    private readonly parts: readonly unknown[],
    readonly planMode: PlanMode = "unprepared",
  ) {}

  /** Returns the text with numbered placeholders, and appends their values to `values`. */
  render(values: unknown[]): string {
    let text = this.strings[0] ?? "";
    this.parts.forEach((part, index) => {
      text += part instanceof Sql ? part.render(values) : `$${values.push(part)}`;
      text += this.strings[index + 1];
    });
    return text;
  }
}

export function sql(strings: TemplateStringsArray, ...parts: unknown[]): Sql {
  return new Sql(strings, parts);
}

/**
 * A statement that each connection plans once. Use it for lookups and writes by key. A list whose
 * best plan depends on its values must use `sql`: PostgreSQL may switch to a generic plan.
 */
export function preparedSql(strings: TemplateStringsArray, ...parts: unknown[]): Sql {
  return new Sql(strings, parts, "prepared");
}

/**
 * A prepared read that always uses its generic plan. For a query that takes as long to plan as to
 * run, and whose shape leaves the planner one good plan for all values.
 */
export function genericSql(strings: TemplateStringsArray, ...parts: unknown[]): Sql {
  return new Sql(strings, parts, "generic");
}

export const EMPTY_SQL = sql``;

/** Inlines `text` unescaped. Only for identifiers and keywords written in the source. */
export function rawSql(text: string): Sql {
  return new Sql([text], []);
}

export function joinSql(fragments: readonly Sql[], separator: string): Sql {
  const separators = fragments.map((_fragment, index) => (index === 0 ? "" : separator));
  return new Sql([...separators, ""], fragments);
}

/** Joins conditions with AND, skipping absent filters such as `query.tag && sql`...``. */
export function joinConditions(conditions: readonly (Sql | false | "" | null | undefined)[]): Sql {
  const present = conditions.filter((condition) => condition instanceof Sql);
  return present.length === 0 ? sql`true` : sql`(${joinSql(present, ") AND (")})`;
}

/** The SET list of a PATCH. Keys are column names; an undefined value leaves its column alone. */
export function buildAssignments(valuesByColumn: Record<string, unknown>): Sql {
  const assignments = Object.entries(valuesByColumn)
    .filter(([, value]) => value !== undefined)
    .map(([column, value]) => sql`${rawSql(column)} = ${value}`);
  return assignments.length === 0 ? sql`updated_at = updated_at` : joinSql(assignments, ", ");
}

/** A timestamp `column` in the API's format, for JSON built in SQL, which no type parser sees. */
export function formatJsonTimestamp(column: string): Sql {
  return sql`to_char(${rawSql(column)}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
