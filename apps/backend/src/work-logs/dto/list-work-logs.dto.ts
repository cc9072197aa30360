import type { IsoDate } from "@roundbook/domain/dates";
import { PageQueryDto } from "../../common/dto/page.dto.ts";
import { DateType, Field, IdType } from "../../common/fields/index.ts";

export class ListWorkLogsDto extends PageQueryDto {
  @Field(IdType, { optional: true, description: "By default, everyone in the caller's team" })
  authorId?: string;

  @Field(DateType, { optional: true, description: "The first day, in the company's time zone" })
  from?: IsoDate;

  @Field(DateType, { optional: true, description: "The last day, included" })
  to?: IsoDate;
}
