import { BooleanType, CountType, Field } from "../../common/fields/index.ts";

export class UserSecurityDto {
  @Field(BooleanType) mustChangePassword!: boolean;
  @Field(BooleanType) hasTwoStep!: boolean;
  @Field(BooleanType, { description: "The company requires it" }) requiresTwoStep!: boolean;
  @Field(CountType, { description: "Unused ones" }) recoveryCodeCount!: number;
}
