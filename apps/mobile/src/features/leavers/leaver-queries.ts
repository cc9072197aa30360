import type { DeactivateLeaverDto, HeldWorkDto } from "@roundbook/backend/leavers/dto/leaver.dto";
import type { UseQueryResult } from "@tanstack/react-query";
import { leaversApi } from "@/lib/api/resources/leavers";
import { type ApiMutation, useApiMutation } from "@/lib/api/use-api-mutation";
import { useApiQuery } from "@/lib/api/use-api-query";
import { USERS_QUERY } from "../users/user-queries";

export function useHeldWorkQuery(userId: string): UseQueryResult<HeldWorkDto> {
  return useApiQuery({
    queryKey: ["held-work", userId],
    queryFn: () => leaversApi.getHeldWork(userId),
  });
}

export function useDeactivateLeaverMutation(
  userId: string,
): ApiMutation<HeldWorkDto, DeactivateLeaverDto> {
  return useApiMutation(
    (body) => leaversApi.deactivateLeaver(userId, body),
    [USERS_QUERY.queryKey],
  );
}
