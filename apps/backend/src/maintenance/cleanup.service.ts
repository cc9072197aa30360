import { Injectable } from "@nestjs/common";
import { Cron, CronExpression } from "@nestjs/schedule";
import { subDays } from "date-fns/subDays";
import { Clock } from "../common/clock.ts";
import { DatabaseService } from "../database/database.service.ts";
import { CleanupRepository } from "./cleanup.repository.ts";
import { ScheduledJobsService } from "./scheduled-jobs.service.ts";

// A phone keeps its queue after its session expires, so a repeat can arrive many weeks later.
const IDEMPOTENCY_RETENTION_DAYS = 90;
// Keeps a run inside the statement timeout. Later runs delete the rest of a backlog.
const MAX_DELETED_ROW_COUNT = 100_000;

@Injectable()
export class CleanupService {
  constructor(
    private readonly repository: CleanupRepository,
    private readonly database: DatabaseService,
    private readonly jobs: ScheduledJobsService,
    private readonly clock: Clock,
  ) {}

  @Cron(CronExpression.EVERY_HOUR)
  async deleteExpiredRecords(): Promise<void> {
    await this.jobs.runForEachCompany("cleanup", async (tenant) => {
      const before = subDays(tenant.now, IDEMPOTENCY_RETENTION_DAYS);
      await this.repository.deleteExpiredSessions(tenant);
      await this.repository.deleteIdempotentRequests(tenant, before, MAX_DELETED_ROW_COUNT);
    });
    await this.database.runWithoutTenant((db) =>
      this.repository.deleteExpiredThrottles(db, this.clock.getTime()),
    );
  }
}
