import { fileURLToPath } from "node:url";
import { runner } from "node-pg-migrate";

/** Applies the pending migrations in one transaction and returns their names. */
export async function applyMigrations(databaseUrl: string): Promise<string[]> {
  const applied = await runner({
    databaseUrl,
    dir: fileURLToPath(new URL("../../migrations", import.meta.url)),
    direction: "up",
    migrationsTable: "schema_migration",
    singleTransaction: true,
    advisoryLockMode: "wait",
    log: () => undefined,
  });
  return applied.map(({ name }) => name);
}
