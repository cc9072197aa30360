import { FOLLOW_UP_VIEWS, type FollowUpView } from "@roundbook/domain/work-logs";
import { PageQueryDto } from "../../common/dto/page.dto.ts";
import { EnumType, Field, IdType } from "../../common/fields/index.ts";

/** Without ownerId and customerId, the list holds the caller's own follow-ups. */
export class ListFollowUpsDto extends PageQueryDto {
  @Field(EnumType(FOLLOW_UP_VIEWS), { optional: true, description: "By default, all open ones" })
  view?: FollowUpView;

  @Field(IdType, { optional: true, description: "Someone in the caller's team" })
  ownerId?: string;

  @Field(IdType, { optional: true, description: "One customer's follow-ups, of any owner" })
  customerId?: string;
}
