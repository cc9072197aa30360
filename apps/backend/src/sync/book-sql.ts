import { BOOK_LIMITS, BUCKET_COUNT } from "@roundbook/domain/book";
import type { Caller } from "../access/caller.ts";
import { buildCustomerVisibility, buildOpportunityVisibility } from "../access/visibility.ts";
import { CONTACT_COLUMNS } from "../contacts/contacts.repository.ts";
import { buildCustomerColumns } from "../customers/customer-sql.ts";
import { rawSql, type Sql, sql } from "../database/sql.ts";
import { buildEventSelect } from "../events/schedule.repository.ts";
import { buildFollowUpSelect } from "../follow-ups/follow-up-sql.ts";
import { GROUP_COLUMNS } from "../groups/groups.repository.ts";
import {
  buildOpportunityColumns,
  OPPORTUNITY_JOINS,
} from "../opportunities/opportunity-columns.ts";
import { STAGE_SELECT } from "../stages/stages.repository.ts";
import { buildUserSelect } from "../users/users.repository.ts";
import { buildVisitSelect } from "../visits/visit-sql.ts";
import { buildWorkLogSelect, buildWorkLogVisibility } from "../work-logs/work-log-sql.ts";
import type { BookIds } from "./book-scope.repository.ts";
import type { RecordKind } from "./dto/bucket.dto.ts";

/** Runs `query` once for each `scope.id`. OFFSET keeps the cost independent of the company's size. */
function buildLookups(idsQuery: Sql, query: Sql): Sql {
  return sql`SELECT found.* FROM (${idsQuery}) scope(id), LATERAL (${query} OFFSET 0) found`;
}

/**
 * Adds each row's bucket (the SQL form of getBucketIndex) and a 53-bit hash of all its columns.
 * The hash covers what the caller receives, so no kind of change can go unnoticed.
 */
function addSyncColumns(query: Sql, { bucketKey = "r.id", hasJsonColumn = false } = {}): Sql {
  // The record hash is three times faster than formatting the row, but json has no hash function.
  // It is hashed again because it is linear: under XOR, one change to two rows could cancel out.
  const content = hasJsonColumn ? sql`r` : sql`hash_record_extended(r, 0)`;
  return sql`
    SELECT r.*, ${rawSql(`get_byte(uuid_send(${bucketKey}), 15) % ${BUCKET_COUNT}`)} AS bucket_index,
      hashtextextended(${content}::text, 0) & ${rawSql(String(Number.MAX_SAFE_INTEGER))} AS row_digest
    FROM (${query}) r`;
}

/** For each kind of record, the query of its DTO rows with `bucket_index` and `row_digest`. */
export function buildRecordQueries(caller: Caller, ids: BookIds): Record<RecordKind, Sql> {
  const customerIds = sql`SELECT unnest(${ids.customers}::uuid[])`;
  const eventIds = sql`SELECT unnest(${ids.events}::uuid[])`;
  const opportunityIds = sql`SELECT unnest(${ids.opportunities}::uuid[]) UNION ${buildLookups(
    customerIds,
    sql`SELECT o.id FROM opportunity o WHERE o.customer_id = scope.id
      AND (o.deleted_at IS NULL AND o.closed_at IS NULL AND ${buildOpportunityVisibility(caller, "o")}) IS TRUE`,
  )}`;
  const followUpIds = sql`SELECT unnest(${ids.followUps}::uuid[]) UNION ${buildLookups(
    customerIds,
    sql`SELECT id FROM follow_up WHERE customer_id = scope.id AND (done_at IS NULL) IS TRUE`,
  )}`;

  const customer = sql`SELECT ${buildCustomerColumns(caller, "c")} FROM customer c
    WHERE c.id = scope.id AND ${buildCustomerVisibility(caller, "c")} IS TRUE`;
  const contacts = sql`SELECT ${CONTACT_COLUMNS} FROM contact
    WHERE customer_id = scope.id AND deleted_at IS NULL`;
  const visits = sql`${buildVisitSelect(caller)} WHERE v.customer_id = scope.id AND v.deleted_at IS NULL
    ORDER BY v.visited_at DESC, v.id DESC LIMIT ${rawSql(String(BOOK_LIMITS.visitsPerCustomer))}`;
  const opportunity = sql`SELECT ${buildOpportunityColumns(caller)}
    FROM opportunity o ${OPPORTUNITY_JOINS} WHERE o.id = scope.id`;
  const followUp = sql`${buildFollowUpSelect(caller)} WHERE f.id = scope.id`;
  const events = buildLookups(eventIds, sql`SELECT * FROM event WHERE id = scope.id`);
  const workLogs = sql`${buildWorkLogSelect(caller)}
    WHERE l.event_id = scope.id AND l.deleted_at IS NULL AND ${buildWorkLogVisibility(caller)}`;

  const byCustomer = { bucketKey: "r.customer_id" };
  const hasJsonColumn = true;
  return {
    customers: addSyncColumns(buildLookups(customerIds, customer)),
    contacts: addSyncColumns(buildLookups(customerIds, contacts), byCustomer),
    visits: addSyncColumns(buildLookups(customerIds, visits), byCustomer),
    opportunities: addSyncColumns(buildLookups(opportunityIds, opportunity), {
      ...byCustomer,
      hasJsonColumn,
    }),
    followUps: addSyncColumns(buildLookups(followUpIds, followUp), {
      bucketKey: "coalesce(r.customer_id, r.id)",
    }),
    events: addSyncColumns(buildEventSelect(caller, sql`(${events})`), { hasJsonColumn }),
    workLogs: addSyncColumns(buildLookups(eventIds, workLogs), { bucketKey: "r.event_id" }),
    stages: addSyncColumns(STAGE_SELECT, { hasJsonColumn }),
    groups: addSyncColumns(sql`SELECT ${GROUP_COLUMNS} FROM customer_group`),
    users: addSyncColumns(buildUserSelect(caller)),
  };
}
