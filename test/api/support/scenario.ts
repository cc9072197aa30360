import { setUpTwoStep } from "../../../apps/backend/testing/account-fixtures.ts";
import {
  createContact,
  createCustomer,
  createGroup,
} from "../../../apps/backend/testing/customer-fixtures.ts";
import { createEvent } from "../../../apps/backend/testing/event-fixtures.ts";
import { runImport } from "../../../apps/backend/testing/import-fixtures.ts";
import { getHoursAgo, getRelativeDate } from "../../../apps/backend/testing/logging-scenario.ts";
import {
  createOpportunity,
  createStageField,
  createStageTool,
  moveOpportunity,
} from "../../../apps/backend/testing/opportunity-fixtures.ts";
import {
  TEST_PASSWORD,
  type TestCompany,
  type TestUser,
} from "../../../apps/backend/testing/test-company.ts";
import type { TestServer } from "../../../apps/backend/testing/test-server.ts";
import { createVisit, createWorkLog } from "../../../apps/backend/testing/visit-fixtures.ts";
import { createChecksumReader } from "./database-state.ts";

/** Every text of a record holds the marker of those who may read it. */
export const MARKERS = {
  /** The owner, the owner's manager and the administrator. */
  private: "privatemarker",
  /** Also the guest. */
  shared: "sharedmarker",
  /** Also the guest's manager, who sees the guest's schedule. */
  event: "eventmarker",
};

/** A customer that was handed over to the owner, with one dependent record of each kind. */
async function createCustomerRecords(
  { owner, manager }: TestCompany,
  groupId: string,
  text: string,
  eventValues: { title: string; inviteeIds: string[] },
) {
  const customer = await createCustomer(manager, {
    groupId,
    name: text,
    address: text,
    phone: text,
    taxId: text,
    tags: [text],
    keyNotes: text,
  });
  const path = `/customers/${customer.id}`;
  await manager.post(`${path}/handover`, { toUserId: owner.id, note: MARKERS.private });
  await owner.put(`${path}/watch`);

  const lostOpportunity = await createOpportunity(owner, customer.id, { title: MARKERS.private });
  await moveOpportunity(owner, lostOpportunity, "Lost", { lostReason: MARKERS.private });
  const opportunity = await createOpportunity(owner, customer.id, {
    title: text,
    expectedClose: getRelativeDate(0),
  });
  const linkedValues = {
    ...eventValues,
    location: eventValues.title,
    opportunityId: opportunity.id,
  };
  const event = await createEvent(owner, { ...linkedValues, startAt: getHoursAgo(2) });
  const nextStepAt = getRelativeDate(-3);
  return {
    customer: await owner.get(path),
    handover: (await owner.get(`${path}/handovers`)).items[0],
    contact: await createContact(owner, customer.id, { name: text, title: text }),
    opportunity,
    lostOpportunity,
    overdueOpportunity: await createOpportunity(owner, customer.id, {
      title: MARKERS.private,
      expectedClose: getRelativeDate(-3),
    }),
    event,
    comingEvent: await createEvent(owner, linkedValues),
    visit: await createVisit(owner, customer, { summary: text, visitedAt: getHoursAgo(240) }),
    workLog: await createWorkLog(owner, event, {
      summary: text,
      outcome: text,
      nextStep: text,
      nextStepAt,
    }),
  };
}

/** The owner's duplicate and deleted records, a notice, and the manager's import with a refused row. */
async function createOtherRecords({ owner, manager }: TestCompany, customerId: string) {
  const text = MARKERS.private;
  const deletedCustomer = await createCustomer(owner, { name: text });
  await owner.delete(`/customers/${deletedCustomer.id}`);
  const deletedOpportunity = await createOpportunity(owner, customerId, { title: text });
  await owner.delete(`/opportunities/${deletedOpportunity.id}`);
  const cancelledEvent = await createEvent(manager, { title: text, inviteeIds: [owner.id] });
  await manager.delete(`/events/${cancelledEvent.id}`);
  return {
    deletedCustomer,
    deletedOpportunity,
    cancelledEvent,
    eventWithoutGuest: await createEvent(owner, { title: text, customerId }),
    duplicate: await createCustomer(owner, { name: text }),
    notice: (await owner.getAllItems("/notices")).find(({ eventId }) => eventId),
    importJob: await runImport(manager, "customers", `Name,Phone\nImported ${text},1\n,${text}`, {
      fileName: `${text}.csv`,
    }),
  };
}

/** What a user needs for the routes that act on their own account or company. */
async function createOwnValues(user: TestUser) {
  await setUpTwoStep(user);
  return {
    user,
    totpSecret: (await user.post("/profile/two-step/start", { currentPassword: TEST_PASSWORD }))
      .secret,
    feedSecret: (await user.post("/calendar/address")).path.split("/").at(-2),
    companyVersion: (await user.get("/company")).updatedAt,
    poolRulesVersion: (await user.get("/pool-rules")).updatedAt,
  };
}

/** The guest, whom otherManager leads, is invited to the events of sharedRecords only. */
export async function createScenario(server: TestServer) {
  const company = await server.createCompany();
  const { owner, guest, colleague, manager, otherManager, admin } = company;
  const users = {
    owner,
    guest,
    colleague,
    manager,
    otherManager,
    admin,
    otherCompany: (await server.createCompany()).admin,
  };
  const ownValues = {};
  for (const [name, user] of Object.entries(users)) ownValues[name] = await createOwnValues(user);

  await admin.put("/company/rates/EUR", { rate: "1.1" });
  const group = await createGroup(manager, { visitIntervalDays: 30 });
  const sharedRecords = await createCustomerRecords(company, group.id, MARKERS.shared, {
    title: MARKERS.event,
    inviteeIds: [guest.id],
  });
  const privateRecords = await createCustomerRecords(company, group.id, MARKERS.private, {
    title: MARKERS.private,
    inviteeIds: [],
  });
  const otherRecords = await createOtherRecords(company, sharedRecords.customer.id);
  const field = await createStageField(manager, "Qualified");
  const tool = await createStageTool(manager, "Qualified");
  const stages = await owner.getAllItems("/stages");

  return {
    clients: { ...users, nobody: server.anonymous },
    ownValues,
    sharedRecords,
    privateRecords,
    otherRecords,
    readChecksums: await createChecksumReader(server, company),
    records: {
      ...users,
      ...sharedRecords,
      ...otherRecords,
      group,
      field,
      tool,
      stages,
      stage: stages[1],
      device: (await owner.get(`/users/${owner.id}/devices`)).items[0],
      userWithoutTwoStep: await company.addUser("Pat Password", "sales"),
    },
  };
}

export type Scenario = Awaited<ReturnType<typeof createScenario>>;
export type OwnValues = Awaited<ReturnType<typeof createOwnValues>>;
