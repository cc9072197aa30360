import { IntersectionType } from "@nestjs/swagger";
import { MAX_VISIT_TARGET, validateVisitTarget } from "@roundbook/domain/targets";
import { PageQueryDto, PageType } from "../../common/dto/page.dto.ts";
import {
  BooleanType,
  CountType,
  Field,
  IdType,
  IntegerType,
  MoneyType,
  MonthType,
  StringType,
  TimestampType,
} from "../../common/fields/index.ts";

export class TargetMonthDto {
  @Field(MonthType) month!: string;
}

export class TargetsQueryDto extends IntersectionType(TargetMonthDto, PageQueryDto) {}

export class SetTargetDto extends TargetMonthDto {
  @Field(IdType) userId!: string;
  @Field(MoneyType, { nullable: true }) wonValue!: string | null;
  @Field({ ...IntegerType(0, MAX_VISIT_TARGET), validate: validateVisitTarget }, { nullable: true })
  visits!: number | null;

  @Field(TimestampType, {
    nullable: true,
    description: "Null while the month's target was never set",
  })
  updatedAt!: string | null;
}

export class TargetDto extends SetTargetDto {
  @Field(StringType) displayName!: string;
  @Field(BooleanType) active!: boolean;
}

export class TargetPageDto extends PageType(TargetDto) {}

export class CopiedTargetsDto {
  @Field(CountType) copiedCount!: number;
}
