import { CUSTOMER_FIELD_LABELS, deduplicateTags, MAX_TAG_COUNT } from "./customers.ts";

/** The fields that identify a likely duplicate, strongest first. */
export const MATCH_FIELDS = ["taxId", "phone", "name"] as const;

export type MatchField = (typeof MATCH_FIELDS)[number];

/** The warning in the customer form lists at most this many customers. */
export const MAX_MATCH_COUNT = 3;

const SINGLE_VALUE_FIELDS = ["address", "phone", "taxId"] as const;

export type MergeableCustomer = Record<(typeof SINGLE_VALUE_FIELDS)[number], string | null> & {
  name: string;
  groupId: string | null;
  groupName: string | null;
  ownerId: string | null;
  ownerName: string | null;
  tags: string[];
  keyNotes: string;
};

/** One line for each value of `duplicate` whose field holds another value in `survivor`. */
function listDisplacedValues(survivor: MergeableCustomer, duplicate: MergeableCustomer): string[] {
  const labels = { ...CUSTOMER_FIELD_LABELS, groupName: CUSTOMER_FIELD_LABELS.group };
  return (["groupName", ...SINGLE_VALUE_FIELDS] as const)
    .filter((field) => survivor[field] && duplicate[field] && survivor[field] !== duplicate[field])
    .map((field) => `${labels[field]}: ${duplicate[field]}`);
}

/**
 * The survivor after a merge. The duplicate fills its empty fields, and every other text of the
 * duplicate is appended to the key notes. An unowned survivor takes the duplicate's owner, since
 * everyone can read an unowned customer.
 */
export function combineCustomers(
  survivor: MergeableCustomer,
  duplicate: MergeableCustomer,
): MergeableCustomer {
  const tags = deduplicateTags([...survivor.tags, ...duplicate.tags]);
  const excessTags = tags.slice(MAX_TAG_COUNT);
  const lines = listDisplacedValues(survivor, duplicate);
  if (excessTags.length > 0) lines.push(`${CUSTOMER_FIELD_LABELS.tags}: ${excessTags.join(", ")}`);
  if (duplicate.keyNotes && duplicate.keyNotes !== survivor.keyNotes)
    lines.push(duplicate.keyNotes);
  if (lines.length > 0 || duplicate.name !== survivor.name)
    lines.unshift(`Merged from ${duplicate.name}`);
  return {
    name: survivor.name,
    groupId: survivor.groupId ?? duplicate.groupId,
    groupName: survivor.groupName ?? duplicate.groupName,
    ownerId: survivor.ownerId ?? duplicate.ownerId,
    ownerName: survivor.ownerName ?? duplicate.ownerName,
    address: survivor.address ?? duplicate.address,
    phone: survivor.phone ?? duplicate.phone,
    taxId: survivor.taxId ?? duplicate.taxId,
    tags: tags.slice(0, MAX_TAG_COUNT),
    keyNotes: [survivor.keyNotes, lines.join("\n")].filter(Boolean).join("\n\n"),
  };
}
