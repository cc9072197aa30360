import type { Role } from "./roles.ts";

/** What can be imported and exported, in the order in which a new company should import it. */
export const TRANSFER_KINDS = [
  "users",
  "customers",
  "contacts",
  "opportunities",
  "visits",
] as const;

export type TransferKind = (typeof TRANSFER_KINDS)[number];

export const TRANSFER_KIND_LABELS: Record<TransferKind, string> = {
  users: "Users",
  customers: "Customers",
  contacts: "Contacts",
  opportunities: "Opportunities",
  visits: "Visits",
};

export function getMinimumImportRole(kind: TransferKind): Role {
  return kind === "users" ? "admin" : "manager";
}

export const SPREADSHEET_FORMATS = ["csv", "xlsx"] as const;

export type SpreadsheetFormat = (typeof SPREADSHEET_FORMATS)[number];

export const SPREADSHEET_MIME_TYPES: Record<SpreadsheetFormat, string> = {
  csv: "text/csv",
  xlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
};

/** The rows of an Excel sheet, with its header. */
export const MAX_WORKBOOK_ROWS = 1_048_576;
