import { Injectable } from "@nestjs/common";
import { MAX_WORKBOOK_ROWS, type TransferKind } from "@roundbook/domain/transfer";
import type { Response } from "express";
import type { Caller, Identity } from "../access/caller.ts";
import { AuditService } from "../audit/audit.service.ts";
import { InvalidFieldsError } from "../common/api-error.ts";
import { DatabaseService } from "../database/database.service.ts";
import { DownloadsService } from "./downloads.service.ts";
import type { ExportQueryDto } from "./dto/export-query.dto.ts";
import { EXPORT_COLUMNS } from "./export-columns.ts";
import { ExportsRepository } from "./exports.repository.ts";
import type { OutputCell } from "./files/output-cells.ts";

@Injectable()
export class ExportsService {
  constructor(
    private readonly repository: ExportsRepository,
    private readonly downloads: DownloadsService,
    private readonly database: DatabaseService,
    private readonly audit: AuditService,
  ) {}

  async sendExport(
    identity: Identity,
    kind: TransferKind,
    query: ExportQueryDto,
    response: Response,
  ): Promise<void> {
    // Committed before the first byte, so a download that is cancelled midway is on record too.
    await this.database.runAsUser(identity, (caller) => this.recordExport(caller, kind, query));
    await this.downloads.streamDownload(identity, response, (caller) => ({
      name: `${kind}-${caller.today}`,
      format: query.format,
      batches: this.listRows(caller, kind, query),
    }));
  }

  private async recordExport(
    caller: Caller,
    kind: TransferKind,
    query: ExportQueryDto,
  ): Promise<void> {
    await this.repository.extendStatementTimeout(caller);
    const rowCount = await this.repository.countRows(caller, kind, query);
    if (query.format === "xlsx" && rowCount >= MAX_WORKBOOK_ROWS) {
      throw new InvalidFieldsError({
        format: "This list has more rows than Excel can hold. Choose CSV, or filter it.",
      });
    }
    await this.audit.recordEntry(caller, {
      category: "export",
      description: `Exported ${kind} as ${query.format ?? "csv"}: ${rowCount} ${rowCount === 1 ? "row" : "rows"}`,
    });
  }

  private async *listRows(
    caller: Caller,
    kind: TransferKind,
    query: ExportQueryDto,
  ): AsyncGenerator<OutputCell[][]> {
    yield [Object.keys(EXPORT_COLUMNS[kind])];
    const cellBuilders = Object.values(EXPORT_COLUMNS[kind]);
    await this.repository.extendStatementTimeout(caller);
    for await (const rows of this.repository.streamRecords(caller, kind, query)) {
      yield rows.map((row) => cellBuilders.map((buildCell) => buildCell(row, caller) ?? null));
    }
  }
}
