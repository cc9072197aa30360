import { Module } from "@nestjs/common";
import { PasswordsModule } from "../passwords/passwords.module.ts";
import { SessionsModule } from "../sessions/sessions.module.ts";
import { ThrottleModule } from "../throttle/throttle.module.ts";
import { TwoStepModule } from "../two-step/two-step.module.ts";
import { UsersModule } from "../users/users.module.ts";
import { ProfileController } from "./profile.controller.ts";
import { ProfileRepository } from "./profile.repository.ts";
import { ProfileService } from "./profile.service.ts";

@Module({
  imports: [PasswordsModule, SessionsModule, ThrottleModule, TwoStepModule, UsersModule],
  controllers: [ProfileController],
  providers: [ProfileService, ProfileRepository],
})
export class ProfileModule {}
