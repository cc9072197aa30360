import assert from "node:assert/strict";
import { test } from "node:test";
import { createCustomer, createGroup } from "../../../testing/customer-fixtures.ts";
import { createEvent } from "../../../testing/event-fixtures.ts";
import {
  createOpportunity,
  getStage,
  moveOpportunity,
} from "../../../testing/opportunity-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import { createVisit } from "../../../testing/visit-fixtures.ts";

const NOW = "2027-06-10T12:00:00Z";
const TOMORROW = "2027-06-11T09:00:00Z";

const server = await startTestServer();
server.clock.setTime(NOW);

async function createOverdueCustomer({ manager, owner }) {
  const group = await createGroup(manager, { visitIntervalDays: 60 });
  const customer = await createCustomer(owner, { groupId: group.id });
  await createVisit(owner, customer, { visitedAt: "2027-03-05T09:00:00Z" });
  return customer;
}

async function listTitles(user) {
  const items = await user.getAllItems("/attention?limit=1");
  return items.map((item) => item.opportunityTitle ?? item.customerName);
}

async function listReasons(user) {
  const items = await user.getAllItems("/attention");
  return items.map(({ reason, days, openValue }) => ({ reason, days, openValue }));
}

test("a customer past its visit interval shows its days and open value", async () => {
  const company = await server.createCompany();
  const customer = await createOverdueCustomer(company);
  await createOpportunity(company.owner, customer.id, { amount: "31500" });
  assert.deepEqual(await listReasons(company.owner), [
    { reason: "visit_overdue", days: 97, openValue: "31500.00" },
  ]);
});

test("a quiet opportunity shows the days since its last activity", async () => {
  const { manager, owner } = await server.createCompany();
  const { id, updatedAt } = await getStage(manager, "Lead");
  await manager.patch(`/stages/${id}`, { quietDays: 14, updatedAt });
  server.clock.setTime("2027-05-21T12:00:00Z");
  await createOpportunity(owner, (await createCustomer(owner)).id);
  server.clock.setTime(NOW);
  assert.deepEqual(await listReasons(owner), [
    { reason: "quiet", days: 20, openValue: "10000.00" },
  ]);
});

test("an opportunity is listed from the day after its expected close", async () => {
  const { owner } = await server.createCompany();
  const customer = await createCustomer(owner);
  for (const expectedClose of ["2027-06-09", "2027-06-10"])
    await createOpportunity(owner, customer.id, { expectedClose });
  assert.deepEqual(await listReasons(owner), [
    { reason: "past_close", days: 1, openValue: "10000.00" },
  ]);
});

test("items rank by weighted value times urgency", async () => {
  const company = await server.createCompany();
  const { owner } = company;
  await createOverdueCustomer(company);
  const { id } = await createCustomer(owner, { name: "Bergmann Bau" });
  await createOpportunity(owner, id, {
    title: "Barely late",
    amount: "1000",
    expectedClose: "2027-06-09",
  });
  await createOpportunity(owner, id, {
    title: "Very late",
    amount: "500",
    expectedClose: "2027-04-01",
  });
  await createOpportunity(owner, id, {
    title: "Abandoned",
    amount: "100",
    expectedClose: "2019-01-01",
  });
  const likely = await createOpportunity(owner, id, {
    title: "Likely",
    amount: "400",
    expectedClose: "2027-06-09",
  });
  await moveOpportunity(owner, likely, "Negotiation");
  assert.deepEqual(await listTitles(owner), [
    "Likely",
    "Very late",
    "Barely late",
    "Abandoned",
    "Acme Tiles",
  ]);
});

test("a coming event removes the customer until it is cancelled", async () => {
  const company = await server.createCompany();
  const customer = await createOverdueCustomer(company);
  const event = await createEvent(company.owner, { customerId: customer.id, startAt: TOMORROW });
  assert.deepEqual(await listTitles(company.owner), []);
  await company.owner.delete(`/events/${event.id}`);
  assert.deepEqual(await listTitles(company.owner), ["Acme Tiles"]);
});

test("an event about one opportunity leaves the customer's other one listed", async () => {
  const { owner } = await server.createCompany();
  const { id } = await createCustomer(owner);
  const scheduled = await createOpportunity(owner, id, { expectedClose: "2027-06-01" });
  await createOpportunity(owner, id, { title: "Other", expectedClose: "2027-06-01" });
  await createEvent(owner, { opportunityId: scheduled.id, startAt: TOMORROW });
  assert.deepEqual(await listTitles(owner), ["Other"]);
});

test("an event that is hidden from the caller changes nothing", async () => {
  const company = await server.createCompany();
  const customer = await createOverdueCustomer(company);
  await createEvent(company.manager, { customerId: customer.id, startAt: TOMORROW });
  assert.deepEqual(await listTitles(company.owner), ["Acme Tiles"]);
});

test("the list holds only the caller's own records", async () => {
  const company = await server.createCompany();
  await createOverdueCustomer(company);
  for (const user of [company.colleague, company.manager])
    assert.deepEqual(await listTitles(user), []);
});

test("an opportunity whose customer was reassigned shows no address and offers no visit", async () => {
  const { manager, owner, colleague } = await server.createCompany();
  const customer = await createCustomer(owner, { address: "14 Kiln Road" });
  await createOpportunity(owner, customer.id, { expectedClose: "2027-06-01" });
  await manager.post(`/customers/${customer.id}/assign`, { ownerId: colleague.id });
  const [{ canPlanVisit, customerAddress }] = await owner.getAllItems("/attention");
  assert.deepEqual(
    { canPlanVisit, customerAddress },
    { canPlanVisit: false, customerAddress: null },
  );
});
