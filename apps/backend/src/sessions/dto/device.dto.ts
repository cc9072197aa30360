import { PageType } from "../../common/dto/page.dto.ts";
import {
  BooleanType,
  Field,
  IdType,
  StringType,
  TimestampType,
} from "../../common/fields/index.ts";

/** One live session. */
export class DeviceDto {
  @Field(IdType) id!: string;
  @Field(StringType, { nullable: true }) name!: string | null;
  @Field(StringType, { nullable: true, description: "The IP address at sign-in" }) address!:
    string | null;
  @Field(BooleanType, { description: "It made this request" }) isCurrent!: boolean;
  @Field(TimestampType) createdAt!: string;
  @Field(TimestampType, { description: "Accurate to five minutes" }) lastUsedAt!: string;
}

export class DevicePageDto extends PageType(DeviceDto) {}
