import { randomUUID } from "node:crypto";
import { Injectable } from "@nestjs/common";
import { STAGE_LIMITS, type StageFieldType, validateItemList } from "@roundbook/domain/stages";
import type { Caller } from "../access/caller.ts";
import {
  ApiError,
  assertRepeatedByAuthor,
  assertSameIds,
  assertUnchanged,
  InvalidFieldsError,
} from "../common/api-error.ts";
import type { CreateStageFieldDto, UpdateStageFieldDto } from "./dto/save-stage-field.dto.ts";
import type { StageDto, StageFieldDto } from "./dto/stage.dto.ts";
import { requireById } from "./stage-checks.ts";
import { StageFieldsRepository } from "./stage-fields.repository.ts";
import { StagesService } from "./stages.service.ts";

function resolveOptions(type: StageFieldType, options: string[] = []): string[] {
  if (type !== "choice") return [];
  const message = validateItemList("Choices", options);
  if (message) throw new InvalidFieldsError({ options: message });
  return options;
}

@Injectable()
export class StageFieldsService {
  constructor(
    private readonly repository: StageFieldsRepository,
    private readonly stages: StagesService,
  ) {}

  async createField(
    caller: Caller,
    stageId: string,
    request: CreateStageFieldDto,
  ): Promise<StageFieldDto> {
    const stage = requireById(await this.stages.lockStages(caller, "update"), stageId);
    const { id = randomUUID(), label, type, required = false } = request;
    const question = { id, label, type, required, options: resolveOptions(type, request.options) };
    const existing = await this.repository.findAuthor(caller, id);
    if (existing) {
      assertRepeatedByAuthor(caller, existing.createdBy);
      // A field that has since been removed is described by the request's own values.
      return (
        stage.fields.find((field) => field.id === id) ?? {
          ...question,
          stageId,
          sortOrder: 0,
          updatedAt: caller.now.toISOString(),
        }
      );
    }
    if (stage.fields.length >= STAGE_LIMITS.fields) {
      throw new ApiError("invalid", `A form can have at most ${STAGE_LIMITS.fields} questions`);
    }
    await this.repository.insertField(caller, stageId, question);
    await this.stages.recordChange(caller, `Added question "${label}" to ${stage.name}`, stageId);
    return this.getField(caller, stageId, id);
  }

  async updateField(
    caller: Caller,
    stageId: string,
    id: string,
    changes: UpdateStageFieldDto,
  ): Promise<StageFieldDto> {
    const stage = requireById(await this.stages.lockStages(caller, "update"), stageId);
    const field = requireById(stage.fields, id);
    assertUnchanged(field, changes);
    const options = resolveOptions(changes.type ?? field.type, changes.options ?? field.options);
    await this.repository.updateField(caller, id, { ...changes, options });
    await this.stages.recordChange(
      caller,
      `Changed question "${field.label}" of ${stage.name}`,
      stageId,
    );
    return this.getField(caller, stageId, id);
  }

  async reorderFields(caller: Caller, stageId: string, ids: string[]): Promise<StageDto> {
    const stage = requireById(await this.stages.lockStages(caller, "update"), stageId);
    assertSameIds(stage.fields, ids);
    await this.repository.updateOrder(caller, ids);
    await this.stages.recordChange(caller, `Reordered the questions of ${stage.name}`, stageId);
    return this.stages.getStage(caller, stageId);
  }

  async deleteField(caller: Caller, stageId: string, id: string): Promise<void> {
    const stage = requireById(await this.stages.lockStages(caller, "update"), stageId);
    const { label } = requireById(stage.fields, id);
    await this.repository.deleteField(caller, id);
    await this.stages.recordChange(
      caller,
      `Removed question "${label}" from ${stage.name}`,
      stageId,
    );
  }

  private async getField(caller: Caller, stageId: string, id: string): Promise<StageFieldDto> {
    return requireById((await this.stages.getStage(caller, stageId)).fields, id);
  }
}
