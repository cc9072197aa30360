import assert from "node:assert/strict";
import { test } from "node:test";
import { FIGURE_NAMES } from "@roundbook/domain/figures";
import { createCustomer } from "../../../testing/customer-fixtures.ts";
import {
  createOpportunity,
  getStage,
  moveOpportunity,
} from "../../../testing/opportunity-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import { createVisit } from "../../../testing/visit-fixtures.ts";

const server = await startTestServer();

test("a visit to a customer that is now hidden counts, and names nothing", async () => {
  const { owner, guest, admin } = await server.createCompany();
  const customer = await createCustomer(owner);
  await createVisit(owner, customer);
  await admin.post(`/customers/${customer.id}/assign`, { ownerId: guest.id });
  const rows = await owner.getAllItems("/figures/rows?figure=visits");
  assert.deepEqual(
    rows.map(({ value, customerId, customerName, text }) => ({
      value,
      customerId,
      customerName,
      text,
    })),
    [{ value: "1", customerId: null, customerName: null, text: null }],
  );
});

test("the rows of a person outside the caller's team are refused", async () => {
  const { owner, colleague, otherManager } = await server.createCompany();
  for (const user of [colleague, otherManager]) {
    assert.equal(
      (await user.send("GET", `/figures/rows?figure=pipeline&userId=${owner.id}`)).status,
      403,
    );
  }
});

test("an administrator learns nothing by naming another company's user", async () => {
  const { owner } = await server.createCompany();
  const { admin } = await server.createCompany();
  await createOpportunity(owner, (await createCustomer(owner)).id);
  const { count, personName } = await admin.get(
    `/figures/summary?figure=pipeline&userId=${owner.id}`,
  );
  assert.deepEqual({ count, personName }, { count: 0, personName: null });
});

test("every figure either applies a stage or reason filter or refuses it", async () => {
  const { owner } = await server.createCompany();
  const stage = await getStage(owner, "Lead");
  const queries = FIGURE_NAMES.flatMap((name) => [
    `figure=${name}&stageId=${stage.id}`,
    `figure=${name}&reason=`,
  ]);
  for (const path of queries.flatMap((query) => [
    `/figures/rows?${query}`,
    `/figures/summary?${query}`,
  ])) {
    const { status, body } = await owner.send("GET", path);
    assert.ok(status === 200 || body.fields, path);
  }
});

test("a long lost reason that is cut at a line break still opens its rows", async () => {
  const { owner } = await server.createCompany();
  const opportunity = await createOpportunity(owner, (await createCustomer(owner)).id);
  await moveOpportunity(owner, opportunity, "Lost", {
    lostReason: `${"x".repeat(119)}\nMore text`,
  });
  const [{ reason }] = (await owner.get("/dashboard")).lostReasons;
  const query = new URLSearchParams({ figure: "lostOpportunities", reason });
  assert.equal((await owner.getAllItems(`/figures/rows?${query}`)).length, 1);
});
