import { randomUUID } from "node:crypto";
import { ApiClient } from "../../../apps/backend/testing/api-client.ts";
import { waitUntil } from "../../../apps/backend/testing/wait-until.ts";
import { type EntryPointName, getEntryPointArguments } from "./entry-points.ts";
import { PostgresCluster } from "./postgres-cluster.ts";
import { findFreePort, TestProcess } from "./processes.ts";

export type Login = { companyCode: string; account: string; password: string };

/** Runs an entry point of the built server with `environment` and nothing else. */
export function spawnEntryPoint(
  name: EntryPointName,
  environment: NodeJS.ProcessEnv,
  commandArguments: string[] = [],
  input?: string,
): TestProcess {
  return new TestProcess(process.execPath, [...getEntryPointArguments(name), ...commandArguments], {
    env: environment,
    input,
  });
}

export async function createMigratedCluster(): Promise<PostgresCluster> {
  const cluster = await PostgresCluster.create();
  await spawnEntryPoint("migrate", { DATABASE_URL: cluster.ownerUrl }).readOutput();
  return cluster;
}

/** Returns the login of the new company's administrator. */
export async function createCompany(cluster: PostgresCluster, companyCode: string): Promise<Login> {
  const password = randomUUID();
  await spawnEntryPoint(
    "operator",
    { DATABASE_URL: cluster.ownerUrl },
    ["create-company", "--code", companyCode, "--name", "Test Supply", "--admin", "admin"],
    `${password}\n`,
  ).readOutput();
  return { companyCode, account: "admin", password };
}

/** A built server. It keeps its port across restarts. */
export class ServerProcess {
  process!: TestProcess;
  readonly url: string;
  readonly anonymous: ApiClient;

  private constructor(private readonly environment: NodeJS.ProcessEnv) {
    this.url = `http://127.0.0.1:${environment.PORT}`;
    this.anonymous = new ApiClient(this.url);
  }

  static async create(databaseUrl: string, environment: NodeJS.ProcessEnv = {}) {
    const server = new ServerProcess({
      DATABASE_URL: databaseUrl,
      LISTEN_ADDRESS: "127.0.0.1",
      PORT: String(await findFreePort()),
      ...environment,
    });
    await server.start();
    return server;
  }

  async start(): Promise<void> {
    this.process = spawnEntryPoint("main", this.environment);
    await waitUntil(() => {
      this.process.assertRunning();
      return this.process.stdout.includes("Roundbook is listening");
    }, 60_000);
  }

  async signIn(login: Login): Promise<ApiClient> {
    return new ApiClient(this.url, (await this.anonymous.post("/auth/login", login)).token);
  }

  /** The same session, sent to this server. */
  createClient({ token }: ApiClient): ApiClient {
    return new ApiClient(this.url, token);
  }

  readLogEntries(): Record<string, unknown>[] {
    const completeLines = this.process.stdout.split("\n").slice(0, -1);
    return completeLines.map((line) => JSON.parse(line));
  }

  /** The log entry written at the end of `response`. */
  async waitForRequestEntry({ headers }: { headers: Headers }): Promise<Record<string, unknown>> {
    const requestId = headers.get("x-request-id");
    return (await waitUntil(() =>
      this.readLogEntries().find((entry) => entry.requestId === requestId && entry.method),
    ))!;
  }
}
