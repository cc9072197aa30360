import { type DynamicModule, Module } from "@nestjs/common";
import { ScheduleModule } from "@nestjs/schedule";
import { AttentionModule } from "./attention/attention.module.ts";
import { AuditModule } from "./audit/audit.module.ts";
import { AuthModule } from "./auth/auth.module.ts";
import { BulkChangesModule } from "./bulk-changes/bulk-changes.module.ts";
import { CalendarModule } from "./calendar/calendar.module.ts";
import { Clock } from "./common/clock.ts";
import { CompaniesModule } from "./companies/companies.module.ts";
import { ContactsModule } from "./contacts/contacts.module.ts";
import { CoreModule } from "./core.module.ts";
import { CustomersModule } from "./customers/customers.module.ts";
import { DeletedRecordsModule } from "./deleted-records/deleted-records.module.ts";
import { DuplicatesModule } from "./duplicates/duplicates.module.ts";
import { EventsModule } from "./events/events.module.ts";
import { ExportsModule } from "./exports/exports.module.ts";
import { FiguresModule } from "./figures/figures.module.ts";
import { FollowUpsModule } from "./follow-ups/follow-ups.module.ts";
import { GroupsModule } from "./groups/groups.module.ts";
import { HealthModule } from "./health/health.module.ts";
import { ImportsModule } from "./imports/imports.module.ts";
import { LeaversModule } from "./leavers/leavers.module.ts";
import { MaintenanceModule } from "./maintenance/maintenance.module.ts";
import { NoticesModule } from "./notices/notices.module.ts";
import { OpportunitiesModule } from "./opportunities/opportunities.module.ts";
import { OwnershipModule } from "./ownership/ownership.module.ts";
import { PoolRulesModule } from "./pool-rules/pool-rules.module.ts";
import { ProfileModule } from "./profile/profile.module.ts";
import { RealtimeModule } from "./realtime/realtime.module.ts";
import type { Settings } from "./settings.ts";
import { StagesModule } from "./stages/stages.module.ts";
import { SyncModule } from "./sync/sync.module.ts";
import { TargetsModule } from "./targets/targets.module.ts";
import { UsersModule } from "./users/users.module.ts";
import { VisitsModule } from "./visits/visits.module.ts";
import { WorkLogsModule } from "./work-logs/work-logs.module.ts";

@Module({
  imports: [
    ScheduleModule.forRoot(),
    AttentionModule,
    AuditModule,
    AuthModule,
    BulkChangesModule,
    CalendarModule,
    CompaniesModule,
    ContactsModule,
    CustomersModule,
    DeletedRecordsModule,
    DuplicatesModule,
    EventsModule,
    ExportsModule,
    FiguresModule,
    FollowUpsModule,
    GroupsModule,
    HealthModule,
    ImportsModule,
    LeaversModule,
    MaintenanceModule,
    NoticesModule,
    OpportunitiesModule,
    OwnershipModule,
    PoolRulesModule,
    ProfileModule,
    RealtimeModule,
    StagesModule,
    SyncModule,
    TargetsModule,
    UsersModule,
    VisitsModule,
    WorkLogsModule,
  ],
})
export class AppModule {
  static register(settings: Settings, clock: Clock = new Clock()): DynamicModule {
    return { module: AppModule, imports: [CoreModule.register(settings, clock)] };
  }
}
