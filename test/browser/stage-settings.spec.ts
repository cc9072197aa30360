import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createCompanyWithOpportunity,
  createOpportunity,
  createStageField,
  createStageTool,
  getStage,
} from "../../apps/backend/testing/opportunity-fixtures.ts";
import { waitUntil } from "../../apps/backend/testing/wait-until.ts";
import { assertAccessible } from "./support/accessibility.ts";
import {
  fillFields,
  pressButton,
  selectOption,
  waitForNoText,
  waitForText,
} from "./support/actions.ts";
import { startBrowserSuite } from "./support/browser-suite.ts";

const { server, openPage } = await startBrowserSuite();

async function openStage(t, manager, name) {
  return openPage(t, manager, `/settings/stages/${(await getStage(manager, name)).id}`);
}

test("a manager adds a stage with quiet days", async (t) => {
  const { manager } = await server.createCompany();
  const page = await openPage(t, manager, "/settings/stages");
  await pressButton(page, "New stage");
  await fillFields(page, { Name: "Site survey", Percentage: "35", "Quiet days": "14" });
  await assertAccessible(page, "stage-sheet");
  await pressButton(page, "Save");
  await waitForText(page, "0 questions · 0 tools · Quiet after 14 days");
  await assertAccessible(page, "stages");
  assert.equal((await getStage(manager, "Site survey")).sortOrder, 2);
});

test("a percentage above the next stage's is refused beside its field", async (t) => {
  const page = await openStage(t, (await server.createCompany()).manager, "Qualified");
  await pressButton(page, "Edit");
  await fillFields(page, { Percentage: "60" });
  await pressButton(page, "Save");
  await waitForText(page, "Percentages cannot go down: Proposal (50%) comes after Qualified (60%)");
});

test("swapping two stages swaps their percentages, after saying so", async (t) => {
  const { manager } = await server.createCompany();
  const page = await openPage(t, manager, "/settings/stages");
  await pressButton(page, "Move Proposal up");
  await waitForText(page, /Proposal becomes 20% and Qualified becomes 50%/);
  await pressButton(page, "Swap");
  await page.getByRole("button", { name: /^Proposal.*20%$/ }).waitFor();
  assert.equal((await getStage(manager, "Proposal")).sortOrder, 1);
});

test("the form builder previews a question as it is typed", async (t) => {
  const { manager } = await server.createCompany();
  const page = await openStage(t, manager, "Proposal");
  await pressButton(page, "Add question");
  await selectOption(page, "Answer type", "Single choice");
  await fillFields(page, { Question: "Main competitor", Choices: "None known\n\nTilecraft\n" });
  await page.getByRole("checkbox", { name: "Required" }).click();
  await waitForText(page.getByRole("group", { name: "Preview" }), "Main competitor *");
  await assertAccessible(page, "stage-question");
  await pressButton(page, "Save");
  await waitForText(page, "Single choice · Required");
  assert.deepEqual((await getStage(manager, "Proposal")).fields[0].options, [
    "None known",
    "Tilecraft",
  ]);
});

test("questions can be reordered", async (t) => {
  const { manager } = await server.createCompany();
  await createStageField(manager, "Proposal", {
    label: "Quoted amount",
    type: "number",
    required: true,
  });
  await createStageField(manager, "Proposal", { label: "Sent on", type: "date" });
  await createStageTool(manager, "Proposal");
  const page = await openStage(t, manager, "Proposal");
  await pressButton(page, "Move Sent on up");
  const preview = page.getByRole("group", { name: "Preview" });
  await waitUntil(async () => /Sent on.*Quoted amount/s.test(await preview.innerText()));
  await assertAccessible(page, "stage");
});

test("a question can be removed", async (t) => {
  const { manager } = await server.createCompany();
  await createStageField(manager, "Proposal");
  const page = await openStage(t, manager, "Proposal");
  await pressButton(page, /^Notes/);
  await pressButton(page, "Remove question");
  await pressButton(page, "Remove");
  await waitForText(page, "No questions yet");
});

test("a tool's link must be a web address", async (t) => {
  const page = await openStage(t, (await server.createCompany()).manager, "Proposal");
  await pressButton(page, "Add tool");
  await selectOption(page, "Kind", "Template link");
  await fillFields(page, { Title: "Quote template", "Web address": "quote.docx" });
  await pressButton(page, "Save");
  await waitForText(page, /^Web address must start with/);
  await assertAccessible(page, "stage-tool");
  await fillFields(page, { "Web address": "https://example.com/quote" });
  await pressButton(page, "Save");
  await waitForText(page, "Template link · https://example.com/quote");
});

test("removing a stage that holds 2 opportunities asks where they go", async (t) => {
  const { manager, owner, customer } = await createCompanyWithOpportunity(server);
  await createOpportunity(owner, customer.id);
  const page = await openStage(t, manager, "Lead");
  await pressButton(page, "Remove stage");
  await pressButton(page, "Remove");
  await selectOption(page, "Move them to", "Proposal");
  await assertAccessible(page, "stage-removal");
  await pressButton(page, "Move and remove");
  await waitForText(page, "Open stages, in order");
  await waitForNoText(page, "Lead");
  const opportunities = await owner.getAllItems("/opportunities");
  assert.deepEqual(
    opportunities.map(({ stageName }) => stageName),
    ["Proposal", "Proposal"],
  );
});
