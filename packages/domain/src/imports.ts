import type { TextRule } from "./text-rules.ts";
import type { TransferKind } from "./transfer.ts";

export const MAX_IMPORT_BYTES = 50 * 1024 * 1024;
export const MAX_UNPACKED_BYTES = 150 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 200_000;
const MAX_USER_IMPORT_ROWS = 5000;
export const MAX_IMPORT_COLUMNS = 1000;
/** The header must be among this many non-empty rows at the top of the file. */
export const HEADER_SEARCH_ROWS = 50;
/** The most distinct stage or owner values that can be mapped. */
export const MAX_MAPPED_VALUES = 1000;

export function getMaxImportRows(kind: TransferKind): number {
  return kind === "users" ? MAX_USER_IMPORT_ROWS : MAX_IMPORT_ROWS;
}

export const FILE_TOO_LARGE_MESSAGE = "A file can have at most 50 MB. Split it into smaller files.";

export const IMPORT_STATUSES = ["running", "done", "failed"] as const;

export type ImportStatus = (typeof IMPORT_STATUSES)[number];

/** The source of IDs that no known CRM issued. */
export const UNNAMED_SOURCE = "Spreadsheet";
export const SOURCE_RULE: TextRule = { label: "Source", required: true, maxLength: 60 };

/** In place of a user id: leaves the customer without an owner. */
export const POOL_OWNER = "pool";
/** The Owner cell of an exported customer that has no owner. */
export const UNOWNED_CELL = "(unowned)";

/** Keyed by WHATWG encoding name. */
export const ENCODING_LABELS = {
  "utf-8": "UTF-8",
  "windows-1252": "Western European (Windows-1252)",
  "windows-1250": "Central European (Windows-1250)",
  "windows-1251": "Cyrillic (Windows-1251)",
  "windows-1253": "Greek (Windows-1253)",
  "windows-1254": "Turkish (Windows-1254)",
  "windows-1255": "Hebrew (Windows-1255)",
  "windows-1256": "Arabic (Windows-1256)",
  "windows-1257": "Baltic (Windows-1257)",
  "windows-874": "Thai (Windows-874)",
  macintosh: "Western European (Mac)",
  gb18030: "Simplified Chinese (GB18030)",
  big5: "Traditional Chinese (Big5)",
  shift_jis: "Japanese (Shift JIS)",
  "euc-kr": "Korean (EUC-KR)",
  "utf-16le": "Unicode text (UTF-16)",
  "utf-16be": "Unicode text (UTF-16 big-endian)",
};

export type Encoding = keyof typeof ENCODING_LABELS;

export const VALUE_FORMATS = ["dayFirst", "monthFirst", "decimalPoint", "decimalComma"] as const;

export type ValueFormat = (typeof VALUE_FORMATS)[number];
