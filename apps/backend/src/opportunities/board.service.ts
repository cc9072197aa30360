import { Injectable } from "@nestjs/common";
import type { Caller } from "../access/caller.ts";
import { DateType, IdType, TimestampType } from "../common/fields/index.ts";
import { buildPage, parsePageRequest } from "../common/paging.ts";
import { StagesService } from "../stages/stages.service.ts";
import { BoardRepository } from "./board.repository.ts";
import type {
  BoardColumnQueryDto,
  BoardDto,
  BoardQueryDto,
  OpportunityCardPageDto,
} from "./dto/board.dto.ts";
import type { OpportunityCardDto } from "./dto/opportunity.dto.ts";

const FIRST_PAGE_SIZE = 20;

function getSortKey(card: OpportunityCardDto): string[] {
  return [card.closedAt ?? card.expectedClose, card.id];
}

/** Open columns list the earliest expected close first; Won and Lost the latest closing first. */
@Injectable()
export class BoardService {
  constructor(
    private readonly repository: BoardRepository,
    private readonly stages: StagesService,
  ) {}

  async getBoard(caller: Caller, query: BoardQueryDto): Promise<BoardDto> {
    const page = parsePageRequest({ limit: query.limit ?? FIRST_PAGE_SIZE }, []);
    const [cards, totals] = await Promise.all([
      this.repository.listFirstCards(caller, query, page),
      this.repository.listColumnTotals(caller, query),
    ]);
    const columns = totals.map((total) => {
      const columnCards = cards.filter(({ stageId }) => stageId === total.stageId);
      return { ...total, ...buildPage(columnCards, page, getSortKey) };
    });
    return { columns };
  }

  async listColumnCards(
    caller: Caller,
    stageId: string,
    query: BoardColumnQueryDto,
  ): Promise<OpportunityCardPageDto> {
    const stage = await this.stages.getStage(caller, stageId);
    const page = parsePageRequest(query, [
      stage.kind === "open" ? DateType : TimestampType,
      IdType,
    ]);
    const cards = await this.repository.listColumnCards(caller, stage, query, page);
    return buildPage(cards, page, getSortKey);
  }
}
