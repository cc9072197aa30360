import type { TextRule } from "./text-rules.ts";

export const OWNER_CHANGE_KINDS = ["claim", "assign", "handover", "pool_return"] as const;

export type OwnerChangeKind = (typeof OWNER_CHANGE_KINDS)[number];

export const HANDOVER_NOTE_RULE = {
  label: "Handover note",
  required: true,
  minLength: 10,
  maxLength: 5000,
} satisfies TextRule;

/** The time between the owner's warning and a customer's return to the pool. */
export const POOL_WARNING_DAYS = 7;

export const CLAIM_LIMIT_RANGE = { minimum: 1, maximum: 100_000 };
export const IDLE_DAYS_RANGE = { minimum: POOL_WARNING_DAYS + 1, maximum: 3650 };
