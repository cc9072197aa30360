import type { StageKind } from "./stages.ts";

type OrderedStage = { kind: StageKind; sortOrder: number };

export type MoveDirection = "forward" | "backward";

/** A forward move needs the target's report form; a backward move needs only a reason. */
export function getMoveDirection(from: OrderedStage, to: OrderedStage): MoveDirection {
  if (to.kind !== "open") return "forward";
  return from.kind === "open" && to.sortOrder > from.sortOrder ? "forward" : "backward";
}

/** The target of Advance: the next open stage, or Won after the last. `stages` is in order. */
export function findNextStage<Stage extends OrderedStage>(
  stages: readonly Stage[],
  current: OrderedStage,
): Stage | undefined {
  if (current.kind !== "open") return undefined;
  return stages.find((stage) => stage.sortOrder > current.sortOrder);
}

/** Returns the error message when a percentage decreases along `openStages`. */
export function validatePercentOrder(
  openStages: readonly { name: string; percent: number }[],
): string | undefined {
  for (const [index, stage] of openStages.entries()) {
    const previous = openStages[index - 1];
    if (previous && stage.percent < previous.percent) {
      return `Percentages cannot go down: ${stage.name} (${stage.percent}%) comes after ${previous.name} (${previous.percent}%)`;
    }
  }
  return undefined;
}
