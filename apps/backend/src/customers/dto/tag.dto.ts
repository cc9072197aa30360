import { PageType } from "../../common/dto/page.dto.ts";
import { Field, StringType } from "../../common/fields/index.ts";

export class TagDto {
  @Field(StringType) name!: string;
}

export class TagPageDto extends PageType(TagDto) {}
