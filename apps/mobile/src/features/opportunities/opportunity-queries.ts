import type { MoveOpportunityDto } from "@roundbook/backend/opportunities/dto/move-opportunity.dto";
import type { OpportunityDto } from "@roundbook/backend/opportunities/dto/opportunity.dto";
import type {
  CreateOpportunityDto,
  UpdateOpportunityDto,
} from "@roundbook/backend/opportunities/dto/save-opportunity.dto";
import type { SetTickDto } from "@roundbook/backend/opportunities/dto/set-tick.dto";
import type { StageMoveDto } from "@roundbook/backend/opportunities/dto/stage-move.dto";
import type { OpportunityStatus } from "@roundbook/domain/opportunities";
import { useMutation, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { showErrorToast } from "@/components/overlays/feedback";
import { opportunitiesApi } from "@/lib/api/resources/opportunities";
import { type ApiMutation, useApiMutation } from "@/lib/api/use-api-mutation";
import { type PagedQuery, useApiQuery, usePagedQuery } from "@/lib/api/use-api-query";
import { mergeRows } from "@/lib/offline/book/merge-rows";
import { OPPORTUNITY_ORDER } from "@/lib/offline/book/ordering";
import { useSession } from "@/lib/session/account-context";
import { useIsCustomerUnsent } from "../customers/customer-queries";
import { useStagesMutation } from "../stages/stage-queries";

export function useOpportunityQuery(id: string): UseQueryResult<OpportunityDto> {
  return useApiQuery({
    queryKey: ["opportunities", id],
    queryFn: () => opportunitiesApi.getOpportunity(id),
    readFromBook: (book) => book.listOpportunities().find((opportunity) => opportunity.id === id),
  });
}

/** Newest first. A customer that exists only on this device has none. */
export function useCustomerOpportunitiesQuery(
  customerId: string,
  status: OpportunityStatus,
): { query: PagedQuery<OpportunityDto>; opportunities: OpportunityDto[] | undefined } {
  const isStored = !useIsCustomerUnsent(customerId) && customerId !== "";
  const query = usePagedQuery({
    queryKey: ["opportunities", { customerId, status }],
    fetchPage: (cursor) => opportunitiesApi.listOpportunities({ customerId, status, cursor }),
    enabled: isStored,
    readFromBook: (book) =>
      status === "open" ? book.filterByCustomer(customerId, book.listOpportunities()) : undefined,
  });
  return { query, opportunities: isStored ? query.data : [] };
}

/** The open opportunities of the caller's team, newest first. */
export function useTeamOpportunitiesQuery(enabled: boolean): PagedQuery<OpportunityDto> {
  const { user } = useSession();
  return usePagedQuery({
    queryKey: ["opportunities", { status: "open" }],
    fetchPage: (cursor) => opportunitiesApi.listOpportunities({ status: "open", cursor }),
    enabled,
    mergeWithBook: (book, cached) => {
      const teamOpportunities = book.listOpportunities().filter(({ canEdit }) => canEdit);
      return mergeRows(teamOpportunities, cached, {
        isCovered: ({ ownerId }) => ownerId === user.id && book.hasWholeList("opportunities"),
        order: OPPORTUNITY_ORDER,
      });
    },
  });
}

/** The team's opportunities, open or closed, at the customers that `q` finds. Newest first. */
export function useOpportunitySearchQuery(q: string): PagedQuery<OpportunityDto> {
  return usePagedQuery({
    queryKey: ["opportunities", { q }],
    fetchPage: (cursor) => opportunitiesApi.listOpportunities({ q, cursor }),
    keepsPreviousData: true,
    isSearch: true,
  });
}

export function useStageMovesQuery(id: string): PagedQuery<StageMoveDto> {
  return usePagedQuery({
    queryKey: ["stage-moves", { opportunityId: id }],
    fetchPage: (cursor) => opportunitiesApi.listMoves(id, cursor),
  });
}

export function useCreateOpportunityMutation(): ApiMutation<OpportunityDto, CreateOpportunityDto> {
  return useApiMutation(opportunitiesApi.createOpportunity);
}

export function useUpdateOpportunityMutation(
  id: string,
): ApiMutation<OpportunityDto, UpdateOpportunityDto> {
  return useApiMutation((changes) => opportunitiesApi.updateOpportunity(id, changes));
}

export function useDeleteOpportunityMutation(id: string): ApiMutation<void> {
  return useApiMutation(() => opportunitiesApi.deleteOpportunity(id));
}

export function useMoveOpportunityMutation(
  id: string,
): ApiMutation<OpportunityDto, MoveOpportunityDto> {
  return useStagesMutation((move) => opportunitiesApi.moveOpportunity(id, move));
}

/** Stays pending until the opportunity is refetched, so a checkbox can show `variables` meanwhile. */
export function useSetTickMutation(opportunityId: string): ApiMutation<OpportunityDto, SetTickDto> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (tick) => opportunitiesApi.setTick(opportunityId, tick),
    // Mutations of one scope run in order, so two quick presses cannot be applied in reverse.
    scope: { id: `ticks:${opportunityId}` },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ["opportunities"] }),
    onError: (error) => showErrorToast(error),
  });
}
