import assert from "node:assert/strict";
import { test } from "node:test";
import { createContact, createCustomer } from "../../../testing/customer-fixtures.ts";
import { mergeCustomers } from "../../../testing/duplicate-fixtures.ts";
import { createEvent, respondToEvent } from "../../../testing/event-fixtures.ts";
import { listFields, runImport } from "../../../testing/import-fixtures.ts";
import { createOpportunity } from "../../../testing/opportunity-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import { createVisit, createWorkLog } from "../../../testing/visit-fixtures.ts";

const server = await startTestServer();
const company = await server.createCompany();
const { admin, manager, otherManager, owner, colleague, guest } = company;

async function createPair(survivorFields = {}, duplicateFields = {}) {
  const survivor = await createCustomer(manager, { ownerId: owner.id, ...survivorFields });
  const duplicate = await createCustomer(manager, {
    name: "Acme Ltd",
    ownerId: colleague.id,
    ...duplicateFields,
  });
  return { survivor, duplicate, path: `/customers/${survivor.id}` };
}

function sendMerge(user, survivor, duplicate) {
  const body = {
    updatedAt: survivor.updatedAt,
    duplicateId: duplicate.id,
    duplicateUpdatedAt: duplicate.updatedAt,
  };
  return user.send("POST", `/customers/${survivor.id}/merge`, body);
}

/** The number of rows that name the customer, for each foreign key to the customer table. */
async function countReferences({ id }) {
  const references = await server.query(
    company,
    `SELECT conrelid::regclass::text AS table_name, attname AS column_name
     FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[2]
     WHERE confrelid = 'customer'::regclass`,
  );
  const counts = {};
  for (const { table_name: table, column_name: column } of references) {
    const rows = await server.query(company, `SELECT FROM ${table} WHERE ${column} = $1`, [id]);
    counts[table] = (counts[table] ?? 0) + rows.length;
  }
  return counts;
}

test("a merge moves the rows of every table that references a customer", async () => {
  const { survivor, duplicate } = await createPair();
  const path = `/customers/${duplicate.id}`;
  await mergeCustomers(manager, duplicate, await createCustomer(manager, { tags: ["north"] }));
  await createContact(manager, duplicate.id);
  await createOpportunity(manager, duplicate.id);
  const event = await createEvent(manager, { customerId: duplicate.id, inviteeIds: [guest.id] });
  await createWorkLog(manager, event, { nextStep: "Call", nextStepAt: "2099-01-01" });
  await manager.put(`${path}/watch`);
  await manager.put(`${path}/distinct-from/${(await createCustomer(manager)).id}`);
  await manager.post(`${path}/assign`, { ownerId: manager.id });
  await server.query(
    company,
    `WITH warned AS (INSERT INTO pool_warning (customer_id, return_at) VALUES ($1, now()))
     INSERT INTO notice (user_id, customer_id, kind, title, message) VALUES ($2, $1, 'pool_warning', '', '')`,
    [duplicate.id, manager.id],
  );
  const before = await countReferences(duplicate);
  assert.deepEqual(
    Object.keys(before).filter((table) => before[table] === 0),
    [],
    "tables without a test row",
  );

  await mergeCustomers(manager, survivor, duplicate);
  assert.deepEqual(
    Object.entries(await countReferences(duplicate)).filter(([, count]) => count > 0),
    [],
  );
  assert.deepEqual(await countReferences(survivor), {
    ...before,
    // The duplicate itself now names the survivor.
    customer: before.customer + 1,
    // The merge itself, the tags and the key notes.
    customer_field_change: before.customer_field_change + 3,
    pool_warning: 0,
    notice: 0,
  });
});

test("empty fields are filled, and displaced values go to the key notes", async () => {
  const { survivor, duplicate } = await createPair(
    { phone: "111", tags: ["North"], keyNotes: "Ring first." },
    { phone: "222", taxId: "T-1", tags: ["north", "vip"], keyNotes: "Closed on Mondays." },
  );
  const { phone, taxId, tags, keyNotes } = await mergeCustomers(manager, survivor, duplicate);
  assert.deepEqual(
    [phone, taxId, tags, keyNotes],
    [
      "111",
      "T-1",
      ["North", "vip"],
      "Ring first.\n\nMerged from Acme Ltd\nPhone: 222\nClosed on Mondays.",
    ],
  );
});

test("the survivor is found by a moved contact, and has the latest visit", async () => {
  const { survivor, duplicate } = await createPair();
  await createContact(colleague, duplicate.id, { name: "Quentin Zabel" });
  const { visitedAt } = await createVisit(colleague, duplicate);
  await mergeCustomers(manager, survivor, duplicate);
  assert.deepEqual(await listFields(owner, "/customers?q=zabel", "id", "lastVisitAt"), [
    [survivor.id, visitedAt],
  ]);
});

test("a merge is recorded in the history and the audit trail", async () => {
  const { survivor, duplicate, path } = await createPair();
  await mergeCustomers(manager, survivor, duplicate);
  const history = await owner.getAllItems(`${path}/history`);
  assert.equal(history.find(({ kind }) => kind === "merge").oldValue, "Acme Ltd");
  const { items } = await admin.get("/audit-entries?category=merge");
  assert.equal(items[0].description, "Merged customer Acme Ltd into Acme Tiles");
});

test("a queued log and visit land on the survivor, and give no access to it", async () => {
  const { survivor, duplicate, path } = await createPair();
  const event = await createEvent(colleague, { customerId: duplicate.id });
  await mergeCustomers(manager, survivor, duplicate);
  await createWorkLog(colleague, event, { summary: "Log" });
  await createVisit(colleague, duplicate, { summary: "Visit" });
  assert.deepEqual(await listFields(owner, `${path}/visits`, "summary"), [["Log"], ["Visit"]]);
  assert.equal((await colleague.send("GET", path)).status, 404);
});

for (const [description, organizer, expectedStatus] of [
  ["loses access when the organizer does not lead the survivor's owner", colleague, 404],
  ["keeps access when the organizer leads the survivor's owner", manager, 200],
]) {
  test(`a guest ${description}`, async () => {
    const { survivor, duplicate, path } = await createPair();
    const event = await createEvent(organizer, {
      customerId: duplicate.id,
      inviteeIds: [guest.id],
    });
    await mergeCustomers(manager, survivor, duplicate);
    await respondToEvent(guest, event, "accepted");
    assert.equal((await guest.send("GET", path)).status, expectedStatus);
  });
}

test("an unowned survivor takes the duplicate's owner, so nothing becomes public", async () => {
  const { survivor, duplicate } = await createPair({ ownerId: null });
  assert.equal((await mergeCustomers(manager, survivor, duplicate)).ownerId, colleague.id);
});

test("an import's source id leads to the survivor", async () => {
  const file = "Account ID,Account Name\nA1,Elm Depot\nA2,Elm Depot Ltd";
  await runImport(manager, "customers", file);
  const [survivor, duplicate] = await manager.getAllItems("/customers?q=elm");
  await mergeCustomers(manager, survivor, duplicate);
  await runImport(manager, "customers", file);
  assert.deepEqual(await listFields(manager, "/customers?q=elm", "name"), [["Elm Depot"]]);
});

test("only a manager of both customers can merge them", async () => {
  const { survivor, duplicate } = await createPair();
  assert.equal((await sendMerge(owner, survivor, duplicate)).status, 403);
  assert.equal((await sendMerge(otherManager, await createCustomer(guest), duplicate)).status, 404);
});

test("a customer cannot be merged into itself", async () => {
  const { survivor } = await createPair();
  assert.equal((await sendMerge(manager, survivor, survivor)).status, 400);
});

test("a merge of a customer that changed since it was read is a conflict", async () => {
  const { survivor, duplicate } = await createPair();
  await colleague.patch(`/customers/${duplicate.id}`, {
    updatedAt: duplicate.updatedAt,
    phone: "1",
  });
  assert.equal((await sendMerge(manager, survivor, duplicate)).status, 409);
});

test("key notes that would not fit are refused, not cut", async () => {
  const { survivor, duplicate } = await createPair(
    { keyNotes: "a".repeat(3000) },
    { keyNotes: "b".repeat(3000) },
  );
  assert.match((await sendMerge(manager, survivor, duplicate)).body.message, /Shorten them/);
});

test("of two opposite merges at once, one succeeds", async () => {
  const { survivor, duplicate } = await createPair();
  const responses = await Promise.all([
    sendMerge(manager, survivor, duplicate),
    sendMerge(admin, duplicate, survivor),
  ]);
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 404]);
});

test("writes that race a merge all end on the survivor", async () => {
  for (let round = 0; round < 10; round++) {
    const { survivor, duplicate } = await createPair();
    const event = await createEvent(manager, { customerId: duplicate.id });
    await Promise.all([
      createVisit(manager, duplicate),
      createContact(manager, duplicate.id),
      sendMerge(manager, survivor, duplicate),
      createWorkLog(manager, event),
      createEvent(manager, { customerId: duplicate.id }),
    ]);
    const counts = await countReferences(survivor);
    assert.deepEqual([counts.visit, counts.contact, counts.event], [2, 1, 2]);
  }
});
