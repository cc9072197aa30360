import type { MatchField } from "@roundbook/domain/duplicates";

export const MATCH_LABELS: Record<MatchField, string> = {
  taxId: "Same tax ID",
  phone: "Same phone",
  name: "Same name",
};
