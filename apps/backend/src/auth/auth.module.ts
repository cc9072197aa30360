import { Module } from "@nestjs/common";
import { CompaniesModule } from "../companies/companies.module.ts";
import { PasswordsModule } from "../passwords/passwords.module.ts";
import { AuthController } from "./auth.controller.ts";
import { AuthRepository } from "./auth.repository.ts";
import { AuthService } from "./auth.service.ts";

@Module({
  imports: [CompaniesModule, PasswordsModule],
  controllers: [AuthController],
  providers: [AuthService, AuthRepository],
  exports: [AuthService],
})
export class AuthModule {}
