import { Injectable } from "@nestjs/common";
import { ERROR_MESSAGES } from "@roundbook/domain/errors";
import type { Caller } from "../access/caller.ts";
import { isInTeam } from "../access/visibility.ts";
import { ApiError, InvalidFieldsError } from "../common/api-error.ts";
import type { CustomerAccess } from "../customers/customer-access.repository.ts";
import { CustomerAccessService } from "../customers/customer-access.service.ts";
import { EventsRepository } from "./events.repository.ts";

export type EventLinks = { customerId: string | null; opportunityId: string | null };

export type ResolvedLinks = EventLinks & {
  /** The caller owns the customer or leads its owner, so an invitation made now gives access. */
  canShareCustomer: boolean;
};

export const NO_LINKS: EventLinks = { customerId: null, opportunityId: null };

function buildNotFoundError(field: keyof EventLinks): ApiError {
  return new ApiError("not_found", undefined, { [field]: ERROR_MESSAGES.not_found });
}

/** Decides an event's customer and opportunity. */
@Injectable()
export class EventLinksService {
  constructor(
    private readonly repository: EventsRepository,
    private readonly customerAccess: CustomerAccessService,
  ) {}

  /** An edit can move the event's visits, and so change lastVisitAt of the old and new customer. */
  async lockCustomers(
    caller: Caller,
    stored: EventLinks,
    requested: Partial<EventLinks>,
  ): Promise<void> {
    const { customerId, opportunityId } = requested;
    const newCustomerId =
      customerId ??
      (opportunityId && (await this.repository.findOpportunityCustomerId(caller, opportunityId)));
    for (const id of new Set([stored.customerId, newCustomerId].sort())) {
      if (id) await this.customerAccess.findSurvivor(caller, id, "update");
    }
  }

  /**
   * Applies `requested` to `stored` and locks the resulting customer. Only a newly chosen record
   * must be visible, so the organizer can still edit an event whose customer is now hidden.
   */
  async resolveLinks(
    caller: Caller,
    stored: EventLinks,
    requested: Partial<EventLinks>,
  ): Promise<ResolvedLinks> {
    const { customerId = stored.customerId, opportunityId = stored.opportunityId } = requested;
    const isChanged = opportunityId !== stored.opportunityId || customerId !== stored.customerId;
    if (requested.opportunityId && isChanged) {
      return this.resolveOpportunity(caller, requested.opportunityId, requested.customerId);
    }
    if (!customerId) return { ...NO_LINKS, canShareCustomer: false };

    const customer = await this.customerAccess.findSurvivor(caller, customerId, "share");
    if (customer && customer.id === stored.customerId)
      return buildLinks(caller, customer, opportunityId);
    if (!customer?.isVisible || customer.deletedAt) throw buildNotFoundError("customerId");
    // The stored opportunity belongs to the previous customer.
    return buildLinks(caller, customer, null);
  }

  /** An opportunity's owner may plan for it even when its customer belongs to someone else. */
  private async resolveOpportunity(
    caller: Caller,
    opportunityId: string,
    requestedCustomerId: string | null | undefined,
  ): Promise<ResolvedLinks> {
    const customerId = await this.repository.findOpportunityCustomerId(caller, opportunityId);
    if (!customerId) throw buildNotFoundError("opportunityId");
    const customer = await this.customerAccess.findSurvivor(
      caller,
      requestedCustomerId ?? customerId,
      "share",
    );
    if (!customer || customer.deletedAt) throw buildNotFoundError("customerId");
    if (customer.id === customerId) return buildLinks(caller, customer, opportunityId);
    if (!customer.isVisible) throw buildNotFoundError("customerId");
    throw new InvalidFieldsError({ opportunityId: "This opportunity belongs to another customer" });
  }
}

function buildLinks(
  caller: Caller,
  { id, ownerId }: CustomerAccess,
  opportunityId: string | null,
): ResolvedLinks {
  return {
    customerId: id,
    opportunityId,
    canShareCustomer: ownerId !== null && isInTeam(caller, ownerId),
  };
}
