import type { TransferKind } from "@roundbook/domain/transfer";
import type { Caller } from "../../access/caller.ts";
import {
  buildCustomerEditability,
  buildCustomerVisibility,
  buildOpportunityVisibility,
  buildTeamCondition,
} from "../../access/visibility.ts";
import { type Sql, sql } from "../../database/sql.ts";

/** The SQL type of each property. Its column is the property's name in snake_case. */
export type ColumnTypes = Record<string, string>;

/** Conditions name the table `r`. */
export type RecordTable = {
  name: string;
  columnTypes: ColumnTypes;
  isDeleted: Sql;
  /** The table has is_undone, which keeps a record that undo deleted out of Deleted records. */
  hasUndoneFlag?: boolean;
  /** Another record depends on this one. */
  isUsed: Sql;
  buildVisibility: (caller: Caller) => Sql;
  buildEditability: (caller: Caller) => Sql;
};

// Access to a contact or a visit follows from its customer, which an import checks first.
const DEFAULTS = {
  isDeleted: sql`r.deleted_at IS NOT NULL`,
  isUsed: sql`false`,
  buildVisibility: (): Sql => sql`true`,
  buildEditability: (): Sql => sql`true`,
};

export const RECORD_TABLES: Record<TransferKind, RecordTable> = {
  users: {
    ...DEFAULTS,
    name: "app_user",
    columnTypes: {
      id: "uuid",
      account: "text",
      displayName: "text",
      role: "text",
      managerId: "uuid",
      active: "boolean",
    },
    isDeleted: sql`false`,
  },
  customers: {
    ...DEFAULTS,
    name: "customer",
    hasUndoneFlag: true,
    columnTypes: {
      id: "uuid",
      name: "text",
      phone: "text",
      address: "text",
      taxId: "text",
      tags: "text[]",
      keyNotes: "text",
      ownerId: "uuid",
      groupId: "uuid",
    },
    isUsed: sql`EXISTS (
      SELECT FROM contact WHERE customer_id = r.id AND (deleted_at IS NULL) IS TRUE
      UNION ALL SELECT FROM opportunity WHERE customer_id = r.id AND NOT is_undone
      UNION ALL SELECT FROM visit WHERE customer_id = r.id AND (deleted_at IS NULL) IS TRUE
      UNION ALL SELECT FROM event WHERE customer_id = r.id AND (cancelled_at IS NULL) IS TRUE
      UNION ALL SELECT FROM customer WHERE merged_into_id = r.id)`,
    buildVisibility: (caller) => buildCustomerVisibility(caller, "r"),
    buildEditability: (caller) => buildCustomerEditability(caller, "r"),
  },
  contacts: {
    ...DEFAULTS,
    name: "contact",
    columnTypes: {
      id: "uuid",
      customerId: "uuid",
      name: "text",
      title: "text",
      phone: "text",
      email: "text",
    },
  },
  opportunities: {
    ...DEFAULTS,
    name: "opportunity",
    hasUndoneFlag: true,
    columnTypes: {
      id: "uuid",
      customerId: "uuid",
      title: "text",
      amount: "numeric",
      currency: "text",
      stageId: "uuid",
      stageEnteredAt: "timestamptz",
      expectedClose: "date",
      closedAt: "timestamptz",
      closedRate: "numeric",
      lostReason: "text",
      ownerId: "uuid",
    },
    isUsed: sql`EXISTS (
      SELECT FROM stage_report WHERE opportunity_id = r.id
      UNION ALL SELECT FROM checklist_tick WHERE opportunity_id = r.id
      UNION ALL SELECT FROM event WHERE opportunity_id = r.id AND (cancelled_at IS NULL) IS TRUE)`,
    buildVisibility: (caller) => buildOpportunityVisibility(caller, "r"),
    buildEditability: (caller) => buildTeamCondition(caller, "r.owner_id"),
  },
  visits: {
    ...DEFAULTS,
    name: "visit",
    columnTypes: {
      id: "uuid",
      customerId: "uuid",
      visitedAt: "timestamptz",
      summary: "text",
      authorId: "uuid",
    },
    buildEditability: (caller) => sql`r.author_id = ${caller.userId} AND r.work_log_id IS NULL`,
  },
};
