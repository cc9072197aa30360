import { Module } from "@nestjs/common";
import { StagesModule } from "../stages/stages.module.ts";
import { UsersModule } from "../users/users.module.ts";
import { CompaniesRepository } from "./companies.repository.ts";
import { CompaniesService } from "./companies.service.ts";

@Module({
  imports: [StagesModule, UsersModule],
  providers: [CompaniesService, CompaniesRepository],
  exports: [CompaniesService],
})
export class CompaniesModule {}
