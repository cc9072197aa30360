import { foldText } from "@roundbook/domain/search";
import { validatePercentOrder } from "@roundbook/domain/stage-order";
import { InvalidFieldsError, requireFound } from "../common/api-error.ts";
import type { UpdateStageDto } from "./dto/save-stage.dto.ts";
import type { StageDto } from "./dto/stage.dto.ts";

export function isOpenStage(stage: StageDto): boolean {
  return stage.kind === "open";
}

export function requireById<Item extends { id: string }>(items: readonly Item[], id: string): Item {
  return requireFound(items.find((item) => item.id === id));
}

export function assertUniqueName(otherStages: readonly StageDto[], name: string): void {
  if (otherStages.some((stage) => foldText(stage.name) === foldText(name))) {
    throw new InvalidFieldsError({ name: "Another stage has this name" });
  }
}

export function assertValidChanges(
  stages: readonly StageDto[],
  stage: StageDto,
  { name = stage.name, percent = stage.percent, quietDays }: UpdateStageDto,
): void {
  assertUniqueName(
    stages.filter((other) => other !== stage),
    name,
  );
  if (!isOpenStage(stage) && percent !== stage.percent) {
    throw new InvalidFieldsError({ percent: `${stage.name} is always ${stage.percent}%` });
  }
  if (!isOpenStage(stage) && quietDays) {
    throw new InvalidFieldsError({ quietDays: "Only an open stage can have quiet days" });
  }
  const orderError = validatePercentOrder(
    stages.filter(isOpenStage).map((other) => (other === stage ? { name, percent } : other)),
  );
  if (orderError) throw new InvalidFieldsError({ percent: orderError });
}
