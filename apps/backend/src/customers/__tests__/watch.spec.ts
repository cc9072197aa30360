import assert from "node:assert/strict";
import { test } from "node:test";
import { createCustomer } from "../../../testing/customer-fixtures.ts";
import { buildEventSpan, createEvent } from "../../../testing/event-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import { createVisit } from "../../../testing/visit-fixtures.ts";

const server = await startTestServer();

async function createWatchedPoolCustomer() {
  const company = await server.createCompany();
  const { id } = await createCustomer(company.manager, { ownerId: null });
  await company.owner.put(`/customers/${id}/watch`);
  return { ...company, customerId: id };
}

test("the watch list shows recent activity, newest first", async () => {
  const { owner, customerId } = await createWatchedPoolCustomer();
  await createVisit(owner, { id: customerId });
  const [{ recentActivity }] = await owner.getAllItems("/watch-list");
  assert.deepEqual(
    recentActivity.map(({ kind }) => kind),
    ["visit", "created"],
  );
});

test("the next event is the first one that is visible, not ended and not cancelled", async () => {
  const { owner, guest, customerId } = await createWatchedPoolCustomer();
  await createEvent(owner, { customerId, title: "Ended", ...buildEventSpan(-5) });
  await createEvent(guest, { customerId, title: "Hidden", ...buildEventSpan(1) });
  await owner.delete(
    `/events/${(await createEvent(owner, { customerId, ...buildEventSpan(2) })).id}`,
  );
  await createEvent(owner, { customerId, title: "Later", ...buildEventSpan(9) });
  await createEvent(owner, { customerId, title: "Next", ...buildEventSpan(3) });
  const [{ nextEvent }] = await owner.getAllItems("/watch-list");
  assert.equal(nextEvent.title, "Next");
});

test("a star belongs to one user", async () => {
  const { colleague, customerId } = await createWatchedPoolCustomer();
  assert.equal((await colleague.get(`/customers/${customerId}`)).watched, false);
});

test("unwatching removes a customer that was watched twice", async () => {
  const { owner, customerId } = await createWatchedPoolCustomer();
  assert.equal((await owner.put(`/customers/${customerId}/watch`)).watched, true);
  await owner.delete(`/customers/${customerId}/watch`);
  assert.deepEqual(await owner.getAllItems("/watch-list"), []);
});

test("watching grants no access once someone else owns the customer", async () => {
  const { owner, colleague, customerId } = await createWatchedPoolCustomer();
  await colleague.post(`/customers/${customerId}/claim`);
  assert.deepEqual(await owner.getAllItems("/watch-list"), []);
  assert.equal((await owner.send("PUT", `/customers/${customerId}/watch`)).status, 404);
});
