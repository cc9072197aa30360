import { applyMigrations } from "../apps/backend/src/database/migrations.ts";
import {
  dropDatabase,
  ensureDatabase,
  queryDatabase,
} from "../apps/backend/testing/postgres-server.ts";
import { loadDemoCompanies } from "./demo/load-demo.ts";

const DATABASE_NAME = "roundbook_dev";
// This schema exists only while the demo data loads, so it shows that a load was interrupted.
const LOADING_MARKER = "demo_is_loading";

/** Creates, migrates and, the first time, fills the development database. Returns its URL. */
export async function prepareDevDatabase(): Promise<string> {
  const databaseUrl = await ensureDatabase(DATABASE_NAME);
  const markers = await queryDatabase(databaseUrl, "SELECT FROM pg_namespace WHERE nspname = $1", [
    LOADING_MARKER,
  ]);
  if (markers.length > 0) {
    await dropDatabase(DATABASE_NAME);
    await ensureDatabase(DATABASE_NAME);
  }
  await applyMigrations(databaseUrl);

  if ((await queryDatabase(databaseUrl, "SELECT list_company_ids()")).length === 0) {
    console.log("Loading the demo company…");
    await queryDatabase(databaseUrl, `CREATE SCHEMA ${LOADING_MARKER}`);
    await loadDemoCompanies(databaseUrl);
    await queryDatabase(databaseUrl, `DROP SCHEMA ${LOADING_MARKER}`);
  }
  return databaseUrl;
}
