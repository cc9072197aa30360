import type { IsoDate } from "@roundbook/domain/dates";
import type { Role } from "@roundbook/domain/roles";
import type { Transaction } from "../database/transaction.ts";

/** A transaction in which PostgreSQL shows only one company's rows. */
export type Tenant = {
  db: Transaction;
  companyId: string;
  /** Business time. SQL binds this value and does not call now(). */
  now: Date;
};

export type Identity = {
  companyId: string;
  userId: string;
  /** Null when the server acts for the user outside a request. */
  sessionId: string | null;
  role: Role;
  displayName: string;
  mustChangePassword: boolean;
  mustSetUpTwoStep: boolean;
  /** The user and everyone they lead. Null for an administrator, who leads the whole company. */
  teamIds: string[] | null;
  timeZone: string;
  weekStart: number;
  currency: string;
};

/** A Caller, or a bare Tenant for the operator command and scheduled jobs. */
export type Actor = Tenant & Partial<Pick<Identity, "userId" | "sessionId">>;

/** The required first argument of every service and repository method that acts for a user. */
export type Caller = Tenant & Identity & { /** In the company's time zone. */ today: IsoDate };
