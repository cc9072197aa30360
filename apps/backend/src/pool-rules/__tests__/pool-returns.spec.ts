import assert from "node:assert/strict";
import { beforeEach, test } from "node:test";
import { createCustomer, setPoolRules } from "../../../testing/customer-fixtures.ts";
import { buildEventSpan, createEvent } from "../../../testing/event-fixtures.ts";
import { createOpportunity } from "../../../testing/opportunity-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import { createVisit } from "../../../testing/visit-fixtures.ts";
import { PoolReturnsService } from "../pool-returns.service.ts";

const DAY_MS = 86_400_000;

const server = await startTestServer();
const runJob = () => server.app.get(PoolReturnsService).runScheduledJob();
let owner, colleague, manager, customer;

beforeEach(async () => {
  server.clock.resetTime();
  ({ owner, colleague, manager } = await server.createCompany());
  customer = await createCustomer(owner);
});

function setDay(dayOffset) {
  server.clock.setTime(new Date(Date.now() + dayOffset * DAY_MS));
}

async function runJobOnDay(dayOffset) {
  setDay(dayOffset);
  await runJob();
}

const getOwnerId = async () => (await manager.get(`/customers/${customer.id}`)).ownerId;
const getReturnTime = async () =>
  (await manager.get(`/customers/${customer.id}/pool-return`)).returnAt;
const listNoticeKinds = async () => (await owner.getAllItems("/notices")).map(({ kind }) => kind);

test("nothing happens while the rule is off", async () => {
  await runJobOnDay(15);
  await runJobOnDay(25);
  assert.deepEqual([await getOwnerId(), await listNoticeKinds()], [owner.id, []]);
});

test("the owner is warned a week before the idle period ends", async () => {
  await setPoolRules(manager, { idleDays: 10 });
  await runJobOnDay(2.9);
  assert.deepEqual(await listNoticeKinds(), []);
  await runJobOnDay(3);
  assert.deepEqual(await listNoticeKinds(), ["pool_warning"]);
});

test("switching the rule on warns at once, and gives a long-idle customer a full week", async () => {
  setDay(20);
  await setPoolRules(manager, { idleDays: 10 });
  assert.deepEqual(await listNoticeKinds(), ["pool_warning"]);
  await runJobOnDay(26.9);
  assert.equal(await getOwnerId(), owner.id);
  await runJobOnDay(27);
  assert.deepEqual([await getOwnerId(), await listNoticeKinds()], [null, ["pool_return"]]);
});

test("simultaneous runs record one return in the history", async () => {
  await setPoolRules(manager, { idleDays: 10 });
  await runJobOnDay(3);
  setDay(10);
  await Promise.all([runJob(), runJob(), runJob()]);
  const entries = await manager.getAllItems(`/customers/${customer.id}/history?category=owners`);
  assert.deepEqual(
    entries.map(({ kind, oldValue, actorName }) => [kind, oldValue, actorName]),
    [["pool_return", "Olivia Owner", null]],
  );
});

const INTERRUPTIONS = {
  "a visit": () => createVisit(owner, customer),
  "a coming event": () =>
    createEvent(owner, { customerId: customer.id, ...buildEventSpan(24 * 20) }),
  "an open opportunity": () => createOpportunity(owner, customer.id),
  "a new owner": () => manager.post(`/customers/${customer.id}/assign`, { ownerId: colleague.id }),
  "a longer idle period": () => setPoolRules(manager, { idleDays: 60 }),
  "switching the rule off": () => setPoolRules(manager, { idleDays: null }),
};

for (const [description, interrupt] of Object.entries(INTERRUPTIONS)) {
  test(`${description} after the warning cancels the return`, async () => {
    await setPoolRules(manager, { idleDays: 20 });
    await runJobOnDay(13);
    assert.notEqual(await getReturnTime(), null);
    await interrupt();
    assert.equal(await getReturnTime(), null);
    await runJobOnDay(21);
    assert.notEqual(await getOwnerId(), null);
  });
}
