import { CUSTOMER_RULES } from "@roundbook/domain/customers";
import type { Row } from "../values/row.ts";

/** How a row identifies a customer. */
export type CustomerReference = { sourceId?: string; name?: string; taxId?: string };

const CUSTOMER_NAME_RULE = { ...CUSTOMER_RULES.name, label: "Customer name" };
// HubSpot lists all of a record's companies in one cell, and their names in the same order.
const ID_LIST = /^\d+(; ?\d+)+$/;

/** The customer that a contact, an opportunity or a visit belongs to. */
export function readLinkedCustomer(row: Row): CustomerReference {
  const sourceId = row.getSourceId("customerId");
  const name = row.getText("customerName", CUSTOMER_NAME_RULE);
  if (sourceId && ID_LIST.test(sourceId)) {
    row.notes.add("Several customers are given: linked to the first");
    return { sourceId: sourceId.split(";")[0], name: name?.split(";")[0]?.trim() };
  }
  return { sourceId, name, taxId: row.getText("customerTaxId", CUSTOMER_RULES.taxId) };
}

/** The customer that a row in a file of customers describes. */
export function readOwnCustomer(row: Row): CustomerReference {
  return {
    sourceId: row.getSourceId("id"),
    name: row.getText("name", CUSTOMER_RULES.name),
    taxId: row.getText("taxId", CUSTOMER_RULES.taxId),
  };
}
