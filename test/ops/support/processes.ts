import { type ChildProcess, spawn, type SpawnOptions } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { type AddressInfo, createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after } from "node:test";
import { fileURLToPath } from "node:url";

// Bounds every child process, even one that a failed test leaves behind.
const PROCESS_TIMEOUT_MS = 10 * 60_000;

export const REPOSITORY_ROOT = fileURLToPath(new URL("../../..", import.meta.url));

export type ProcessResult = { exitCode: number | null; stdout: string; stderr: string };

type ProcessOptions = SpawnOptions & { input?: string };

const startedProcesses: TestProcess[] = [];
const temporaryDirectories: string[] = [];

after(async () => {
  await Promise.all(startedProcesses.map((started) => started.stop()));
  for (const directory of temporaryDirectories) rmSync(directory, { recursive: true });
});
// after() does not run when a test file throws before its first test.
process.on("uncaughtExceptionMonitor", () => startedProcesses.forEach((started) => started.stop()));

/** A child process with captured output, stopped when the test file ends. */
export class TestProcess {
  stdout = "";
  stderr = "";
  readonly child: ChildProcess;
  readonly result: Promise<ProcessResult>;
  private readonly killSignal: NodeJS.Signals | number;

  constructor(
    command: string,
    commandArguments: string[],
    { input, killSignal = "SIGKILL", ...options }: ProcessOptions = {},
  ) {
    this.killSignal = killSignal;
    // Outside the repository, so that the developer's .env file is not loaded.
    this.child = spawn(command, commandArguments, {
      cwd: tmpdir(),
      timeout: PROCESS_TIMEOUT_MS,
      killSignal,
      ...options,
    });
    this.child.stdout?.setEncoding("utf8").on("data", (text) => (this.stdout += text));
    this.child.stderr?.setEncoding("utf8").on("data", (text) => (this.stderr += text));
    this.child.stdin?.end(input);
    this.result = once(this.child, "close").then(([exitCode]) => ({
      exitCode,
      stdout: this.stdout,
      stderr: this.stderr,
    }));
    startedProcesses.push(this);
  }

  stop(signal = this.killSignal): Promise<ProcessResult> {
    this.child.kill(signal);
    return this.result;
  }

  assertRunning(): void {
    if (this.child.exitCode !== null)
      throw new Error(`${this.child.spawnfile} exited: ${this.stderr}`);
  }

  /** Waits for the exit and returns standard output. Throws on a non-zero exit code. */
  async readOutput(): Promise<string> {
    const { exitCode, stdout, stderr } = await this.result;
    if (exitCode !== 0) throw new Error(`${this.child.spawnargs.join(" ")} failed: ${stderr}`);
    return stdout;
  }
}

export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), "roundbook-ops-"));
  temporaryDirectories.push(directory);
  return directory;
}

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}
