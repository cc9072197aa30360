import { hash } from "node:crypto";
import { Injectable } from "@nestjs/common";
import type { Caller, Identity } from "../access/caller.ts";
import { AuditService } from "../audit/audit.service.ts";
import { ApiError, requireFound } from "../common/api-error.ts";
import type { PageQueryDto } from "../common/dto/page.dto.ts";
import { IdType, TimestampType } from "../common/fields/index.ts";
import { buildPage, parsePageRequest } from "../common/paging.ts";
import { RealtimeService } from "../realtime/realtime.service.ts";
import type { ImportRequestDto } from "./dto/import-request.dto.ts";
import type { ImportDto, ImportPageDto } from "./dto/import.dto.ts";
import { assertImportable } from "./import-input.ts";
import { JobRunnerService } from "./jobs/job-runner.service.ts";
import { JobsRepository } from "./jobs/jobs.repository.ts";
import { ProblemsRepository } from "./jobs/problems.repository.ts";
import { LookupsService } from "./lookups/lookups.service.ts";
import { ImportRunService } from "./planning/import-run.service.ts";
import { cleanText, shortenText } from "./reading/cells.ts";
import { UndoService } from "./undo/undo.service.ts";
import { type MultipartFile, UploadsService } from "./uploads/uploads.service.ts";

const MAX_FILE_NAME_LENGTH = 200;

@Injectable()
export class ImportsService {
  constructor(
    private readonly jobs: JobsRepository,
    private readonly problems: ProblemsRepository,
    private readonly runner: JobRunnerService,
    private readonly uploads: UploadsService,
    private readonly lookups: LookupsService,
    private readonly importRun: ImportRunService,
    private readonly undo: UndoService,
    private readonly audit: AuditService,
    private readonly realtime: RealtimeService,
  ) {}

  async listImports(caller: Caller, query: PageQueryDto): Promise<ImportPageDto> {
    const page = parsePageRequest(query, [TimestampType, IdType]);
    await this.runner.markInterruptedJobs(caller);
    return buildPage(await this.jobs.listImports(caller, page), page, (job) => [
      job.createdAt,
      job.id,
    ]);
  }

  async getImport(caller: Caller, id: string): Promise<ImportDto> {
    await this.runner.markInterruptedJobs(caller);
    const job = requireFound(await this.jobs.findJob(caller, id));
    return { ...job, problems: await this.problems.listFirstProblems(caller, id) };
  }

  async startImport(
    identity: Identity,
    request: ImportRequestDto,
    file: MultipartFile | undefined,
    idempotencyKey: string | undefined,
  ): Promise<ImportDto> {
    const input = await this.uploads.readInput(identity, request, file);
    assertImportable(input);
    const { kind, dryRun = false } = request;
    const fileName = shortenText(
      cleanText(request.fileName || file?.originalname || kind),
      MAX_FILE_NAME_LENGTH,
    );

    return this.runner.startJob(identity, {
      request: {
        key: idempotencyKey,
        content: ["import", request, file && hash("sha1", file.buffer)],
      },
      register: async (caller, lockKey) => {
        // Refuses the request at once when its mapping names an unavailable stage or owner.
        await this.lookups.loadLookups(caller, input);
        if (!dryRun) await this.runner.assertNoWritingJob(caller);
        const job = { kind, fileName, dryRun, rowCount: input.file.rowCount, lockKey };
        return this.getImport(caller, await this.jobs.insertJob(caller, job));
      },
      work: async (caller, context) => {
        const outcome = await this.importRun.runImport(caller, input, context);
        await this.jobs.finishImport(caller, context.job.id, outcome);
        if (dryRun) return;
        const counts = `${outcome.created} created, ${outcome.updated} updated, ${outcome.refused} refused`;
        await this.publishResult(
          caller,
          context.job,
          `Imported ${kind} from ${fileName}: ${counts}`,
        );
      },
    });
  }

  startUndo(
    identity: Identity,
    id: string,
    idempotencyKey: string | undefined,
  ): Promise<ImportDto> {
    return this.runner.startJob(identity, {
      request: { key: idempotencyKey, content: ["undo", id] },
      register: async (caller, lockKey) => {
        requireFound(await this.jobs.findJob(caller, id));
        await this.runner.assertNoWritingJob(caller);
        const { status, undoStatus, dryRun } = await this.getImport(caller, id);
        if (dryRun || status !== "done")
          throw new ApiError("invalid", "This import changed nothing");
        if (undoStatus === "done") throw new ApiError("invalid", "This import is already undone");
        await this.jobs.startUndo(caller, id, lockKey);
        return this.getImport(caller, id);
      },
      work: async (caller, context) => {
        const { undone, kept } = await this.undo.runUndo(caller, context);
        await this.jobs.finishUndo(caller, id, { undone, kept });
        await this.publishResult(
          caller,
          context.job,
          `Undid the import of ${context.job.fileName}: ${undone} undone, ${kept} kept`,
        );
      },
    });
  }

  /** Writes the audit entry, and makes the company's open screens refresh. */
  private async publishResult(caller: Caller, job: ImportDto, description: string): Promise<void> {
    await this.audit.recordEntry(caller, { category: "import", description, recordId: job.id });
    this.realtime.emitAfterCommit(caller, "import:finished", {}, { wholeCompany: true });
  }
}
