import { Controller, Get, Param, Query, Res } from "@nestjs/common";
import type { Response } from "express";
import { CurrentIdentity, MinimumRole } from "../access/access.decorators.ts";
import type { Identity } from "../access/caller.ts";
import { ExportQueryDto, KindParamsDto } from "./dto/export-query.dto.ts";
import { ExportsService } from "./exports.service.ts";
import { SendsSpreadsheet } from "./files/send-spreadsheet.ts";

@Controller("exports")
@MinimumRole("manager")
export class ExportsController {
  constructor(private readonly exports: ExportsService) {}

  @Get(":kind")
  @SendsSpreadsheet()
  sendExport(
    @CurrentIdentity() identity: Identity,
    @Param() { kind }: KindParamsDto,
    @Query() query: ExportQueryDto,
    @Res() response: Response,
  ): Promise<void> {
    return this.exports.sendExport(identity, kind, query, response);
  }
}
