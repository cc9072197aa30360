import { CLAIM_LIMIT_RANGE, IDLE_DAYS_RANGE } from "@roundbook/domain/ownership";
import { PatchType } from "../../common/dto/write.dto.ts";
import { Field, IntegerType, TimestampType } from "../../common/fields/index.ts";

class PoolRuleFieldsDto {
  @Field(IntegerType(CLAIM_LIMIT_RANGE.minimum, CLAIM_LIMIT_RANGE.maximum), {
    nullable: true,
    description: "How many claimed customers one person may hold. Null is no limit.",
  })
  claimLimit!: number | null;

  @Field(IntegerType(IDLE_DAYS_RANGE.minimum, IDLE_DAYS_RANGE.maximum), {
    nullable: true,
    description:
      "Days without a visit, coming event or open opportunity until a return to the pool. Null is never.",
  })
  idleDays!: number | null;
}

export class PoolRulesDto extends PoolRuleFieldsDto {
  @Field(TimestampType) updatedAt!: string;
}

export class UpdatePoolRulesDto extends PatchType(PoolRuleFieldsDto) {}

export class PoolReturnDto {
  @Field(TimestampType, {
    nullable: true,
    description: "Null unless the owner was warned and the customer is still idle",
  })
  returnAt!: string | null;
}
