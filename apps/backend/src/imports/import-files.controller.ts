import { Controller, Get, Param, Query, Res } from "@nestjs/common";
import type { Response } from "express";
import { CurrentIdentity, MinimumRole } from "../access/access.decorators.ts";
import type { Identity } from "../access/caller.ts";
import { IdParam } from "../common/id-param.decorator.ts";
import { FormatQueryDto, KindParamsDto } from "../exports/dto/export-query.dto.ts";
import { sendSpreadsheet, SendsSpreadsheet } from "../exports/files/send-spreadsheet.ts";
import { RefusedRowsService } from "./refused-rows.service.ts";
import { buildTemplateRows } from "./templates.ts";

@Controller("imports")
@MinimumRole("manager")
export class ImportFilesController {
  constructor(private readonly refusedRows: RefusedRowsService) {}

  @Get("templates/:kind")
  @SendsSpreadsheet()
  sendTemplate(
    @Param() { kind }: KindParamsDto,
    @Query() { format }: FormatQueryDto,
    @Res() response: Response,
  ): Promise<void> {
    return sendSpreadsheet(response, {
      name: `${kind}-template`,
      format,
      batches: [buildTemplateRows(kind)],
    });
  }

  @Get(":id/refused-rows")
  @SendsSpreadsheet()
  sendRefusedRows(
    @CurrentIdentity() identity: Identity,
    @IdParam() id: string,
    @Query() { format }: FormatQueryDto,
    @Res() response: Response,
  ): Promise<void> {
    return this.refusedRows.sendRefusedRows(identity, id, format, response);
  }
}
