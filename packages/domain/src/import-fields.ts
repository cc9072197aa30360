import type { TransferKind } from "./transfer.ts";

export const IMPORT_FIELD_LABELS = {
  id: "ID",
  name: "Name",
  phone: "Phone",
  address: "Address",
  taxId: "Tax ID",
  group: "Group",
  tags: "Tags",
  keyNotes: "Key notes",
  owner: "Owner",
  customerId: "Customer ID",
  customerName: "Customer name",
  customerTaxId: "Customer tax ID",
  title: "Title",
  email: "Email",
  amount: "Amount",
  currency: "Currency",
  stage: "Stage",
  status: "Won or lost",
  expectedClose: "Expected close",
  closedAt: "Closed at",
  closedRate: "Closing rate",
  rateCurrency: "Rate currency",
  lostReason: "Lost reason",
  visitedAt: "Date",
  summary: "Summary",
  account: "Account",
  role: "Role",
  manager: "Manager",
  active: "Active",
};

export type ImportField = keyof typeof IMPORT_FIELD_LABELS;

const CUSTOMER_LINK: ImportField[] = ["customerName", "customerId", "customerTaxId"];

export const IMPORT_FIELDS: Record<TransferKind, ImportField[]> = {
  users: ["account", "name", "role", "manager", "active", "id"],
  customers: ["name", "phone", "address", "taxId", "owner", "group", "tags", "keyNotes", "id"],
  contacts: ["name", ...CUSTOMER_LINK, "title", "phone", "email", "owner", "id"],
  opportunities: [
    "title",
    ...CUSTOMER_LINK,
    "amount",
    "currency",
    "stage",
    "status",
    "expectedClose",
    "closedAt",
    "lostReason",
    "owner",
    "closedRate",
    "rateCurrency",
    "id",
  ],
  visits: [...CUSTOMER_LINK, "visitedAt", "summary", "status", "owner", "id"],
};

/** A file needs a column for at least one field of each inner list. */
const REQUIRED_FIELDS: Record<TransferKind, ImportField[][]> = {
  users: [["account"], ["name"]],
  customers: [["name"]],
  contacts: [["name"], CUSTOMER_LINK],
  opportunities: [["title"], CUSTOMER_LINK, ["amount"], ["expectedClose", "closedAt"]],
  visits: [CUSTOMER_LINK, ["visitedAt"], ["summary"]],
};

export function getImportFieldLabel(kind: TransferKind, field: ImportField): string {
  if (field === "owner" && kind === "visits") return "Author";
  if (field === "status" && kind === "visits") return "Done";
  if (field === "owner" && kind === "contacts") return "Owner of a new customer";
  return IMPORT_FIELD_LABELS[field];
}

/** Returns the error message, or undefined when every required field has a column. */
export function validateMappedFields(
  kind: TransferKind,
  columns: readonly { field: ImportField | null }[],
): string | undefined {
  const mappedFields = columns.map(({ field }) => field);
  const missingLabels = REQUIRED_FIELDS[kind]
    .filter((fields) => !fields.some((field) => mappedFields.includes(field)))
    .map((fields) => fields.map((field) => IMPORT_FIELD_LABELS[field]).join(" or "));
  return missingLabels.length === 0
    ? undefined
    : `Choose the column for ${missingLabels.join(", and for ")}`;
}
