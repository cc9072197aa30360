import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createContact,
  createCustomer,
  createGroup,
} from "../../apps/backend/testing/customer-fixtures.ts";
import {
  createOpportunity,
  moveOpportunity,
} from "../../apps/backend/testing/opportunity-fixtures.ts";
import { createVisit } from "../../apps/backend/testing/visit-fixtures.ts";
import { waitUntil } from "../../apps/backend/testing/wait-until.ts";
import { assertAccessible } from "./support/accessibility.ts";
import {
  fillFields,
  findButton,
  findField,
  findText,
  pressButton,
  selectOption,
  selectTab,
  waitForNoText,
  waitForText,
} from "./support/actions.ts";
import { startBrowserSuite } from "./support/browser-suite.ts";

const { server, openPage } = await startBrowserSuite();

test("a manager adds an unowned customer with every field", async (t) => {
  const { manager } = await server.createCompany();
  await createGroup(manager, { name: "Trade" });
  await createCustomer(manager, { tags: ["north", "key account"] });
  const page = await openPage(t, manager, "/customers/new");
  await pressButton(page, "Save");
  await waitForText(page, "Name is required");
  await fillFields(page, {
    Name: "Grün Straßenbau",
    Address: "Hafenstraße 4, Bremen",
    Phone: "+49 421 555 01",
    "Tax ID": "DE811907980",
    Tags: "NORTH,",
    "Key notes": "Call first.",
  });
  await fillFields(page, { Tags: "roads" });
  await selectOption(page, "Group", "Trade");
  await selectOption(page, "Owner", "No owner");
  await assertAccessible(page, "customer-form");
  await pressButton(page, "Save");
  await pressButton(page, "Open");
  for (const text of [
    "Trade · Unowned",
    "Hafenstraße 4, Bremen",
    "+49 421 555 01",
    "DE811907980",
    "north",
    "roads",
    "Call first.",
  ]) {
    await waitForText(page, text);
  }
});

test("the history lists visits, stage moves, owner changes and old field values", async (t) => {
  const { owner, manager } = await server.createCompany();
  const group = await createGroup(manager, { visitIntervalDays: 60 });
  const { id } = await createCustomer(manager, {
    ownerId: null,
    groupId: group.id,
    phone: "0113 496 0100",
    address: "14 Kiln Road, Leeds",
    tags: ["key account", "north"],
    keyNotes: "Dana decides on anything under 20,000. Deliveries only before noon.",
  });
  const { updatedAt } = await owner.post(`/customers/${id}/claim`);
  await owner.patch(`/customers/${id}`, { updatedAt, phone: "0113 496 0142" });
  await moveOpportunity(owner, await createOpportunity(owner, id), "Qualified");
  await createVisit(owner, { id });
  const page = await openPage(t, owner, `/customers/${id}`);
  await waitForText(page, "Customer created");
  assert.deepEqual(await findText(page, /^(Met the|Moved from|From:|Claimed by)/).allInnerTexts(), [
    "Met the new buyer.",
    "Moved from Lead to Qualified",
    "From: 0113 496 0100\nTo: 0113 496 0142",
    "Claimed by Olivia Owner",
  ]);
  await assertAccessible(page, "customer-info");
  await selectOption(page, "Filter", "Owner changes");
  await waitForNoText(page, "Met the new buyer.");
  await waitForText(page, "Claimed by Olivia Owner");
});

test("a conflicting edit offers Reload and keeps what was typed", async (t) => {
  const { owner, manager } = await server.createCompany();
  const { id, updatedAt } = await createCustomer(owner);
  const page = await openPage(t, owner, `/customers/${id}`);
  await pressButton(page, "More actions");
  await pressButton(page, "Edit");
  await fillFields(page, { "Key notes": "My notes" });
  await manager.patch(`/customers/${id}`, { updatedAt, phone: "555 0100" });
  await pressButton(page, "Save");
  await waitForText(page, "Changed by someone else");
  await pressButton(page, "Reload");
  await waitForNoText(page, "Changed by someone else");
  assert.equal(await findField(page, "Key notes").inputValue(), "My notes");
  await pressButton(page, "Save");
  await waitForText(page, "Key notes changed");
  const { phone, keyNotes } = await owner.get(`/customers/${id}`);
  assert.deepEqual([phone, keyNotes], ["555 0100", "My notes"]);
});

test("deleting is refused while an opportunity is open, and succeeds afterwards", async (t) => {
  const { owner } = await server.createCompany();
  const opportunity = await createOpportunity(owner, (await createCustomer(owner)).id);
  const page = await openPage(t, owner, "/customers");
  await findText(page, "Acme Tiles").click();
  const deleteCustomer = async () => {
    await pressButton(page, "More actions");
    await pressButton(page, "Delete");
    await waitForText(page, "Delete Acme Tiles?");
    await pressButton(page, "Delete");
  };
  await deleteCustomer();
  await waitForText(page, /This customer has open opportunities/);
  await moveOpportunity(owner, opportunity, "Won");
  await deleteCustomer();
  await waitForText(page, "No customers yet. Add your first customer.");
});

test("a contact can be added, edited and deleted", async (t) => {
  const { owner } = await server.createCompany();
  const { id } = await createCustomer(owner, {
    name: "Общество с ограниченной ответственностью «Северо-Западная керамика и натуральный камень»",
  });
  await createContact(owner, id, {
    name: "Александра Константинопольская",
    title: "Head of purchasing",
    phone: "+7 812 555-01-42",
    email: "a.konstantinopolskaya@keramika.example",
  });
  const page = await openPage(t, owner, `/customers/${id}?tab=contacts`);
  await pressButton(page, "Add contact");
  await fillFields(page, { Name: "Dana Buyer", Phone: "555 0142", Email: "dana" });
  await pressButton(page, "Save");
  await waitForText(page, "Email must look like name@example.com");
  await assertAccessible(page, "contact-form");
  await fillFields(page, { Email: "dana@acme.example" });
  await pressButton(page, "Save");
  await pressButton(page, "Actions for Dana Buyer");
  await pressButton(page, "Edit");
  await fillFields(page, { Title: "Director" });
  await pressButton(page, "Save");
  await waitForText(page, "Director");
  await assertAccessible(page, "customer-contacts");
  await pressButton(page, "Actions for Dana Buyer");
  await pressButton(page, "Delete");
  await waitForText(page, "Delete Dana Buyer?");
  await pressButton(page, "Delete");
  await waitForNoText(page, "Director");
});

test("a customer, its contact and its star made offline show at once and arrive later", async (t) => {
  const { owner, manager } = await server.createCompany();
  await createCustomer(manager, { name: "Alder & Stone", ownerId: null });
  const page = await openPage(t, owner, "/customers");
  await waitForText(page, "Alder & Stone");
  await page.context().setOffline(true);
  await pressButton(page, "New customer");
  await fillFields(page, { Name: "Fjord Interiors" });
  await pressButton(page, "Save");
  await pressButton(page, "Watch Fjord Interiors");
  assert.ok(await findButton(page, "Claim Alder & Stone").isDisabled());
  await assertAccessible(page, "customers-offline");
  await pressButton(page, "Watch list");
  await pressButton(page, /^Fjord Interiors.*Waiting to send/);
  await selectTab(page, "Contacts");
  await pressButton(page, "Add contact");
  await fillFields(page, { Name: "Ingrid" });
  await pressButton(page, "Save");
  await waitForText(page, "Ingrid");

  await page.context().setOffline(false);
  await waitUntil(
    async () => (await owner.getAllItems("/customers?q=ingrid&watched=true")).length === 1,
  );
  await waitForNoText(page, "Waiting to send");
  await waitForText(page, "Ingrid");
});
