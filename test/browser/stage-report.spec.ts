import assert from "node:assert/strict";
import { join } from "node:path";
import { test } from "node:test";
import {
  createCompanyWithOpportunity,
  createStageField,
  moveOpportunity,
} from "../../apps/backend/testing/opportunity-fixtures.ts";
import { assertAccessible } from "./support/accessibility.ts";
import {
  fillFields,
  findField,
  pressButton,
  selectOption,
  waitForNoText,
  waitForText,
} from "./support/actions.ts";
import { startBrowserSuite } from "./support/browser-suite.ts";

const { server, openPage } = await startBrowserSuite();

/** Opens the Qualified report and types "Two sites" into its only question. */
async function startReport(t) {
  const context = await createCompanyWithOpportunity(server);
  await createStageField(context.manager, "Qualified");
  const page = await openPage(t, context.owner, context.path);
  await pressButton(page, "Advance");
  await fillFields(page, { Notes: "Two sites" });
  return { ...context, page };
}

test("a report takes all five kinds of answer", async (t) => {
  const { manager, owner, path } = await createCompanyWithOpportunity(server);
  for (const field of [
    { label: "Discount", type: "number", required: true },
    { label: "Sent on", type: "date", required: true },
    { label: "Main competitor", type: "choice", options: ["None known", "Tilecraft"] },
    { label: "Notes", type: "text" },
    { label: "Samples delivered", type: "checkbox" },
  ]) {
    await createStageField(manager, "Qualified", field);
  }
  const page = await openPage(t, owner, path);
  await pressButton(page, "Advance");
  await fillFields(page, { Discount: "0", "Sent on": "2027-01-07", Notes: "Two sites" });
  await selectOption(page, "Main competitor", "Tilecraft");
  await page.getByRole("checkbox", { name: "Samples delivered" }).click();
  await assertAccessible(page, "stage-report");
  await pressButton(page, "Submit and move");
  for (const line of [
    "Discount: 0",
    "Sent on: 7 Jan 2027",
    "Main competitor: Tilecraft",
    "Notes: Two sites",
    "Samples delivered: Yes",
  ]) {
    await waitForText(page, line);
  }
});

test("a half-written report survives a restart", async (t) => {
  const { page } = await startReport(t);
  await page.reload();
  await pressButton(page, "Advance");
  await waitForText(page, "Your unsaved draft was restored");
  assert.equal(await findField(page, "Notes").inputValue(), "Two sites");
});

test("a conflict keeps the typed answers", async (t) => {
  const { page, manager, opportunity, path } = await startReport(t);
  await manager.patch(path, { updatedAt: opportunity.updatedAt, amount: "500" });
  await pressButton(page, "Submit and move");
  await pressButton(page, "Reload");
  await waitForNoText(page, "Changed by someone else");
  await pressButton(page, "Submit and move");
  await waitForText(page, "Notes: Two sites");
});

test("a required question added meanwhile appears beside the typed answers", async (t) => {
  const { page, manager } = await startReport(t);
  await createStageField(manager, "Qualified", { label: "Budget", type: "number", required: true });
  await pressButton(page, "Submit and move");
  await fillFields(page, { Budget: "500" });
  await pressButton(page, "Submit and move");
  await waitForText(page, "Notes: Two sites");
});

test("Retry after a lost reply gives one move, one report and no error", async (t) => {
  const { page, company, owner, path } = await startReport(t);
  await page.route(
    "**/move",
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await pressButton(page, "Submit and move");
  await pressButton(page, "Retry");
  await waitForText(page, "Moved to Qualified");
  assert.equal((await owner.getAllItems(`${path}/history`)).length, 2);
  assert.equal((await server.query(company, "SELECT id FROM stage_report")).length, 1);
});

/** Returns the document that was sent to the print dialog, loaded in a page of its own. */
async function printReport(page) {
  await page.addInitScript(() => {
    window.print = () => (window.top.printedHtml = document.documentElement.outerHTML);
  });
  await pressButton(page, "Print the Qualified report");
  const markup = await (await page.waitForFunction(() => window.printedHtml)).jsonValue();
  const printedPage = await page.context().newPage();
  await printedPage.setContent(`<!doctype html>${markup}`);
  return printedPage;
}

test("JPY 80,000 in a USD company is yen on the card, the detail and the printed report", async (t) => {
  const { admin, owner, opportunity, path } = await createCompanyWithOpportunity(server);
  await admin.put("/company/rates/JPY", { rate: "0.0065" });
  const inYen = await owner.patch(path, {
    updatedAt: opportunity.updatedAt,
    amount: "80000",
    currency: "JPY",
  });
  await moveOpportunity(owner, inYen, "Qualified");
  const page = await openPage(t, owner, "/pipeline");
  await waitForText(page, "$520 · 1 opportunity");
  await pressButton(page, /¥80,000/);
  await waitForText(page, "¥16,000");
  await waitForText(page, "¥80,000");
  await waitForText(await printReport(page), "¥80,000");
});

test("markup in an answer prints as text", async (t) => {
  const { manager, owner, opportunity, path } = await createCompanyWithOpportunity(server);
  const field = await createStageField(manager, "Qualified");
  const answer = '<b>东方瓷砖</b> & "Söhne"';
  await moveOpportunity(owner, opportunity, "Qualified", { answers: { [field.id]: answer } });
  const printedPage = await printReport(await openPage(t, owner, path));
  await waitForText(printedPage, answer);
  if (process.env.SCREENSHOT_DIRECTORY) {
    await printedPage.pdf({
      path: join(process.env.SCREENSHOT_DIRECTORY, "stage-report.pdf"),
      format: "A4",
    });
  }
});
