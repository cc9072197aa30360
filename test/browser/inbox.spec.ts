import assert from "node:assert/strict";
import { test } from "node:test";
import { RealtimeGateway } from "../../apps/backend/src/realtime/realtime.gateway.ts";
import { createCustomer } from "../../apps/backend/testing/customer-fixtures.ts";
import { createEvent } from "../../apps/backend/testing/event-fixtures.ts";
import { waitUntil } from "../../apps/backend/testing/wait-until.ts";
import { assertAccessible } from "./support/accessibility.ts";
import {
  findButton,
  findText,
  pressButton,
  waitForNoText,
  waitForText,
} from "./support/actions.ts";
import { startBrowserSuite } from "./support/browser-suite.ts";

const { server, openPage } = await startBrowserSuite();

function waitForSocket({ token }) {
  const { sockets } = server.app.get(RealtimeGateway).server.of("/");
  return waitUntil(() =>
    [...sockets.values()].some(({ handshake }) => handshake.auth.token === token),
  );
}

test("acceptance check 9: accepting from the inbox shows in the organizer's attendee list", async (t) => {
  const { owner, guest } = await server.createCompany();
  const event = await createEvent(owner, { inviteeIds: [guest.id] });
  const organizerPage = await openPage(t, owner, `/events/${event.id}`);
  await waitForSocket(owner);
  await waitForText(organizerPage, "Invited");

  const guestPage = await openPage(t, guest, "/schedule");
  await pressButton(guestPage, "Invitations, 1");
  await pressButton(guestPage, "Accept Site survey");
  await waitForText(guestPage, "No invitations waiting");

  await waitForNoText(organizerPage, "Invited");
  assert.equal(await findText(organizerPage, "Accepted").count(), 2);
});

test("a new invitation raises the badges and shows a toast that opens the event", async (t) => {
  const { owner, guest } = await server.createCompany();
  const page = await openPage(t, guest, "/schedule");
  await waitForSocket(guest);
  const event = await createEvent(owner, { inviteeIds: [guest.id] });
  await waitForText(page, "Olivia Owner invited you: Site survey");
  await waitForText(page.getByRole("tab", { name: "More" }), "1");
  await pressButton(page, "Open");
  await page.waitForURL(`**/events/${event.id}`);
});

test("a reply made offline is sent on reconnect", async (t) => {
  const { owner, guest } = await server.createCompany();
  const event = await createEvent(owner, { inviteeIds: [guest.id] });
  const getGuestStatus = async () => (await owner.get(`/events/${event.id}`)).attendees[1].status;
  const page = await openPage(t, guest, "/invitations");
  await findButton(page, "Decline Site survey").waitFor();
  await page.context().setOffline(true);
  await pressButton(page, "Decline Site survey");
  await waitForText(page, "No invitations waiting");
  assert.equal(await getGuestStatus(), "invited");
  await page.context().setOffline(false);
  await waitUntil(async () => (await getGuestStatus()) === "declined");
});

test("a notice can be dismissed, and a handover opens its customer", async (t) => {
  const { owner, colleague, manager } = await server.createCompany();
  const customer = await createCustomer(owner, { name: "东方瓷砖公司" });
  const note = "They renew in March. Ask for Mr Chen, and bring the slate samples.";
  await manager.post(`/customers/${customer.id}/handover`, { toUserId: colleague.id, note });
  const invitation = { inviteeIds: [colleague.id], location: "14 Kiln Road" };
  await createEvent(owner, invitation);
  await createEvent(manager, {
    ...invitation,
    type: "meeting",
    title: "Quarterly review of the northern territory with the whole specification team",
  });
  const cancelledEvent = await createEvent(owner, { ...invitation, title: "Price review" });
  await owner.delete(`/events/${cancelledEvent.id}`);

  const page = await openPage(t, colleague, "/invitations");
  await waitForText(page, "Olivia Owner cancelled this event");
  await assertAccessible(page, "inbox");
  await pressButton(page, "Dismiss Price review");
  await waitForNoText(page, "Price review");
  await findText(page, note).click();
  await page.waitForURL(`**/customers/${customer.id}`);
});
