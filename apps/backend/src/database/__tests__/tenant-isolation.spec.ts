import assert from "node:assert/strict";
import { test } from "node:test";
import { queryDatabase } from "../../../testing/postgres-server.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import { DatabaseService } from "../database.service.ts";
import { sql } from "../sql.ts";

// Tables that hold no company's records. Every other table must be a protected tenant table.
const SYSTEM_TABLES = ["schema_migration", "sign_in_throttle", "socket_io_attachments"];

const server = await startTestServer();
const company = await server.createCompany();
const otherCompany = await server.createCompany();

test("every tenant table has forced row-level security", async () => {
  const unprotectedTables = await queryDatabase(
    server.databaseUrl,
    `SELECT relname FROM pg_class
     WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'p', 'm') AND relname <> ALL($1)
       AND NOT (relrowsecurity AND relforcerowsecurity)`,
    [SYSTEM_TABLES],
  );
  assert.deepEqual(unprotectedTables, []);
});

test("every policy outside the system role compares the tenant", async () => {
  const openPolicies = await queryDatabase(
    server.databaseUrl,
    `SELECT tablename, policyname FROM pg_policies
     WHERE roles <> '{roundbook_system}' AND coalesce(qual, '') NOT LIKE '%get_tenant_id()%'`,
  );
  assert.deepEqual(openPolicies, []);
});

test("no foreign key can cross companies", async () => {
  const crossingKeys = await queryDatabase(
    server.databaseUrl,
    `SELECT conname FROM pg_constraint WHERE contype = 'f' AND pg_get_constraintdef(oid) !~
       '^FOREIGN KEY \\(company_id(\\) REFERENCES company\\(id\\)|, .* REFERENCES \\w+\\(company_id, )'`,
  );
  assert.deepEqual(crossingKeys, []);
});

test("every view runs with its caller's permissions", async () => {
  const definerViews = await queryDatabase(
    server.databaseUrl,
    `SELECT relname FROM pg_class WHERE relnamespace = 'public'::regnamespace AND relkind = 'v'
       AND NOT coalesce(reloptions, '{}') && '{security_invoker=true}'`,
  );
  assert.deepEqual(definerViews, []);
});

test("a query without a WHERE clause returns only the tenant's rows", async () => {
  const rows = await server.query(company, "SELECT DISTINCT company_id FROM app_user");
  assert.deepEqual(rows, [{ company_id: company.id }]);
});

test("a query with no tenant returns no rows", async () => {
  const database = server.app.get(DatabaseService);
  assert.deepEqual(
    await database.runWithoutTenant((db) => db.queryRows(sql`SELECT id FROM app_user`)),
    [],
  );
});

test("PostgreSQL refuses an insert for another company", async () => {
  const insert = server.query(
    company,
    "INSERT INTO currency_rate (company_id, currency, rate) VALUES ($1, 'EUR', 1)",
    [otherCompany.id],
  );
  await assert.rejects(insert, /row-level security/);
});

test("PostgreSQL refuses a reference to another company's row", async () => {
  const update = server.query(company, "UPDATE app_user SET manager_id = $1", [
    otherCompany.manager.id,
  ]);
  await assert.rejects(update, /foreign key/);
});
