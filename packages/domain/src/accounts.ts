import type { TextRule } from "./text-rules.ts";

export const SUBSCRIPTION_STATUSES = ["active", "suspended", "expired"] as const;

export type SubscriptionStatus = (typeof SUBSCRIPTION_STATUSES)[number];

export const LOGIN_RULES = {
  companyCode: { label: "Company code", required: true, maxLength: 60 },
  account: { label: "Account", required: true, maxLength: 120 },
  password: { label: "Password", required: true, maxLength: 200 },
} satisfies Record<string, TextRule>;

/** Company codes and accounts are compared, and stored, in this form. */
export function normalizeIdentifier(identifier: string): string {
  return identifier.trim().normalize("NFKC").toLowerCase();
}
