import { PASSWORD_CHANGE_RULES, TWO_STEP_CODE_RULE } from "@roundbook/domain/users";
import { Field, ListType, PasswordType, StringType, TextType } from "../../common/fields/index.ts";
import { NewPasswordType } from "../../passwords/new-password-type.ts";

export class CurrentPasswordDto {
  @Field(PasswordType(PASSWORD_CHANGE_RULES.currentPassword), {
    optional: true,
    description: "Required, except to finish a step that the server demands after sign-in",
  })
  currentPassword?: string;
}

export class ChangePasswordDto extends CurrentPasswordDto {
  @Field(NewPasswordType(PASSWORD_CHANGE_RULES.newPassword))
  newPassword!: string;
}

export class TwoStepSetupDto {
  @Field(StringType, { description: "Base32" }) secret!: string;
  @Field(StringType, { description: "An otpauth: URI" }) uri!: string;
}

export class ConfirmTwoStepDto {
  @Field(TextType(TWO_STEP_CODE_RULE)) code!: string;
}

export class RecoveryCodesDto {
  @Field(ListType(StringType), { description: "Shown only once" }) recoveryCodes!: string[];
}
