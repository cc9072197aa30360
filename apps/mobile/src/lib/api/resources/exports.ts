import type { IsoDate } from "@roundbook/domain/dates";
import {
  SPREADSHEET_MIME_TYPES,
  type SpreadsheetFormat,
  type TransferKind,
} from "@roundbook/domain/transfer";
import { saveDownload } from "../../platform/save-file";

export type ExportRequest = { kind: TransferKind; format: SpreadsheetFormat; filters?: object };

export const exportsApi = {
  saveExport: ({ kind, format, filters }: ExportRequest, today: IsoDate): Promise<void> =>
    saveDownload(
      { url: `/exports/${kind}`, params: { ...filters, format } },
      { fileName: `${kind}-${today}.${format}`, mimeType: SPREADSHEET_MIME_TYPES[format] },
    ),
};
