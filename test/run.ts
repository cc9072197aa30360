// Runs the *.spec.ts files under the given paths. Node 20's runner does not discover TypeScript files.
import { spawnSync } from "node:child_process";
import { readdirSync } from "node:fs";
import { availableParallelism } from "node:os";
import { join } from "node:path";

// Each file opens its own pool, and PostgreSQL allows 100 connections by default.
const MAX_CONCURRENCY = 4;

function findSpecFiles(path: string): string[] {
  if (path.endsWith(".spec.ts")) return [path];
  return readdirSync(path, { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".spec.ts") && !file.includes("node_modules"))
    .map((file) => join(path, file));
}

const commandArguments = process.argv.slice(2);
const flags = commandArguments.filter((argument) => argument.startsWith("--"));
const files = commandArguments
  .filter((argument) => !argument.startsWith("--"))
  .flatMap(findSpecFiles);
const concurrency = Math.min(MAX_CONCURRENCY, Math.max(1, availableParallelism() - 1));

const { status } = spawnSync(
  process.execPath,
  [
    ...process.execArgv,
    "--test",
    "--test-reporter=spec",
    `--test-concurrency=${concurrency}`,
    ...flags,
    ...files,
  ],
  { stdio: "inherit" },
);
process.exit(status ?? 1);
