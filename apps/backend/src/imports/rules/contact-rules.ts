import { CONTACT_RULES, MAX_CONTACT_COUNT } from "@roundbook/domain/customers";
import { foldText } from "@roundbook/domain/search";
import { validateText } from "@roundbook/domain/text-rules";
import type { ContactRecord } from "../records/records.ts";
import { refuseRow } from "../values/row-error.ts";
import type { Row } from "../values/row.ts";
import { splitList } from "../values/texts.ts";
import type { KindRules, Signature } from "./kind-rules.ts";

/** Pipedrive and hand-kept sheets list several addresses in one cell. */
function readEmail(row: Row): string | undefined {
  const text = row.getText("email");
  if (!text || !validateText(CONTACT_RULES.email, text)) return text;
  const [email = text] = splitList(text);
  const problem = validateText(CONTACT_RULES.email, email);
  if (problem) refuseRow(problem);
  row.notes.add("Several email addresses are given: the first is kept");
  return email;
}

function readContact(row: Row): Partial<ContactRecord> {
  return {
    name: row.getText("name", CONTACT_RULES.name),
    title: row.getText("title", CONTACT_RULES.title),
    phone: row.getText("phone", CONTACT_RULES.phone),
    email: readEmail(row),
  };
}

function buildSignature({ name = "", email, phone, title }: Partial<ContactRecord>): Signature {
  return {
    key: foldText(name),
    details: [email?.toLowerCase(), phone ?? undefined, title ?? undefined],
  };
}

export const CONTACT_IMPORT_RULES: KindRules<ContactRecord> = {
  noun: "contact",
  belongsToCustomer: true,
  maxPerCustomer: MAX_CONTACT_COUNT,
  signatures: { readRow: (row) => buildSignature(readContact(row)), readRecord: buildSignature },
  getLabel: ({ name }) => name,
  buildValues(row, { stored }) {
    const { name, title, phone, email } = readContact(row);
    return {
      name: name ?? stored?.name ?? refuseRow("Name is required"),
      title: title ?? stored?.title ?? null,
      phone: phone ?? stored?.phone ?? null,
      email: email ?? stored?.email ?? null,
    };
  },
};
