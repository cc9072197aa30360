import { Injectable } from "@nestjs/common";
import type { Caller } from "../access/caller.ts";
import { AuditService } from "../audit/audit.service.ts";
import { ApiError } from "../common/api-error.ts";
import type { PageQueryDto } from "../common/dto/page.dto.ts";
import type { DevicePageDto } from "../sessions/dto/device.dto.ts";
import { SessionsService } from "../sessions/sessions.service.ts";
import type { UserSecurityDto } from "./dto/user-security.dto.ts";
import { UserAccessService } from "./user-access.service.ts";
import { type UserName, UsersRepository } from "./users.repository.ts";
import { UsersService } from "./users.service.ts";

/** A user's sign-in state and devices, for that user and for administrators. */
@Injectable()
export class UserSecurityService {
  constructor(
    private readonly repository: UsersRepository,
    private readonly users: UsersService,
    private readonly access: UserAccessService,
    private readonly sessions: SessionsService,
    private readonly audit: AuditService,
  ) {}

  async getSecurity(caller: Caller, userId: string): Promise<UserSecurityDto> {
    await this.requireManagedUser(caller, userId);
    return this.repository.getSecurity(caller, userId);
  }

  async listDevices(caller: Caller, userId: string, query: PageQueryDto): Promise<DevicePageDto> {
    await this.requireManagedUser(caller, userId);
    return this.sessions.listDevices(caller, userId, query);
  }

  async signOutDevice(caller: Caller, userId: string, deviceId: string): Promise<void> {
    const user = await this.requireManagedUser(caller, userId);
    const deviceCount = await this.sessions.endSession(caller, userId, deviceId);
    if (deviceCount === 0) throw new ApiError("not_found");
    await this.auditSignOut(caller, user, deviceCount);
  }

  async signOutOtherDevices(caller: Caller, userId: string): Promise<void> {
    const user = await this.requireManagedUser(caller, userId);
    const deviceCount = await this.sessions.endOtherSessions(caller, userId);
    if (deviceCount > 0) await this.auditSignOut(caller, user, deviceCount);
  }

  async resetTwoStep(caller: Caller, userId: string): Promise<void> {
    // Profile asks for the password, so a stolen administrator's token cannot remove its own step.
    if (userId === caller.userId) {
      throw new ApiError("invalid", "Change your own two-step sign-in in Profile");
    }
    await this.access.resetTwoStep(caller, await this.requireManagedUser(caller, userId));
  }

  private requireManagedUser(caller: Caller, userId: string): Promise<UserName> {
    if (caller.role !== "admin" && caller.userId !== userId) throw new ApiError("not_found");
    return this.users.getUser(caller, userId);
  }

  private auditSignOut(caller: Caller, user: UserName, deviceCount: number): Promise<void> {
    const devices = deviceCount === 1 ? "a device" : `${deviceCount} devices`;
    return this.audit.recordEntry(caller, {
      category: "sign_in",
      description: `Signed out ${devices} of ${user.displayName}`,
      recordId: user.id,
    });
  }
}
