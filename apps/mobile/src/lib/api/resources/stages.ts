import type {
  CreateStageFieldDto,
  UpdateStageFieldDto,
} from "@roundbook/backend/stages/dto/save-stage-field.dto";
import type {
  CreateStageToolDto,
  UpdateStageToolDto,
} from "@roundbook/backend/stages/dto/save-stage-tool.dto";
import type {
  CreateStageDto,
  ReorderStagesDto,
  UpdateStageDto,
} from "@roundbook/backend/stages/dto/save-stage.dto";
import type {
  StageDto,
  StageFieldDto,
  StagePageDto,
  StageToolDto,
} from "@roundbook/backend/stages/dto/stage.dto";
import { api } from "../client";

export const stagesApi = {
  listStages: (): Promise<StageDto[]> => api.getAllPages("/stages"),
  createStage: (stage: CreateStageDto): Promise<StageDto> => api.post("/stages", stage),
  updateStage: (id: string, changes: UpdateStageDto): Promise<StageDto> =>
    api.patch(`/stages/${id}`, changes),
  reorderStages: (order: ReorderStagesDto): Promise<StagePageDto> =>
    api.put("/stages/order", order),
  removeStage: (id: string, targetStageId?: string): Promise<void> =>
    api.delete(`/stages/${id}${targetStageId ? `?targetStageId=${targetStageId}` : ""}`),

  createField: (stageId: string, field: CreateStageFieldDto): Promise<StageFieldDto> =>
    api.post(`/stages/${stageId}/fields`, field),
  updateField: (
    stageId: string,
    id: string,
    changes: UpdateStageFieldDto,
  ): Promise<StageFieldDto> => api.patch(`/stages/${stageId}/fields/${id}`, changes),
  reorderFields: (stageId: string, fieldIds: string[]): Promise<StageDto> =>
    api.put(`/stages/${stageId}/fields/order`, { fieldIds }),
  deleteField: (stageId: string, id: string): Promise<void> =>
    api.delete(`/stages/${stageId}/fields/${id}`),

  createTool: (stageId: string, tool: CreateStageToolDto): Promise<StageToolDto> =>
    api.post(`/stages/${stageId}/tools`, tool),
  updateTool: (stageId: string, id: string, changes: UpdateStageToolDto): Promise<StageToolDto> =>
    api.patch(`/stages/${stageId}/tools/${id}`, changes),
  deleteTool: (stageId: string, id: string): Promise<void> =>
    api.delete(`/stages/${stageId}/tools/${id}`),
};
