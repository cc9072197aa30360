import { rawSql, sql, type Sql } from "../database/sql.ts";

/** Where one kind of a leaver's work goes. */
export type WorkTransfer = {
  fromUserId: string;
  toUserId: string;
  /** Work at a customer with an active owner goes to that owner, and only the rest to `toUserId`. */
  prefersCustomerOwner: boolean;
};

/** The id of the user who gets a record whose customer is in `customerColumn`. */
export function buildRecipientId(transfer: WorkTransfer, customerColumn: string): Sql {
  if (!transfer.prefersCustomerOwner) return sql`${transfer.toUserId}`;
  return sql`coalesce(
    (SELECT u.id FROM customer c JOIN app_user u ON u.id = c.owner_id AND u.active
      WHERE c.id = ${rawSql(customerColumn)}),
    ${transfer.toUserId})`;
}
