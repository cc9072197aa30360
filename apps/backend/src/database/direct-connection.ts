import { Client } from "pg";
import { describeConnectionError } from "./database-errors.ts";

const CONNECTION_TIMEOUT_MS = 10_000;

async function connectClient(databaseUrl: string): Promise<Client> {
  try {
    const client = new Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    // A lost connection also rejects the running query, which reports it.
    client.on("error", () => undefined);
    await client.connect();
    return client;
  } catch (error) {
    throw new Error(
      `Cannot connect to the database in DATABASE_URL: ${describeConnectionError(error as Error)}`,
    );
  }
}

/** Connects as DATABASE_URL's own role, with no statement timeout. For commands, never requests. */
export async function runOnDirectConnection<Result>(
  databaseUrl: string,
  work: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = await connectClient(databaseUrl);
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}
