import { Field, ListType, NestedListField, StringType } from "../../common/fields/index.ts";

export class CurrencyDto {
  @Field(StringType) code!: string;
  @Field(StringType) name!: string;
}

/** Served because Hermes has no Intl.supportedValuesOf. */
export class CompanyOptionsDto {
  @Field(ListType(StringType)) timeZones!: string[];
  @NestedListField(CurrencyDto) currencies!: CurrencyDto[];
}
