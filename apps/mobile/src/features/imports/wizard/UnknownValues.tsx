import type {
  ImportMappingDto,
  ValueChoiceDto,
} from "@roundbook/backend/imports/dto/import-request.dto";
import type { InspectionDto, ValueCountDto } from "@roundbook/backend/imports/dto/inspection.dto";
import type { ReactNode } from "react";
import { useStagesQuery } from "@/features/stages/stage-queries";
import type { ImportDraft } from "@/lib/api/resources/imports";
import { formatCount } from "@/lib/format/numbers";
import { type ChoiceRow, ChoicesCard } from "./ChoicesCard";
import { useOwnerOptions } from "./use-owner-options";

type UnknownValuesProps = {
  draft: ImportDraft;
  inspection: InspectionDto;
  onChange: (changes: ImportMappingDto) => void;
};

function buildRows(
  values: ValueCountDto[],
  choices: ValueChoiceDto[],
  defaultId: string,
): ChoiceRow[] {
  return values.map(({ value, rowCount }) => ({
    name: value,
    detail: formatCount(rowCount, "row"),
    value: choices.find((choice) => choice.value === value)?.id ?? defaultId,
  }));
}

function replaceChoice(choices: ValueChoiceDto[], choice: ValueChoiceDto): ValueChoiceDto[] {
  return [...choices.filter(({ value }) => value !== choice.value), choice];
}

export function UnknownValues({ draft, inspection, onChange }: UnknownValuesProps): ReactNode {
  const { stages = [], owners = [] } = draft.mapping;
  const { data: companyStages = [] } = useStagesQuery();
  const { options: ownerOptions, defaultId } = useOwnerOptions(draft);
  return (
    <>
      <ChoicesCard
        title="Unknown stages"
        hint="Your pipeline has no stages with these names. Choose where their opportunities go."
        rows={buildRows(inspection.unknownStages, stages, companyStages[0]?.id ?? "")}
        options={companyStages.map(({ id, name }) => ({ value: id, label: name }))}
        onChange={(value, id) => onChange({ stages: replaceChoice(stages, { value, id }) })}
      />
      <ChoicesCard
        title={draft.kind === "visits" ? "Unknown authors" : "Unknown owners"}
        hint="These are not active members of your team. Choose who gets their records."
        rows={buildRows(inspection.unknownOwners, owners, defaultId)}
        options={ownerOptions}
        onChange={(value, id) => onChange({ owners: replaceChoice(owners, { value, id }) })}
      />
    </>
  );
}
