import type { StageDto } from "@roundbook/backend/stages/dto/stage.dto";
import { ERROR_MESSAGES } from "@roundbook/domain/errors";
import type { UseQueryResult } from "@tanstack/react-query";
import { REFERENCE_DATA } from "@/lib/api/query-client";
import { stagesApi } from "@/lib/api/resources/stages";
import { type ApiMutation, useApiMutation } from "@/lib/api/use-api-mutation";
import { useApiQuery } from "@/lib/api/use-api-query";
import type { Book } from "@/lib/offline/book/book";

export const STAGES_QUERY = {
  queryKey: ["stages"],
  queryFn: stagesApi.listStages,
  readFromBook: (book: Book): StageDto[] => book.listStages(),
  ...REFERENCE_DATA,
};

/** The open stages in order, then Won and Lost, each with its form and tools. */
export function useStagesQuery(): UseQueryResult<StageDto[]> {
  return useApiQuery(STAGES_QUERY);
}

/** useStagesQuery for a form that must not be built on a cached definition alone. */
export function useFreshStagesQuery(): UseQueryResult<StageDto[]> {
  return useApiQuery({ ...STAGES_QUERY, refetchOnMount: "always" });
}

/** A write that changes the stages, or can be refused because they have changed. */
export function useStagesMutation<Response, Input = void>(
  write: (input: Input) => Promise<Response>,
): ApiMutation<Response, Input> {
  return useApiMutation(write, [STAGES_QUERY.queryKey]);
}

/** The current version of a stage, or of one of the fields or tools that `getItems` lists. */
export async function fetchLatestItem<Item extends { id: string }>(
  id: string,
  getItems: (stage: StageDto) => Item[],
): Promise<Item> {
  const items = (await stagesApi.listStages()).flatMap(getItems);
  const latestItem = items.find((item) => item.id === id);
  if (!latestItem) throw new Error(ERROR_MESSAGES.not_found);
  return latestItem;
}
