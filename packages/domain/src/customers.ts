import { foldText } from "./search.ts";
import type { TextRule } from "./text-rules.ts";

export const MAX_TAG_COUNT = 20;
export const MAX_CONTACT_COUNT = 200;
export const MAX_GROUP_COUNT = 200;
export const VISIT_INTERVAL_RANGE = { minimum: 1, maximum: 3650 };

export const CUSTOMER_SORT_LABELS = { name: "Name", lastVisit: "Last visit" } as const;

export type CustomerSort = keyof typeof CUSTOMER_SORT_LABELS;

const PHONE_RULE = { label: "Phone", maxLength: 50 } satisfies TextRule;

export const CUSTOMER_RULES = {
  name: { label: "Name", required: true, maxLength: 200 },
  address: { label: "Address", maxLength: 500 },
  phone: PHONE_RULE,
  taxId: { label: "Tax ID", maxLength: 50 },
  keyNotes: { label: "Key notes", maxLength: 5000 },
} satisfies Record<string, TextRule>;

/** The fields whose changes a customer's history lists. */
export const CUSTOMER_FIELD_LABELS = {
  name: CUSTOMER_RULES.name.label,
  group: "Group",
  address: CUSTOMER_RULES.address.label,
  phone: CUSTOMER_RULES.phone.label,
  taxId: CUSTOMER_RULES.taxId.label,
  tags: "Tags",
  keyNotes: CUSTOMER_RULES.keyNotes.label,
};

export type CustomerFieldName = keyof typeof CUSTOMER_FIELD_LABELS;

export const TAG_RULE = { label: "Tag", required: true, maxLength: 50 } satisfies TextRule;

export const SEARCH_RULE = { label: "Search", maxLength: 200 } satisfies TextRule;

export const GROUP_NAME_RULE = { label: "Name", required: true, maxLength: 80 } satisfies TextRule;

export const CONTACT_RULES = {
  name: { label: "Name", required: true, maxLength: 200 },
  title: { label: "Title", maxLength: 200 },
  phone: PHONE_RULE,
  email: {
    label: "Email",
    maxLength: 254,
    validate: (email) =>
      /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(email)
        ? undefined
        : "Email must look like name@example.com",
  },
} satisfies Record<string, TextRule>;

/** Keeps the first spelling of tags that differ only in letter case or accents. */
export function deduplicateTags(tags: readonly string[]): string[] {
  const foldedTags = tags.map(foldText);
  return tags.filter((tag, index) => foldedTags.indexOf(foldText(tag)) === index);
}
