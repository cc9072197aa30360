import assert from "node:assert/strict";
import { test } from "node:test";
import type { ApiClient } from "../../../testing/api-client.ts";
import { createCustomer } from "../../../testing/customer-fixtures.ts";
import {
  createCompanyWithOpportunity,
  createOpportunity,
} from "../../../testing/opportunity-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import type { OpportunityPageDto } from "../dto/opportunity.dto.ts";

const server = await startTestServer();

async function searchTitles(user: ApiClient, q: string) {
  const { items }: OpportunityPageDto = await user.get(`/opportunities?q=${q}`);
  return items.map(({ title }) => title);
}

test("a search lists only the opportunities of matching customers", async () => {
  const { owner } = await createCompanyWithOpportunity(server);
  const customer = await createCustomer(owner, { name: "Grün Straßenbau" });
  await createOpportunity(owner, customer.id, { title: "Depot yard" });
  assert.deepEqual(await searchTitles(owner, "strasse"), ["Depot yard"]);
});

test("a search does not match the phone number of a hidden customer", async () => {
  const { manager, owner, colleague } = await server.createCompany();
  const { id } = await createCustomer(owner, { phone: "(202) 555-0142" });
  await createOpportunity(owner, id, { title: "Depot yard" });
  await manager.post(`/customers/${id}/assign`, { ownerId: colleague.id });
  assert.deepEqual(await searchTitles(manager, "5550142"), ["Depot yard"]);
  assert.deepEqual(await searchTitles(owner, "5550142"), []);
});
