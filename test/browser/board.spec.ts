import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";
import { getMonthStart } from "@roundbook/domain/dates";
import { createCustomer } from "../../apps/backend/testing/customer-fixtures.ts";
import {
  createCompanyWithOpportunity,
  createOpportunity,
  moveOpportunity,
} from "../../apps/backend/testing/opportunity-fixtures.ts";
import { waitUntil } from "../../apps/backend/testing/wait-until.ts";
import { assertAccessible } from "./support/accessibility.ts";
import {
  fillFields,
  findButton,
  findText,
  pressButton,
  selectOption,
  waitForNoText,
  waitForText,
} from "./support/actions.ts";
import { findColumn } from "./support/board.ts";
import { startBrowserSuite } from "./support/browser-suite.ts";

const { server, openPage } = await startBrowserSuite();
const NEXT_MONTH = getMonthStart(new Date().toISOString(), 1);

/** "Annual supply" is quiet, "Sample wall" is overdue, and only "Lobby refit" closes next month. */
async function createTeamBoard() {
  const context = await createCompanyWithOpportunity(server);
  const { company, owner, colleague } = context;
  for (const [user, name, title, amount, expectedClose, stageName] of [
    [owner, "Eastgate Hotels", "Lobby refit", "64000", NEXT_MONTH],
    [owner, "Coastal Kitchens", "Annual supply", "31500", "2099-01-20"],
    [colleague, "Fjord Interiors", "Sample wall", "8200", "2020-01-01"],
    [
      colleague,
      "东方瓷砖公司",
      "上海旗舰店地面与墙面整体翻新工程",
      "72000.50",
      "2099-02-12",
      "Qualified",
    ],
    [
      owner,
      "Donaudampfschifffahrtsgesellschaft Betriebswerk GmbH & Co. KG",
      "Framework agreement for all terminals, depots and offices along the river",
      "999999999999.99",
      "2020-02-12",
      "Qualified",
    ],
    [owner, "Строительный двор", "Warehouse floor", "18400", "2099-02-12", "Won"],
  ] as const) {
    const customer = await createCustomer(user, { name });
    const opportunity = await createOpportunity(user, customer.id, {
      title,
      amount,
      expectedClose,
    });
    if (stageName) await moveOpportunity(user, opportunity, stageName);
  }
  await server.query(company, "UPDATE stage SET quiet_days = 30 WHERE name = 'Lead'");
  await server.query(
    company,
    "UPDATE opportunity SET stage_entered_at = now() - interval '97 days' WHERE title = 'Annual supply'",
  );
  return context;
}

test("a manager's board shows the team's totals and flags", async (t) => {
  const { manager } = await createTeamBoard();
  const page = await openPage(t, manager, "/pipeline");
  for (const text of ["10%", "$113,700 · 4 opportunities", "Quiet 97 days", "Overdue"]) {
    await waitForText(findColumn(page, "Lead"), text);
  }
  await waitForText(findColumn(page, "Won"), "$18,400 · 1 this month");
  await assertAccessible(page, "board");
});

test("the owner filter survives a reload", async (t) => {
  const { manager, colleague } = await createTeamBoard();
  const page = await openPage(t, manager, "/pipeline");
  await selectOption(page, "Owner", "Colin Colleague");
  await page.waitForURL(`**/pipeline?ownerId=${colleague.id}`);
  await page.reload();
  await waitForText(page, "$8,200 · 1 opportunity");
  await selectOption(page, "Owner", "Whole team");
  await waitForText(page, "$113,700 · 4 opportunities");
});

const nextMonthName = new Date(NEXT_MONTH).toLocaleDateString("en-US", {
  month: "long",
  year: "numeric",
  timeZone: "UTC",
});
for (const [filter, option, expectedTotal] of [
  ["Closes", nextMonthName, "$64,000"],
  ["Flagged", "Quiet", "$31,500"],
  ["Flagged", "Overdue", "$8,200"],
]) {
  test(`the ${filter} filter can narrow a column to ${expectedTotal}`, async (t) => {
    const page = await openPage(t, (await createTeamBoard()).manager, "/pipeline");
    await selectOption(page, filter, option);
    await waitForText(findColumn(page, "Lead"), `${expectedTotal} · 1 opportunity`);
    await waitForNoText(page, "Showroom floors");
  });
}

test("a salesperson has no owner filter and no export", async (t) => {
  const page = await openPage(t, (await server.createCompany()).owner, "/pipeline");
  await waitForText(page, "Add one with the + button.");
  assert.equal(await findButton(page, /^(Owner|Export)$/).count(), 0);
  await assertAccessible(page, "board-empty");
});

test("Move to… an earlier stage asks for a reason", async (t) => {
  const { owner, opportunity } = await createCompanyWithOpportunity(server);
  await moveOpportunity(owner, opportunity, "Qualified");
  const page = await openPage(t, owner, "/pipeline");
  await pressButton(page, "Move Showroom floors to…");
  await assertAccessible(page, "move-to");
  await page.getByRole("radio", { name: "Lead" }).click();
  await pressButton(page, "Submit and move");
  await waitForText(page, "Reason is required");
  await fillFields(page, { Reason: "The buyer left" });
  await pressButton(page, "Submit and move");
  await waitForText(findColumn(page, "Lead"), "Showroom floors");
});

test("a column of 260 totals them all, and scrolling reaches each with few cards mounted", async (t) => {
  const { owner } = await server.createCompany();
  const customer = await createCustomer(owner);
  for (let index = 0; index < 260; index++) {
    await createOpportunity(owner, customer.id, { title: `Order ${index}`, amount: "10" });
  }
  const page = await openPage(t, owner, "/pipeline");
  await waitForText(page, "$2,600 · 260 opportunities");
  const cards = findText(page, /^Order \d+$/);
  const seenTitles = new Set();
  await waitUntil(async () => {
    for (const title of await cards.allTextContents()) seenTitles.add(title);
    await cards.evaluateAll((elements) => {
      const getTop = (element) => element.getBoundingClientRect().top;
      elements
        .sort((a, b) => getTop(a) - getTop(b))
        .at(-1)
        ?.scrollIntoView({ block: "end" });
    });
    return seenTitles.size === 260;
  }, 120_000);
  assert.ok((await cards.count()) < 40);
});

test("a colleague's move reaches an open board", async (t) => {
  const { manager, owner, opportunity } = await createCompanyWithOpportunity(server);
  const page = await openPage(t, manager, "/pipeline");
  await waitForText(findColumn(page, "Lead"), "Showroom floors");
  await moveOpportunity(owner, opportunity, "Qualified");
  await waitForText(findColumn(page, "Qualified"), "Showroom floors");
});

test("offline, the board stays readable and a held card says why it cannot move", async (t) => {
  const { owner } = await createCompanyWithOpportunity(server);
  const page = await openPage(t, owner, "/pipeline");
  await waitForText(page, "Showroom floors");
  await page.context().setOffline(true);
  await waitUntil(() => findButton(page, "Move Showroom floors to…").isDisabled());
  await findText(page, "Showroom floors").hover();
  await page.mouse.down();
  await waitForText(page, "Moving a card needs a connection");
});

test("a manager exports the filtered board", async (t) => {
  const { manager, colleague } = await createTeamBoard();
  const page = await openPage(t, manager, `/pipeline?ownerId=${colleague.id}`);
  await pressButton(page, "Export");
  await page.getByRole("radio", { name: "CSV file" }).click();
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    pressButton(page, "Download"),
  ]);
  const csv = await readFile(await download.path(), "utf8");
  assert.match(csv, /Sample wall/);
  assert.doesNotMatch(csv, /Lobby refit/);
});

test("a manager's open board shows an opportunity that a salesperson creates", async (t) => {
  const { manager, owner, customer } = await createCompanyWithOpportunity(server);
  const page = await openPage(t, manager, "/pipeline");
  await waitForText(page, "Showroom floors");
  await createOpportunity(owner, customer.id, { title: "Roof terrace" });
  await waitForText(findColumn(page, "Lead"), "Roof terrace");
});

test("an opportunity is found from the board by its customer's name", async (t) => {
  const { manager } = await createTeamBoard();
  const page = await openPage(t, manager, "/pipeline");
  await pressButton(page, "Search");
  await fillFields(page, { "Search by customer": "fjord" });
  await waitForText(page, "Sample wall");
  await waitForNoText(page, "Lobby refit");
  await assertAccessible(page, "opportunity-search");
  await findText(page, "Sample wall").click();
  await findButton(page, "Advance").waitFor();
});
