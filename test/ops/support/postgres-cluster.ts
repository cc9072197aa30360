import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { chownSync } from "node:fs";
import { join } from "node:path";
import { Client } from "pg";
import { queryDatabase } from "../../../apps/backend/testing/postgres-server.ts";
import { waitUntil } from "../../../apps/backend/testing/wait-until.ts";
import {
  createTemporaryDirectory,
  findFreePort,
  REPOSITORY_ROOT,
  TestProcess,
} from "./processes.ts";

const BIN_DIRECTORY =
  process.env.POSTGRES_BIN_DIRECTORY ??
  execFileSync("pg_config", ["--bindir"], { encoding: "utf8" }).trim();

// PostgreSQL refuses to run as root.
const NOBODY_ID = 65534;
const CLUSTER_USER = process.getuid?.() === 0 ? { uid: NOBODY_ID, gid: NOBODY_ID } : undefined;

export function runPostgresTool(name: string, commandArguments: string[], options = {}) {
  return new TestProcess(join(BIN_DIRECTORY, name), commandArguments, options).readOutput();
}

/** A cluster of the test's own, with an empty database whose owner is not a superuser. */
export class PostgresCluster {
  readonly ownerPassword = randomUUID();
  private server?: TestProcess;

  private constructor(
    private readonly dataDirectory: string,
    private readonly port: number,
  ) {}

  static async create(): Promise<PostgresCluster> {
    const dataDirectory = createTemporaryDirectory();
    if (CLUSTER_USER) chownSync(dataDirectory, CLUSTER_USER.uid, CLUSTER_USER.gid);
    await runPostgresTool(
      "initdb",
      [
        "--username=postgres",
        "--auth=trust",
        "--encoding=UTF8",
        "--no-locale",
        "--no-sync",
        dataDirectory,
      ],
      CLUSTER_USER,
    );
    const cluster = new PostgresCluster(dataDirectory, await findFreePort());
    await cluster.start();
    await runPostgresTool(
      "psql",
      [
        "--file",
        join(REPOSITORY_ROOT, "deploy/postgres/create-database.sql"),
        cluster.getUrl("postgres", "postgres"),
      ],
      { env: { DATABASE_PASSWORD: cluster.ownerPassword } },
    );
    return cluster;
  }

  get ownerUrl(): string {
    return this.getUrl(`roundbook:${this.ownerPassword}`);
  }

  getUrl(user: string, databaseName = "roundbook"): string {
    return `postgres://${user}@127.0.0.1:${this.port}/${databaseName}`;
  }

  queryAsSuperuser(text: string, values?: unknown[]) {
    return queryDatabase(this.getUrl("postgres"), text, values);
  }

  async start(): Promise<void> {
    const server = new TestProcess(
      join(BIN_DIRECTORY, "postgres"),
      ["-D", this.dataDirectory, "-h", "127.0.0.1", "-p", String(this.port), "-k", ""],
      { ...CLUSTER_USER, killSignal: "SIGQUIT" },
    );
    this.server = server;
    await waitUntil(() => {
      server.assertRunning();
      return queryDatabase(this.getUrl("postgres", "postgres"), "SELECT").catch(() => false);
    });
  }

  /** An immediate stop skips the checkpoint, so the next start runs crash recovery. */
  async stop(mode: "fast" | "immediate"): Promise<void> {
    await this.server?.stop(mode === "fast" ? "SIGINT" : "SIGQUIT");
  }

  /** Suspends the cluster's processes during `work`: connections stay open and nothing answers. */
  async runWhileSuspended(work: () => Promise<void>): Promise<void> {
    const backends = await this.queryAsSuperuser(
      "SELECT pid FROM pg_stat_activity WHERE usename = 'roundbook'",
    );
    const processIds = [this.server?.child.pid, ...backends.map(({ pid }) => pid)];
    try {
      for (const processId of processIds) process.kill(processId, "SIGSTOP");
      await work();
    } finally {
      for (const processId of processIds) process.kill(processId, "SIGCONT");
    }
  }

  /** Blocks writes to `tableName` during `work`, which keeps a request in flight. */
  async runWhileLocked<Result>(tableName: string, work: () => Promise<Result>): Promise<Result> {
    const client = new Client(this.getUrl("postgres"));
    await client.connect();
    try {
      await client.query(`BEGIN; LOCK TABLE ${tableName} IN SHARE MODE`);
      return await work();
    } finally {
      await client.end();
    }
  }

  async waitForBlockedStatement(): Promise<void> {
    await waitUntil(
      async () =>
        (await this.queryAsSuperuser("SELECT FROM pg_locks WHERE NOT granted")).length > 0,
    );
  }
}
