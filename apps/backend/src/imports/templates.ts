import type { TransferKind } from "@roundbook/domain/transfer";
import type { OutputCell } from "../exports/files/output-cells.ts";

const CUSTOMER_LINK = { "Customer name": "Example Tiles Ltd", "Customer tax ID": "GB012345678" };

/** Each kind's headers, with the cells of one example row. */
const TEMPLATES: Record<TransferKind, Record<string, OutputCell>> = {
  users: {
    Account: "alex.example",
    Name: "Alex Example",
    Role: "Salesperson",
    Manager: "",
    Active: "Yes",
  },
  customers: {
    Name: "Example Tiles Ltd",
    Phone: "020 7946 0123",
    Address: "1 Kiln Road, London",
    "Tax ID": "GB012345678",
    Owner: "",
    Group: "",
    Tags: "tiles, trade",
    "Key notes": "Orders every quarter",
  },
  contacts: {
    Name: "Sam Example",
    ...CUSTOMER_LINK,
    Title: "Buyer",
    Phone: "020 7946 0124",
    Email: "sam@example.com",
  },
  opportunities: {
    Title: "Showroom refit",
    ...CUSTOMER_LINK,
    Amount: { decimal: "12500.00" },
    Currency: "",
    Stage: "Proposal",
    "Expected close": { date: "2030-03-31" },
    "Closed at": "",
    "Lost reason": "",
    Owner: "",
  },
  visits: {
    ...CUSTOMER_LINK,
    Date: { date: "2025-03-31" },
    Summary: "Showed the new range",
    Author: "",
  },
};

export function buildTemplateRows(kind: TransferKind): OutputCell[][] {
  return [Object.keys(TEMPLATES[kind]), Object.values(TEMPLATES[kind])];
}
