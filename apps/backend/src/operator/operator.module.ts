import { type DynamicModule, Module } from "@nestjs/common";
import { AuditModule } from "../audit/audit.module.ts";
import { AuthModule } from "../auth/auth.module.ts";
import { Clock } from "../common/clock.ts";
import { CompaniesModule } from "../companies/companies.module.ts";
import { CoreModule } from "../core.module.ts";
import { PasswordsModule } from "../passwords/passwords.module.ts";
import { RealtimeModule } from "../realtime/realtime.module.ts";
import type { Settings } from "../settings.ts";
import { CompanyDataService } from "./company-data.service.ts";
import { OperatorRepository } from "./operator.repository.ts";
import { OperatorService } from "./operator.service.ts";

/** The root module of the operator command. Unlike AppModule, it starts no scheduled job. */
@Module({
  imports: [AuditModule, AuthModule, CompaniesModule, PasswordsModule, RealtimeModule],
  providers: [OperatorService, OperatorRepository, CompanyDataService],
})
export class OperatorModule {
  static register(settings: Settings): DynamicModule {
    return { module: OperatorModule, imports: [CoreModule.register(settings, new Clock())] };
  }
}
