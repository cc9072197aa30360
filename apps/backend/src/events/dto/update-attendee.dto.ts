import {
  ATTENDANCE_STATUSES,
  type AttendanceStatus,
  REPLY_STATUSES,
  type ReplyStatus,
} from "@roundbook/domain/events";
import { EnumType, Field, IdType } from "../../common/fields/index.ts";

export class RespondDto {
  @Field(EnumType(REPLY_STATUSES)) status!: ReplyStatus;
}

export class MarkAttendanceDto {
  @Field(IdType) userId!: string;
  @Field(EnumType(ATTENDANCE_STATUSES)) status!: AttendanceStatus;
}
