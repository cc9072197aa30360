import assert from "node:assert/strict";
import { test } from "node:test";
import { fillFields, pressButton, selectTab, signIn, waitForText } from "./support/actions.ts";
import { dragCard, findColumn } from "./support/board.ts";
import { startBrowserSuite, WIDE_VIEWPORT } from "./support/browser-suite.ts";

const { server, openPage } = await startBrowserSuite();

test("a salesperson goes from sign-in to a won opportunity and a logged visit", async (t) => {
  const { owner } = await server.createCompany();
  const page = await openPage(t, undefined, "/", { viewport: WIDE_VIEWPORT });
  const openDestination = (name: string) => page.getByRole("link", { name, exact: true }).click();
  const today = new Date().toISOString().slice(0, 10);
  await signIn(page, owner);

  await openDestination("Customers");
  await pressButton(page, "New customer");
  await fillFields(page, { Name: "Acme Tiles", Phone: "(202) 555-0142" });
  await pressButton(page, "Save");
  await page.getByText("Acme Tiles", { exact: true }).click();

  await selectTab(page, "Contacts");
  await pressButton(page, "Add contact");
  await fillFields(page, { Name: "Rosa Quinn" });
  await pressButton(page, "Save");
  await waitForText(page, "Rosa Quinn");

  await pressButton(page, "Plan");
  await fillFields(page, { Title: "Site survey", "Start date": today, "Start time": "00:00" });
  await pressButton(page, "Save");

  await selectTab(page, "Opportunities");
  await pressButton(page, "New opportunity");
  await fillFields(page, { Title: "Showroom floors", Amount: "10,000", "Expected close": today });
  await pressButton(page, "Save");
  await waitForText(page, "Created in Lead");

  await openDestination("Pipeline");
  await waitForText(findColumn(page, "Lead"), "Showroom floors");
  await dragCard(page, "Showroom floors", findColumn(page, "Proposal"));
  await pressButton(page, "Submit and move");
  await findColumn(page, "Proposal").getByText("Showroom floors").click();
  await pressButton(page, "Mark Won");
  await pressButton(page, "Submit and move");
  await waitForText(page, "Won · 100%");

  await openDestination("Home");
  await pressButton(page, /^Write log/);
  await fillFields(page, { Summary: "Measured both showrooms." });
  await pressButton(page, "Save");
  await waitForText(page, "Logged");

  const { openOpportunities, visitsThisWeek, thisMonth } = await owner.get("/home");
  assert.deepEqual(
    { openOpportunities, visitsThisWeek, wonValue: thisMonth.wonValue },
    { openOpportunities: 0, visitsThisWeek: 1, wonValue: "10000.00" },
  );
});
