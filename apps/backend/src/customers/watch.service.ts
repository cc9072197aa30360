import { Injectable } from "@nestjs/common";
import type { Caller } from "../access/caller.ts";
import { ApiError } from "../common/api-error.ts";
import type { PageQueryDto } from "../common/dto/page.dto.ts";
import { CustomerAccessService } from "./customer-access.service.ts";
import { CustomerListService } from "./customer-list.service.ts";
import { CustomersService } from "./customers.service.ts";
import type { CustomerDto } from "./dto/customer.dto.ts";
import type { WatchListPageDto } from "./dto/watched-customer.dto.ts";
import { HistoryRepository } from "./history.repository.ts";
import { WatchRepository } from "./watch.repository.ts";

const RECENT_ACTIVITY_COUNT = 2;

@Injectable()
export class WatchService {
  constructor(
    private readonly repository: WatchRepository,
    private readonly history: HistoryRepository,
    private readonly access: CustomerAccessService,
    private readonly customers: CustomersService,
    private readonly list: CustomerListService,
  ) {}

  async listWatchedCustomers(caller: Caller, query: PageQueryDto): Promise<WatchListPageDto> {
    const { items, nextCursor } = await this.list.listCustomers(caller, {
      ...query,
      watched: true,
    });
    const ids = items.map(({ id }) => id);
    const entries = await this.history.listEntries(caller, ids, {
      fetchCount: RECENT_ACTIVITY_COUNT,
    });
    const events = await this.repository.listNextEvents(caller, ids);
    return {
      nextCursor,
      items: items.map((customer) => ({
        ...customer,
        recentActivity: entries.filter(({ customerId }) => customerId === customer.id),
        nextEvent: events.find(({ customerId }) => customerId === customer.id) ?? null,
      })),
    };
  }

  async watchCustomer(caller: Caller, customerId: string): Promise<CustomerDto> {
    const survivorId = await this.requireVisibleSurvivorId(caller, customerId);
    await this.repository.insertWatch(caller, survivorId);
    return this.customers.getStoredCustomer(caller, survivorId);
  }

  async unwatchCustomer(caller: Caller, customerId: string): Promise<void> {
    await this.repository.deleteWatch(
      caller,
      await this.requireVisibleSurvivorId(caller, customerId),
    );
  }

  /** A queued star can name a customer that was merged meanwhile. */
  private async requireVisibleSurvivorId(caller: Caller, customerId: string): Promise<string> {
    const survivor = await this.access.findSurvivor(caller, customerId, "share");
    if (!survivor?.isVisible || survivor.deletedAt) throw new ApiError("not_found");
    return survivor.id;
  }
}
