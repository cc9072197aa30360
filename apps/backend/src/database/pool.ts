import { Logger } from "@nestjs/common";
import { Pool, TypeOverrides, types } from "pg";
import type { Settings } from "../settings.ts";

const CONNECTION_TIMEOUT_MS = 5000;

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

export function createPool(settings: Settings): Pool {
  const logger = new Logger("Pool");
  const pool = new Pool({
    connectionString: settings.databaseUrl,
    max: settings.databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: 0,
    keepAlive: true,
    types: createTypeParsers(),
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg-pool awaits this hook
    onConnect: (client) => client.query(CONNECTION_SETUP),
  });
  // An 'error' event without a listener would end the process when the database restarts.
  const logError = (error: Error): void =>
    logger.warn(`Database connection lost: ${error.message}`);
  pool.on("error", logError);
  pool.on("connect", (client) => client.on("error", logError));
  return pool;
}
