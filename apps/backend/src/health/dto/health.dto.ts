import { EnumType, Field } from "../../common/fields/index.ts";

export class HealthDto {
  @Field(EnumType(["ok"]))
  status!: "ok";
}
