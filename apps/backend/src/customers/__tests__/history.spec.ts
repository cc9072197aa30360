import assert from "node:assert/strict";
import { test } from "node:test";
import { createCustomer } from "../../../testing/customer-fixtures.ts";
import { createEvent } from "../../../testing/event-fixtures.ts";
import { createOpportunity, moveOpportunity } from "../../../testing/opportunity-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import { createVisit } from "../../../testing/visit-fixtures.ts";

const server = await startTestServer();
const { owner, colleague, guest, manager } = await server.createCompany();

const { id } = await createCustomer(manager, { ownerId: null, phone: "111" });
const { updatedAt } = await owner.post(`/customers/${id}/claim`);
await owner.patch(`/customers/${id}`, { updatedAt, name: "Acme Tiles", phone: "222" });
await createVisit(owner, { id }, { summary: "First visit" });
await moveOpportunity(owner, await createOpportunity(owner, id, { title: "Floors" }), "Qualified");
const sharedOpportunity = await createOpportunity(owner, id, { title: "Walls" });
await owner.delete(`/opportunities/${(await createOpportunity(owner, id, { title: "Typo" })).id}`);
await createEvent(owner, { opportunityId: sharedOpportunity.id, inviteeIds: [guest.id] });
await manager.post(`/customers/${id}/handover`, { toUserId: colleague.id, note: "Moving region" });

async function listHistory(user, query = "limit=3") {
  const entries = await user.getAllItems(`/customers/${id}/history?${query}`);
  return entries.map(({ kind, actorName, subject, oldValue, newValue, note }) =>
    [kind, actorName, subject, oldValue, newValue, note].filter(Boolean).join(", "),
  );
}

test("the history lists every kind of entry, newest first, across pages", async () => {
  assert.deepEqual(await listHistory(colleague), [
    "handover, Mia Manager, Olivia Owner, Colin Colleague, Moving region",
    "stage_move, Olivia Owner, Walls, Lead",
    "stage_move, Olivia Owner, Floors, Lead, Qualified",
    "stage_move, Olivia Owner, Floors, Lead",
    "visit, Olivia Owner, First visit",
    "field_change, Olivia Owner, phone, 111, 222",
    "claim, Olivia Owner, Olivia Owner",
    "created, Mia Manager",
  ]);
});

test("the owners category lists only owner changes", async () => {
  assert.deepEqual(await listHistory(manager, "category=owners"), [
    "handover, Mia Manager, Olivia Owner, Colin Colleague, Moving region",
    "claim, Olivia Owner, Olivia Owner",
  ]);
});

test("the categories together hold every entry", async () => {
  const entries = [];
  for (const category of ["visits", "stages", "owners", "fields"]) {
    entries.push(...(await listHistory(manager, `category=${category}`)));
  }
  assert.deepEqual(entries.sort(), (await listHistory(manager)).sort());
});

test("a guest's history holds visits and the event's own opportunity, but no changes", async () => {
  assert.deepEqual(await listHistory(guest), [
    "stage_move, Olivia Owner, Walls, Lead",
    "visit, Olivia Owner, First visit",
    "created, Mia Manager",
  ]);
});

test("a guest reads no handover note", async () => {
  assert.deepEqual((await guest.get(`/customers/${id}/handovers`)).items, []);
});

test("the previous owner can no longer read the history", async () => {
  assert.equal((await owner.send("GET", `/customers/${id}/history`)).status, 404);
});
