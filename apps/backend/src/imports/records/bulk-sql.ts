import { joinSql, rawSql, type Sql, sql } from "../../database/sql.ts";
import type { ColumnTypes } from "./record-tables.ts";

// PostgreSQL refuses COPY into a table under row-level security, so a batch is one JSON parameter.

function getColumnName(property: string): string {
  return property.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

function joinColumns(
  columnTypes: ColumnTypes,
  render: (property: string, type: string) => string,
): Sql {
  return rawSql(
    Object.entries(columnTypes)
      .map(([property, type]) => render(property, type))
      .join(", "),
  );
}

function buildRecordSet(columnTypes: ColumnTypes, rows: readonly object[]): Sql {
  const definitions = joinColumns(columnTypes, (property, type) => `"${property}" ${type}`);
  return sql`json_to_recordset(${JSON.stringify(rows)}) AS batch(${definitions})`;
}

/** Selects from a table named `r`. */
export function buildSelectList(columnTypes: ColumnTypes): Sql {
  return joinColumns(columnTypes, (property, type) => {
    const column = getColumnName(property);
    return type === "numeric" ? `trim_scale(r.${column}) AS ${column}` : `r.${column}`;
  });
}

/** `constants` holds the properties that have one value in every row. */
export function buildBulkInsert(
  tableName: string,
  columnTypes: ColumnTypes,
  rows: readonly object[],
  constants: Record<string, unknown>,
): Sql {
  const columns = Object.keys({ ...columnTypes, ...constants }).map(getColumnName);
  const values = [sql`batch.*`, ...Object.values(constants).map((value) => sql`${value}`)];
  return sql`INSERT INTO ${rawSql(tableName)} (${rawSql(columns.join(", "))})
    SELECT ${joinSql(values, ", ")} FROM ${buildRecordSet(columnTypes, rows)}`;
}

export function buildBulkUpdate(
  tableName: string,
  columnTypes: ColumnTypes,
  rows: readonly { id: string }[],
): Sql {
  const { id, ...assignedTypes } = columnTypes;
  const assignments = joinColumns(
    assignedTypes,
    (property) => `${getColumnName(property)} = batch."${property}"`,
  );
  return sql`UPDATE ${rawSql(tableName)} r SET ${assignments}
    FROM ${buildRecordSet(columnTypes, rows)} WHERE r.id = batch.id`;
}
