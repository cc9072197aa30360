import { Injectable } from "@nestjs/common";
import type { Caller, Tenant } from "../access/caller.ts";
import { NoticesService } from "../notices/notices.service.ts";
import { RealtimeService } from "../realtime/realtime.service.ts";
import type { WorkTransfer } from "../users/work-transfer.ts";
import { AttendeesRepository } from "./attendees.repository.ts";
import {
  type ChangedEvent,
  EventTransfersRepository,
  type OwnedCustomer,
} from "./event-transfers.repository.ts";

/** The changes to events that a merge or a leaver causes. None of them grants access. */
@Injectable()
export class EventTransfersService {
  constructor(
    private readonly repository: EventTransfersRepository,
    private readonly attendees: AttendeesRepository,
    private readonly notices: NoticesService,
    private readonly realtime: RealtimeService,
  ) {}

  /** Under another owner, a guest keeps access only if the organizer could have shared `target`. */
  async moveToCustomer(
    tenant: Tenant,
    source: OwnedCustomer,
    target: OwnedCustomer,
  ): Promise<void> {
    const eventIds = await this.repository.updateCustomer(tenant, source.id, target.id);
    if (source.ownerId !== target.ownerId) {
      await this.repository.revokeUnauthorizedGrants(tenant, eventIds, target.ownerId);
    }
    await this.attendees.refreshSharedCustomers(tenant, eventIds);
  }

  /** Invitees keep their replies, and the access that their invitation gave when it was made. */
  async transferFutureEvents(caller: Caller, transfer: WorkTransfer): Promise<number> {
    const eventIds = await this.repository.updateOrganizer(caller, transfer);
    const events = await this.publishChanges(caller, eventIds);
    const notices = events.flatMap((event) =>
      event.participantIds.map((userId) => ({
        userId,
        kind: "event_changed" as const,
        title: event.title,
        message: `${caller.displayName} made ${userId === event.organizerId ? "you" : event.organizerName} the organiser`,
        eventId: event.id,
        eventStartAt: event.startAt,
      })),
    );
    await this.notices.createNotices(caller, notices);
    return events.length;
  }

  async declineFutureInvitations(tenant: Tenant, userId: string): Promise<void> {
    await this.publishChanges(
      tenant,
      await this.repository.declineFutureInvitations(tenant, userId),
    );
  }

  private async publishChanges(tenant: Tenant, eventIds: string[]): Promise<ChangedEvent[]> {
    await this.attendees.refreshSharedCustomers(tenant, eventIds);
    const events = await this.repository.listChangedEvents(tenant, eventIds);
    for (const { id, participantIds } of events) {
      this.realtime.emitAfterCommit(
        tenant,
        "event:changed",
        { eventId: id },
        { ownerIds: participantIds },
      );
    }
    return events;
  }
}
