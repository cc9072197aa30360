import {
  CUSTOMER_RULES,
  deduplicateTags,
  GROUP_NAME_RULE,
  MAX_TAG_COUNT,
  TAG_RULE,
} from "@roundbook/domain/customers";
import { validateText } from "@roundbook/domain/text-rules";
import type { Lookups } from "../lookups/lookups.service.ts";
import { readLinkedCustomer } from "../matching/customer-reference.ts";
import type { CustomerRecord } from "../records/records.ts";
import { refuseRow } from "../values/row-error.ts";
import type { Row } from "../values/row.ts";
import { splitList } from "../values/texts.ts";
import type { KindRules } from "./kind-rules.ts";

const GROUP_RULE = { ...GROUP_NAME_RULE, label: "Group" };

function readTags(row: Row): string[] | undefined {
  const tags = splitList(row.getText("tags") ?? "");
  if (tags.length > MAX_TAG_COUNT) refuseRow(`A customer can have at most ${MAX_TAG_COUNT} tags`);
  const problem = tags.map((tag) => validateText(TAG_RULE, tag)).find(Boolean);
  if (problem) refuseRow(problem);
  return tags.length > 0 ? deduplicateTags(tags) : undefined;
}

export const CUSTOMER_IMPORT_RULES: KindRules<CustomerRecord> = {
  noun: "customer",
  getLabel: ({ name }) => name,
  buildValues(row, { stored }, { owners, groups }) {
    const groupName = row.getText("group", GROUP_RULE);
    return {
      name:
        row.getText("name", CUSTOMER_RULES.name) ?? stored?.name ?? refuseRow("Name is required"),
      phone: row.getText("phone", CUSTOMER_RULES.phone) ?? stored?.phone ?? null,
      address: row.getText("address", CUSTOMER_RULES.address) ?? stored?.address ?? null,
      taxId: row.getText("taxId", CUSTOMER_RULES.taxId) ?? stored?.taxId ?? null,
      tags: readTags(row) ?? stored?.tags ?? [],
      keyNotes: row.getText("keyNotes", CUSTOMER_RULES.keyNotes) ?? stored?.keyNotes ?? "",
      ownerId: owners.chooseCustomerOwner(row, stored),
      groupId: groupName ? groups.resolveGroupId(groupName) : (stored?.groupId ?? null),
    };
  },
};

/** The customer that a contact's, opportunity's or visit's row names, when there is none yet. */
export function buildMissingCustomer(row: Row, id: string, { owners }: Lookups): CustomerRecord {
  const { name, taxId = null } = readLinkedCustomer(row);
  return {
    id,
    name: name ?? refuseRow("Customer name is required"),
    phone: null,
    address: null,
    taxId,
    tags: [],
    keyNotes: "",
    ownerId: owners.chooseCustomerOwner(row),
    groupId: null,
  };
}
