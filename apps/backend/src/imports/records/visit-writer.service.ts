import { Injectable } from "@nestjs/common";
import type { Caller } from "../../access/caller.ts";
import { FollowUpsService } from "../../follow-ups/follow-ups.service.ts";
import { LastVisitsService } from "../../visits/last-visits.service.ts";
import { RecordsRepository } from "./records.repository.ts";
import {
  listCustomerIds,
  listUpdatedRecords,
  type RecordUpdate,
  type RecordWriter,
  type VisitRecord,
} from "./records.ts";

@Injectable()
export class VisitWriterService implements RecordWriter<VisitRecord> {
  constructor(
    private readonly records: RecordsRepository,
    private readonly lastVisits: LastVisitsService,
    private readonly followUps: FollowUpsService,
  ) {}

  async insertRecords(caller: Caller, visits: VisitRecord[]): Promise<void> {
    await this.records.insertRecords(caller, "visits", visits, { createdAt: caller.now });
    await this.refreshCustomers(caller, visits);
  }

  async updateRecords(caller: Caller, updates: RecordUpdate<VisitRecord>[]): Promise<void> {
    const visits = listUpdatedRecords(updates);
    await this.records.updateRecords(caller, "visits", visits);
    await this.refreshCustomers(caller, visits);
  }

  async deleteUnusedRecords(caller: Caller, visits: VisitRecord[]): Promise<string[]> {
    const deletedIds = await this.records.markUnusedDeleted(caller, "visits", visits);
    await this.refreshCustomers(caller, visits);
    return deletedIds;
  }

  private async refreshCustomers(caller: Caller, visits: VisitRecord[]): Promise<void> {
    const customerIds = listCustomerIds(visits);
    this.lastVisits.refreshLastVisits(caller, customerIds);
    this.followUps.refreshFulfilment(caller, { customerIds });
  }
}
