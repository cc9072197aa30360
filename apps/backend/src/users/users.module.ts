import { Module } from "@nestjs/common";
import { PasswordsModule } from "../passwords/passwords.module.ts";
import { SessionsModule } from "../sessions/sessions.module.ts";
import { ThrottleModule } from "../throttle/throttle.module.ts";
import { TwoStepModule } from "../two-step/two-step.module.ts";
import { UserAccessService } from "./user-access.service.ts";
import { UserAdminService } from "./user-admin.service.ts";
import { UserSecurityController } from "./user-security.controller.ts";
import { UserSecurityService } from "./user-security.service.ts";
import { UsersController } from "./users.controller.ts";
import { UsersRepository } from "./users.repository.ts";
import { UsersService } from "./users.service.ts";

@Module({
  imports: [PasswordsModule, SessionsModule, ThrottleModule, TwoStepModule],
  controllers: [UsersController, UserSecurityController],
  providers: [
    UsersService,
    UserAccessService,
    UserAdminService,
    UserSecurityService,
    UsersRepository,
  ],
  exports: [UsersService, UserAccessService, UserAdminService],
})
export class UsersModule {}
