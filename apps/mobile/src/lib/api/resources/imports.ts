import type { ImportMappingDto } from "@roundbook/backend/imports/dto/import-request.dto";
import type { ImportDto, ImportPageDto } from "@roundbook/backend/imports/dto/import.dto";
import type { InspectionDto, UploadDto } from "@roundbook/backend/imports/dto/inspection.dto";
import { SPREADSHEET_MIME_TYPES, type TransferKind } from "@roundbook/domain/transfer";
import type { PickedFile } from "../../platform/pick-file";
import { saveDownload } from "../../platform/save-file";
import { api, sendRequest } from "../client";

// These requests send or read a whole file.
const FILE_TIMEOUT_MS = 5 * 60_000;

/** An uploaded file and the choices made for it so far. */
export type ImportDraft = {
  kind: TransferKind;
  uploadId: string;
  fileName: string;
  mapping: ImportMappingDto;
};

function sendDraft<Response>(
  url: string,
  draft: ImportDraft & { dryRun?: boolean },
  headers?: Record<string, string>,
): Promise<Response> {
  const data = { ...draft, mapping: JSON.stringify(draft.mapping) };
  return sendRequest({ method: "POST", url, data, headers, timeout: FILE_TIMEOUT_MS });
}

function uploadFile(file: PickedFile, onProgress: (fraction: number) => void): Promise<UploadDto> {
  const data = new FormData();
  data.append("file", file.formValue);
  return sendRequest({
    method: "POST",
    url: "/imports/uploads",
    data,
    timeout: FILE_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}

function saveWorkbook(url: string, name: string): Promise<void> {
  return saveDownload(
    { url, params: { format: "xlsx" } },
    { fileName: `${name}.xlsx`, mimeType: SPREADSHEET_MIME_TYPES.xlsx },
  );
}

export const importsApi = {
  uploadFile,
  inspectFile: (draft: ImportDraft): Promise<InspectionDto> =>
    sendDraft("/imports/inspection", draft),
  startPreview: (draft: ImportDraft): Promise<ImportDto> =>
    sendDraft("/imports", { ...draft, dryRun: true }),
  /** One preview starts one import at most, however often the request is retried. */
  startImport: (draft: ImportDraft, previewId: string): Promise<ImportDto> =>
    sendDraft("/imports", draft, { "Idempotency-Key": previewId }),
  startUndo: (id: string): Promise<ImportDto> => api.post(`/imports/${id}/undo`),
  listImports: (cursor?: string): Promise<ImportPageDto> => api.get("/imports", { cursor }),
  getImport: (id: string): Promise<ImportDto> => api.get(`/imports/${id}`),
  saveTemplate: (kind: TransferKind): Promise<void> =>
    saveWorkbook(`/imports/templates/${kind}`, `${kind}-template`),
  saveRefusedRows: ({ id, kind }: ImportDto): Promise<void> =>
    saveWorkbook(`/imports/${id}/refused-rows`, `refused-${kind}`),
};
