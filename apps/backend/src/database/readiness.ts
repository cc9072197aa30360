import type { Client, DatabaseError } from "pg";
import { runOnDirectConnection } from "./direct-connection.ts";
import { listMigrationNames } from "./migration-files.ts";
import { configureConnection } from "./pool.ts";

const UNDEFINED_TABLE = "42P01";
const INSUFFICIENT_PRIVILEGE = "42501";

async function listAppliedMigrations(client: Client): Promise<string[]> {
  try {
    const { rows } = await client.query<{ name: string }>("SELECT name FROM schema_migration");
    return rows.map(({ name }) => name);
  } catch (error) {
    const { code } = error as DatabaseError;
    if (code === UNDEFINED_TABLE) return [];
    if (code === INSUFFICIENT_PRIVILEGE) {
      throw new Error("The role in DATABASE_URL must be a member of roundbook_app");
    }
    throw error;
  }
}

/** Throws unless the database is reachable, migrated and under row-level security. */
export function assertDatabaseReady(databaseUrl: string): Promise<void> {
  return runOnDirectConnection(databaseUrl, async (client) => {
    // Unknown migrations are allowed: an older server may restart during a rolling upgrade.
    const applied = await listAppliedMigrations(client);
    const pending = listMigrationNames().find((name) => !applied.includes(name));
    if (pending) throw new Error(`The database lacks migration ${pending}: run "npm run migrate"`);
    await configureConnection(client);
  });
}
