import assert from "node:assert/strict";
import { test } from "node:test";
import { createCustomer } from "../../../testing/customer-fixtures.ts";
import { createOpportunity, moveOpportunity } from "../../../testing/opportunity-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import { DatabaseService } from "../../database/database.service.ts";
import { sql } from "../../database/sql.ts";

const server = await startTestServer();

test("simultaneous moves in opposite directions leave the totals exact", async () => {
  const { owner } = await server.createCompany();
  const moveThrough = async (stageNames: string[]) => {
    let opportunity = await createOpportunity(owner, (await createCustomer(owner)).id, {
      amount: "1",
    });
    for (const name of stageNames)
      opportunity = await moveOpportunity(owner, opportunity, name, { reason: "Plans changed" });
  };
  const routes = [
    ["Qualified", "Proposal", "Lead", "Qualified"],
    ["Proposal", "Qualified", "Lead", "Won"],
  ];
  await Promise.all(Array.from({ length: 20 }, (_value, index) => moveThrough(routes[index % 2])));
  const { pipelineByStage, wonValue } = await owner.get("/dashboard");
  assert.deepEqual(
    [...pipelineByStage.map(({ value }) => value), wonValue],
    ["0.00", "10.00", "0.00", "0.00", "10.00"],
  );
});

test("a write does not wait for an open transaction that changed the same total", async () => {
  const company = await server.createCompany();
  const { owner } = company;
  await createOpportunity(owner, (await createCustomer(owner)).id, { amount: "1" });
  await server.app.get(DatabaseService).runAsTenant(company.id, async ({ db }) => {
    await db.execute(sql`UPDATE opportunity SET amount = 20`);
    await createOpportunity(owner, (await createCustomer(owner)).id, { amount: "300" });
    assert.equal((await owner.get("/dashboard")).pipeline, "301.00");
  });
  assert.equal((await owner.get("/dashboard")).pipeline, "320.00");
});

test("a bulk insert keeps one total per month, and a hard delete removes it", async () => {
  const company = await server.createCompany();
  const customer = await createCustomer(company.owner);
  await server.query(
    company,
    `INSERT INTO visit (customer_id, author_id, visited_at, summary)
     SELECT $1, $2, day, 'Imported' FROM generate_series('2024-01-01'::timestamptz, '2024-02-29', '1 day') day`,
    [customer.id, company.owner.id],
  );
  const listTotals = () =>
    server.query(company, "SELECT row_count FROM visit_total ORDER BY month");
  assert.deepEqual(await listTotals(), [{ row_count: 31 }, { row_count: 29 }]);
  await server.query(company, "DELETE FROM visit");
  assert.deepEqual(await listTotals(), []);
});
