import type {
  CopiedTargetsDto,
  SetTargetDto,
  TargetDto,
} from "@roundbook/backend/targets/dto/target.dto";
import { api } from "../client";

export const targetsApi = {
  listTargets: (month: string): Promise<TargetDto[]> => api.getAllPages("/targets", { month }),
  setTarget: (target: SetTargetDto): Promise<TargetDto> => api.put("/targets", target),
  copyPreviousMonth: (month: string): Promise<CopiedTargetsDto> =>
    api.post("/targets/copy", { month }),
};
