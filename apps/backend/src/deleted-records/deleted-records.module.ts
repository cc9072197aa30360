import { Module } from "@nestjs/common";
import { CurrencyRatesModule } from "../companies/currency-rates.module.ts";
import { CustomerAccessModule } from "../customers/customer-access.module.ts";
import { CustomersModule } from "../customers/customers.module.ts";
import { OpportunitiesModule } from "../opportunities/opportunities.module.ts";
import { OwnershipModule } from "../ownership/ownership.module.ts";
import { StagesModule } from "../stages/stages.module.ts";
import { DeletedRecordsController } from "./deleted-records.controller.ts";
import { DeletedRecordsRepository } from "./deleted-records.repository.ts";
import { DeletedRecordsService } from "./deleted-records.service.ts";

@Module({
  imports: [
    CurrencyRatesModule,
    CustomerAccessModule,
    CustomersModule,
    OpportunitiesModule,
    OwnershipModule,
    StagesModule,
  ],
  controllers: [DeletedRecordsController],
  providers: [DeletedRecordsService, DeletedRecordsRepository],
})
export class DeletedRecordsModule {}
