import { Controller, Get, Query } from "@nestjs/common";
import { ApiOkResponse } from "@nestjs/swagger";
import { CurrentCaller } from "../access/access.decorators.ts";
import type { Caller } from "../access/caller.ts";
import { PageQueryDto } from "../common/dto/page.dto.ts";
import { AttentionService } from "./attention.service.ts";
import { AttentionPageDto } from "./dto/attention.dto.ts";

@Controller("attention")
export class AttentionController {
  constructor(private readonly attention: AttentionService) {}

  @Get()
  @ApiOkResponse({ type: AttentionPageDto })
  listItems(
    @CurrentCaller() caller: Caller,
    @Query() query: PageQueryDto,
  ): Promise<AttentionPageDto> {
    return this.attention.listItems(caller, query);
  }
}
