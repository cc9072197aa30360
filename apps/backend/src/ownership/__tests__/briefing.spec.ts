import assert from "node:assert/strict";
import { test } from "node:test";
import { createCustomer } from "../../../testing/customer-fixtures.ts";
import { buildEventSpan, createEvent } from "../../../testing/event-fixtures.ts";
import { createOpportunity } from "../../../testing/opportunity-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import { createWorkLog } from "../../../testing/visit-fixtures.ts";

const server = await startTestServer();
const { owner, colleague, manager } = await server.createCompany();

const handOver = (id, note = "Ask for Dana first") =>
  manager.post(`/customers/${id}/handover`, { toUserId: colleague.id, note });
const getBriefing = (user, id) => user.get(`/customers/${id}/briefing`);

test("the briefing holds the note, visits, follow-ups, opportunities and coming events", async () => {
  const { id } = await createCustomer(owner);
  const pastEvent = await createEvent(owner, { customerId: id, ...buildEventSpan(-3) });
  await createWorkLog(owner, pastEvent, {
    summary: "Measured",
    nextStep: "Quote",
    nextStepAt: "2099-01-01",
  });
  await createOpportunity(owner, id, { title: "Floors" });
  await createEvent(owner, { customerId: id, title: "Price review" });
  await handOver(id);
  const briefing = await getBriefing(colleague, id);
  assert.deepEqual(
    [
      ...briefing.handovers.map(({ note }) => note),
      ...briefing.lastVisits.map(({ summary }) => summary),
      ...briefing.openFollowUps.map(({ nextStep }) => nextStep),
      ...briefing.openOpportunities.map(({ title }) => title),
      ...briefing.comingEvents.map(({ title }) => title),
    ],
    ["Ask for Dana first", "Measured", "Quote", "Floors", "Price review"],
  );
});

test("reading a briefing leaves a handover that arrived afterwards unread", async () => {
  const { id } = await createCustomer(owner);
  await handOver(id, "The first note");
  await handOver(id, "The second note");
  const [newestShown] = (await getBriefing(colleague, id)).handovers;
  await handOver(id, "The third note");
  await colleague.post(`/handovers/${newestShown.id}/read`);
  assert.deepEqual(
    (await getBriefing(colleague, id)).handovers.map(({ note }) => note),
    ["The third note"],
  );
});

test("only the new owner gets the briefing and can mark it read", async () => {
  const { id } = await createCustomer(owner);
  await handOver(id);
  const [handover] = (await getBriefing(colleague, id)).handovers;
  assert.deepEqual((await getBriefing(manager, id)).handovers, []);
  assert.equal((await manager.send("POST", `/handovers/${handover.id}/read`)).status, 404);
});
