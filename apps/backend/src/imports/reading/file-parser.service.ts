import { extname } from "node:path";
import { Injectable, type OnApplicationShutdown } from "@nestjs/common";
import { Piscina } from "piscina";
import { ApiError } from "../../common/api-error.ts";
import { Semaphore } from "../../common/semaphore.ts";
import type { FileResult, ParsedFile } from "./file.worker.ts";
import type { FileTask } from "./read-table.ts";

const LARGE_FILE_BYTES = 1024 * 1024;

function createWorkerPool(): Piscina<FileTask, FileResult> {
  return new Piscina({
    filename: new URL(`file.worker${extname(import.meta.url)}`, import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 10_000,
    resourceLimits: { maxOldGenerationSizeMb: 512, maxYoungGenerationSizeMb: 16 },
  });
}

/** Parses on a worker thread. Only that thread loads the spreadsheet libraries, and it ends when idle. */
@Injectable()
export class FileParserService implements OnApplicationShutdown {
  private readonly semaphore = new Semaphore(1);
  private workers = createWorkerPool();

  async parseFile(task: FileTask): Promise<ParsedFile> {
    const result = await this.semaphore.runTask(() => this.runOnWorker(task));
    if ("file" in result) return result.file;
    const { code, message, fields } = result.refusal;
    throw new ApiError(code, message, fields);
  }

  async onApplicationShutdown(): Promise<void> {
    await this.workers.destroy();
  }

  private async runOnWorker(task: FileTask): Promise<FileResult> {
    try {
      return await this.workers.run(task);
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== "ERR_WORKER_OUT_OF_MEMORY") throw error;
      throw new ApiError("too_large", "This file has too many cells. Split it into smaller files.");
    } finally {
      // An idle thread keeps the memory of its last file, and the import would add its own to that.
      if (task.bytes.length > LARGE_FILE_BYTES) {
        await this.workers.destroy();
        this.workers = createWorkerPool();
      }
    }
  }
}
