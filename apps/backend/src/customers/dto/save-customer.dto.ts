import { CUSTOMER_RULES, MAX_TAG_COUNT, TAG_RULE } from "@roundbook/domain/customers";
import { CreateType, PatchType } from "../../common/dto/write.dto.ts";
import { Field, IdType, ListType, TextType } from "../../common/fields/index.ts";

const CLEARABLE = { optional: true, nullable: true };

export class CustomerFieldsDto {
  @Field(TextType(CUSTOMER_RULES.name)) name!: string;
  @Field(IdType, CLEARABLE) groupId?: string | null;
  @Field(TextType(CUSTOMER_RULES.address), CLEARABLE) address?: string | null;
  @Field(TextType(CUSTOMER_RULES.phone), CLEARABLE) phone?: string | null;
  @Field(TextType(CUSTOMER_RULES.taxId), CLEARABLE) taxId?: string | null;
  @Field(ListType(TextType(TAG_RULE), MAX_TAG_COUNT), { optional: true }) tags?: string[];
  @Field(TextType(CUSTOMER_RULES.keyNotes), CLEARABLE) keyNotes?: string | null;
}

export class CreateCustomerDto extends CreateType(CustomerFieldsDto) {
  @Field(IdType, { ...CLEARABLE, description: "The caller by default. Managers may choose." })
  ownerId?: string | null;
}

export class UpdateCustomerDto extends PatchType(CustomerFieldsDto) {}
