import type {
  CopiedTargetsDto,
  SetTargetDto,
  TargetDto,
} from "@roundbook/backend/targets/dto/target.dto";
import type { UseQueryResult } from "@tanstack/react-query";
import { targetsApi } from "@/lib/api/resources/targets";
import { type ApiMutation, useApiMutation } from "@/lib/api/use-api-mutation";
import { useApiQuery } from "@/lib/api/use-api-query";

export function useTargetsQuery(month: string): UseQueryResult<TargetDto[]> {
  return useApiQuery({
    queryKey: ["targets", month],
    queryFn: () => targetsApi.listTargets(month),
  });
}

export async function fetchLatestTarget(target: TargetDto): Promise<TargetDto> {
  const targets = await targetsApi.listTargets(target.month);
  return targets.find(({ userId }) => userId === target.userId) ?? target;
}

export function useSetTargetMutation(): ApiMutation<TargetDto, SetTargetDto> {
  return useApiMutation(targetsApi.setTarget);
}

export function useCopyTargetsMutation(): ApiMutation<CopiedTargetsDto, string> {
  return useApiMutation(targetsApi.copyPreviousMonth);
}
