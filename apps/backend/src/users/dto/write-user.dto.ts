import { type Role, ROLES } from "@roundbook/domain/roles";
import { USER_RULES } from "@roundbook/domain/users";
import { CreateType, PatchType } from "../../common/dto/write.dto.ts";
import { BooleanType, EnumType, Field, IdType, TextType } from "../../common/fields/index.ts";
import { NewPasswordType } from "../../passwords/new-password-type.ts";

class UserFieldsDto {
  @Field(TextType(USER_RULES.account))
  account!: string;

  @Field(TextType(USER_RULES.displayName))
  displayName!: string;

  @Field(EnumType(ROLES))
  role!: Role;

  @Field(IdType, { optional: true, nullable: true })
  managerId?: string | null;

  @Field(NewPasswordType(USER_RULES.password), {
    description: "In a patch: a temporary password, which also ends the user's sessions",
  })
  password!: string;
}

export class CreateUserDto extends CreateType(UserFieldsDto) {
  @Field(BooleanType, { optional: true, description: "Makes the password a temporary one" })
  mustChangePassword?: boolean;
}

export class UpdateUserDto extends PatchType(UserFieldsDto) {
  @Field(BooleanType, { optional: true })
  active?: boolean;
}
