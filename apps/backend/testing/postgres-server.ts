import { existsSync } from "node:fs";
import { userInfo } from "node:os";
import { config as loadEnvFile } from "dotenv";
import { Client, escapeIdentifier, escapeLiteral, type QueryResultRow } from "pg";

// Marks the databases made by dev, test and bench, which touch no other.
const OWNERSHIP_COMMENT = "Created by Roundbook tooling";
// Debian's PostgreSQL accepts the OS user without a password only on this socket.
const SOCKET_DIRECTORY = "/var/run/postgresql";

loadEnvFile({ quiet: true });

/** DATABASE_URL, or else the local server as the OS user. */
export function getServerUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const socketQuery = existsSync(`${SOCKET_DIRECTORY}/.s.PGSQL.5432`)
    ? `?host=${SOCKET_DIRECTORY}`
    : "";
  return `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/postgres${socketQuery}`;
}

export function getDatabaseUrl(databaseName: string): string {
  return getServerUrl().replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}

/** Runs one statement as the URL's own user, on a connection of its own. */
export async function queryDatabase<Row extends QueryResultRow>(
  databaseUrl: string,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot reach PostgreSQL (${error.message || error.code}): set DATABASE_URL to postgres://USER:PASSWORD@HOST:5432/postgres`,
    );
  });
  try {
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Throws when the database exists but was not created by this module. */
export async function hasOwnDatabase(databaseName: string): Promise<boolean> {
  const [existing] = await queryDatabase<{ comment: string | null }>(
    getServerUrl(),
    "SELECT shobj_description(oid, 'pg_database') AS comment FROM pg_database WHERE datname = $1",
    [databaseName],
  );
  if (existing && existing.comment !== OWNERSHIP_COMMENT) {
    throw new Error(
      `Database "${databaseName}" was not created by Roundbook: rename it or change DATABASE_URL`,
    );
  }
  return existing !== undefined;
}

async function createDatabase(databaseName: string, options: string): Promise<void> {
  const identifier = escapeIdentifier(databaseName);
  await queryDatabase(getServerUrl(), `CREATE DATABASE ${identifier} ${options}`);
  await queryDatabase(
    getServerUrl(),
    `COMMENT ON DATABASE ${identifier} IS ${escapeLiteral(OWNERSHIP_COMMENT)}`,
  );
}

/** Creates the database if it is missing, and returns its URL. */
export async function ensureDatabase(databaseName: string): Promise<string> {
  if (!(await hasOwnDatabase(databaseName))) {
    await createDatabase(databaseName, "ENCODING 'UTF8' TEMPLATE template0");
  }
  return getDatabaseUrl(databaseName);
}

/** `sourceName` must have no open connection. */
export async function copyDatabase(sourceName: string, targetName: string): Promise<void> {
  await createDatabase(targetName, `TEMPLATE ${escapeIdentifier(sourceName)} STRATEGY file_copy`);
}

export async function dropDatabase(databaseName: string): Promise<void> {
  if (!(await hasOwnDatabase(databaseName))) return;
  await queryDatabase(
    getServerUrl(),
    `DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`,
  );
}
