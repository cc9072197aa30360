import { Module } from "@nestjs/common";
import { GroupsModule } from "../groups/groups.module.ts";
import { UsersModule } from "../users/users.module.ts";
import { CustomerAccessModule } from "./customer-access.module.ts";
import { CustomerListRepository } from "./customer-list.repository.ts";
import { CustomerListService } from "./customer-list.service.ts";
import { CustomersController } from "./customers.controller.ts";
import { CustomersRepository } from "./customers.repository.ts";
import { CustomersService } from "./customers.service.ts";
import { HistoryController } from "./history.controller.ts";
import { HistoryRepository } from "./history.repository.ts";
import { HistoryService } from "./history.service.ts";
import { SearchTextRepository } from "./search-text.repository.ts";
import { SearchTextService } from "./search-text.service.ts";
import { WatchController } from "./watch.controller.ts";
import { WatchRepository } from "./watch.repository.ts";
import { WatchService } from "./watch.service.ts";

@Module({
  imports: [CustomerAccessModule, GroupsModule, UsersModule],
  controllers: [CustomersController, HistoryController, WatchController],
  providers: [
    CustomersService,
    CustomersRepository,
    CustomerListService,
    CustomerListRepository,
    SearchTextService,
    SearchTextRepository,
    HistoryService,
    HistoryRepository,
    WatchService,
    WatchRepository,
  ],
  exports: [CustomersService, SearchTextService],
})
export class CustomersModule {}
