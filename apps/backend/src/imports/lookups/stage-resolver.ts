import type { StageKind } from "@roundbook/domain/stages";
import { InvalidFieldsError, requireFound } from "../../common/api-error.ts";
import type { ValueChoiceDto } from "../dto/import-request.dto.ts";
import { refuseRow } from "../values/row-error.ts";
import type { Row } from "../values/row.ts";
import { foldKeyword } from "../values/texts.ts";

type Stage = { id: string; name: string; kind: StageKind };

/** "Won", "Closed Won", "closedwon", "7 - Closed-Lost to Competition", but not "Almost won". */
function findOutcome(text: string): StageKind | undefined {
  const keyword = foldKeyword(text).replace(/^\P{L}*(closed\P{L}*)?/u, "");
  if (/^((won|gewonnen)\b|(受注|成約)$)/.test(keyword)) return "won";
  return /^((lost|verloren)\b|失注$)/.test(keyword) ? "lost" : undefined;
}

export class StageResolver {
  private readonly stagesByName: Map<string, Stage>;
  private readonly choicesByValue: Map<string, string>;

  /** `stages` is in order. */
  constructor(
    private readonly stages: readonly Stage[],
    choices: readonly ValueChoiceDto[] = [],
  ) {
    this.stagesByName = new Map(stages.map((stage) => [foldKeyword(stage.name), stage]));
    this.choicesByValue = new Map(choices.map(({ value, id }) => [value, id]));
    if (choices.some(({ id }) => !this.getStage(id))) {
      throw new InvalidFieldsError({ mapping: "A chosen stage no longer exists" });
    }
  }

  getStage(id: string | undefined): Stage | undefined {
    return this.stages.find((stage) => stage.id === id);
  }

  findByName(name: string): Stage | undefined {
    return this.stagesByName.get(foldKeyword(name)) ?? this.findByKind(findOutcome(name));
  }

  /** A status of won or lost overrides the stage, in which Pipedrive keeps the last open one. */
  findRowStage(row: Row): Stage | undefined {
    const name = row.getChoice("stage") ?? "";
    return (
      this.findByKind(findOutcome(row.getChoice("status") ?? "")) ??
      this.getStage(this.choicesByValue.get(name)) ??
      this.findByName(name)
    );
  }

  chooseStage(row: Row, storedStageId: string | undefined): Stage {
    const status = row.getChoice("status") ?? "";
    if (foldKeyword(status) === "deleted") refuseRow("This opportunity was deleted in its source");
    const stage = this.findRowStage(row) ?? this.getStage(storedStageId);
    if (stage) return stage;

    const name = row.getChoice("stage");
    const firstStage = requireFound(this.findByKind("open"));
    row.notes.add(
      `${name ? `Stage “${name}” is unknown` : "No stage is given"}: placed in ${firstStage.name}`,
    );
    return firstStage;
  }

  private findByKind(kind: StageKind | undefined): Stage | undefined {
    return this.stages.find((stage) => stage.kind === kind);
  }
}
