import { NOTICE_KINDS, type NoticeKind } from "@roundbook/domain/notices";
import { PageType } from "../../common/dto/page.dto.ts";
import { EnumType, Field, IdType, StringType, TimestampType } from "../../common/fields/index.ts";

export class NoticeDto {
  @Field(IdType) id!: string;
  @Field(EnumType(NOTICE_KINDS)) kind!: NoticeKind;
  @Field(StringType) title!: string;
  @Field(StringType) message!: string;
  @Field(IdType, { nullable: true }) eventId!: string | null;
  @Field(TimestampType, { nullable: true }) eventStartAt!: string | null;
  @Field(IdType, { nullable: true }) customerId!: string | null;
  @Field(TimestampType) createdAt!: string;
}

export class NoticePageDto extends PageType(NoticeDto) {}
