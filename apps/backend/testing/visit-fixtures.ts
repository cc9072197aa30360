import type { VisitDto } from "../src/visits/dto/visit.dto.ts";
import type { CreateVisitDto } from "../src/visits/dto/write-visit.dto.ts";
import type { WorkLogDto } from "../src/work-logs/dto/work-log.dto.ts";
import type { CreateWorkLogDto } from "../src/work-logs/dto/write-work-log.dto.ts";
import type { ApiClient } from "./api-client.ts";

// The server clamps this to its own clock, wherever a test has set that.
const LATEST_TIMESTAMP = "2199-01-01T00:00:00.000Z";

export function createVisit(
  author: ApiClient,
  customer: { id: string },
  overrides: Partial<CreateVisitDto> = {},
): Promise<VisitDto> {
  return author.post(`/customers/${customer.id}/visits`, {
    visitedAt: LATEST_TIMESTAMP,
    summary: "Met the new buyer.",
    ...overrides,
  });
}

/** With `nextStepAt`, this also creates a follow-up that has the log's id. */
export function createWorkLog(
  author: ApiClient,
  event: { id: string },
  overrides: Partial<CreateWorkLogDto> = {},
): Promise<WorkLogDto> {
  return author.post(`/events/${event.id}/work-logs`, {
    summary: "Measured both showrooms.",
    ...overrides,
  });
}
