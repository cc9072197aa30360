import { ApiError } from "../common/api-error.ts";
import { rawSql, type Sql, sql } from "../database/sql.ts";
import type { Identity } from "./caller.ts";

// Who may see what inside a company. `alias` is the table's alias in the calling query.
// These conditions say nothing of deleted_at or cancelled_at, which each query handles.

export function isInTeam(caller: Identity, userId: string): boolean {
  return caller.teamIds?.includes(userId) ?? true;
}

export function assertInTeam(caller: Identity, userId: string): void {
  if (!isInTeam(caller, userId)) throw new ApiError("forbidden");
}

/** The owner and the owner's managers; for an unowned customer, any manager. */
export function canEditCustomer(
  caller: Identity,
  { ownerId }: { ownerId: string | null },
): boolean {
  return ownerId === null ? caller.role !== "sales" : isInTeam(caller, ownerId);
}

/** `column` names the caller or someone the caller leads. */
export function buildTeamCondition(caller: Identity, column: string): Sql {
  if (caller.teamIds === null) return sql`true`;
  if (caller.teamIds.length === 1) return sql`${rawSql(column)} = ${caller.userId}`;
  return sql`${rawSql(column)} = ANY(${caller.teamIds}::uuid[])`;
}

/** The ids of the customers that invitations let the caller read. May repeat an id. */
export function buildSharedCustomerIdsQuery(caller: Identity): Sql {
  return sql`SELECT shared_customer_id FROM attendee
    WHERE user_id = ${caller.userId} AND shared_customer_id IS NOT NULL`;
}

export function buildCustomerVisibility(caller: Identity, alias: string): Sql {
  if (caller.teamIds === null) return sql`true`;
  const customer = rawSql(alias);
  return sql`(${customer}.owner_id IS NULL OR ${buildTeamCondition(caller, `${alias}.owner_id`)}
    OR EXISTS (SELECT FROM attendee guest
      WHERE guest.user_id = ${caller.userId} AND guest.shared_customer_id = ${customer}.id
        AND guest.shared_customer_id IS NOT NULL))`;
}

/** The SQL form of canEditCustomer. */
export function buildCustomerEditability(caller: Identity, alias: string): Sql {
  const ownedByTeam = buildTeamCondition(caller, `${alias}.owner_id`);
  return caller.role === "sales"
    ? ownedByTeam
    : sql`(${rawSql(alias)}.owner_id IS NULL OR ${ownedByTeam})`;
}

/**
 * Readable by those who may change it (its owner and that owner's managers), by the customer's
 * owner and that owner's managers, and by a guest of an event about this opportunity.
 */
export function buildOpportunityVisibility(caller: Identity, alias: string): Sql {
  if (caller.teamIds === null) return sql`true`;
  const opportunity = rawSql(alias);
  return sql`(${buildTeamCondition(caller, `${alias}.owner_id`)}
    OR (SELECT ${buildTeamCondition(caller, "parent.owner_id")} FROM customer parent
      WHERE parent.id = ${opportunity}.customer_id) IS TRUE
    OR EXISTS (SELECT FROM attendee guest JOIN event shared ON shared.id = guest.event_id
      WHERE guest.user_id = ${caller.userId} AND guest.shared_customer_id = ${opportunity}.customer_id
        AND shared.opportunity_id = ${opportunity}.id))`;
}

/** Readable by its attendees and their managers. Its customer and opportunity may still be hidden. */
export function buildEventVisibility(caller: Identity, alias: string): Sql {
  if (caller.teamIds === null) return sql`true`;
  return sql`EXISTS (SELECT FROM attendee member
    WHERE member.event_id = ${rawSql(alias)}.id AND ${buildTeamCondition(caller, "member.user_id")})`;
}
