import { randomUUID } from "node:crypto";
import { Injectable } from "@nestjs/common";
import { validatePercentOrder } from "@roundbook/domain/stage-order";
import { DEFAULT_STAGES, STAGE_LIMITS } from "@roundbook/domain/stages";
import type { Caller, Tenant } from "../access/caller.ts";
import { AuditService } from "../audit/audit.service.ts";
import {
  ApiError,
  assertRepeatedByAuthor,
  assertSameIds,
  assertUnchanged,
} from "../common/api-error.ts";
import type { PageQueryDto } from "../common/dto/page.dto.ts";
import { IntegerKeyType } from "../common/numeric-keys.ts";
import { buildPage, parsePageRequest } from "../common/paging.ts";
import type { AdvisoryLockMode } from "../database/advisory-lock.ts";
import type { CreateStageDto, ReorderStagesDto, UpdateStageDto } from "./dto/save-stage.dto.ts";
import type { StageDto, StagePageDto } from "./dto/stage.dto.ts";
import { assertUniqueName, assertValidChanges, isOpenStage, requireById } from "./stage-checks.ts";
import { StagesRepository } from "./stages.repository.ts";

/** The answer to a repeated create after the stage was removed. */
function describeRemovedStage(
  { companyId, now }: Caller,
  id: string,
  { name, percent, quietDays = null }: CreateStageDto,
): StageDto {
  const values = { id, companyId, name, percent, quietDays, updatedAt: now.toISOString() };
  return { ...values, kind: "open", sortOrder: 0, fields: [], tools: [] };
}

@Injectable()
export class StagesService {
  constructor(
    private readonly repository: StagesRepository,
    private readonly audit: AuditService,
  ) {}

  async createDefaultStages(tenant: Tenant): Promise<void> {
    for (const [sortOrder, stage] of DEFAULT_STAGES.entries()) {
      await this.repository.insertStage(tenant, { ...stage, id: randomUUID(), sortOrder });
    }
  }

  /** The open stages in order, then Won, then Lost. */
  listStages(tenant: Tenant): Promise<StageDto[]> {
    return this.repository.listStages(tenant);
  }

  async listStagePage(caller: Caller, query: PageQueryDto): Promise<StagePageDto> {
    const page = parsePageRequest(query, [IntegerKeyType]);
    const stages = await this.listStages(caller);
    const remainingStages = stages.filter(
      ({ sortOrder }) => sortOrder > Number(page.after?.[0] ?? -1),
    );
    return buildPage(remainingStages, page, ({ sortOrder }) => [String(sortOrder)]);
  }

  /**
   * Returns the stages, which no other transaction can change until this one ends. "share" is for
   * putting an opportunity into a stage, and "update" for changing stages, forms or tools.
   */
  async lockStages(tenant: Tenant, lock: AdvisoryLockMode): Promise<StageDto[]> {
    await this.repository.lockStages(tenant, lock);
    return this.listStages(tenant);
  }

  async getStage(tenant: Tenant, id: string): Promise<StageDto> {
    return requireById(await this.listStages(tenant), id);
  }

  /** The new stage goes after the last open stage whose percentage is not higher. */
  async createStage(caller: Caller, request: CreateStageDto): Promise<StageDto> {
    const stages = await this.lockStages(caller, "update");
    const id = request.id ?? randomUUID();
    const existing = await this.repository.findAuthor(caller, id);
    if (existing) {
      assertRepeatedByAuthor(caller, existing.createdBy);
      return stages.find((stage) => stage.id === id) ?? describeRemovedStage(caller, id, request);
    }
    const openStages = stages.filter(isOpenStage);
    if (openStages.length >= STAGE_LIMITS.openStages) {
      throw new ApiError("invalid", `There can be at most ${STAGE_LIMITS.openStages} open stages`);
    }
    assertUniqueName(stages, request.name);

    const sortOrder = openStages.filter(({ percent }) => percent <= request.percent).length;
    await this.repository.insertStage(caller, {
      ...request,
      id,
      kind: "open",
      sortOrder,
      createdBy: caller.userId,
    });
    await this.repository.updateOrder(
      caller,
      stages.map((stage) => stage.id).toSpliced(sortOrder, 0, id),
    );
    await this.recordChange(caller, `Added stage ${request.name} (${request.percent}%)`, id);
    return this.getStage(caller, id);
  }

  async updateStage(caller: Caller, id: string, changes: UpdateStageDto): Promise<StageDto> {
    const stages = await this.lockStages(caller, "update");
    const stage = requireById(stages, id);
    assertUnchanged(stage, changes);
    assertValidChanges(stages, stage, changes);
    await this.repository.updateStage(caller, id, changes);
    await this.recordChange(caller, `Changed stage ${stage.name}`, id);
    return this.getStage(caller, id);
  }

  async reorderStages(caller: Caller, request: ReorderStagesDto): Promise<StageDto[]> {
    const stages = await this.lockStages(caller, "update");
    const openIds = request.stages.map(({ id }) => id);
    assertSameIds(stages.filter(isOpenStage), openIds);
    const reordered = request.stages.map((position) => {
      const stage = requireById(stages, position.id);
      assertUnchanged(stage, position);
      return { name: stage.name, percent: position.percent };
    });
    const orderError = validatePercentOrder(reordered);
    if (orderError) throw new ApiError("invalid", orderError);

    for (const position of request.stages) {
      await this.repository.updateStage(caller, position.id, position);
    }
    const closedIds = stages.filter((stage) => !isOpenStage(stage)).map(({ id }) => id);
    await this.repository.updateOrder(caller, [...openIds, ...closedIds]);
    await this.recordChange(
      caller,
      `Reordered stages: ${reordered.map(({ name }) => name).join(", ")}`,
    );
    return this.listStages(caller);
  }

  /** The caller holds the update lock and has moved the stage's opportunities. */
  async deleteEmptyStage(caller: Caller, stage: StageDto): Promise<void> {
    await this.repository.deleteStage(caller, stage.id);
    await this.recordChange(caller, `Removed stage ${stage.name}`, stage.id);
  }

  recordChange(caller: Caller, description: string, stageId?: string): Promise<void> {
    return this.audit.recordEntry(caller, { category: "settings", description, recordId: stageId });
  }
}
