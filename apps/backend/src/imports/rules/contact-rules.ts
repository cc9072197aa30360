import { CONTACT_RULES, MAX_CONTACT_COUNT } from "@roundbook/domain/customers";
import { foldText } from "@roundbook/domain/search";
import type { ContactRecord } from "../records/records.ts";
import { refuseRow } from "../values/row-error.ts";
import type { Row } from "../values/row.ts";
import type { KindRules, Signature } from "./kind-rules.ts";

function readContact(row: Row): Partial<ContactRecord> {
  return {
    name: row.getText("name", CONTACT_RULES.name),
    title: row.getText("title", CONTACT_RULES.title),
    phone: row.getText("phone", CONTACT_RULES.phone),
    email: row.getText("email", CONTACT_RULES.email),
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
