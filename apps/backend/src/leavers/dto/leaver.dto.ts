import { MAX_RECIPIENT_COUNT } from "@roundbook/domain/bulk-changes";
import { BooleanType, CountType, Field, IdType, ListType } from "../../common/fields/index.ts";

export class HeldWorkDto {
  @Field(CountType) customerCount!: number;
  @Field(CountType, { description: "Open opportunities" }) opportunityCount!: number;
  @Field(CountType, { description: "Open follow-ups" }) followUpCount!: number;
  @Field(CountType, { description: "Future events that the user organises" }) eventCount!: number;
  @Field(CountType, { description: "Active direct reports" }) reportCount!: number;
}

/** A kind of work whose field is absent stays with the leaver. */
export class DeactivateLeaverDto {
  @Field(ListType(IdType, MAX_RECIPIENT_COUNT), {
    optional: true,
    description: "The customers are spread evenly over these users. An empty list means the pool.",
  })
  customerOwnerIds?: string[];

  @Field(IdType, { optional: true }) opportunityOwnerId?: string;
  @Field(IdType, { optional: true }) followUpOwnerId?: string;
  @Field(IdType, { optional: true }) eventOrganizerId?: string;
  @Field(IdType, { optional: true, description: "For the direct reports" }) managerId?: string;

  @Field(BooleanType, {
    optional: true,
    description:
      "Opportunities, follow-ups and events go to their customer's owner where it has one",
  })
  prefersCustomerOwner?: boolean;
}
