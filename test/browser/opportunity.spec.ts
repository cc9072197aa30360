import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createCompanyWithOpportunity,
  createStageField,
  createStageTool,
  moveOpportunity,
} from "../../apps/backend/testing/opportunity-fixtures.ts";
import { assertAccessible } from "./support/accessibility.ts";
import { fillFields, findButton, pressButton, waitForText } from "./support/actions.ts";
import { startBrowserSuite } from "./support/browser-suite.ts";

const { server, openPage } = await startBrowserSuite();

test("the detail shows the stage, the weighted value, the tools and the reports", async (t) => {
  const { manager, owner, opportunity, path } = await createCompanyWithOpportunity(server);
  const field = await createStageField(manager, "Qualified", { label: "Budget", type: "number" });
  const tool = await createStageTool(manager, "Qualified");
  await createStageTool(manager, "Qualified", {
    title: "Product catalogue",
    kind: "document",
    url: `${server.url}/health`,
  });
  await moveOpportunity(owner, opportunity, "Qualified", { answers: { [field.id]: "12000" } });
  await owner.put(`${path}/ticks`, { toolId: tool.id, item: "Budget confirmed", ticked: true });
  const page = await openPage(t, owner, path);
  for (const text of [
    "Qualified · 20%",
    "$2,000",
    "1 of 3",
    "Lead → Qualified",
    "Budget: 12,000",
  ]) {
    await waitForText(page, text);
  }
  await assertAccessible(page, "opportunity");
});

test("a checklist shows a colleague who ticked an item and when", async (t) => {
  const { manager, owner, path } = await createCompanyWithOpportunity(server);
  await createStageTool(manager, "Lead");
  const page = await openPage(t, owner, path);
  await page.getByRole("checkbox", { name: "Budget confirmed" }).click();
  await waitForText(page, "1 of 3");
  const managerPage = await openPage(t, manager, path);
  await waitForText(
    managerPage.getByRole("checkbox", { checked: true }),
    /^Olivia Owner · Today, \d/,
  );
});

test("a template link opens in the browser", async (t) => {
  const { manager, owner, path } = await createCompanyWithOpportunity(server);
  const url = `${server.url}/health`;
  await createStageTool(manager, "Lead", { title: "Quote template", kind: "link", url });
  const page = await openPage(t, owner, path);
  const [popup] = await Promise.all([
    page.context().waitForEvent("page"),
    pressButton(page, "Quote template"),
  ]);
  await popup.waitForURL(url);
});

test("Mark Won asks for the won stage's form", async (t) => {
  const { manager, owner, path } = await createCompanyWithOpportunity(server);
  await createStageField(manager, "Won", {
    label: "Contract signed",
    type: "checkbox",
    required: true,
  });
  const page = await openPage(t, owner, path);
  await pressButton(page, "Mark Won");
  await pressButton(page, "Submit and move");
  await waitForText(page, "Contract signed must be ticked");
  await page.getByRole("checkbox", { name: "Contract signed" }).click();
  await pressButton(page, "Submit and move");
  await waitForText(page, "Won · 100%");
});

test("Mark Lost requires a reason", async (t) => {
  const { owner, path } = await createCompanyWithOpportunity(server);
  const page = await openPage(t, owner, path);
  await pressButton(page, "Mark Lost");
  await pressButton(page, "Submit and move");
  await waitForText(page, "Lost reason is required");
  await fillFields(page, { "Lost reason": "Price" });
  await pressButton(page, "Submit and move");
  await waitForText(page, "Reason: Price");
  await assertAccessible(page, "opportunity-lost");
});

test("a won opportunity is reopened in a chosen stage", async (t) => {
  const { owner, opportunity, path } = await createCompanyWithOpportunity(server);
  await moveOpportunity(owner, opportunity, "Won");
  const page = await openPage(t, owner, path);
  await pressButton(page, "Reopen");
  await page.getByRole("radio", { name: "Negotiation" }).click();
  await fillFields(page, { Reason: "The order was withdrawn" });
  await pressButton(page, "Submit and move");
  await waitForText(page, "Won → Negotiation");
  assert.equal((await owner.get(path)).closedAt, null);
});

test("a deleted opportunity leaves the board", async (t) => {
  const { owner, path } = await createCompanyWithOpportunity(server);
  const page = await openPage(t, owner, "/pipeline");
  await pressButton(page, /^Acme Tiles/);
  await pressButton(page, "More actions");
  await pressButton(page, "Delete");
  await waitForText(page, "Delete this opportunity?");
  await pressButton(page, "Delete");
  await waitForText(page, "Add one with the + button.");
  assert.equal((await owner.send("GET", path)).status, 404);
});

test("offline, stage moves are disabled with the reason", async (t) => {
  const { owner, path } = await createCompanyWithOpportunity(server);
  const page = await openPage(t, owner, path);
  await waitForText(page, "Created in Lead");
  await page.context().setOffline(true);
  await waitForText(page, "Needs a connection");
  for (const name of ["Advance", "Mark Won", "Mark Lost"]) {
    assert.ok(await findButton(page, name).isDisabled());
  }
});
