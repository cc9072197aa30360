import { IntersectionType, PickType } from "@nestjs/swagger";
import {
  SPREADSHEET_FORMATS,
  type SpreadsheetFormat,
  TRANSFER_KINDS,
  type TransferKind,
} from "@roundbook/domain/transfer";
import { EnumType, Field } from "../../common/fields/index.ts";
import {
  CustomerFiltersDto,
  CustomerListQueryDto,
} from "../../customers/dto/customer-filters.dto.ts";
import { BoardFiltersDto } from "../../opportunities/dto/board.dto.ts";
import { ListOpportunitiesDto } from "../../opportunities/dto/list-opportunities.dto.ts";

export class KindParamsDto {
  @Field(EnumType(TRANSFER_KINDS)) kind!: TransferKind;
}

export class FormatQueryDto {
  @Field(EnumType(SPREADSHEET_FORMATS), { optional: true, description: "The default is csv" })
  format?: SpreadsheetFormat;
}

/** Opportunities take the board's and their list's filters. The other kinds take their customer's. */
export class ExportQueryDto extends IntersectionType(
  FormatQueryDto,
  CustomerFiltersDto,
  PickType(CustomerListQueryDto, ["sort"]),
  PickType(BoardFiltersDto, ["closeMonth", "flag"]),
  PickType(ListOpportunitiesDto, ["customerId", "status"]),
) {}
