import { PUSH_TOKEN_RULE } from "@roundbook/domain/notices";
import { Field, TextType } from "../../common/fields/index.ts";

export class PushTokenDto {
  @Field(TextType(PUSH_TOKEN_RULE)) pushToken!: string;
}
