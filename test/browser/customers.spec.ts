import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createContact,
  createCustomer,
  createGroup,
} from "../../apps/backend/testing/customer-fixtures.ts";
import { createVisit } from "../../apps/backend/testing/visit-fixtures.ts";
import { createEvent } from "../../apps/backend/testing/event-fixtures.ts";
import { waitUntil } from "../../apps/backend/testing/wait-until.ts";
import { assertAccessible } from "./support/accessibility.ts";
import {
  fillFields,
  findButton,
  findField,
  findText,
  pressButton,
  selectOption,
  waitForText,
} from "./support/actions.ts";
import { startBrowserSuite } from "./support/browser-suite.ts";

const DAY_MS = 86_400_000;
const LONG_NAME =
  "Norddeutsche Fliesen- und Natursteingroßhandelsgesellschaft mit beschränkter Haftung & Co. KG";

const { server, openPage } = await startBrowserSuite();

async function createBook() {
  const company = await server.createCompany();
  const { manager, owner, colleague } = company;
  const trade = await createGroup(manager, { name: "Trade", visitIntervalDays: 60 });
  const hotels = await createGroup(manager, { name: "Hotels" });
  const rows = [
    [
      "Acme Tiles",
      owner,
      trade,
      0,
      { tags: ["key account", "north"], address: "14 Kiln Road, Leeds" },
    ],
    ["Alder & Stone", null, trade, null, { address: "2 Quarry Lane, York" }],
    ["Café Lumière", colleague, hotels, 21, { tags: ["north"] }],
    ["Coastal Kitchens", owner, trade, 97, { address: "88 Marine Parade, Whitby" }],
    [LONG_NAME, owner, trade, 4, { tags: ["export", "slow payer", "trade fair"] }],
    ["东方瓷砖公司", owner, null, 9, {}],
  ];
  const customers = {};
  for (const [name, user, group, daysSinceVisit, fields] of rows) {
    customers[name] = await createCustomer(manager, {
      name,
      ownerId: user?.id ?? null,
      groupId: group?.id,
      ...fields,
    });
    const visitedAt = new Date(Date.now() - daysSinceVisit * DAY_MS).toISOString();
    if (user) await createVisit(user, customers[name], { visitedAt });
  }
  return { ...company, customers };
}

/** Waits until the list shows exactly these customers, in this order. */
function waitForRows(page, expectedNames) {
  return waitUntil(async () => {
    const labels = await findButton(page, /^(Watch|Unwatch) (?!list$)/).evaluateAll((buttons) =>
      buttons.map((button) => button.ariaLabel),
    );
    return labels.map((label) => label.replace(/^\w+ /, "")).join() === expectedNames.join();
  });
}

const toggleFilter = (page, name) => page.getByRole("checkbox", { name }).click();

test("a manager's empty list leads to the import", async (t) => {
  const page = await openPage(t, (await server.createCompany()).manager, "/customers");
  await pressButton(page, "Import from a spreadsheet");
  await waitForText(page, "Choose what to bring in");
});

test("acceptance check 2: the empty state shows, and an added customer appears in the list", async (t) => {
  const page = await openPage(t, (await server.createCompany()).owner, "/customers");
  await waitForText(page, "No customers yet. Add your first customer.");
  await assertAccessible(page, "customers-empty");
  await pressButton(page, "New customer");
  await fillFields(page, { Name: "Acme Tiles" });
  await pressButton(page, "Save");
  await waitForRows(page, ["Acme Tiles"]);
});

test("acceptance check 5: a watched customer is in the Watch list, and alone under the watched filter", async (t) => {
  const { owner, customers } = await createBook();
  await createEvent(owner, { customerId: customers["Acme Tiles"].id, title: "Price review" });
  const page = await openPage(t, owner, "/customers");
  await pressButton(page, "Watch Acme Tiles");
  await pressButton(page, "Watch list");
  await waitForText(page, /Price review/);
  await waitForText(page, /Visit · Met the new buyer/);
  await waitForRows(page, ["Acme Tiles"]);
  await assertAccessible(page, "watch-list");
  await pressButton(page, "Back");
  await toggleFilter(page, "Watched");
  await waitForRows(page, ["Acme Tiles"]);
});

test("each filter narrows the list, and filters combine", async (t) => {
  const { manager } = await createBook();
  const page = await openPage(t, manager, "/customers");
  await waitForText(page, "Acme Tiles");
  await assertAccessible(page, "customers");
  await toggleFilter(page, "Unowned");
  await waitForRows(page, ["Alder & Stone"]);
  await selectOption(page, "Owner", "Olivia Owner");
  await waitForRows(page, ["Acme Tiles", "Coastal Kitchens", LONG_NAME, "东方瓷砖公司"]);
  await selectOption(page, "Group", "Trade");
  await waitForRows(page, ["Acme Tiles", "Coastal Kitchens", LONG_NAME]);
  await selectOption(page, "Tag", "north");
  await waitForRows(page, ["Acme Tiles"]);
});

test("search, filters and sort survive a reload", async (t) => {
  const { owner, customers } = await createBook();
  await createContact(owner, customers[LONG_NAME].id, { name: "Jörg Kitchener" });
  const page = await openPage(t, owner, "/customers");
  await findField(page, "Search customers").pressSequentially("kitchen", { delay: 120 });
  await waitForRows(page, ["Coastal Kitchens", LONG_NAME]);
  await selectOption(page, "Group", "Trade");
  await selectOption(page, "Sort", "Last visit");
  await page.waitForURL(/sort=lastVisit/);
  await page.reload();
  await waitForText(page, "Group: Trade");
  await waitForRows(page, [LONG_NAME, "Coastal Kitchens"]);
  assert.equal(await findField(page, "Search customers").inputValue(), "kitchen");
});

test("a search without hits says No matches, and can be cleared", async (t) => {
  const page = await openPage(t, (await createBook()).owner, "/customers");
  await fillFields(page, { "Search customers": "zzz" });
  await waitForText(page, "No matches");
  await pressButton(page, "Clear search and filters");
  await waitForText(page, "Acme Tiles");
  assert.equal(await findField(page, "Search customers").inputValue(), "");
});

test("a customer past its group's visit interval is flagged, and can be filtered", async (t) => {
  const page = await openPage(t, (await createBook()).owner, "/customers");
  await findButton(page, /Coastal Kitchens.*Overdue/).waitFor();
  assert.equal(await findText(page, "Overdue").count(), 1);
  await toggleFilter(page, "Visit overdue");
  await waitForRows(page, ["Coastal Kitchens"]);
});

test("scrolling loads the following pages", async (t) => {
  const company = await server.createCompany();
  await server.query(
    company,
    `INSERT INTO customer (name, search_text, owner_id, created_by)
     SELECT 'Customer ' || number, '', $1, $1 FROM generate_series(101, 230) number`,
    [company.owner.id],
  );
  const page = await openPage(t, company.owner, "/customers");
  await findText(page, "Customer 103").hover();
  await waitUntil(async () => {
    await page.mouse.wheel(0, 1500);
    return findText(page, "Customer 230").count();
  });
});
