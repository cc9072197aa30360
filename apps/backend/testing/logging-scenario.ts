import { createCustomer } from "./customer-fixtures.ts";
import { buildEventSpan, createEvent } from "./event-fixtures.ts";
import type { TestCompanyOptions } from "./test-company.ts";
import type { TestServer } from "./test-server.ts";

/** The timestamp `hourCount` hours before the real time. */
export function getHoursAgo(hourCount: number): string {
  return buildEventSpan(-hourCount).startAt;
}

/** The UTC date `dayOffset` days from the real date. */
export function getRelativeDate(dayOffset: number): string {
  return getHoursAgo(-24 * dayOffset).slice(0, 10);
}

/** A company where `owner` has a customer, and an event there two hours ago with `guest` invited. */
export async function createLoggingScenario(server: TestServer, options?: TestCompanyOptions) {
  const company = await server.createCompany(options);
  const { owner, guest, admin } = company;
  const customer = await createCustomer(owner);
  const event = await createEvent(owner, {
    customerId: customer.id,
    startAt: getHoursAgo(2),
    inviteeIds: [guest.id],
  });
  return {
    ...company,
    company,
    customer,
    event,
    listVisits: ({ id } = customer) => admin.getAllItems(`/customers/${id}/visits`),
    getLastVisitAt: async ({ id } = customer) => (await admin.get(`/customers/${id}`)).lastVisitAt,
    handOver: (toUserId: string) =>
      admin.post(`/customers/${customer.id}/handover`, {
        toUserId,
        note: "Moving to the north region",
      }),
  };
}
