import type {
  PoolReturnDto,
  PoolRulesDto,
  UpdatePoolRulesDto,
} from "@roundbook/backend/pool-rules/dto/pool-rules.dto";
import type { UseQueryResult } from "@tanstack/react-query";
import { poolRulesApi } from "@/lib/api/resources/pool-rules";
import { type ApiMutation, useApiMutation } from "@/lib/api/use-api-mutation";
import { useApiQuery } from "@/lib/api/use-api-query";
import { useIsCustomerUnsent } from "../customers/customer-queries";

export function usePoolRulesQuery(): UseQueryResult<PoolRulesDto> {
  return useApiQuery({ queryKey: ["pool-rules"], queryFn: poolRulesApi.getRules });
}

export function usePoolReturnQuery(customerId: string): UseQueryResult<PoolReturnDto> {
  return useApiQuery({
    queryKey: ["pool-return", { customerId }],
    queryFn: () => poolRulesApi.getPoolReturn(customerId),
    enabled: !useIsCustomerUnsent(customerId),
  });
}

export function useUpdatePoolRulesMutation(): ApiMutation<PoolRulesDto, UpdatePoolRulesDto> {
  return useApiMutation(poolRulesApi.updateRules);
}
