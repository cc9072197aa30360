import { isWeekend } from "date-fns/isWeekend";
import type { CustomerDto } from "../../apps/backend/src/customers/dto/customer.dto.ts";
import type { TestUser } from "../../apps/backend/testing/test-company.ts";
import { VISIT_STORIES } from "./demo-content.ts";
import { type DemoTimeline, getDemoDate, getDemoTime } from "./demo-timeline.ts";

const FIRST_DAY_OFFSET = -180;
const LAST_DAY_OFFSET = 14;
const START_HOURS = [9, 13.5, 15];
const FOLLOW_UP_DELAY_DAYS = 7;
// Older follow-ups were ticked off; the younger ones are overdue, due or upcoming.
const OPEN_FOLLOW_UP_DAY_OFFSET = -16;
// The first visit of these days always leaves a follow-up: one overdue, one due today, one upcoming.
const FOLLOW_UP_DAY_OFFSETS = [-8, -7, -1];

function isFollowUpSlot(dayOffset: number, hour: number): boolean {
  return FOLLOW_UP_DAY_OFFSETS.includes(dayOffset) && hour === START_HOURS[0];
}

export function scheduleVisit(
  timeline: DemoTimeline,
  owner: TestUser,
  customer: CustomerDto,
  dayOffset: number,
  hour: number,
): void {
  // Each hour draws on stories of its own, so one day never repeats a title.
  const stories = VISIT_STORIES.filter(
    (_story, index) => START_HOURS[index % START_HOURS.length] === hour,
  );
  const { title, summary, outcome, nextStep } = timeline.random.pickItem(stories);
  const type = title === "Price review" ? "call" : "visit";
  const hasFollowUp = isFollowUpSlot(dayOffset, hour) || timeline.random.generateBoolean(0.6);
  let eventId: string;
  let workLogId: string;

  timeline.addStep(getDemoTime(Math.min(dayOffset - 3, -1)), async () => {
    ({ id: eventId } = await owner.post("/events", {
      title,
      type,
      startAt: getDemoTime(dayOffset, hour),
      endAt: getDemoTime(dayOffset, hour + 1),
      customerId: customer.id,
      location: type === "visit" ? customer.address : null,
    }));
  });
  if (dayOffset >= 0) return;

  timeline.addStep(getDemoTime(dayOffset, hour + 1), async () => {
    const followUp = hasFollowUp && {
      nextStep,
      nextStepAt: getDemoDate(dayOffset + FOLLOW_UP_DELAY_DAYS),
    };
    ({ id: workLogId } = await owner.post(`/events/${eventId}/work-logs`, {
      summary,
      outcome,
      ...followUp,
    }));
  });
  if (hasFollowUp && dayOffset < OPEN_FOLLOW_UP_DAY_OFFSET) {
    timeline.addStep(getDemoTime(dayOffset + FOLLOW_UP_DELAY_DAYS), () =>
      owner.post(`/follow-ups/${workLogId}/done`),
    );
  }
}

export function scheduleDemoVisits(
  timeline: DemoTimeline,
  owner: TestUser,
  customers: CustomerDto[],
): void {
  const { random } = timeline;
  for (let dayOffset = FIRST_DAY_OFFSET; dayOffset <= LAST_DAY_OFFSET; dayOffset += 1) {
    const firstIndex = customers.indexOf(random.pickSkewedItem(customers));
    for (const [slotIndex, hour] of START_HOURS.entries()) {
      const customer = customers[(firstIndex + slotIndex) % customers.length] as CustomerDto;
      // Today is always full, so that Home has events to show.
      const isBooked =
        dayOffset === 0 ||
        isFollowUpSlot(dayOffset, hour) ||
        (!isWeekend(getDemoTime(dayOffset)) && random.generateBoolean(0.3));
      if (isBooked) scheduleVisit(timeline, owner, customer, dayOffset, hour);
    }
  }
}
