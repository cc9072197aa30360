import { PageType } from "../../common/dto/page.dto.ts";
import {
  Field,
  IdType,
  NestedField,
  NestedListField,
  StringType,
  TimestampType,
} from "../../common/fields/index.ts";
import { CustomerDto } from "./customer.dto.ts";
import { HistoryEntryDto } from "./history-entry.dto.ts";

export class NextEventDto {
  @Field(IdType) id!: string;
  @Field(IdType) customerId!: string;
  @Field(StringType) title!: string;
  @Field(TimestampType) startAt!: string;
}

export class WatchedCustomerDto extends CustomerDto {
  @NestedListField(HistoryEntryDto) recentActivity!: HistoryEntryDto[];
  @NestedField(NextEventDto, { nullable: true }) nextEvent!: NextEventDto | null;
}

export class WatchListPageDto extends PageType(WatchedCustomerDto) {}
