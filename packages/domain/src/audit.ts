export const AUDIT_CATEGORY_LABELS = {
  sign_in: "Sign-ins",
  user: "Users and roles",
  owner_change: "Owner changes",
  deletion: "Deletions",
  merge: "Merges",
  bulk_change: "Bulk changes",
  import: "Imports",
  export: "Exports",
  settings: "Settings",
} as const;

export type AuditCategory = keyof typeof AUDIT_CATEGORY_LABELS;
