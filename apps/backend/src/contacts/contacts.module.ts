import { Module } from "@nestjs/common";
import { CustomerAccessModule } from "../customers/customer-access.module.ts";
import { CustomersModule } from "../customers/customers.module.ts";
import { ContactsController } from "./contacts.controller.ts";
import { ContactsRepository } from "./contacts.repository.ts";
import { ContactsService } from "./contacts.service.ts";

@Module({
  imports: [CustomerAccessModule, CustomersModule],
  controllers: [ContactsController],
  providers: [ContactsService, ContactsRepository],
})
export class ContactsModule {}
