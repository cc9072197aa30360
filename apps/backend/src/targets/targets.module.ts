import { Module } from "@nestjs/common";
import { AuditModule } from "../audit/audit.module.ts";
import { UsersModule } from "../users/users.module.ts";
import { TargetsController } from "./targets.controller.ts";
import { TargetsRepository } from "./targets.repository.ts";
import { TargetsService } from "./targets.service.ts";

@Module({
  imports: [AuditModule, UsersModule],
  controllers: [TargetsController],
  providers: [TargetsService, TargetsRepository],
})
export class TargetsModule {}
