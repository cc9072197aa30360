import { runner } from "node-pg-migrate";
import { runOnDirectConnection } from "./direct-connection.ts";
import { MIGRATIONS_DIRECTORY } from "./migration-files.ts";

/** Applies the pending migrations in one transaction and returns their names. */
export async function applyMigrations(databaseUrl: string): Promise<string[]> {
  const applied = await runOnDirectConnection(databaseUrl, (dbClient) =>
    runner({
      dbClient,
      dir: MIGRATIONS_DIRECTORY,
      direction: "up",
      migrationsTable: "schema_migration",
      singleTransaction: true,
      advisoryLockMode: "wait",
      log: () => undefined,
    }),
  );
  return applied.map(({ name }) => name);
}
