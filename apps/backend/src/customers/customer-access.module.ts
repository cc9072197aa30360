import { Module } from "@nestjs/common";
import { CustomerAccessRepository } from "./customer-access.repository.ts";
import { CustomerAccessService } from "./customer-access.service.ts";

/** Separate from CustomersModule so that the areas which that module imports can use it too. */
@Module({
  providers: [CustomerAccessService, CustomerAccessRepository],
  exports: [CustomerAccessService],
})
export class CustomerAccessModule {}
