import { extname } from "node:path";
import { Injectable, type OnApplicationShutdown } from "@nestjs/common";
import { Piscina } from "piscina";
import { ApiError } from "../../common/api-error.ts";
import type { FileResult, ParsedFile } from "./file.worker.ts";
import type { FileTask } from "./read-table.ts";

/** Parses on a worker thread. Only that thread loads the spreadsheet libraries, and it ends when idle. */
@Injectable()
export class FileParserService implements OnApplicationShutdown {
  private readonly workers = new Piscina<FileTask, FileResult>({
    filename: new URL(`file.worker${extname(import.meta.url)}`, import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 10_000,
    resourceLimits: { maxOldGenerationSizeMb: 512, maxYoungGenerationSizeMb: 16 },
  });

  async parseFile(task: FileTask): Promise<ParsedFile> {
    const result = await this.workers.run(task).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== "ERR_WORKER_OUT_OF_MEMORY") throw error;
      throw new ApiError("too_large", "This file has too many cells. Split it into smaller files.");
    });
    if ("file" in result) return result.file;
    const { code, message, fields } = result.refusal;
    throw new ApiError(code, message, fields);
  }

  async onApplicationShutdown(): Promise<void> {
    await this.workers.destroy();
  }
}
