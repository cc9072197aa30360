import { type Client, escapeIdentifier } from "pg";

const EXPORT_BATCH_SIZE = 2000;

export type TenantTable = {
  name: string;
  tenantColumn: string;
  columns: { name: string; isNumeric: boolean }[];
  /** The other tables that this one's foreign keys point to. */
  parentNames: string[];
};

function buildCompanyRows(table: TenantTable): string {
  return `${escapeIdentifier(table.name)} WHERE ${escapeIdentifier(table.tenantColumn)} = $1`;
}

/**
 * One company's rows in every tenant table, found through the catalog. `client` is the tables'
 * owner, which row-level security does not confine, so every statement names the company.
 */
export class TenantTablesRepository {
  private constructor(
    private readonly client: Client,
    private readonly companyId: string,
  ) {}

  static async openCompany(client: Client, companyId: string): Promise<TenantTablesRepository> {
    await client.query("SELECT set_config('app.company_id', $1, false)", [companyId]);
    await client.query("SET TimeZone = 'UTC'");
    return new TenantTablesRepository(client, companyId);
  }

  async listTables(): Promise<TenantTable[]> {
    const { rows } = await this.client.query<TenantTable>(`
      SELECT t.relname AS name,
        CASE t.relname WHEN 'company' THEN 'id' ELSE 'company_id' END AS "tenantColumn",
        (SELECT json_agg(json_build_object('name', attname, 'isNumeric', atttypid = 'numeric'::regtype)
           ORDER BY attnum)
         FROM pg_attribute
         WHERE attrelid = t.oid AND attnum > 0 AND NOT attisdropped AND attgenerated = '') AS columns,
        ARRAY(SELECT confrelid::regclass::text FROM pg_constraint
              WHERE conrelid = t.oid AND contype = 'f' AND confrelid <> t.oid
              UNION SELECT 'company' WHERE t.relname <> 'company') AS "parentNames"
      FROM pg_policy p JOIN pg_class t ON t.oid = p.polrelid
      WHERE p.polname = 'tenant' ORDER BY name`);
    return rows;
  }

  /** Every later read on this connection sees the same moment. */
  async beginSnapshot(): Promise<void> {
    await this.client.query("BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY");
  }

  /** Needs beginSnapshot(). Decimals are strings, since a JSON number can lose a cent. */
  async *readJsonLines(table: TenantTable): AsyncGenerator<string> {
    const columns = table.columns.map(
      ({ name, isNumeric }) => escapeIdentifier(name) + (isNumeric ? "::text" : ""),
    );
    await this.client.query(
      `DECLARE table_rows CURSOR FOR SELECT to_jsonb(exported_row)::text AS line
       FROM (SELECT ${columns.join(", ")} FROM ${buildCompanyRows(table)}) exported_row`,
      [this.companyId],
    );
    for (;;) {
      const { rows } = await this.client.query<{ line: string }>(
        `FETCH ${EXPORT_BATCH_SIZE} FROM table_rows`,
      );
      if (rows.length === 0) break;
      yield rows.map(({ line }) => `${line}\n`).join("");
    }
    await this.client.query("CLOSE table_rows");
  }

  async isTableOwner(): Promise<boolean> {
    const { rowCount } = await this.client.query(
      "SELECT FROM pg_class WHERE oid = 'company'::regclass AND pg_has_role(relowner, 'USAGE')",
    );
    return rowCount === 1;
  }

  async filterNonEmptyTables(tables: TenantTable[]): Promise<TenantTable[]> {
    const conditions = tables.map((table) => `EXISTS (SELECT FROM ${buildCompanyRows(table)})`);
    const { rows } = await this.client.query<boolean[]>({
      text: `SELECT ${conditions.join(", ")}`,
      values: [this.companyId],
      rowMode: "array",
    });
    return tables.filter((_table, index) => rows[0]?.[index]);
  }

  /** One statement, so that `tables` may refer to each other. */
  async deleteRows(tables: TenantTable[]): Promise<void> {
    const deletes = tables.map(
      (table, index) => `delete_${index} AS (DELETE FROM ${buildCompanyRows(table)})`,
    );
    await this.client.query(`WITH ${deletes.join(", ")} SELECT`, [this.companyId]);
  }

  async vacuumTables(tables: TenantTable[]): Promise<void> {
    const names = tables.map(({ name }) => escapeIdentifier(name));
    // Truncation would take an exclusive lock on tables that other companies are using.
    await this.client.query(
      `VACUUM (INDEX_CLEANUP ON, TRUNCATE false, ANALYZE) ${names.join(", ")}`,
    );
  }
}
