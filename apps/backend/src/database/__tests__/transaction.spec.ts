import assert from "node:assert/strict";
import { test } from "node:test";
import { startTestServer } from "../../../testing/test-server.ts";
import { DatabaseService } from "../database.service.ts";
import { genericSql, sql } from "../sql.ts";

const DIVISION_BY_ZERO = { code: "22012" };

const server = await startTestServer();
const company = await server.createCompany();
const runTransaction = (work) =>
  server.app.get(DatabaseService).runAsTenant(company.id, ({ db }) => work(db));

test("an enqueued statement runs before the next one", async () => {
  const names = await runTransaction((db) => {
    db.enqueue(sql`UPDATE company SET name = 'Enqueued'`);
    return db.queryColumn(sql`SELECT name FROM company`);
  });
  assert.deepEqual(names, ["Enqueued"]);
});

test("the next statement throws the error of an enqueued one", async () => {
  const transaction = runTransaction((db) => {
    db.enqueue(sql`SELECT 1 / 0`);
    return db.execute(sql`SELECT`);
  });
  await assert.rejects(transaction, DIVISION_BY_ZERO);
});

test("an error in the last enqueued statement rolls the transaction back", async () => {
  const transaction = runTransaction(async (db) => {
    await db.execute(sql`UPDATE company SET name = 'Rolled back'`);
    db.enqueue(sql`SELECT 1 / 0`);
  });
  await assert.rejects(transaction, DIVISION_BY_ZERO);
  assert.deepEqual(
    await server.query(company, "SELECT FROM company WHERE name = 'Rolled back'"),
    [],
  );
});

test("an error before a rollback to a savepoint does not hide a later one", async () => {
  const transaction = runTransaction(async (db) => {
    await db.execute(sql`SAVEPOINT attempt`);
    await assert.rejects(db.execute(sql`SELECT 'text'::integer`));
    await db.execute(sql`ROLLBACK TO attempt`);
    await db.execute(sql`SELECT 1 / 0`);
  });
  await assert.rejects(transaction, DIVISION_BY_ZERO);
});

test("a generic plan is forced only for the statement that asks for it", async () => {
  const modes = await runTransaction(async (db) => [
    ...(await db.queryColumn(genericSql`SHOW plan_cache_mode`)),
    ...(await db.queryColumn(sql`SHOW plan_cache_mode`)),
  ]);
  assert.deepEqual(modes, ["force_generic_plan", "auto"]);
});
