import type { Socket } from "node:net";
import { Logger } from "@nestjs/common";
import { type ClientBase, Pool, type PoolClient, TypeOverrides, types } from "pg";

const CONNECTION_TIMEOUT_MS = 5000;
const KEEP_ALIVE_DELAY_MS = 10_000;

// Set per connection, not through `options`, which a query string in DATABASE_URL would replace.
// The role subjects even a superuser's connection to row-level security.
const CONNECTION_SETUP = `
  SET ROLE roundbook_app;
  SET TimeZone = 'UTC';
  SET DateStyle = 'ISO';
  SET default_transaction_isolation = 'read committed';
  SET statement_timeout = '12s';
  SET idle_in_transaction_session_timeout = '60s';
  SET jit = off;
  SET max_parallel_workers_per_gather = 0;
  SET random_page_cost = 1.1`;

/** Turns "2027-01-08 10:02:04.5+00" into "2027-01-08T10:02:04.500Z". */
function parseTimestamp(text: string): string {
  if (text.endsWith("infinity")) return text;
  const milliseconds = text.slice(20, -3).padEnd(3, "0").slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}

/** Rows carry the API's own representations: ISO strings for time, decimal strings for money. */
function createTypeParsers(): TypeOverrides {
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.DATE, String);
  parsers.setTypeParser(types.builtins.TIMESTAMPTZ, parseTimestamp);
  parsers.setTypeParser(types.builtins.INT8, Number);
  return parsers;
}

/** Switches `client` to the application role. Throws unless row-level security applies to it. */
export async function configureConnection(client: ClientBase): Promise<void> {
  await client.query(CONNECTION_SETUP);
  const { rows } = await client.query<{ table_name: string }>(`
    SELECT polrelid::regclass::text AS table_name FROM pg_policy
    WHERE polname = 'tenant'
      AND (NOT row_security_active(polrelid) OR pg_has_role('roundbook_system', 'USAGE'))
    LIMIT 1`);
  if (rows[0]) {
    throw new Error(
      `Row-level security is not active on table ${rows[0].table_name}: enable it, and revoke SUPERUSER, BYPASSRLS and roundbook_system from roundbook_app`,
    );
  }
}

export function createPool(databaseUrl: string, size: number, createSocket: () => Socket): Pool {
  const logger = new Logger("Pool");
  const pool = new Pool({
    connectionString: databaseUrl,
    fallback_application_name: "roundbook",
    max: size,
    pipeline: true, // For Transaction.enqueue.
    stream: createSocket,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: 0,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    types: createTypeParsers(),
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg-pool awaits this hook
    onConnect: configureConnection,
  });
  // An 'error' event without a listener would end the process when the database restarts. The
  // pool re-emits the errors of its idle clients.
  pool.on("error", () => undefined);
  pool.on("connect", (client) =>
    client.on("error", (error) => logger.warn(`Database connection lost: ${error.message}`)),
  );
  return pool;
}

/** Frees the slot of a client whose connection has ended, if its holder has not released it. */
export function releaseEndedClients(pool: Pool): void {
  const acquiredClients = new Set<PoolClient>();
  pool.on("acquire", (client) => acquiredClients.add(client));
  pool.on("release", (_error, client) => acquiredClients.delete(client));
  pool.on("connect", (client) =>
    client.once("end", () =>
      // A second release throws, so the holder's own error handling runs first.
      setImmediate(() => {
        if (acquiredClients.has(client)) client.release(true);
      }),
    ),
  );
}
