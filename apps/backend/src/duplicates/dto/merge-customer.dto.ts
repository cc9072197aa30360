import { VersionDto } from "../../common/dto/write.dto.ts";
import { Field, IdType, TimestampType } from "../../common/fields/index.ts";

export class MergeCustomerDto extends VersionDto {
  @Field(IdType, { description: "The customer that is merged away" }) duplicateId!: string;
  @Field(TimestampType) duplicateUpdatedAt!: string;
}
