import { IntersectionType } from "@nestjs/swagger";
import {
  MAX_BULK_CUSTOMER_COUNT,
  TAG_OPERATION_LABELS,
  type TagOperation,
} from "@roundbook/domain/bulk-changes";
import { TAG_RULE } from "@roundbook/domain/customers";
import {
  CountType,
  EnumType,
  Field,
  IdType,
  ListType,
  NestedField,
  TextType,
} from "../../common/fields/index.ts";
import { CustomerFiltersDto } from "../../customers/dto/customer-filters.dto.ts";
import { AssignCustomerDto, HandOverCustomerDto } from "../../ownership/dto/change-owner.dto.ts";

const CustomerIdsType = ListType(IdType, MAX_BULK_CUSTOMER_COUNT);

/** Either `customerIds` or `filters`. */
export class CustomerSelectionDto {
  @Field(CustomerIdsType, { optional: true }) customerIds?: string[];
  @NestedField(CustomerFiltersDto, { optional: true }) filters?: CustomerFiltersDto;

  @Field(CountType, {
    optional: true,
    description: "Required with filters: their count, as the caller last read it",
  })
  expectedCount?: number;

  @Field(CustomerIdsType, { optional: true, description: "Customers to leave unchanged" })
  excludedIds?: string[];
}

export class BulkAssignDto extends IntersectionType(CustomerSelectionDto, AssignCustomerDto) {}

export class BulkHandoverDto extends IntersectionType(CustomerSelectionDto, HandOverCustomerDto) {}

export class BulkGroupDto extends CustomerSelectionDto {
  @Field(IdType, { nullable: true }) groupId!: string | null;
}

export class BulkTagDto extends CustomerSelectionDto {
  @Field(EnumType(Object.keys(TAG_OPERATION_LABELS))) operation!: TagOperation;
  @Field(TextType(TAG_RULE)) tag!: string;
}

export class BulkResultDto {
  @Field(CountType, {
    description: "Omits customers that the caller may not edit, or that had the value",
  })
  changedCount!: number;
}

export class SelectionCountDto {
  @Field(CountType, {
    description: "The matches that the caller may edit. Counting stops one past the limit.",
  })
  count!: number;
}
