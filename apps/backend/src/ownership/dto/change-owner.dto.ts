import { HANDOVER_NOTE_RULE } from "@roundbook/domain/ownership";
import { CountType, Field, IdType, TextType } from "../../common/fields/index.ts";
import { CustomerDto } from "../../customers/dto/customer.dto.ts";

export class AssignCustomerDto {
  @Field(IdType, { nullable: true, description: "Null releases the customer to the pool" })
  ownerId!: string | null;
}

export class AssignedCustomerDto extends CustomerDto {
  @Field(CountType, {
    description: "Open opportunities that stay with someone other than the new owner",
  })
  remainingOpportunityCount!: number;
}

export class HandOverCustomerDto {
  @Field(IdType, { label: "New owner" }) toUserId!: string;
  @Field(TextType(HANDOVER_NOTE_RULE)) note!: string;
}
