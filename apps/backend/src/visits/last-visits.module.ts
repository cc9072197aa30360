import { Module } from "@nestjs/common";
import { LastVisitsRepository } from "./last-visits.repository.ts";
import { LastVisitsService } from "./last-visits.service.ts";

/** Separate from VisitsModule so that work logs, which that module imports, can use it too. */
@Module({ providers: [LastVisitsService, LastVisitsRepository], exports: [LastVisitsService] })
export class LastVisitsModule {}
