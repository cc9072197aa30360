import type { CustomerDto } from "../../apps/backend/src/customers/dto/customer.dto.ts";
import { type DemoTimeline, getDemoTime } from "./demo-timeline.ts";
import { ADMIN, LEAVER_ACCOUNT } from "./test-logins.ts";

/** Today's invitations, a handover briefing, a field change, a duplicate and a leaver. */
export async function createDemoTeamwork(
  timeline: DemoTimeline,
  customers: CustomerDto[],
): Promise<void> {
  const admin = timeline.getUser(ADMIN.account);
  const manager = timeline.getUser("p.nair");
  const mara = timeline.getUser("m.okafor");
  const tomas = timeline.getUser("t.reyes");
  const jonas = timeline.getUser("j.berg");
  const getCustomer = (owner: { id: string }, index: number): CustomerDto =>
    customers.filter(({ ownerId }) => ownerId === owner.id)[index] as CustomerDto;

  for (const dayOffset of [0, 7]) {
    const review = await manager.post("/events", {
      title: "Team pipeline review",
      type: "meeting",
      startAt: getDemoTime(dayOffset, 11),
      endAt: getDemoTime(dayOffset, 12),
      location: "Head office",
      inviteeIds: [mara.id, tomas.id, timeline.getUser("l.wen").id],
    });
    if (dayOffset > 0) await tomas.post(`/events/${review.id}/respond`, { status: "accepted" });
  }
  await jonas.post("/events", {
    title: "Joint visit: outdoor range",
    type: "visit",
    startAt: getDemoTime(3, 10.5),
    endAt: getDemoTime(3, 12),
    customerId: getCustomer(jonas, 0).id,
    inviteeIds: [mara.id],
  });

  await manager.post(`/customers/${getCustomer(tomas, 0).id}/handover`, {
    toUserId: mara.id,
    note: "Tomás is moving to the coast accounts. The head buyer expects a call this week, and always asks about lead times first.",
  });

  const editedCustomer = getCustomer(mara, 0);
  await mara.patch(`/customers/${editedCustomer.id}`, {
    address: "14 Kiln Road, Portland",
    updatedAt: editedCustomer.updatedAt,
  });

  // Mara cannot see this customer of the other team, so she enters it again.
  const hiddenCustomer = getCustomer(jonas, 5);
  await mara.post("/customers", {
    name: `${hiddenCustomer.name} Inc`,
    phone: hiddenCustomer.phone,
  });

  const leaver = await admin.get(`/users/${timeline.getUser(LEAVER_ACCOUNT).id}`);
  await admin.patch(`/users/${leaver.id}`, { active: false, updatedAt: leaver.updatedAt });
}
