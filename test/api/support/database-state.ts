import { mock } from "node:test";
import { FailedAttemptError } from "../../../apps/backend/src/access/failed-attempt.ts";
import { DatabaseService } from "../../../apps/backend/src/database/database.service.ts";
import { preparedSql, rawSql } from "../../../apps/backend/src/database/sql.ts";
import type { TestServer } from "../../../apps/backend/testing/test-server.ts";

/**
 * Undoes the writes of each later request that succeeds, so that every request meets the same records.
 * A refused request ends as it does in production. Sign-ins, imports and exports still commit.
 */
export function rollBackSuccessfulRequests(server: TestServer) {
  const database = server.app.get(DatabaseService);
  const runAsSession = database.runAsSession.bind(database);
  mock.method(database, "runAsSession", (token, work) =>
    runAsSession(token, async (caller) => {
      await caller.db.execute(rawSql("SAVEPOINT before_request"));
      const result = await work(caller);
      if (!(result instanceof FailedAttemptError))
        await caller.db.execute(rawSql("ROLLBACK TO before_request"));
      return result;
    }),
  );
}

/** Returns a function that reads a checksum of each of the company's tables. */
export async function createChecksumReader(server: TestServer, company: { id: string }) {
  const tables = await server.query(
    company,
    "SELECT tablename FROM pg_policies WHERE policyname = 'tenant'",
  );
  // A refused request may still record the use of its session, and a failed sign-in.
  const selects = tables.map(
    ({ tablename }) => `
      SELECT '${tablename}' AS name, sum(hashtext((to_jsonb(t) - 'last_used_at')::text)) AS checksum
      FROM ${tablename} t ${tablename === "audit_entry" ? "WHERE description NOT LIKE 'Failed sign-in%'" : ""}`,
  );
  const statement = preparedSql`${rawSql(selects.join(" UNION ALL "))}`;
  return () =>
    server.app.get(DatabaseService).runAsTenant(company.id, ({ db }) => db.queryRows(statement));
}
