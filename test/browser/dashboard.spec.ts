import assert from "node:assert/strict";
import { test } from "node:test";
import { createCustomer } from "../../apps/backend/testing/customer-fixtures.ts";
import { buildEventSpan } from "../../apps/backend/testing/event-fixtures.ts";
import {
  createOpportunity,
  moveOpportunity,
} from "../../apps/backend/testing/opportunity-fixtures.ts";
import { createVisit } from "../../apps/backend/testing/visit-fixtures.ts";
import { assertAccessible } from "./support/accessibility.ts";
import {
  fillFields,
  findButton,
  findText,
  pressButton,
  selectTab,
  waitForText,
} from "./support/actions.ts";
import { startBrowserSuite } from "./support/browser-suite.ts";

const { server, openPage } = await startBrowserSuite();

async function closeOpportunity(
  user,
  customerName: string,
  stageName: string,
  { amount = "10000", lostReason = "Price" } = {},
) {
  const customer = await createCustomer(user, { name: customerName });
  await moveOpportunity(user, await createOpportunity(user, customer.id, { amount }), stageName, {
    lostReason,
  });
}

async function listOpportunityRows(page): Promise<string[]> {
  const rows = findButton(page, /Showroom floors/);
  await rows.first().waitFor();
  return (await rows.allInnerTexts()).map((text) => text.split("\n")[0]).sort();
}

test("acceptance check 12: three won and one lost this month show a win rate of 75%", async (t) => {
  const { manager } = await server.createCompany();
  for (const stageName of ["Won", "Won", "Won", "Lost"])
    await closeOpportunity(manager, "Acme Tiles", stageName);
  const page = await openPage(t, manager, "/dashboard");
  await waitForText(page, "75%");
  await assertAccessible(page, "dashboard");
  await pressButton(page, "Win rate: 75%, 3 won, 1 lost");
  await waitForText(
    page,
    "Of the opportunities won or lost in the period, the share that was won.",
  );
  assert.equal((await listOpportunityRows(page)).length, 4);
  await assertAccessible(page, "figure-rows");
});

test("a salesperson with nothing closed sees a dash and no Team switch", async (t) => {
  const { owner } = await server.createCompany();
  const page = await openPage(t, owner, "/dashboard?scope=team");
  await findButton(page, "Win rate: —, 0 won, 0 lost").waitFor();
  assert.equal(await page.getByRole("tab", { name: "Team" }).count(), 0);
});

test("the scope and the period survive a reload", async (t) => {
  const { manager, owner } = await server.createCompany();
  await closeOpportunity(owner, "Acme Tiles", "Won");
  const page = await openPage(t, manager, "/dashboard");
  await findButton(page, /^Won value: \$10,000/).waitFor();
  await selectTab(page, "Mine");
  await selectTab(page, "This quarter");
  await page.waitForURL(/scope=mine&period=quarter$/);
  await page.reload();
  await findButton(page, /^Won value: \$0/).waitFor();
});

test("a custom period of seven years shows the exact value, charted by year", async (t) => {
  const { owner } = await server.createCompany();
  server.clock.setTime("2019-05-05T12:00:00Z");
  await closeOpportunity(owner, "Acme Tiles", "Won", { amount: "11257622.50" });
  server.clock.resetTime();
  await closeOpportunity(owner, "Bergmann Bau", "Won");
  const page = await openPage(t, owner, "/dashboard");
  await selectTab(page, "Custom");
  await fillFields(page, { From: "2018-01-01", To: "2024-12-31" });
  await pressButton(page, "Apply");
  await waitForText(page, "$11,257,622.50");
  await pressButton(page, "2019: $11,257,622.50");
  assert.deepEqual(await listOpportunityRows(page), ["Acme Tiles"]);
});

test("a custom period that ends before it starts is refused", async (t) => {
  const { owner } = await server.createCompany();
  const page = await openPage(t, owner, "/dashboard");
  await selectTab(page, "Custom");
  await fillFields(page, { From: "2024-01-02", To: "2024-01-01" });
  await pressButton(page, "Apply");
  await waitForText(page, "The period cannot end before it starts");
  await assertAccessible(page, "custom-period");
});

test("a pipeline bar opens only its stage's opportunities", async (t) => {
  const { owner } = await server.createCompany();
  await createOpportunity(owner, (await createCustomer(owner)).id);
  const proposal = await createOpportunity(
    owner,
    (await createCustomer(owner, { name: "Bergmann Bau" })).id,
  );
  await moveOpportunity(owner, proposal, "Proposal");
  const page = await openPage(t, owner, "/dashboard");
  await pressButton(page, "Proposal: $10,000");
  assert.deepEqual(await listOpportunityRows(page), ["Bergmann Bau"]);
});

test("a lost reason opens the opportunities lost for it, however it was capitalized", async (t) => {
  const { owner } = await server.createCompany();
  for (const [name, lostReason] of [
    ["Acme Tiles", "Price & terms"],
    ["Bergmann Bau", "price & terms"],
    ["Café Lumière", "Timing"],
  ]) {
    await closeOpportunity(owner, name, "Lost", { lostReason });
  }
  const page = await openPage(t, owner, "/dashboard");
  await pressButton(page, /^price & terms: 2$/i);
  assert.deepEqual(await listOpportunityRows(page), ["Acme Tiles", "Bergmann Bau"]);
});

test("losses without a reason open as a list of their own", async (t) => {
  const company = await server.createCompany();
  await closeOpportunity(company.owner, "Acme Tiles", "Lost");
  await server.query(company, "UPDATE opportunity SET lost_reason = NULL");
  await closeOpportunity(company.owner, "Bergmann Bau", "Lost");
  const page = await openPage(t, company.owner, "/dashboard");
  await pressButton(page, "No reason given: 1");
  await page.waitForURL(/figure=/);
  await page.reload();
  assert.deepEqual(await listOpportunityRows(page), ["Acme Tiles"]);
});

test("a stage shows its conversion and its average days", async (t) => {
  const { owner } = await server.createCompany();
  server.clock.setTime(buildEventSpan(-108).startAt);
  const opportunity = await createOpportunity(owner, (await createCustomer(owner)).id);
  server.clock.resetTime();
  await moveOpportunity(owner, await moveOpportunity(owner, opportunity, "Qualified"), "Won");
  const page = await openPage(t, owner, "/dashboard");
  await findButton(page, "Qualified: 100%, 1 of 1").waitFor();
  await pressButton(page, "Lead: 4.5 days");
  assert.deepEqual(await listOpportunityRows(page), ["Acme Tiles"]);
});

test("a cell of the team table opens that person's rows", async (t) => {
  const { manager, owner, colleague } = await server.createCompany();
  await closeOpportunity(owner, "Acme Tiles", "Won");
  await closeOpportunity(colleague, "Bergmann Bau", "Won");
  const page = await openPage(t, manager, "/dashboard");
  await pressButton(page, "Colin Colleague, Won: $10,000");
  assert.deepEqual(await listOpportunityRows(page), ["Bergmann Bau"]);
});

test("the table of a team of 500 is sorted and searchable", async (t) => {
  const company = await server.createCompany();
  await server.query(
    company,
    `INSERT INTO app_user (account, display_name, role, password_hash)
     SELECT 'member' || n, 'Member ' || n, 'sales', '' FROM generate_series(1, 494) n`,
  );
  await createVisit(company.owner, await createCustomer(company.owner));
  const page = await openPage(t, company.admin, "/dashboard");
  await pressButton(page, "Show all 500 people");
  await findButton(page, "Sorted by Visits").waitFor();
  assert.equal(
    await findButton(page, /, Visits: /)
      .first()
      .getAttribute("aria-label"),
    "Olivia Owner, Visits: 1",
  );
  await assertAccessible(page, "team-table");
  await fillFields(page, { "Search people": "member 493" });
  await findText(page, "Member 493").waitFor();
});

test("the printed summary holds the figures, and users' markup stays text", async (t) => {
  const { manager, owner } = await server.createCompany();
  await closeOpportunity(owner, "Acme Tiles", "Won");
  await closeOpportunity(owner, "Bergmann Bau", "Lost", { lostReason: "<b>Price</b>" });
  const page = await openPage(t, manager, "/dashboard");
  await pressButton(page, "Print");
  const document = page.frameLocator("iframe").locator("body:has(h1)");
  const text = (await document.textContent()).replace(/\s+/g, " ");
  for (const expected of [
    /Won value ?\$10,000/,
    /50% \(1 of 2\)/,
    /<b>Price<\/b>/,
    /Olivia Owner ?\$10,000/,
  ]) {
    assert.match(text, expected);
  }
});
