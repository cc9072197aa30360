import { LOGIN_RULES } from "@roundbook/domain/accounts";
import { Field, PasswordType, TextType } from "../../common/fields/index.ts";

export class LoginDto {
  @Field(TextType(LOGIN_RULES.companyCode))
  companyCode!: string;

  @Field(TextType(LOGIN_RULES.account))
  account!: string;

  @Field(PasswordType(LOGIN_RULES.password))
  password!: string;
}
