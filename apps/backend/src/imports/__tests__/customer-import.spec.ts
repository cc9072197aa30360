import assert from "node:assert/strict";
import { test } from "node:test";
import { createCustomer } from "../../../testing/customer-fixtures.ts";
import {
  getCounts,
  listFields,
  runImport,
  sendImport,
  waitForImport,
} from "../../../testing/import-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";

const server = await startTestServer();

test("imports every field, joining a split address and adding the group", async () => {
  const { manager, owner } = await server.createCompany();
  await runImport(
    manager,
    "customers",
    "City,Account Name,Street,Phone,VAT,Group,Tags,Notes,Owner\nLeeds,Acme,1 Kiln Rd,+44 113,00123,Trade,a;B;A,Calls,olivia owner",
  );
  assert.deepEqual(
    await listFields(
      owner,
      "/customers?q=44113",
      "name",
      "address",
      "phone",
      "taxId",
      "groupName",
      "tags",
      "keyNotes",
      "ownerId",
    ),
    [["Acme", "1 Kiln Rd, Leeds", "+44 113", "00123", "Trade", ["a", "B"], "Calls", owner.id]],
  );
});

for (const [name, file] of Object.entries({
  "with IDs": "ID,Name\n1,Acme\n2,Acme\n3,Birch",
  "without IDs": "Name,Tax ID\nAcme,11\nAcme,22\nBirch,",
})) {
  test(`importing a file twice adds nothing, ${name}`, async () => {
    const { manager } = await server.createCompany();
    assert.deepEqual(getCounts(await runImport(manager, "customers", file)), {
      created: 3,
      updated: 0,
      skipped: 0,
    });
    const repeat = await runImport(manager, "customers", file);
    assert.deepEqual([repeat.created, repeat.updated, repeat.unchanged], [0, 0, 3]);
  });
}

test("an update records the field's history, and an empty cell erases nothing", async () => {
  const company = await server.createCompany();
  await createCustomer(company.owner, { name: "Acme", taxId: "GB 12-3", phone: "555" });
  await runImport(company.manager, "customers", "Name,Tax ID,Phone,Owner\nAcme Tiles,GB 12-3,,");
  assert.deepEqual(await listFields(company.owner, "/customers?q=tiles", "name", "phone"), [
    ["Acme Tiles", "555"],
  ]);
  assert.deepEqual(
    await server.query(company, "SELECT field, old_value, new_value FROM customer_field_change"),
    [{ field: "name", old_value: "Acme", new_value: "Acme Tiles" }],
  );
});

test("a new owner is recorded as an owner change", async () => {
  const company = await server.createCompany();
  await createCustomer(company.owner, { name: "Acme" });
  await runImport(company.manager, "customers", "Name,Owner\nAcme,colin.colleague");
  assert.deepEqual(
    await server.query(company, "SELECT from_user_id, to_user_id FROM owner_change"),
    [{ from_user_id: company.owner.id, to_user_id: company.colleague.id }],
  );
});

test("an unknown owner means the importer, and takes no stored customer from its owner", async () => {
  const { manager, owner } = await server.createCompany();
  await createCustomer(owner, { name: "Acme" });
  const { notes } = await runImport(
    manager,
    "customers",
    "Name,Owner\nAcme,Jo Gone\nBirch,Jo Gone",
  );
  assert.deepEqual(await listFields(manager, "/customers", "name", "ownerId"), [
    ["Acme", owner.id],
    ["Birch", manager.id],
  ]);
  assert.deepEqual(notes, [
    {
      message: "“Jo Gone” is not an active member of the team: assigned to Mia Manager",
      rowCount: 1,
    },
  ]);
});

test("an owner can be mapped to the pool", async () => {
  const { manager, guest } = await server.createCompany();
  await runImport(manager, "customers", "Name,Owner\nAcme,Jo Gone", {
    mapping: { owners: [{ value: "Jo Gone", id: "pool" }] },
  });
  assert.deepEqual(await listFields(guest, "/customers", "name", "ownerId"), [["Acme", null]]);
});

test("IDs of different CRMs never match", async () => {
  const { manager } = await server.createCompany();
  await runImport(manager, "customers", "Record ID,Company name\n7,Acme");
  await runImport(manager, "customers", "Organization - ID,Organization - Name\n7,Birch");
  assert.deepEqual(await listFields(manager, "/customers", "name"), [["Acme"], ["Birch"]]);
});

test("a second spreadsheet with the same IDs needs its own source", async () => {
  const { manager } = await server.createCompany();
  await runImport(manager, "customers", "ID,Name\n1,Acme\n2,Birch\n3,Cedar");
  const otherFile = "ID,Name\n1,Delta\n2,Elm\n3,Fir";
  const { body } = await sendImport(manager, "customers", otherFile);
  assert.match((await waitForImport(manager, body.id)).failure, /different Source/);
  await runImport(manager, "customers", otherFile, { mapping: { source: "North office" } });
  assert.equal(
    (await listFields(manager, "/customers", "name")).join(),
    "Acme,Birch,Cedar,Delta,Elm,Fir",
  );
});

test("another team's customer is not touched by name, source ID or its own ID", async () => {
  const { manager, otherManager } = await server.createCompany();
  await runImport(otherManager, "customers", "ID,Name,Phone\n1,Acme,555");
  const [hidden] = await otherManager.getAllItems("/customers");
  const result = await runImport(
    manager,
    "customers",
    `ID,Name,Phone\n,Acme,1\n1,Birch,2\n${hidden.id},Cedar,3`,
  );
  assert.deepEqual(getCounts(result), { created: 2, updated: 0, skipped: 1 });
  assert.deepEqual(await otherManager.getAllItems("/customers"), [hidden]);
});

test("bad rows are refused with their reasons, and the others are imported", async () => {
  const { manager } = await server.createCompany();
  const result = await runImport(
    manager,
    "customers",
    `Name,Phone\nAcme,1\n,2\n${"x".repeat(201)},3\nACME,4\nBirch,4.41632E+11`,
  );
  assert.equal(result.created, 1);
  assert.deepEqual(result.problems, [
    { row: 3, message: "Name is required" },
    { row: 4, message: "Name can have at most 200 characters" },
    { row: 5, message: "This is the same customer as in row 2" },
    {
      row: 6,
      message:
        "Phone “4.41632E+11” was rounded by a spreadsheet. Format its column as text and save again.",
    },
  ]);
});

test("contacts join split names, create their customer once, and become searchable", async () => {
  const { manager } = await server.createCompany();
  const file =
    "last_name,first_name,company,phone_work,phone_home\nOkafor,Mara,Acme,,020 1\nBerg,Jo,ACME,030 2,040 3";
  const { customersCreated } = await runImport(manager, "contacts", file);
  const [customer] = await manager.getAllItems("/customers?q=okafor");
  assert.equal(customersCreated, 1);
  assert.deepEqual(
    await listFields(manager, `/customers/${customer.id}/contacts`, "name", "phone"),
    [
      ["Jo Berg", "030 2"],
      ["Mara Okafor", "020 1"],
    ],
  );
  assert.equal((await runImport(manager, "contacts", file)).unchanged, 2);
});

test("a refused row creates no customer", async () => {
  const { manager } = await server.createCompany();
  const { refused } = await runImport(manager, "contacts", "Name,Company,Title\n,Acme,Buyer");
  assert.deepEqual([refused, await manager.getAllItems("/customers")], [1, []]);
});

test("a missing customer is refused when creating customers is switched off", async () => {
  const { manager } = await server.createCompany();
  const { problems } = await runImport(manager, "contacts", "Name,Company\nJo,Acme", {
    mapping: { createsCustomers: false },
  });
  assert.match(problems[0].message, /Customer “Acme” was not found/);
});

test("a name that two customers share is refused, not guessed", async () => {
  const { manager } = await server.createCompany();
  await runImport(manager, "customers", "ID,Name\n1,Acme\n2,Acme");
  const { problems } = await runImport(manager, "contacts", "Name,Company\nJo,Acme");
  assert.match(problems[0].message, /More than one customer/);
});

test("a character that the source had already lost is imported with a note", async () => {
  const { manager } = await server.createCompany();
  const { created, notes } = await runImport(
    manager,
    "customers",
    "Name,Notes\nAcme,It\ufffds big",
  );
  assert.equal(created, 1);
  assert.match(notes[0].message, /^Key notes: some characters were already lost/);
});
