import type { CustomerDto } from "../../apps/backend/src/customers/dto/customer.dto.ts";
import type { OpportunityDto } from "../../apps/backend/src/opportunities/dto/opportunity.dto.ts";
import type { StageDto } from "../../apps/backend/src/stages/dto/stage.dto.ts";
import type { TestUser } from "../../apps/backend/testing/test-company.ts";
import { LOST_REASONS, OPPORTUNITY_TITLES } from "./demo-content.ts";
import { type DemoTimeline, getDemoDate, getDemoTime } from "./demo-timeline.ts";

const OPEN_COUNT_PER_PERSON = 12;
const CLOSED_COUNT_PER_PERSON = 16;
const DAYS_BETWEEN_CLOSINGS = 11;

function buildAnswers(stage: StageDto, amount: string, dayOffset: number): Record<string, unknown> {
  const answersByLabel: Record<string, unknown> = {
    Budget: amount,
    "Decision maker": "Head buyer",
    "Quoted amount": amount,
    "Proposal sent on": getDemoDate(dayOffset),
    "Main competitor": "Stonehouse",
    "Samples delivered": true,
    "Open points": "Payment terms and the first delivery date",
    "Order number": `PO-${4000 + dayOffset}`,
  };
  return Object.fromEntries(stage.fields.map(({ id, label }) => [id, answersByLabel[label]]));
}

/** Schedules an opportunity that passes through `path` and enters its last stage on `lastDayOffset`. */
function scheduleOpportunity(
  timeline: DemoTimeline,
  owner: TestUser,
  customer: CustomerDto,
  path: StageDto[],
  lastDayOffset: number,
  daysPerStage = timeline.random.generateInteger(3, 9),
): void {
  const { random } = timeline;
  const amount = String(random.generateInteger(8, 120) * 500);
  const isOpen = path.at(-1)?.kind === "open";
  const fields = {
    customerId: customer.id,
    title: random.pickItem(OPPORTUNITY_TITLES),
    amount,
    currency: random.generateBoolean(0.08) ? "CAD" : "USD",
    expectedClose: getDemoDate(isOpen ? random.generateInteger(-8, 75) : lastDayOffset),
  };
  let opportunity: OpportunityDto;

  path.forEach((stage, index) => {
    const dayOffset = lastDayOffset - (path.length - 1 - index) * daysPerStage;
    const lostReason = stage.kind === "lost" ? random.pickItem(LOST_REASONS) : undefined;
    timeline.addStep(getDemoTime(dayOffset, random.generateInteger(8, 17)), async () => {
      opportunity =
        index === 0
          ? await owner.post("/opportunities", fields)
          : await owner.post(`/opportunities/${opportunity.id}/move`, {
              stageId: stage.id,
              updatedAt: opportunity.updatedAt,
              answers: buildAnswers(stage, amount, dayOffset),
              lostReason,
            });
      if (stage !== path.at(-1)) return;
      for (const { id: toolId, checklistItems } of stage.tools) {
        for (const item of checklistItems.slice(0, 2)) {
          await owner.put(`/opportunities/${opportunity.id}/ticks`, { toolId, item, ticked: true });
        }
      }
    });
  });
}

export function scheduleDemoOpportunities(
  timeline: DemoTimeline,
  owner: TestUser,
  customers: CustomerDto[],
  stages: StageDto[],
): void {
  const { random } = timeline;
  const getStages = (kind: StageDto["kind"]): StageDto[] =>
    stages.filter((stage) => stage.kind === kind);
  const openStages = getStages("open");
  const winningPath = [...openStages, ...getStages("won")];
  const losingPath = [...openStages.slice(0, 2), ...getStages("lost")];

  // A quick win and a loss close today, so that this month has figures from its first day.
  scheduleOpportunity(timeline, owner, random.pickItem(customers), winningPath, 0, 1);
  scheduleOpportunity(timeline, owner, random.pickItem(customers), losingPath, 0);
  for (let index = 0; index < OPEN_COUNT_PER_PERSON; index += 1) {
    const path = openStages.slice(0, 1 + (index % openStages.length));
    scheduleOpportunity(
      timeline,
      owner,
      random.pickItem(customers),
      path,
      -random.generateInteger(1, 35),
    );
  }
  for (let index = 0; index < CLOSED_COUNT_PER_PERSON; index += 1) {
    const path = random.generateBoolean(0.7)
      ? winningPath
      : [
          ...openStages.slice(0, random.generateInteger(1, openStages.length)),
          ...getStages("lost"),
        ];
    scheduleOpportunity(
      timeline,
      owner,
      random.pickItem(customers),
      path,
      -index * DAYS_BETWEEN_CLOSINGS - random.generateInteger(0, 3),
    );
  }
}
