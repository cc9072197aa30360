import { CONTACT_RULES } from "@roundbook/domain/customers";
import { CreateType, PatchType } from "../../common/dto/write.dto.ts";
import { Field, TextType } from "../../common/fields/index.ts";

export class ContactFieldsDto {
  @Field(TextType(CONTACT_RULES.name)) name!: string;
  @Field(TextType(CONTACT_RULES.title), { optional: true, nullable: true }) title?: string | null;
  @Field(TextType(CONTACT_RULES.phone), { optional: true, nullable: true }) phone?: string | null;
  @Field(TextType(CONTACT_RULES.email), { optional: true, nullable: true }) email?: string | null;
}

export class CreateContactDto extends CreateType(ContactFieldsDto) {}

export class UpdateContactDto extends PatchType(ContactFieldsDto) {}
