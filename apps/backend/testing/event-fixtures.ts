import type { EventDto } from "../src/events/dto/event.dto.ts";
import type { ApiClient } from "./api-client.ts";

const HOUR_MS = 3_600_000;

/** A one-hour span that starts `hourOffset` hours from the real time. */
export function buildEventSpan(hourOffset: number): { startAt: string; endAt: string } {
  const startTime = Date.now() + hourOffset * HOUR_MS;
  return {
    startAt: new Date(startTime).toISOString(),
    endAt: new Date(startTime + HOUR_MS).toISOString(),
  };
}

/** By default a visit that starts in 24 hours. Without `endAt`, it lasts an hour. */
export function buildEventBody(overrides: Record<string, unknown> = {}): Record<string, unknown> {
  const startAt = String(overrides.startAt ?? buildEventSpan(24).startAt);
  const endAt = new Date(Date.parse(startAt) + HOUR_MS).toISOString();
  return { title: "Site survey", type: "visit", startAt, endAt, ...overrides };
}

export function createEvent(
  organizer: ApiClient,
  overrides?: Record<string, unknown>,
): Promise<EventDto> {
  return organizer.post("/events", buildEventBody(overrides));
}

/** Patches the current version of the event. */
export async function updateEvent(
  organizer: ApiClient,
  { id }: { id: string },
  changes: Record<string, unknown>,
): Promise<EventDto> {
  const { updatedAt } = await organizer.get(`/events/${id}`);
  return organizer.patch(`/events/${id}`, { updatedAt, ...changes });
}

export function respondToEvent(
  invitee: ApiClient,
  { id }: { id: string },
  status: string,
): Promise<EventDto> {
  return invitee.post(`/events/${id}/respond`, { status });
}
