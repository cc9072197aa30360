import { Module } from "@nestjs/common";
import { CurrencyRatesModule } from "../companies/currency-rates.module.ts";
import { ExportsModule } from "../exports/exports.module.ts";
import { FollowUpsModule } from "../follow-ups/follow-ups.module.ts";
import { GroupsModule } from "../groups/groups.module.ts";
import { MaintenanceModule } from "../maintenance/maintenance.module.ts";
import { PasswordsModule } from "../passwords/passwords.module.ts";
import { StagesModule } from "../stages/stages.module.ts";
import { UsersModule } from "../users/users.module.ts";
import { LastVisitsModule } from "../visits/last-visits.module.ts";
import { ImportCleanupService } from "./import-cleanup.service.ts";
import { ImportFilesController } from "./import-files.controller.ts";
import { ImportsController } from "./imports.controller.ts";
import { ImportsService } from "./imports.service.ts";
import { JobRunnerService } from "./jobs/job-runner.service.ts";
import { JobStateRepository } from "./jobs/job-state.repository.ts";
import { JobsRepository } from "./jobs/jobs.repository.ts";
import { ProblemsRepository } from "./jobs/problems.repository.ts";
import { LookupsService } from "./lookups/lookups.service.ts";
import { MatchingRepository } from "./matching/matching.repository.ts";
import { MatchingService } from "./matching/matching.service.ts";
import { BatchWriterService } from "./planning/batch-writer.service.ts";
import { ImportRunService } from "./planning/import-run.service.ts";
import { FileParserService } from "./reading/file-parser.service.ts";
import { ContactWriterRepository } from "./records/contact-writer.repository.ts";
import { CustomerWriterRepository } from "./records/customer-writer.repository.ts";
import { OpportunityWriterRepository } from "./records/opportunity-writer.repository.ts";
import { RecordWriters } from "./records/record-writers.ts";
import { RecordsRepository } from "./records/records.repository.ts";
import { UserWriterService } from "./records/user-writer.service.ts";
import { VisitWriterService } from "./records/visit-writer.service.ts";
import { RefusedRowsService } from "./refused-rows.service.ts";
import { JournalRepository } from "./undo/journal.repository.ts";
import { UndoService } from "./undo/undo.service.ts";
import { UploadsRepository } from "./uploads/uploads.repository.ts";
import { UploadsService } from "./uploads/uploads.service.ts";

@Module({
  imports: [
    CurrencyRatesModule,
    ExportsModule,
    FollowUpsModule,
    GroupsModule,
    MaintenanceModule,
    PasswordsModule,
    StagesModule,
    UsersModule,
    LastVisitsModule,
  ],
  controllers: [ImportsController, ImportFilesController],
  providers: [
    ImportCleanupService,
    ImportsService,
    JobRunnerService,
    JobStateRepository,
    JobsRepository,
    ProblemsRepository,
    LookupsService,
    MatchingRepository,
    MatchingService,
    BatchWriterService,
    ImportRunService,
    FileParserService,
    ContactWriterRepository,
    CustomerWriterRepository,
    OpportunityWriterRepository,
    RecordWriters,
    RecordsRepository,
    UserWriterService,
    VisitWriterService,
    RefusedRowsService,
    JournalRepository,
    UndoService,
    UploadsRepository,
    UploadsService,
  ],
})
export class ImportsModule {}
