import { Injectable } from "@nestjs/common";
import type { Caller } from "../access/caller.ts";
import { ApiError } from "../common/api-error.ts";
import { type EventAccess, EventAccessRepository } from "./event-access.repository.ts";

/** "update" is for changing the event or its attendees. */
type EventLock = "none" | "update";

export function assertNotCancelled(event: EventAccess): void {
  if (event.cancelledAt) throw new ApiError("invalid", "This event was cancelled");
}

/** The access checks of the event writes. Cancelled events are returned too. */
@Injectable()
export class EventAccessService {
  constructor(private readonly repository: EventAccessRepository) {}

  /** Returns hidden events too. */
  findAccess(caller: Caller, eventId: string): Promise<EventAccess | undefined> {
    return this.repository.findAccess(caller, eventId);
  }

  async requireVisible(caller: Caller, eventId: string, lock: EventLock): Promise<EventAccess> {
    // A statement that waits for a lock rereads only the locked row, so attendees are read afterwards.
    if (lock === "update") await this.repository.lockEvent(caller, eventId);
    const event = await this.repository.findAccess(caller, eventId);
    if (!event?.isVisible) throw new ApiError("not_found");
    return event;
  }

  async requireOrganized(caller: Caller, eventId: string, lock: EventLock): Promise<EventAccess> {
    const event = await this.requireVisible(caller, eventId, lock);
    if (event.organizerId !== caller.userId) {
      throw new ApiError("forbidden", "Only the organiser can do this");
    }
    return event;
  }
}
