import { Injectable } from "@nestjs/common";
import type { Actor, Tenant } from "../access/caller.ts";
import { AuditService } from "../audit/audit.service.ts";
import { InvalidFieldsError } from "../common/api-error.ts";
import { SessionsService } from "../sessions/sessions.service.ts";
import { ThrottleService } from "../throttle/throttle.service.ts";
import { TwoStepService } from "../two-step/two-step.service.ts";
import { type UserName, UsersRepository } from "./users.repository.ts";

/** The changes that give or take away a user's ability to sign in. */
@Injectable()
export class UserAccessService {
  constructor(
    private readonly repository: UsersRepository,
    private readonly sessions: SessionsService,
    private readonly throttle: ThrottleService,
    private readonly twoStep: TwoStepService,
    private readonly audit: AuditService,
  ) {}

  /** The user's records stay theirs. Their sessions end for good, also if they are reactivated. */
  async deactivateUser(actor: Actor, user: UserName): Promise<void> {
    await this.assertNotLastAdministrator(actor, user.id, "active");
    await this.repository.updateUser(actor, user.id, { active: false });
    await this.sessions.endAllSessions(actor, user.id);
    await this.audit.recordUserEntry(actor, user.id, `Deactivated ${user.displayName}`);
  }

  async reactivateUser(actor: Actor, user: UserName): Promise<void> {
    await this.repository.updateUser(actor, user.id, { active: true });
    await this.audit.recordUserEntry(actor, user.id, `Reactivated ${user.displayName}`);
  }

  /** A password set by anyone but its user is temporary. Ends the user's other sessions. */
  async setPassword(actor: Actor, user: UserName, passwordHash: string): Promise<void> {
    const isReset = actor.userId !== user.id;
    // The update waits for a sign-in in progress, so the next statement also ends that session.
    await this.repository.updateUser(actor, user.id, { passwordHash, mustChangePassword: isReset });
    await this.sessions.endOtherSessions(actor, user.id);
    if (isReset) await this.throttle.clearUserFailures(actor, user.id);
    const description = isReset
      ? `Reset the password of ${user.displayName}`
      : "Changed their password";
    await this.audit.recordUserEntry(actor, user.id, description);
  }

  /** Also ends the user's sessions, since the usual reason is a lost phone. */
  async resetTwoStep(actor: Actor, user: UserName): Promise<void> {
    if (!(await this.twoStep.removeAuthenticator(actor, user.id))) return;
    await this.sessions.endAllSessions(actor, user.id);
    await this.audit.recordUserEntry(
      actor,
      user.id,
      `Reset the two-step sign-in of ${user.displayName}`,
    );
  }

  /** `field` is the request field to blame. */
  async assertNotLastAdministrator(tenant: Tenant, userId: string, field: string): Promise<void> {
    await this.repository.lockDirectory(tenant);
    const administratorIds = await this.repository.listActiveAdministratorIds(tenant);
    if (administratorIds.length === 1 && administratorIds[0] === userId) {
      throw new InvalidFieldsError({
        [field]: "This is the last active administrator. Make someone else an administrator first.",
      });
    }
  }
}
