import assert from "node:assert/strict";
import { test } from "node:test";
import { BOOK_LIMITS } from "@roundbook/domain/book";
import { createCustomer, createGroup } from "../../../testing/customer-fixtures.ts";
import { buildEventSpan, createEvent, respondToEvent } from "../../../testing/event-fixtures.ts";
import { createStageTool } from "../../../testing/opportunity-fixtures.ts";
import {
  createCompanyWithBook,
  insertOwnedCustomers,
  listBookRecords,
} from "../../../testing/sync-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import { createVisit } from "../../../testing/visit-fixtures.ts";

const server = await startTestServer();

const sortById = (records) => records.toSorted((a, b) => a.id.localeCompare(b.id));

async function listBookValues(user, kind, field) {
  return (await listBookRecords(user, kind)).map((record) => record[field]).sort();
}

test("the book holds each kind of record exactly as its own route returns it", async () => {
  const { owner, manager, customer, pastEvent } = await createCompanyWithBook(server);
  await createGroup(manager);
  await createStageTool(manager, "Lead");
  const pathsByKind = {
    customers: "/customers",
    contacts: `/customers/${customer.id}/contacts`,
    visits: `/customers/${customer.id}/visits`,
    opportunities: "/opportunities",
    followUps: "/follow-ups",
    events: "/events",
    workLogs: `/events/${pastEvent.id}/work-logs`,
    stages: "/stages",
    groups: "/groups",
    users: "/users",
  };
  for (const [kind, path] of Object.entries(pathsByKind)) {
    const expected = await owner.getAllItems(path);
    assert.ok(expected.length > 0, kind);
    assert.deepEqual(sortById(await listBookRecords(owner, kind)), sortById(expected), kind);
  }
});

test("the book's customers are the own, the watched and those of events", async () => {
  const { owner, manager, colleague } = await server.createCompany();
  await createCustomer(owner, { name: "Own" });
  await createCustomer(colleague, { name: "Hidden" });
  await createCustomer(manager, { name: "Pool", ownerId: null });
  const watched = await createCustomer(manager, { name: "Watched", ownerId: null });
  const scheduled = await createCustomer(manager, { name: "Scheduled", ownerId: null });
  await owner.put(`/customers/${watched.id}/watch`);
  await createEvent(owner, { customerId: scheduled.id });
  assert.deepEqual(await listBookValues(owner, "customers", "name"), [
    "Own",
    "Scheduled",
    "Watched",
  ]);
});

test("a star and an event do not keep a handed-over customer in the book", async () => {
  const { owner, manager, colleague, customer } = await createCompanyWithBook(server);
  await owner.put(`/customers/${customer.id}/watch`);
  await manager.post(`/customers/${customer.id}/handover`, {
    toUserId: colleague.id,
    note: "Colin covers the north.",
  });
  for (const kind of ["customers", "contacts", "visits", "opportunities", "followUps"]) {
    assert.deepEqual(await listBookRecords(owner, kind), [], kind);
  }
  assert.deepEqual(await listBookValues(owner, "events", "customerName"), [null, null]);
});

test("a guest's book holds the shared customer without its opportunities, until a decline", async () => {
  const { owner, guest, customer } = await createCompanyWithBook(server);
  const event = await createEvent(owner, { customerId: customer.id, inviteeIds: [guest.id] });
  assert.deepEqual(await listBookValues(guest, "customers", "id"), [customer.id]);
  assert.deepEqual(await listBookRecords(guest, "opportunities"), []);
  await respondToEvent(guest, event, "declined");
  assert.deepEqual(await listBookRecords(guest, "customers"), []);
});

test("the book holds events 60 days either way, and every pending invitation", async () => {
  const { owner, colleague } = await server.createCompany();
  for (const dayOffset of [-200, -60, 60, 200]) {
    await createEvent(owner, { title: `Day ${dayOffset}`, ...buildEventSpan(dayOffset * 24) });
  }
  await createEvent(colleague, {
    title: "Invitation",
    inviteeIds: [owner.id],
    ...buildEventSpan(200 * 24),
  });
  assert.deepEqual(await listBookValues(owner, "events", "title"), [
    "Day -60",
    "Day 60",
    "Invitation",
  ]);
});

test("the book holds a customer's three latest visits", async () => {
  const { owner } = await server.createCompany();
  const customer = await createCustomer(owner);
  for (const day of ["01", "02", "03", "04"]) {
    await createVisit(owner, customer, { summary: day, visitedAt: `2020-01-${day}T10:00:00Z` });
  }
  assert.deepEqual(await listBookValues(owner, "visits", "summary"), ["02", "03", "04"]);
});

test("past the limit, the book keeps the watched and the most recently active customers", async () => {
  const company = await server.createCompany();
  const limit = BOOK_LIMITS.recordsPerList;
  await insertOwnedCustomers(server, company, limit + 2);
  const [oldest] = (await company.owner.get(`/customers?q=${limit + 2}`)).items;
  await company.owner.put(`/customers/${oldest.id}/watch`);

  const names = await listBookValues(company.owner, "customers", "name");
  assert.deepEqual((await company.owner.get("/sync")).truncatedLists, ["customers"]);
  assert.equal(names.length, limit);
  assert.deepEqual(
    [-1, 0, 1, 2].map((offset) => names.includes(`Customer ${limit + offset}`)),
    [true, false, false, true],
  );
});

test("a malformed or oversized list of buckets is refused", async () => {
  const { owner } = await server.createCompany();
  const tooMany = Array.from(
    { length: BOOK_LIMITS.bucketsPerRequest + 1 },
    (_value, index) => index,
  );
  for (const indexes of ["", "128", "-1", "1,x", tooMany.join()]) {
    assert.equal(
      (await owner.send("GET", `/sync/buckets?indexes=${indexes}`)).status,
      400,
      indexes,
    );
  }
});
