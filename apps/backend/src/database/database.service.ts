import { Injectable, Logger, type OnApplicationShutdown } from "@nestjs/common";
import { getZonedDate } from "@roundbook/domain/dates";
import type { ErrorCode } from "@roundbook/domain/errors";
import { escapeLiteral, type Pool, type PoolClient, type QueryArrayResult } from "pg";
import type { Caller, Identity, Tenant } from "../access/caller.ts";
import { ApiError } from "../common/api-error.ts";
import { Clock } from "../common/clock.ts";
import { hashToken } from "../common/tokens.ts";
import { Settings } from "../settings.ts";
import { ConnectionWatchdog } from "./connection-watchdog.ts";
import { describeConnectionError } from "./database-errors.ts";
import { releaseEndedClients } from "./pool.ts";
import { mapRows, Transaction } from "./transaction.ts";

type Work<Context, Result> = (context: Context) => Promise<Result>;

type IdentityRow = Identity & { denial: ErrorCode | null };

/** The only way to run SQL. Each method is one transaction, committed when `work` resolves. */
@Injectable()
export class DatabaseService implements OnApplicationShutdown {
  private readonly logger = new Logger(DatabaseService.name);
  private readonly watchdog: ConnectionWatchdog;
  private readonly pool: Pool;

  constructor(
    settings: Settings,
    private readonly clock: Clock,
  ) {
    this.watchdog = new ConnectionWatchdog(settings.databaseUrl);
    this.pool = this.watchdog.createPool(settings.databasePoolSize);
  }

  /** Acts for the holder of a bearer token. Throws a 401 error when the token gives no access. */
  runAsSession<Result>(token: string, work: Work<Caller, Result>): Promise<Result> {
    const now = this.clock.getTime();
    return this.runAsCaller("enter_session", [hashToken(token), now.toISOString()], now, work);
  }

  /** Acts for a user outside their request, as a background import does. */
  runAsUser<Result>(
    user: { companyId: string; userId: string },
    work: Work<Caller, Result>,
  ): Promise<Result> {
    return this.runAsCaller(
      "enter_user",
      [user.companyId, user.userId],
      this.clock.getTime(),
      work,
    );
  }

  /** Acts inside a company with no user: sign-in, the operator command and scheduled jobs. */
  runAsTenant<Result>(companyId: string, work: Work<Tenant, Result>): Promise<Result> {
    return this.runTransaction(
      `SELECT set_config('app.company_id', ${escapeLiteral(companyId)}, true)`,
      (db) => work({ db, companyId, now: this.clock.getTime() }),
    );
  }

  /** Tenant tables appear empty here. For system functions such as find_company_id. */
  runWithoutTenant<Result>(work: Work<Transaction, Result>): Promise<Result> {
    return this.runTransaction("SELECT", (db) => work(db));
  }

  /** Connections for LISTEN and NOTIFY, kept apart so that they never wait behind requests. */
  createNotificationPool(size: number): Pool {
    const pool = this.watchdog.createPool(size);
    // socket.io's PostgreSQL adapter reconnects without releasing its previous client.
    releaseEndedClients(pool);
    return pool;
  }

  async onApplicationShutdown(): Promise<void> {
    await this.watchdog.endPools();
  }

  private async acquireClient(): Promise<PoolClient> {
    if (!this.watchdog.isResponsive) throw new ApiError("unavailable");
    return this.pool.connect().catch((error: Error) => {
      this.logger.warn(`No database connection: ${describeConnectionError(error)}`);
      throw new ApiError("unavailable");
    });
  }

  private runAsCaller<Result>(
    functionName: "enter_session" | "enter_user",
    functionArguments: string[],
    now: Date,
    work: Work<Caller, Result>,
  ): Promise<Result> {
    const statement = `SELECT * FROM ${functionName}(${functionArguments.map(escapeLiteral).join(", ")})`;
    return this.runTransaction(statement, (db, firstResult) => {
      const [identity] = mapRows<IdentityRow>(firstResult) as [IdentityRow];
      if (identity.denial) throw new ApiError(identity.denial);
      return work({ ...identity, db, now, today: getZonedDate(now, identity.timeZone) });
    });
  }

  /** `firstStatement` shares BEGIN's round trip, which rules out bind parameters in it. */
  private async runTransaction<Result>(
    firstStatement: string,
    work: (db: Transaction, firstResult: QueryArrayResult) => Promise<Result>,
  ): Promise<Result> {
    const client = await this.acquireClient();
    const db = new Transaction(client);
    let result: Result;
    try {
      const results: unknown = await client.query({
        text: `BEGIN; ${firstStatement}`,
        rowMode: "array",
      });
      result = await work(db, (results as [unknown, QueryArrayResult])[1]);
      await db.commit();
    } catch (error) {
      await client.query("ROLLBACK").then(
        () => client.release(),
        (rollbackError: Error) => client.release(rollbackError),
      );
      throw error;
    }
    client.release();
    for (const callback of db.commitCallbacks) callback();
    return result;
  }
}
