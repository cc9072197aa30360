import { Injectable } from "@nestjs/common";
import { ATTENDEE_STATUSES } from "@roundbook/domain/events";
import type { Caller } from "../access/caller.ts";
import { assertInTeam } from "../access/visibility.ts";
import { requireFound } from "../common/api-error.ts";
import type { PageQueryDto } from "../common/dto/page.dto.ts";
import { IdType, TimestampType } from "../common/fields/index.ts";
import { buildPage, type PageRequest, parsePageRequest } from "../common/paging.ts";
import { CustomerAccessService } from "../customers/customer-access.service.ts";
import type { EventDto, EventPageDto } from "./dto/event.dto.ts";
import type { ListEventsDto } from "./dto/list-events.dto.ts";
import { parseEventRange } from "./event-range.ts";
import { type ScheduleFilter, ScheduleRepository } from "./schedule.repository.ts";

async function fetchEventPage(
  query: PageQueryDto,
  fetchEvents: (page: PageRequest) => Promise<EventDto[]>,
): Promise<EventPageDto> {
  const page = parsePageRequest(query, [TimestampType, IdType]);
  return buildPage(await fetchEvents(page), page, (event) => [event.startAt, event.id]);
}

/** Reads events. Every list is in order of start time and leaves out cancelled events. */
@Injectable()
export class ScheduleService {
  constructor(
    private readonly repository: ScheduleRepository,
    private readonly customerAccess: CustomerAccessService,
  ) {}

  async getEvent(caller: Caller, eventId: string): Promise<EventDto> {
    return requireFound(await this.repository.findEvent(caller, eventId));
  }

  listEvents(caller: Caller, query: ListEventsDto): Promise<EventPageDto> {
    const { userId = caller.userId, includeDeclined } = query;
    assertInTeam(caller, userId);
    const statuses = ATTENDEE_STATUSES.filter((status) => includeDeclined || status !== "declined");
    const filter = { userId, statuses, ...parseEventRange(caller, query) };
    return fetchEventPage(query, (page) => this.repository.listUserEvents(caller, filter, page));
  }

  listInvitations(caller: Caller, query: PageQueryDto): Promise<EventPageDto> {
    const filter: ScheduleFilter = {
      userId: caller.userId,
      statuses: ["invited"],
      start: caller.now,
    };
    return fetchEventPage(query, (page) => this.repository.listUserEvents(caller, filter, page));
  }

  async listComingCustomerEvents(
    caller: Caller,
    customerId: string,
    query: PageQueryDto,
  ): Promise<EventPageDto> {
    await this.customerAccess.requireVisible(caller, customerId, "none");
    return fetchEventPage(query, (page) =>
      this.repository.listComingCustomerEvents(caller, customerId, page),
    );
  }
}
