import { LOGIN_RULES } from "@roundbook/domain/accounts";
import { TWO_STEP_CODE_RULE } from "@roundbook/domain/users";
import { Field, PasswordType, TextType } from "../../common/fields/index.ts";

export class LoginDto {
  @Field(TextType(LOGIN_RULES.companyCode))
  companyCode!: string;

  @Field(TextType(LOGIN_RULES.account))
  account!: string;

  @Field(PasswordType(LOGIN_RULES.password))
  password!: string;

  @Field(TextType(TWO_STEP_CODE_RULE), {
    optional: true,
    description: "After two_step_code_required: an authenticator code or a recovery code",
  })
  code?: string;
}
