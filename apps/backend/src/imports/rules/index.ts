import type { TransferKind } from "@roundbook/domain/transfer";
import type { ImportRecord } from "../records/records.ts";
import { CONTACT_IMPORT_RULES } from "./contact-rules.ts";
import { CUSTOMER_IMPORT_RULES } from "./customer-rules.ts";
import type { KindRules } from "./kind-rules.ts";
import { OPPORTUNITY_IMPORT_RULES } from "./opportunity-rules.ts";
import { USER_IMPORT_RULES } from "./user-rules.ts";
import { VISIT_IMPORT_RULES } from "./visit-rules.ts";

export const KIND_RULES: Record<TransferKind, KindRules<ImportRecord>> = {
  users: USER_IMPORT_RULES,
  customers: CUSTOMER_IMPORT_RULES,
  contacts: CONTACT_IMPORT_RULES,
  opportunities: OPPORTUNITY_IMPORT_RULES,
  visits: VISIT_IMPORT_RULES,
};
