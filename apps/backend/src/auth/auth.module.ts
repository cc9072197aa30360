import { Module } from "@nestjs/common";
import { CompaniesModule } from "../companies/companies.module.ts";
import { PasswordsModule } from "../passwords/passwords.module.ts";
import { SessionsModule } from "../sessions/sessions.module.ts";
import { ThrottleModule } from "../throttle/throttle.module.ts";
import { TwoStepModule } from "../two-step/two-step.module.ts";
import { UsersModule } from "../users/users.module.ts";
import { AuthController } from "./auth.controller.ts";
import { AuthRepository } from "./auth.repository.ts";
import { AuthService } from "./auth.service.ts";
import { RecoveryService } from "./recovery.service.ts";
import { SignInService } from "./sign-in.service.ts";

@Module({
  imports: [
    CompaniesModule,
    PasswordsModule,
    SessionsModule,
    ThrottleModule,
    TwoStepModule,
    UsersModule,
  ],
  controllers: [AuthController],
  providers: [AuthService, SignInService, RecoveryService, AuthRepository],
  exports: [AuthService, RecoveryService],
})
export class AuthModule {}
