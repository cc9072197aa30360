import { Injectable } from "@nestjs/common";
import type { Caller } from "../access/caller.ts";
import { FailedAttemptError } from "../access/failed-attempt.ts";
import { AuditService } from "../audit/audit.service.ts";
import { ApiError, InvalidFieldsError } from "../common/api-error.ts";
import { PasswordsService } from "../passwords/passwords.service.ts";
import { SessionsService } from "../sessions/sessions.service.ts";
import { ThrottleService } from "../throttle/throttle.service.ts";
import { buildTotpUri, generateTotpSecret } from "../two-step/codes.ts";
import { TwoStepService } from "../two-step/two-step.service.ts";
import { UserAccessService } from "../users/user-access.service.ts";
import type {
  ChangePasswordDto,
  ConfirmTwoStepDto,
  CurrentPasswordDto,
  RecoveryCodesDto,
  TwoStepSetupDto,
} from "./dto/profile.dto.ts";
import { type Profile, ProfileRepository } from "./profile.repository.ts";

/** Changes to the caller's own password and two-step sign-in. */
@Injectable()
export class ProfileService {
  constructor(
    private readonly repository: ProfileRepository,
    private readonly passwords: PasswordsService,
    private readonly sessions: SessionsService,
    private readonly throttle: ThrottleService,
    private readonly twoStep: TwoStepService,
    private readonly access: UserAccessService,
    private readonly audit: AuditService,
  ) {}

  async changePassword(caller: Caller, body: ChangePasswordDto): Promise<void> {
    const profile = await this.lockProfile(caller);
    if (!caller.mustChangePassword) await this.assertCurrentPassword(caller, profile, body);
    if (await this.passwords.verifyPassword(body.newPassword, profile.passwordHash)) {
      throw new InvalidFieldsError({ newPassword: "Choose a password other than the current one" });
    }
    const user = { id: caller.userId, displayName: caller.displayName };
    await this.access.setPassword(
      caller,
      user,
      await this.passwords.hashPassword(body.newPassword),
    );
  }

  async startTwoStepSetup(caller: Caller, body: CurrentPasswordDto): Promise<TwoStepSetupDto> {
    const profile = await this.lockProfile(caller);
    if (!caller.mustSetUpTwoStep) await this.assertCurrentPassword(caller, profile, body);
    // The secret stays the same when the app restarts while the user is in their authenticator app.
    const secret = (await this.sessions.findPendingSecret(caller)) ?? generateTotpSecret();
    await this.sessions.setPendingSecret(caller, secret);
    return { secret, uri: buildTotpUri(secret, `${profile.account} (${profile.companyCode})`) };
  }

  async confirmTwoStep(caller: Caller, { code }: ConfirmTwoStepDto): Promise<RecoveryCodesDto> {
    await this.lockProfile(caller);
    const secret = await this.sessions.findPendingSecret(caller);
    if (!secret) throw new ApiError("invalid", "Start the two-step setup again");
    await this.twoStep.saveAuthenticator(caller, secret, code);
    await this.sessions.setPendingSecret(caller, null);
    // The other sessions were opened without this authenticator.
    await this.sessions.endOtherSessions(caller, caller.userId);
    await this.audit.recordUserEntry(caller, caller.userId, "Set up two-step sign-in");
    return { recoveryCodes: await this.twoStep.replaceRecoveryCodes(caller) };
  }

  async disableTwoStep(caller: Caller, body: CurrentPasswordDto): Promise<void> {
    const profile = await this.lockProfile(caller);
    if (profile.requiresTwoStep) {
      throw new ApiError("forbidden", "Your company requires two-step sign-in");
    }
    await this.assertCurrentPassword(caller, profile, body);
    if (await this.twoStep.removeAuthenticator(caller, caller.userId)) {
      await this.audit.recordUserEntry(caller, caller.userId, "Turned off two-step sign-in");
    }
  }

  async replaceRecoveryCodes(caller: Caller, body: CurrentPasswordDto): Promise<RecoveryCodesDto> {
    await this.assertCurrentPassword(caller, await this.lockProfile(caller), body);
    await this.audit.recordUserEntry(caller, caller.userId, "Made new recovery codes");
    return { recoveryCodes: await this.twoStep.replaceRecoveryCodes(caller) };
  }

  /** Orders this change against sign-ins and against an administrator's reset. */
  private async lockProfile(caller: Caller): Promise<Profile> {
    const profile = await this.repository.lockProfile(caller);
    await this.sessions.assertSessionLive(caller);
    return profile;
  }

  private async assertCurrentPassword(
    caller: Caller,
    { passwordHash }: Profile,
    { currentPassword }: CurrentPasswordDto,
  ): Promise<void> {
    if (!currentPassword) {
      throw new InvalidFieldsError({ currentPassword: "Current password is required" });
    }
    const isValid = await this.throttle.verifyUserSecret(caller, "current-password", () =>
      this.passwords.verifyPassword(currentPassword, passwordHash),
    );
    if (isValid) return;
    const message = "This is not your current password";
    throw new FailedAttemptError("invalid", message, { currentPassword: message });
  }
}
