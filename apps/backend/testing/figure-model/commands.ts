import fc from "fast-check";
import { createCustomer } from "../customer-fixtures.ts";
import { createEvent } from "../event-fixtures.ts";
import { createOpportunity } from "../opportunity-fixtures.ts";
import { createVisit, createWorkLog } from "../visit-fixtures.ts";
import type { Model, ModelOpportunity, ModelStage } from "./model.ts";

const DAY_MS = 86_400_000;

/** The random values of one command. Each command reads the ones that it needs. */
export const commandInput = fc.record({
  recordIndex: fc.nat(),
  choiceIndex: fc.nat(),
  dayOffset: fc.integer({ min: -40, max: 60 }),
  amount: fc
    .oneof(fc.bigInt({ min: 0n, max: 999n }), fc.bigInt({ min: 0n, max: 99_999_999_999_999n }))
    .map((cents) => `${cents / 100n}.${String(cents % 100n).padStart(2, "0")}`),
});

export type CommandInput = typeof commandInput extends fc.Arbitrary<infer Input> ? Input : never;

const pickItem = <Item>(items: readonly Item[], index: number) => items[index % items.length];

const pickUser = ({ company }: Model, index: number) =>
  pickItem([company.owner, company.colleague, company.guest, company.manager], index);

const pickCustomer = (model: Model, index: number) =>
  pickItem(
    model.customers.filter(({ isDeleted }) => !isDeleted),
    index,
  );

const pickOpportunity = (model: Model, index: number) =>
  pickItem(
    model.opportunities.filter(({ customer }) => !customer.isDeleted),
    index,
  );

const listOpenStages = (model: Model) => model.stages.filter(({ kind }) => kind === "open");

const getOffsetDate = (model: Model, dayOffset: number) =>
  new Date(model.now.getTime() + dayOffset * DAY_MS).toISOString().slice(0, 10);

async function getVersion(model: Model, path: string) {
  return (await model.company.admin.get(path)).updatedAt;
}

function recordMove(
  model: Model,
  opportunity: ModelOpportunity,
  stage: ModelStage,
  isStageRemoval = false,
) {
  const passedStages =
    stage.kind === "lost" ? [] : model.stages.slice(0, model.stages.indexOf(stage));
  const passedStageIds = passedStages.map(({ id }) => id);
  opportunity.stage = stage;
  opportunity.moves.push({ stageId: stage.id, time: model.now, isStageRemoval, passedStageIds });
}

/** Each command makes one change through the API and the same change in the model. */
export const COMMANDS = {
  async addCustomer(model, { choiceIndex }) {
    const owner = pickUser(model, choiceIndex);
    model.customers.push({ id: (await createCustomer(owner)).id, owner, isDeleted: false });
  },

  async addOpportunity(model, { recordIndex, choiceIndex, dayOffset, amount }) {
    const customer = pickCustomer(model, recordIndex);
    if (!customer) return;
    const currency = pickItem(Object.keys(model.ratesByCurrency), choiceIndex);
    const values = { amount, currency, expectedClose: getOffsetDate(model, dayOffset) };
    const { id } = await createOpportunity(customer.owner, customer.id, values);
    const opportunity = {
      ...values,
      id,
      customer,
      ownerId: customer.owner.id,
      stage: model.stages[0],
      moves: [],
    };
    recordMove(model, opportunity, model.stages[0]);
    model.opportunities.push(opportunity);
  },

  async moveOpportunity(model, { recordIndex, choiceIndex, dayOffset }) {
    const opportunity = pickOpportunity(model, recordIndex);
    if (!opportunity) return;
    const stage = pickItem(
      model.stages.filter((other) => other !== opportunity.stage),
      choiceIndex,
    );
    const lostReason = pickItem(["Price", "PRICE", "Timing", "Цена", "цена"], Math.abs(dayOffset));
    const path = `/opportunities/${opportunity.id}`;
    const updatedAt = await getVersion(model, path);
    await model.company.admin.post(`${path}/move`, {
      stageId: stage.id,
      updatedAt,
      reason: "Plans changed",
      lostReason,
    });
    recordMove(model, opportunity, stage);
    const rate = model.ratesByCurrency[opportunity.currency];
    opportunity.closing = stage.kind === "open" ? undefined : { time: model.now, rate, lostReason };
  },

  async editOpportunity(model, { recordIndex, dayOffset, amount }) {
    const opportunity = pickOpportunity(model, recordIndex);
    if (!opportunity) return;
    const path = `/opportunities/${opportunity.id}`;
    const changes = { amount, expectedClose: getOffsetDate(model, dayOffset) };
    await model.company.admin.patch(path, { ...changes, updatedAt: await getVersion(model, path) });
    Object.assign(opportunity, changes);
  },

  async deleteOpportunity(model, { recordIndex }) {
    const opportunity = pickOpportunity(model, recordIndex);
    if (!opportunity) return;
    await model.company.admin.delete(`/opportunities/${opportunity.id}`);
    model.opportunities = model.opportunities.filter((other) => other !== opportunity);
  },

  async assignCustomer(model, { recordIndex, choiceIndex }) {
    const customer = pickCustomer(model, recordIndex);
    const owner = pickUser(model, choiceIndex);
    if (!customer || customer.owner === owner) return;
    await model.company.admin.post(`/customers/${customer.id}/assign`, { ownerId: owner.id });
    customer.owner = owner;
  },

  async handOverCustomer(model, { recordIndex, choiceIndex }) {
    const customer = pickCustomer(model, recordIndex);
    const owner = pickUser(model, choiceIndex);
    if (!customer || customer.owner === owner) return;
    await model.company.admin.post(`/customers/${customer.id}/handover`, {
      toUserId: owner.id,
      note: "New territories",
    });
    customer.owner = owner;
    for (const opportunity of model.opportunities) {
      if (opportunity.customer === customer && !opportunity.closing) opportunity.ownerId = owner.id;
    }
    for (const followUp of model.followUps) {
      if (followUp.customer === customer) followUp.owner = owner;
    }
  },

  async deleteCustomer(model, { recordIndex }) {
    const customer = pickCustomer(model, recordIndex);
    if (
      !customer ||
      model.opportunities.some((other) => other.customer === customer && !other.closing)
    )
      return;
    await model.company.admin.delete(`/customers/${customer.id}`);
    customer.isDeleted = true;
  },

  async removeStage(model, { recordIndex, choiceIndex }) {
    if (listOpenStages(model).length <= 2) return;
    const removed = pickItem(listOpenStages(model), recordIndex);
    model.stages = model.stages.filter((stage) => stage !== removed);
    const target = pickItem(listOpenStages(model), choiceIndex);
    await model.company.admin.delete(`/stages/${removed.id}?targetStageId=${target.id}`);
    for (const opportunity of model.opportunities) {
      if (opportunity.stage === removed) recordMove(model, opportunity, target, true);
    }
  },

  async swapFirstStages(model) {
    const [first, second, ...rest] = model.stages;
    [first.percent, second.percent] = [second.percent, first.percent];
    model.stages = [second, first, ...rest];
    const stored = await model.company.admin.getAllItems("/stages");
    const stages = listOpenStages(model).map(({ id, percent }) => ({
      id,
      percent,
      updatedAt: stored.find((stage) => stage.id === id).updatedAt,
    }));
    await model.company.admin.put("/stages/order", { stages });
  },

  async setRate(model, { recordIndex, choiceIndex }) {
    const currency = pickItem(["EUR", "JPY"], recordIndex);
    const rate = pickItem(["1.1", "0.0066666667", "0.335", "1234.5678"], choiceIndex);
    await model.company.admin.put(`/company/rates/${currency}`, { rate });
    model.ratesByCurrency[currency] = rate;
  },

  async setCalendar(model, { recordIndex, choiceIndex }) {
    const timeZones = [
      "America/Chicago",
      "Asia/Kathmandu",
      "Pacific/Kiritimati",
      "Pacific/Pago_Pago",
      "Europe/Berlin",
      "UTC",
    ];
    const changes = { timeZone: pickItem(timeZones, choiceIndex), weekStart: recordIndex % 7 };
    await model.company.admin.patch("/company", {
      ...changes,
      updatedAt: await getVersion(model, "/company"),
    });
    Object.assign(model, changes);
  },

  async addVisit(model, { recordIndex }) {
    const customer = pickCustomer(model, recordIndex);
    // A visit can complete a follow-up, which the model leaves to the follow-up tests.
    if (!customer || model.followUps.some((followUp) => followUp.customer === customer)) return;
    const { id } = await createVisit(customer.owner, customer, {
      visitedAt: model.now.toISOString(),
    });
    model.visits.push({ id, customer, author: customer.owner, time: model.now, hasLog: false });
  },

  async deleteVisit(model, { recordIndex }) {
    const visit = pickItem(model.visits, recordIndex);
    if (!visit || visit.hasLog || visit.customer.isDeleted || visit.customer.owner !== visit.author)
      return;
    await visit.author.delete(`/visits/${visit.id}`);
    model.visits = model.visits.filter((other) => other !== visit);
  },

  async addFollowUp(model, { choiceIndex, dayOffset }) {
    const owner = pickUser(model, choiceIndex);
    const customer = { id: (await createCustomer(owner)).id, owner, isDeleted: false };
    const event = await createEvent(owner, {
      customerId: customer.id,
      startAt: model.now.toISOString(),
    });
    const dueOn = getOffsetDate(model, 2 + (Math.abs(dayOffset) % 20));
    const { id } = await createWorkLog(owner, event, { nextStep: "Call back", nextStepAt: dueOn });
    model.customers.push(customer);
    model.visits.push({ id, customer, author: owner, time: model.now, hasLog: true });
    model.followUps.push({ id, customer, owner, dueOn });
  },

  async completeFollowUp(model, { recordIndex }) {
    const followUp = pickItem(model.followUps, recordIndex);
    if (!followUp || followUp.customer.isDeleted) return;
    await followUp.owner.post(`/follow-ups/${followUp.id}/done`);
    model.followUps = model.followUps.filter((other) => other !== followUp);
  },

  async setTarget(model, { recordIndex, choiceIndex, dayOffset, amount }) {
    const userId = pickUser(model, choiceIndex).id;
    const month = getOffsetDate(model, dayOffset).slice(0, 7);
    const previous = model.targets.find(
      (target) => target.userId === userId && target.month === month,
    );
    const values = { userId, month, wonValue: amount, visits: recordIndex % 50 };
    const { updatedAt } = await model.company.admin.put("/targets", {
      ...values,
      updatedAt: previous?.updatedAt ?? null,
    });
    model.targets = [
      ...model.targets.filter((target) => target !== previous),
      { ...values, updatedAt },
    ];
  },
} satisfies Record<string, (model: Model, input: CommandInput) => Promise<void>>;
