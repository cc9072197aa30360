import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createCompanyWithOpportunity,
  createOpportunity,
  createStageField,
  moveOpportunity,
} from "../../apps/backend/testing/opportunity-fixtures.ts";
import { waitUntil } from "../../apps/backend/testing/wait-until.ts";
import { fillFields, findText, pressButton, waitForText } from "./support/actions.ts";
import {
  dragCard,
  findColumn,
  findDropZone,
  getCenter,
  startDrag,
  swipeFrom,
} from "./support/board.ts";
import { PHONE_VIEWPORT, startBrowserSuite, WIDE_VIEWPORT } from "./support/browser-suite.ts";

const { server, openPage } = await startBrowserSuite();
const TITLE = "Showroom floors";
const TOUCH_DEVICE = { hasTouch: true, isMobile: true };

test("acceptance check 6: a dragged card moves only once the required date is given", async (t) => {
  const { manager, owner, opportunity, path } = await createCompanyWithOpportunity(server);
  await moveOpportunity(owner, opportunity, "Qualified");
  const field = await createStageField(manager, "Proposal", {
    label: "Proposal sent on",
    type: "date",
    required: true,
  });
  const page = await openPage(t, owner, "/pipeline", { viewport: WIDE_VIEWPORT });

  await dragCard(page, TITLE, findColumn(page, "Proposal"));
  await pressButton(page, "Submit and move");
  await waitForText(page, "Proposal sent on is required");
  assert.equal((await owner.get(path)).stageName, "Qualified");

  await fillFields(page, { "Proposal sent on": "2027-01-07" });
  await pressButton(page, "Submit and move");
  await waitForText(findColumn(page, "Proposal"), TITLE);
  const [{ report }] = await owner.getAllItems(`${path}/history`);
  assert.deepEqual(report.answers, { [field.id]: "2027-01-07" });
});

test("cancelling the report leaves the card in its column", async (t) => {
  const { owner, opportunity, path } = await createCompanyWithOpportunity(server);
  const page = await openPage(t, owner, "/pipeline", { viewport: WIDE_VIEWPORT });
  await dragCard(page, TITLE, findColumn(page, "Proposal"));
  await pressButton(page, "Cancel");
  await waitForText(findColumn(page, "Lead"), TITLE);
  assert.deepEqual(await owner.get(path), opportunity);
});

test("a drop in the card's own column opens nothing", async (t) => {
  const { owner } = await createCompanyWithOpportunity(server);
  const page = await openPage(t, owner, "/pipeline");
  await dragCard(page, TITLE, findColumn(page, "Lead"));
  await findDropZone(page, "Won").waitFor({ state: "hidden" });
  assert.equal(await page.getByRole("dialog").count(), 0);
  assert.equal(new URL(page.url()).pathname, "/app/pipeline");
});

for (const [name, percent] of [
  ["Won", 100],
  ["Lost", 0],
] as const) {
  test(`a drop on the ${name} zone opens that stage's form`, async (t) => {
    const { owner } = await createCompanyWithOpportunity(server);
    const page = await openPage(t, owner, "/pipeline");
    await dragCard(page, TITLE, findDropZone(page, name));
    await waitForText(page, `Move to ${name} · ${percent}%`);
  });
}

test("a card held at the edge scrolls the board to its last column", async (t) => {
  const { owner } = await createCompanyWithOpportunity(server);
  const page = await openPage(t, owner, "/pipeline");
  await startDrag(page, TITLE);
  await page.mouse.move(PHONE_VIEWPORT.width - 4, 300, { steps: 5 });
  await waitUntil(async () => (await getCenter(findColumn(page, "Lost"))).x < 250);
  await page.mouse.move(200, 300, { steps: 5 });
  await page.mouse.up();
  await waitForText(page, "Move to Lost · 0%");
});

test("a drag ends when someone else moves the held card", async (t) => {
  const { manager, owner, opportunity } = await createCompanyWithOpportunity(server);
  const page = await openPage(t, owner, "/pipeline");
  await startDrag(page, TITLE);
  await moveOpportunity(manager, opportunity, "Proposal");
  await findDropZone(page, "Won").waitFor({ state: "hidden" });
});

test("a long touch drags a card to the next column", async (t) => {
  const { owner } = await createCompanyWithOpportunity(server);
  const page = await openPage(t, owner, "/pipeline", TOUCH_DEVICE);
  await swipeFrom(findText(page, TITLE), { x: 180, y: 60 }, () =>
    findDropZone(page, "Won").waitFor(),
  );
  await waitForText(page, "Move to Qualified · 20%");
});

test("a horizontal swipe that starts on a card scrolls the board", async (t) => {
  const { owner } = await createCompanyWithOpportunity(server);
  const page = await openPage(t, owner, "/pipeline", TOUCH_DEVICE);
  await swipeFrom(findText(page, TITLE), { x: -120, y: 0 });
  await waitUntil(async () => (await findColumn(page, "Lead").boundingBox()).x < -40);
});

test("a vertical swipe that starts on a card scrolls its column", async (t) => {
  const { owner, customer } = await createCompanyWithOpportunity(server);
  for (let day = 10; day < 25; day++) {
    await createOpportunity(owner, customer.id, {
      title: `Order ${day}`,
      expectedClose: `2099-01-${day}`,
    });
  }
  const page = await openPage(t, owner, "/pipeline", TOUCH_DEVICE);
  await swipeFrom(findText(page, "Order 13"), { x: 0, y: -200 });
  const elements = findColumn(page, "Lead").locator("div");
  await waitUntil(() =>
    elements.evaluateAll((all) => all.some(({ scrollTop }) => scrollTop > 100)),
  );
});
