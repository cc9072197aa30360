import { randomInt } from "node:crypto";
import { Injectable, Logger, type OnModuleDestroy } from "@nestjs/common";
import type { Caller, Identity, Tenant } from "../../access/caller.ts";
import { ApiError } from "../../common/api-error.ts";
import { Semaphore } from "../../common/semaphore.ts";
import { translateDatabaseError } from "../../database/database-errors.ts";
import { DatabaseService } from "../../database/database.service.ts";
import {
  IdempotencyService,
  type IdempotentRequest,
} from "../../idempotency/idempotency.service.ts";
import type { ImportDto } from "../dto/import.dto.ts";
import { JobStateRepository } from "./job-state.repository.ts";

export type JobContext = { job: ImportDto; reportProgress: (fraction: number) => Promise<void> };

export type JobDefinition = {
  request: IdempotentRequest;
  /** Runs in a short transaction, and stores the job as running under `lockKey`. */
  register: (caller: Caller, lockKey: number) => Promise<ImportDto>;
  /** Runs in the job's one long transaction, and stores the job as done. */
  work: (caller: Caller, context: JobContext) => Promise<void>;
};

// Each job holds a pooled connection, and briefly a second one.
const MAX_CONCURRENT_JOBS = 2;
const PROGRESS_INTERVAL_MS = 300;
const INTERRUPTION_MESSAGE = "It was interrupted. Try again.";

/** Runs an import or an undo in the background, as one transaction. */
@Injectable()
export class JobRunnerService implements OnModuleDestroy {
  private readonly logger = new Logger(JobRunnerService.name);
  private readonly semaphore = new Semaphore(MAX_CONCURRENT_JOBS);
  private isStopping = false;

  constructor(
    private readonly repository: JobStateRepository,
    private readonly database: DatabaseService,
    private readonly idempotency: IdempotencyService,
  ) {}

  /** Resolves once the job is registered. Its lock is already held then, so it never looks interrupted. */
  startJob(identity: Identity, definition: JobDefinition): Promise<ImportDto> {
    return new Promise((resolve, reject) => {
      this.semaphore
        .runTask(() =>
          this.database.runAsUser(identity, (caller) => this.runJob(caller, definition, resolve)),
        )
        .catch(reject);
    });
  }

  /** Call before reading a job's status. */
  markInterruptedJobs(tenant: Tenant): Promise<void> {
    return this.repository.markInterruptedJobs(tenant, INTERRUPTION_MESSAGE);
  }

  /** Call in `register` of a job that writes records. */
  async assertNoWritingJob(tenant: Tenant): Promise<void> {
    await this.repository.lockJobList(tenant);
    await this.markInterruptedJobs(tenant);
    if (await this.repository.hasWritingJob(tenant)) {
      throw new ApiError(
        "invalid",
        "Another import is running in your company. Try again when it has finished.",
      );
    }
  }

  onModuleDestroy(): void {
    this.isStopping = true;
  }

  private async runJob(
    caller: Caller,
    { request, register, work }: JobDefinition,
    onRegistered: (job: ImportDto) => void,
  ): Promise<void> {
    const lockKey = randomInt(2 ** 47);
    await this.repository.beginJob(caller, lockKey);
    let isRepeat = true;
    const job = await this.database.runAsUser(caller, (registrar) =>
      this.idempotency.runOnce(registrar, request, () => {
        isRepeat = false;
        return register(registrar, lockKey);
      }),
    );
    onRegistered(job);
    if (isRepeat) return;

    try {
      await work(caller, { job, reportProgress: this.createProgressReporter(caller, job.id) });
    } catch (error) {
      await this.repository.rollBackJob(caller, job.id, this.describeFailure(error));
    }
  }

  /** Progress is committed separately, since nobody sees the job's own transaction until it ends. */
  private createProgressReporter({ companyId }: Tenant, id: string): JobContext["reportProgress"] {
    let reportedAt = performance.now();
    return async (fraction) => {
      if (this.isStopping) throw new ApiError("unavailable", INTERRUPTION_MESSAGE);
      if (performance.now() - reportedAt < PROGRESS_INTERVAL_MS) return;
      await this.database.runAsTenant(companyId, (tenant) =>
        this.repository.updateProgress(tenant, id, fraction),
      );
      reportedAt = performance.now();
    };
  }

  private describeFailure(error: unknown): string {
    if (error instanceof ApiError) return error.message;
    if (translateDatabaseError(error)?.code === "unavailable") return INTERRUPTION_MESSAGE;
    this.logger.error(error instanceof Error ? error.stack : error);
    return new ApiError("internal").message;
  }
}
