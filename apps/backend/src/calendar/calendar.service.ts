import { Injectable } from "@nestjs/common";
import { addIsoDays } from "@roundbook/domain/dates";
import type { Caller } from "../access/caller.ts";
import { AuditService } from "../audit/audit.service.ts";
import { ApiError, isAccessDenial, requireFound } from "../common/api-error.ts";
import { fetchAllItems } from "../common/fetch-all-items.ts";
import { generateToken, hashToken } from "../common/tokens.ts";
import { DatabaseService } from "../database/database.service.ts";
import { ScheduleService } from "../events/schedule.service.ts";
import { FollowUpsService } from "../follow-ups/follow-ups.service.ts";
import { renderEventFile, renderFeed } from "./calendar-document.ts";
import { CalendarRepository } from "./calendar.repository.ts";
import type { CalendarAddressDto, NewCalendarAddressDto } from "./dto/calendar-address.dto.ts";

/** Request logs and the nginx configuration redact this prefix. */
export const FEED_ROUTE = "/calendar/feeds/:secret/roundbook.ics";

const FEED_PAST_DAYS = 30;
const FEED_FUTURE_DAYS = 365;

@Injectable()
export class CalendarService {
  constructor(
    private readonly repository: CalendarRepository,
    private readonly database: DatabaseService,
    private readonly schedule: ScheduleService,
    private readonly followUps: FollowUpsService,
    private readonly audit: AuditService,
  ) {}

  getAddress(caller: Caller): Promise<CalendarAddressDto> {
    return this.repository.getAddress(caller);
  }

  /** Revokes the caller's previous address. */
  async createAddress(caller: Caller): Promise<NewCalendarAddressDto> {
    const secret = generateToken();
    await this.repository.upsertFeed(caller, hashToken(secret));
    await this.audit.recordEntry(caller, {
      category: "settings",
      description: "Created a private calendar address",
    });
    return { path: FEED_ROUTE.replace(":secret", secret), createdAt: caller.now.toISOString() };
  }

  async revokeAddress(caller: Caller): Promise<void> {
    if (!(await this.repository.deleteFeed(caller))) return;
    await this.audit.recordEntry(caller, {
      category: "settings",
      description: "Revoked a private calendar address",
    });
  }

  async getFeed(secret: string): Promise<string> {
    const owner = requireFound(
      await this.database.runWithoutTenant((db) =>
        this.repository.findFeedOwner(db, hashToken(secret)),
      ),
    );
    try {
      return await this.database.runAsUser(owner, (caller) => this.buildFeed(caller));
    } catch (error) {
      // A 401 would make the calendar app ask for a password, and would reveal the account's state.
      throw isAccessDenial(error) ? new ApiError("not_found") : error;
    }
  }

  async getEventFile(caller: Caller, eventId: string): Promise<string> {
    return renderEventFile(await this.schedule.getEvent(caller, eventId), caller.userId);
  }

  private async buildFeed(caller: Caller): Promise<string> {
    const from = addIsoDays(caller.today, -FEED_PAST_DAYS);
    const to = addIsoDays(caller.today, FEED_FUTURE_DAYS);
    const events = await fetchAllItems((page) =>
      this.schedule.listEvents(caller, { ...page, from, to }),
    );
    const followUps = await fetchAllItems((page) => this.followUps.listOpen(caller, page));
    const eventIds = new Set<string | null>(events.map(({ id }) => id));
    const unscheduledFollowUps = followUps.filter(
      ({ scheduledEventId }) => !eventIds.has(scheduledEventId),
    );
    return renderFeed(events, unscheduledFollowUps, caller.userId);
  }
}
