import { Controller, Delete, Get, HttpCode, Query } from "@nestjs/common";
import { ApiOkResponse } from "@nestjs/swagger";
import { CurrentCaller } from "../access/access.decorators.ts";
import type { Caller } from "../access/caller.ts";
import { PageQueryDto } from "../common/dto/page.dto.ts";
import { IdParam } from "../common/id-param.decorator.ts";
import { NoticePageDto } from "./dto/notice.dto.ts";
import { NoticesService } from "./notices.service.ts";

@Controller("notices")
export class NoticesController {
  constructor(private readonly notices: NoticesService) {}

  @Get()
  @ApiOkResponse({ type: NoticePageDto })
  listNotices(
    @CurrentCaller() caller: Caller,
    @Query() query: PageQueryDto,
  ): Promise<NoticePageDto> {
    return this.notices.listNotices(caller, query);
  }

  @Delete()
  @HttpCode(204)
  dismissAllNotices(@CurrentCaller() caller: Caller): Promise<void> {
    return this.notices.dismissAllNotices(caller);
  }

  @Delete(":id")
  @HttpCode(204)
  dismissNotice(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<void> {
    return this.notices.dismissNotice(caller, id);
  }
}
