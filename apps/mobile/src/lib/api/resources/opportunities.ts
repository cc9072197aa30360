import type {
  BoardColumnQueryDto,
  BoardDto,
  BoardFiltersDto,
  OpportunityCardPageDto,
} from "@roundbook/backend/opportunities/dto/board.dto";
import type { ListOpportunitiesDto } from "@roundbook/backend/opportunities/dto/list-opportunities.dto";
import type { MoveOpportunityDto } from "@roundbook/backend/opportunities/dto/move-opportunity.dto";
import type {
  OpportunityDto,
  OpportunityPageDto,
} from "@roundbook/backend/opportunities/dto/opportunity.dto";
import type {
  CreateOpportunityDto,
  UpdateOpportunityDto,
} from "@roundbook/backend/opportunities/dto/save-opportunity.dto";
import type { SetTickDto } from "@roundbook/backend/opportunities/dto/set-tick.dto";
import type { StageMovePageDto } from "@roundbook/backend/opportunities/dto/stage-move.dto";
import { api } from "../client";

export const opportunitiesApi = {
  listOpportunities: (query: ListOpportunitiesDto): Promise<OpportunityPageDto> =>
    api.get("/opportunities", query),
  getOpportunity: (id: string): Promise<OpportunityDto> => api.get(`/opportunities/${id}`),
  createOpportunity: (opportunity: CreateOpportunityDto): Promise<OpportunityDto> =>
    api.post("/opportunities", opportunity),
  updateOpportunity: (id: string, changes: UpdateOpportunityDto): Promise<OpportunityDto> =>
    api.patch(`/opportunities/${id}`, changes),
  deleteOpportunity: (id: string): Promise<void> => api.delete(`/opportunities/${id}`),
  moveOpportunity: (id: string, move: MoveOpportunityDto): Promise<OpportunityDto> =>
    api.post(`/opportunities/${id}/move`, move),
  listMoves: (id: string, cursor?: string): Promise<StageMovePageDto> =>
    api.get(`/opportunities/${id}/history`, { cursor }),
  setTick: (id: string, tick: SetTickDto): Promise<OpportunityDto> =>
    api.put(`/opportunities/${id}/ticks`, tick),
  getBoard: (filters: BoardFiltersDto): Promise<BoardDto> => api.get("/board", filters),
  listColumnCards: (stageId: string, query: BoardColumnQueryDto): Promise<OpportunityCardPageDto> =>
    api.get(`/board/columns/${stageId}`, query),
};
