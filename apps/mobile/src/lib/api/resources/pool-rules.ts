import type {
  PoolReturnDto,
  PoolRulesDto,
  UpdatePoolRulesDto,
} from "@roundbook/backend/pool-rules/dto/pool-rules.dto";
import { api } from "../client";

export const poolRulesApi = {
  getRules: (): Promise<PoolRulesDto> => api.get("/pool-rules"),
  updateRules: (body: UpdatePoolRulesDto): Promise<PoolRulesDto> => api.patch("/pool-rules", body),
  getPoolReturn: (customerId: string): Promise<PoolReturnDto> =>
    api.get(`/customers/${customerId}/pool-return`),
};
