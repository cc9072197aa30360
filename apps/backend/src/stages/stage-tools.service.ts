import { randomUUID } from "node:crypto";
import { Injectable } from "@nestjs/common";
import { STAGE_LIMITS, STAGE_RULES, validateItemList } from "@roundbook/domain/stages";
import type { Caller } from "../access/caller.ts";
import {
  ApiError,
  assertRepeatedByAuthor,
  assertUnchanged,
  InvalidFieldsError,
} from "../common/api-error.ts";
import type { CreateStageToolDto, UpdateStageToolDto } from "./dto/save-stage-tool.dto.ts";
import type { StageToolDto } from "./dto/stage.dto.ts";
import { requireById } from "./stage-checks.ts";
import { StageToolsRepository, type ToolValues } from "./stage-tools.repository.ts";
import { StagesService } from "./stages.service.ts";

/** A checklist has items and no URL; the other kinds have a URL and no items. */
function resolveValues({ title, kind, url, checklistItems = [] }: CreateStageToolDto): ToolValues {
  if (kind === "checklist") {
    const message = validateItemList("Items", checklistItems);
    if (message) throw new InvalidFieldsError({ checklistItems: message });
    return { title, kind, url: null, checklistItems };
  }
  if (!url) throw new InvalidFieldsError({ url: `${STAGE_RULES.url.label} is required` });
  return { title, kind, url, checklistItems: [] };
}

@Injectable()
export class StageToolsService {
  constructor(
    private readonly repository: StageToolsRepository,
    private readonly stages: StagesService,
  ) {}

  async createTool(
    caller: Caller,
    stageId: string,
    request: CreateStageToolDto,
  ): Promise<StageToolDto> {
    const stage = requireById(await this.stages.lockStages(caller, "update"), stageId);
    const id = request.id ?? randomUUID();
    const existing = await this.repository.findAuthor(caller, id);
    if (existing) {
      assertRepeatedByAuthor(caller, existing.createdBy);
      // A tool that has since been removed is described by the request's own values.
      return (
        stage.tools.find((tool) => tool.id === id) ?? {
          ...resolveValues(request),
          id,
          stageId,
          updatedAt: caller.now.toISOString(),
        }
      );
    }
    if (stage.tools.length >= STAGE_LIMITS.tools) {
      throw new ApiError("invalid", `A stage can have at most ${STAGE_LIMITS.tools} tools`);
    }
    await this.repository.insertTool(caller, stageId, id, resolveValues(request));
    await this.stages.recordChange(
      caller,
      `Added tool "${request.title}" to ${stage.name}`,
      stageId,
    );
    return this.getTool(caller, stageId, id);
  }

  async updateTool(
    caller: Caller,
    stageId: string,
    id: string,
    changes: UpdateStageToolDto,
  ): Promise<StageToolDto> {
    const stage = requireById(await this.stages.lockStages(caller, "update"), stageId);
    const tool = requireById(stage.tools, id);
    assertUnchanged(tool, changes);
    const {
      title = tool.title,
      kind = tool.kind,
      url = tool.url,
      checklistItems = tool.checklistItems,
    } = changes;
    await this.repository.updateTool(
      caller,
      id,
      resolveValues({ title, kind, url, checklistItems }),
    );
    await this.stages.recordChange(
      caller,
      `Changed tool "${tool.title}" of ${stage.name}`,
      stageId,
    );
    return this.getTool(caller, stageId, id);
  }

  async deleteTool(caller: Caller, stageId: string, id: string): Promise<void> {
    const stage = requireById(await this.stages.lockStages(caller, "update"), stageId);
    const { title } = requireById(stage.tools, id);
    await this.repository.deleteTool(caller, id);
    await this.stages.recordChange(caller, `Removed tool "${title}" from ${stage.name}`, stageId);
  }

  private async getTool(caller: Caller, stageId: string, id: string): Promise<StageToolDto> {
    return requireById((await this.stages.getStage(caller, stageId)).tools, id);
  }
}
