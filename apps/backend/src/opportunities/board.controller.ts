import { Controller, Get, Query } from "@nestjs/common";
import { ApiOkResponse } from "@nestjs/swagger";
import { CurrentCaller } from "../access/access.decorators.ts";
import type { Caller } from "../access/caller.ts";
import { IdParam } from "../common/id-param.decorator.ts";
import { BoardService } from "./board.service.ts";
import {
  BoardColumnQueryDto,
  BoardDto,
  BoardQueryDto,
  OpportunityCardPageDto,
} from "./dto/board.dto.ts";

@Controller("board")
export class BoardController {
  constructor(private readonly board: BoardService) {}

  @Get()
  @ApiOkResponse({ type: BoardDto })
  getBoard(@CurrentCaller() caller: Caller, @Query() query: BoardQueryDto): Promise<BoardDto> {
    return this.board.getBoard(caller, query);
  }

  @Get("columns/:stageId")
  @ApiOkResponse({ type: OpportunityCardPageDto })
  listColumnCards(
    @CurrentCaller() caller: Caller,
    @IdParam("stageId") stageId: string,
    @Query() query: BoardColumnQueryDto,
  ): Promise<OpportunityCardPageDto> {
    return this.board.listColumnCards(caller, stageId, query);
  }
}
