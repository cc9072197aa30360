import type { TwoStepSetupDto } from "@roundbook/backend/profile/dto/profile.dto";
import type { UseQueryResult } from "@tanstack/react-query";
import { profileApi } from "@/lib/api/resources/profile";
import { useApiQuery } from "@/lib/api/use-api-query";

/** A query although it is a POST: the server gives a session the same secret every time. */
export function useRequiredTwoStepSetupQuery(): UseQueryResult<TwoStepSetupDto> {
  return useApiQuery({
    queryKey: ["two-step-setup"],
    queryFn: () => profileApi.startTwoStepSetup({}),
    staleTime: "static",
    gcTime: 0,
    meta: { isMemoryOnly: true },
  });
}
