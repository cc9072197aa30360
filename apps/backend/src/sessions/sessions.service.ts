import { Injectable } from "@nestjs/common";
import type { Actor, Caller, Tenant } from "../access/caller.ts";
import { ApiError } from "../common/api-error.ts";
import type { PageQueryDto } from "../common/dto/page.dto.ts";
import { IdType, TimestampType } from "../common/fields/index.ts";
import { buildPage, parsePageRequest } from "../common/paging.ts";
import { generateToken, hashToken } from "../common/tokens.ts";
import type { DevicePageDto } from "./dto/device.dto.ts";
import type { RequestSource } from "./request-source.ts";
import { SessionsRepository } from "./sessions.repository.ts";

/** Each end method returns the number of sessions that it ended. */
@Injectable()
export class SessionsService {
  constructor(private readonly repository: SessionsRepository) {}

  /** Returns the bearer token. Only its hash is stored. */
  async startSession(caller: Caller, source?: RequestSource): Promise<string> {
    const token = generateToken();
    await this.repository.insertSession(caller, hashToken(token), source);
    return token;
  }

  async listDevices(caller: Caller, userId: string, query: PageQueryDto): Promise<DevicePageDto> {
    const page = parsePageRequest(query, [TimestampType, IdType]);
    const devices = await this.repository.listDevices(caller, userId, page);
    return buildPage(devices, page, (device) => [device.createdAt, device.id]);
  }

  /** For a request that has waited for a lock, during which its session may have been ended. */
  async assertSessionLive(caller: Caller): Promise<void> {
    const filter = { userId: caller.userId, onlyId: caller.sessionId };
    if (!(await this.repository.hasLiveSession(caller, filter))) throw new ApiError("signed_out");
  }

  findPendingSecret(caller: Caller): Promise<string | null> {
    return this.repository.findPendingSecret(caller);
  }

  /** An unconfirmed authenticator secret belongs to one session, so no other can read or confirm it. */
  setPendingSecret(caller: Caller, secret: string | null): Promise<void> {
    return this.repository.updatePendingSecret(caller, secret);
  }

  endSession(tenant: Tenant, userId: string, sessionId: string | null): Promise<number> {
    return this.repository.endSessions(tenant, { userId, onlyId: sessionId });
  }

  /** Keeps the session that made the request. */
  endOtherSessions(actor: Actor, userId: string): Promise<number> {
    return this.repository.endSessions(actor, { userId, exceptId: actor.sessionId });
  }

  endAllSessions(tenant: Tenant, userId: string): Promise<number> {
    return this.repository.endSessions(tenant, { userId });
  }
}
