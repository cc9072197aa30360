import { Injectable } from "@nestjs/common";
import type { SpreadsheetFormat } from "@roundbook/domain/transfer";
import type { Response } from "express";
import type { Caller, Identity } from "../access/caller.ts";
import { DownloadsService } from "../exports/downloads.service.ts";
import type { OutputCell } from "../exports/files/output-cells.ts";
import { ImportsService } from "./imports.service.ts";
import { ProblemsRepository } from "./jobs/problems.repository.ts";

@Injectable()
export class RefusedRowsService {
  constructor(
    private readonly imports: ImportsService,
    private readonly problems: ProblemsRepository,
    private readonly downloads: DownloadsService,
  ) {}

  /** The rows keep their columns, so the file can be corrected and imported. */
  sendRefusedRows(
    identity: Identity,
    id: string,
    format: SpreadsheetFormat | undefined,
    response: Response,
  ): Promise<void> {
    return this.downloads.streamDownload(identity, response, async (caller) => {
      const { kind } = await this.imports.getImport(caller, id);
      return { name: `refused-${kind}`, format, batches: this.listRows(caller, id) };
    });
  }

  private async *listRows(caller: Caller, id: string): AsyncGenerator<OutputCell[][]> {
    for await (const problems of this.problems.streamProblems(caller, id)) {
      yield problems.map(({ rowNumber, message, cells }) => [
        ...(message
          ? [{ decimal: String(rowNumber) }, message]
          : ["Refused row", "Why it was refused"]),
        ...cells.map((cell) => (typeof cell === "number" ? { decimal: String(cell) } : cell)),
      ]);
    }
  }
}
