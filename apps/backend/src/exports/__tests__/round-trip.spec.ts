import assert from "node:assert/strict";
import { test } from "node:test";
import { SPREADSHEET_FORMATS, TRANSFER_KINDS } from "@roundbook/domain/transfer";
import { createCustomer } from "../../../testing/customer-fixtures.ts";
import { downloadFile, listFields, runImport } from "../../../testing/import-fixtures.ts";
import { createOpportunity, moveOpportunity } from "../../../testing/opportunity-fixtures.ts";
import type { TestCompany } from "../../../testing/test-company.ts";
import { startTestServer } from "../../../testing/test-server.ts";

const server = await startTestServer();

async function createSourceCompany() {
  const company = await server.createCompany({ timeZone: "Europe/Berlin" });
  const { admin, owner, manager } = company;
  await admin.put("/company/rates/EUR", { rate: "1.125" });
  const seller = await company.addUser("Li Wen", "sales", manager);
  const { id } = await createCustomer(seller, {
    name: '=1+1 "Grün" <&> 东方',
    phone: "+49 30 1",
    taxId: "00123",
    address: "1 Kiln Rd\nLeeds",
    tags: ["a, b", 'say "x"; y'],
    keyNotes: "'=quoted\n- item _x0041_",
    groupId: (await manager.post("/groups", { name: "Trade" })).id,
  });
  await createCustomer(manager, { name: "Twin", ownerId: null });
  const twin = await createCustomer(owner, { name: "Twin" });
  await owner.post(`/customers/${twin.id}/contacts`, {
    name: "Jo",
    title: "@Buyer",
    phone: "007",
    email: "jo@example.com",
  });
  // 02:30 occurs twice in Berlin on this night.
  await seller.post(`/customers/${id}/visits`, {
    visitedAt: "2024-10-27T01:30:00.123Z",
    summary: "a;b\nc",
  });
  await createOpportunity(seller, id, { title: "Open", amount: "999999999999.99" });
  await moveOpportunity(
    seller,
    await createOpportunity(seller, id, { title: "Won", currency: "EUR" }),
    "Won",
  );
  await moveOpportunity(
    owner,
    await createOpportunity(owner, twin.id, { title: "Lost", amount: "0" }),
    "Lost",
    { lostReason: "Price" },
  );
  return company;
}

async function describeBook(company: TestCompany) {
  const { admin, manager } = company;
  const customers = [];
  for (const customer of await admin.getAllItems("/customers")) {
    const { id, name, ownerName, phone, taxId, address, tags, keyNotes, groupName, lastVisitAt } =
      customer;
    customers.push([
      [name, ownerName, phone, taxId, address, tags, keyNotes, groupName, lastVisitAt],
      await listFields(admin, `/customers/${id}/contacts`, "name", "title", "phone", "email"),
      await listFields(admin, `/customers/${id}/visits`, "visitedAt", "summary", "authorName"),
      await listFields(
        admin,
        `/opportunities?customerId=${id}`,
        "title",
        "amount",
        "currency",
        "stageName",
        "expectedClose",
        "closedAt",
        "lostReason",
        "ownerName",
      ),
    ]);
  }
  return {
    customers: customers.sort(),
    users: await listFields(
      manager,
      "/users",
      "account",
      "displayName",
      "role",
      "active",
      "inTeam",
    ),
    rates: await server.query(company, "SELECT title, closed_rate FROM opportunity ORDER BY 1"),
  };
}

const source = await createSourceCompany();

for (const format of SPREADSHEET_FORMATS) {
  const exportKind = (kind: string) =>
    downloadFile(source.admin, `/exports/${kind}?format=${format}`);

  test(`${format} exports give a new company the same records`, async () => {
    const target = await server.createCompany({ timeZone: "Asia/Tokyo" });
    await target.admin.put("/company/rates/EUR", { rate: "2" });
    for (const kind of TRANSFER_KINDS) {
      assert.deepEqual((await runImport(target.admin, kind, await exportKind(kind))).problems, []);
    }
    assert.deepEqual(await describeBook(target), await describeBook(source));
  });

  test(`${format} exports change nothing in their own company`, async () => {
    for (const kind of TRANSFER_KINDS) {
      const { unchanged, rowCount } = await runImport(source.admin, kind, await exportKind(kind));
      assert.equal(unchanged, rowCount, kind);
    }
  });
}
