import { TZDate } from "@date-fns/tz";
import { getZonedDate } from "@roundbook/domain/dates";
import { UNOWNED_CELL } from "@roundbook/domain/imports";
import { type Role, ROLE_LABELS } from "@roundbook/domain/roles";
import type { TransferKind } from "@roundbook/domain/transfer";
import type { Identity } from "../access/caller.ts";
import type { OutputCell } from "./files/output-cells.ts";

/** A row of one of ExportsRepository's queries. */
export type ExportRow = Record<string, string | null> & {
  tags: string[];
  role: Role;
  active: boolean;
};

type CellBuilder = (row: ExportRow, company: Identity) => OutputCell | undefined;

function buildDayCell(timestamp: string | null | undefined, { timeZone }: Identity): OutputCell {
  return timestamp ? { date: getZonedDate(new Date(timestamp), timeZone) } : null;
}

/** Text, because a spreadsheet's times have no offset and so do not name one instant. */
function buildTimeCell(timestamp: string | null | undefined, { timeZone }: Identity): OutputCell {
  return timestamp ? new TZDate(timestamp, timeZone).toISOString() : null;
}

function quoteTag(tag: string): string {
  return /[,;|"\n]/.test(tag) ? `"${tag.replaceAll('"', '""')}"` : tag;
}

const ID: Record<string, CellBuilder> = { "Roundbook ID": (row) => row.id };
const IDS: Record<string, CellBuilder> = {
  ...ID,
  "Roundbook customer ID": (row) => row.customerId,
};

/** Keyed by header. An import maps these headers by itself, and skips those that repeat another column. */
export const EXPORT_COLUMNS: Record<TransferKind, Record<string, CellBuilder>> = {
  users: {
    Name: (row) => row.name,
    Account: (row) => row.account,
    Role: (row) => ROLE_LABELS[row.role],
    "Manager account": (row) => row.managerAccount,
    Active: (row) => (row.active ? "Yes" : "No"),
    ...ID,
  },
  customers: {
    Name: (row) => row.name,
    Group: (row) => row.groupName,
    Phone: (row) => row.phone,
    Address: (row) => row.address,
    "Tax ID": (row) => row.taxId,
    Tags: (row) => row.tags.map(quoteTag).join(", "),
    "Key notes": (row) => row.keyNotes,
    Owner: (row) => row.userName,
    "Owner account": (row) => row.account ?? UNOWNED_CELL,
    "Last visit": (row, company) => buildDayCell(row.lastVisitAt, company),
    ...ID,
  },
  contacts: {
    Name: (row) => row.name,
    Customer: (row) => row.customerName,
    Title: (row) => row.title,
    Phone: (row) => row.phone,
    Email: (row) => row.email,
    ...IDS,
  },
  opportunities: {
    Title: (row) => row.title,
    Customer: (row) => row.customerName,
    Amount: ({ amount }) => amount && { decimal: amount },
    Currency: (row) => row.currency,
    Stage: (row) => row.stageName,
    Status: (row) => row.status,
    "Expected close": ({ expectedClose }) => expectedClose && { date: expectedClose },
    "Closing day": (row, company) => buildDayCell(row.closedAt, company),
    "Lost reason": (row) => row.lostReason,
    Owner: (row) => row.userName,
    "Owner account": (row) => row.account,
    "Closed at": (row, company) => buildTimeCell(row.closedAt, company),
    "Closing rate": ({ closedRate }) => closedRate && { decimal: closedRate },
    "Rate currency": (row, company) => row.closedRate && company.currency,
    ...IDS,
  },
  visits: {
    Customer: (row) => row.customerName,
    Day: (row, company) => buildDayCell(row.visitedAt, company),
    Summary: (row) => row.summary,
    Author: (row) => row.userName,
    "Author account": (row) => row.account,
    "Visited at": (row, company) => buildTimeCell(row.visitedAt, company),
    ...IDS,
  },
};
