import { Module } from "@nestjs/common";
import { PasswordsModule } from "../passwords/passwords.module.ts";
import { SessionsModule } from "../sessions/sessions.module.ts";
import { UserAccessService } from "./user-access.service.ts";
import { UserAdminService } from "./user-admin.service.ts";
import { UsersController } from "./users.controller.ts";
import { UsersRepository } from "./users.repository.ts";
import { UsersService } from "./users.service.ts";

@Module({
  imports: [PasswordsModule, SessionsModule],
  controllers: [UsersController],
  providers: [UsersService, UserAccessService, UserAdminService, UsersRepository],
  exports: [UsersService, UserAccessService, UserAdminService],
})
export class UsersModule {}
