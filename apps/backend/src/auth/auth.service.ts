import { Injectable } from "@nestjs/common";
import type { Caller } from "../access/caller.ts";
import { AuditService } from "../audit/audit.service.ts";
import type { RequestSource } from "../sessions/request-source.ts";
import { SessionsService } from "../sessions/sessions.service.ts";
import { AuthRepository } from "./auth.repository.ts";
import type { NewSessionDto, SessionDto } from "./dto/session.dto.ts";

/** The caller's own session. */
@Injectable()
export class AuthService {
  constructor(
    private readonly repository: AuthRepository,
    private readonly sessions: SessionsService,
    private readonly audit: AuditService,
  ) {}

  async createSession(caller: Caller, source?: RequestSource): Promise<NewSessionDto> {
    const token = await this.sessions.startSession(caller, source);
    return { token, ...(await this.repository.getSession(caller)) };
  }

  getSession(caller: Caller): Promise<SessionDto> {
    return this.repository.getSession(caller);
  }

  async signOut(caller: Caller): Promise<void> {
    await this.sessions.endSession(caller, caller.userId, caller.sessionId);
    await this.audit.recordEntry(caller, { category: "sign_in", description: "Signed out" });
  }
}
